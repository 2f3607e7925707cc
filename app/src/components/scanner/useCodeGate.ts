import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';
import { useEffect, useRef, useState } from 'react';
import { describeError } from '@/utils/describeError';

export interface Refusal {
  message: string;
  detail?: string;
}

/** Takes a code, or says why it will not do. The signal aborts if the user leaves meanwhile. */
export type CodeHandler = (text: string, signal: AbortSignal) => Promise<Refusal | undefined>;

/** How long a label must have been out of sight before it counts as a new scan. */
const QUIET_MS = 2000;

const ignore = () => undefined;

/** A camera reports a label many times a second. This turns them into one scan. */
export function useCodeGate(onCode: CodeHandler, isActive: boolean) {
  const [isBusy, setBusy] = useState(false);
  const [refusal, setRefusal] = useState<Refusal>();
  const running = useRef<AbortController>(undefined);
  const last = useRef({ text: '', seenAt: 0, lapses: false });

  useEffect(() => {
    if (!isActive) return;
    // On coming back, the label that led away may still be in view. It counts again after a pause
    // that is long enough to leave in.
    last.current = { ...last.current, seenAt: Date.now(), lapses: true };
    return () => {
      running.current?.abort();
      setRefusal(undefined);
    };
  }, [isActive]);

  async function submit(text: string) {
    if (running.current) return;
    const { signal } = (running.current = new AbortController());
    setBusy(true);
    setRefusal(undefined);
    const outcome = await onCode(text, signal).catch((error: unknown) => ({
      message: describeError(error),
    }));
    running.current = undefined;
    last.current = { text, seenAt: Date.now(), lapses: signal.aborted };
    setBusy(false);
    if (!outcome || signal.aborted) return;
    setRefusal(outcome);
    notificationAsync(NotificationFeedbackType.Error).catch(ignore);
  }

  function sight(text: string) {
    if (running.current) return;
    const { seenAt, lapses } = last.current;
    if (text === last.current.text && Date.now() - seenAt < QUIET_MS) {
      if (!lapses) last.current.seenAt = Date.now();
      return;
    }
    selectionAsync().catch(ignore);
    void submit(text);
  }

  return { isBusy, refusal, sight, submit, clearRefusal: () => setRefusal(undefined) };
}
