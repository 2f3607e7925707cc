const PAUSE_MS = 2000;

/** Repeats a read that the system refused, as it does while a phone is still locked. */
export async function keepTrying(
  read: (failures: number) => Promise<void>,
  closed: AbortSignal,
): Promise<void> {
  for (let failures = 0; !closed.aborted; failures += 1) {
    try {
      return await read(failures);
    } catch {
      await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
    }
  }
}
