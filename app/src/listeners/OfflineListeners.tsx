export function OfflineListeners() {
  return null;
}
