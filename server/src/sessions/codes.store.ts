import type { SessionKind } from './sessions.store';

export interface CodeClaim {
  codeHash: string;
  userId: string;
  kind: SessionKind;
}

export interface CodeStore {
  add(claim: CodeClaim, expiresAt: Date): Promise<void>;
  /** Uses up a code that has not expired. Of several callers at once, one gets true. */
  spend(claim: CodeClaim): Promise<boolean>;
  /** Counts one more attempt, and gives the count since the window opened. */
  countAttempt(key: string, windowMs: number): Promise<number>;
  clearAttempts(key: string): Promise<void>;
  forgetExpired(): Promise<void>;
}
