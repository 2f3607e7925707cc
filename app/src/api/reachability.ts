/** No answer came from the installation: no network, a timeout, or a page from something else. */
export class UnreachableError extends Error {
  constructor() {
    super('The server cannot be reached');
  }
}

type Listener = (isReachable: boolean) => void;

const listeners = new Set<Listener>();

/** Hears, after every request, whether it was the installation that answered. */
export function onReachability(listener: Listener): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function reportReachability(isReachable: boolean): void {
  listeners.forEach((listener) => listener(isReachable));
}
