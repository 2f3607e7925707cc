export function PlaceListeners() {
  return null;
}
