import pg from 'pg';

const stateOf = (error: unknown) => (error instanceof pg.DatabaseError ? (error.code ?? '') : '');

export const isUniqueViolation = (error: unknown): boolean => stateOf(error) === '23505';
export const isLockTimeout = (error: unknown): boolean => stateOf(error) === '55P03';
export const isDeadlock = (error: unknown): boolean => stateOf(error) === '40P01';

export function isDatabaseUnreachable(error: Error & { code?: string }): boolean {
  return (
    /^(08|57P|53300)/.test(stateOf(error)) ||
    /^(ECONNREFUSED|ECONNRESET|ETIMEDOUT|ENOTFOUND|EPIPE)$/.test(error.code ?? '') ||
    // The driver's own errors have no code.
    /^(Connection terminated|Client .* not queryable|timeout exceeded when)/.test(error.message)
  );
}

/** Why the server or a command could not start, for the person at the terminal. */
export function describeStartFailure(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  const wasTurnedAway = /^(28|3D)/.test(stateOf(error));
  if (!wasTurnedAway && !isDatabaseUnreachable(error)) return error.message;
  return `Cannot use PostgreSQL at DATABASE_URL: ${error.message || 'it does not answer'}`;
}
