const PAUSE_MS = 2000;

/** Repeats a read that the system refused, as it does while a phone is still locked. */
export async function keepTrying(read: () => Promise<void>, closed: AbortSignal): Promise<void> {
  while (!closed.aborted) {
    try {
      return await read();
    } catch {
      await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
    }
  }
}
