export interface FirstWrite {
  fingerprint: string;
  answer: unknown;
}

export interface RepeatStore {
  /** False where the key is taken. It waits for a transaction that is taking the same key. */
  record(userId: string, key: string, write: FirstWrite): Promise<boolean>;
  find(userId: string, key: string): Promise<FirstWrite | undefined>;
  forgetBefore(moment: Date): Promise<void>;
}
