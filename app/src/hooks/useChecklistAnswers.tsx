import type { CheckResult, ChecklistEntry } from '@pindocket/contract';
import { type AfterNote, NoteSheet } from '@/components/checklist/NoteSheet';
import { useOutbox } from './useOutbox';
import { useRemedialJob } from './useRemedialJob';
import { useSheet } from './useSheet';

export function useChecklistAnswers(itemId: string) {
  const { queueTick } = useOutbox();
  const sheet = useSheet();
  const raiseRemedial = useRemedialJob(itemId);

  async function editNote(entry: ChecklistEntry): Promise<void> {
    const { text, result } = entry;
    // Kept here, so that swiping the sheet away loses no words.
    let note = entry.note;
    const next = await sheet.open<AfterNote>((close) => (
      <NoteSheet
        entry={entry}
        offersRemedial={result === 'fail' && !!raiseRemedial}
        onType={(typed) => (note = typed.trim() || undefined)}
        onClose={close}
      />
    ));
    if (next === 'clear') await queueTick(entry, { done: false });
    else if (note !== entry.note) await queueTick(entry, { done: true, result, note });
    if (next === 'remedial') raiseRemedial?.({ text, note });
  }

  /** A failure is recorded first, and then asks what is wrong. */
  async function choose(entry: ChecklistEntry, result: CheckResult): Promise<void> {
    if (result !== entry.result) await queueTick(entry, { done: true, result, note: entry.note });
    if (result === 'fail') await editNote({ ...entry, result });
  }

  const toggle = (entry: ChecklistEntry) => queueTick(entry, { done: !entry.done });

  return { toggle, choose, editNote };
}

export type ChecklistAnswers = ReturnType<typeof useChecklistAnswers>;
