export interface FirstWrite {
  fingerprint: string;
  answer: unknown;
}

export interface RepeatStore {
  /** False where the key is taken. It waits for a transaction that is taking the same key. */
  record(userId: string, key: string, write: FirstWrite): Promise<boolean>;
  find(userId: string, key: string): Promise<FirstWrite | undefined>;
  /**
   * Keeps the keys of creates, whose answer is an item at its first version. A draft may wait on a
   * phone for any length of time, and the repeat of a forgotten create would make a second item.
   */
  forgetBefore(moment: Date): Promise<void>;
}
