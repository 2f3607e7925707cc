export interface FirstWrite {
  fingerprint: string;
  answer: unknown;
}

export interface RepeatStore {
  /** Fails the transaction with `key_reused` where another has taken the key, or is about to. */
  record(userId: string, key: string, write: FirstWrite): Promise<void>;
  find(userId: string, key: string): Promise<FirstWrite | undefined>;
  /**
   * Keeps the keys of creates, whose answer is an item at its first version. A draft may wait on a
   * phone for any length of time, and the repeat of a forgotten create would make a second item.
   */
  forgetBefore(moment: Date): Promise<void>;
}
