export function MediaListeners() {
  return null;
}
