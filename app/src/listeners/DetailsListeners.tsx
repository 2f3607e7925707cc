export function DetailsListeners() {
  return null;
}
