import type { CodeClaim, CodeStore } from '@pindocket/server/sessions/codes.store';
import type { OpenTable } from './tables';

const hasExpired = (row: { expiresAt: Date }) => row.expiresAt <= new Date();

export function codesInMemory(open: OpenTable): CodeStore {
  const codes = open<CodeClaim & { expiresAt: Date }>('codes');
  const attempts = open<{ key: string; count: number; expiresAt: Date }>('attempts');
  return {
    add: async (claim, expiresAt) => codes.set(claim.codeHash, { ...claim, expiresAt }),
    spend: async ({ codeHash, userId, kind }) =>
      codes.removeWhere(
        (code) =>
          code.codeHash === codeHash &&
          code.userId === userId &&
          code.kind === kind &&
          !hasExpired(code),
      ).length > 0,
    async countAttempt(key, windowMs) {
      attempts.removeWhere(hasExpired);
      const { count = 0, expiresAt = new Date(Date.now() + windowMs) } = attempts.get(key) ?? {};
      attempts.set(key, { key, count: count + 1, expiresAt });
      return count + 1;
    },
    clearAttempts: async (key) => void attempts.removeWhere((attempt) => attempt.key === key),
    forgetExpired: async () => void codes.removeWhere(hasExpired),
  };
}
