export function TalkListeners() {
  return null;
}
