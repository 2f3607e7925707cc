import type { CheckResult, ChecklistEntry } from '@pindocket/contract';
import { useEffect, useMemo, useRef } from 'react';
import { type AfterNote, NoteSheet } from '@/components/checklist/NoteSheet';
import { createNoteBackup } from '@/offline/drafts/openNotes';
import { currentWorkspace } from '@/store/workspace.store';
import { showError } from '@/utils/toast';
import { useOutbox } from './useOutbox';
import { useRemedialJob } from './useRemedialJob';
import { useSheet } from './useSheet';

/** The same object at every render, so that a tick redraws one row of a long checklist. */
export function useChecklistAnswers(itemId: string) {
  const { queueTick } = useOutbox();
  const sheet = useSheet();
  const remedialJob = useRemedialJob(itemId);
  const raiseRemedial = useRef(remedialJob);
  useEffect(() => {
    raiseRemedial.current = remedialJob;
  });

  return useMemo(() => {
    async function editNote(entry: ChecklistEntry, typedSoFar = entry.note): Promise<void> {
      const { text, result } = entry;
      // Kept here, so that swiping the sheet away loses no words.
      let note = typedSoFar;
      const { closed } = currentWorkspace();
      const backup = createNoteBackup(entry);
      function noteTyping(typed: string) {
        note = typed.trim() || undefined;
        void (note === entry.note ? backup.drop() : backup.save(note));
      }
      const next = await sheet.open<AfterNote>((close) => (
        <NoteSheet
          entry={{ ...entry, note }}
          offersRemedial={result === 'fail' && !!raiseRemedial.current}
          onType={noteTyping}
          onClose={close}
        />
      ));
      // The backup is queued when the user has registered again.
      if (closed.aborted) return;
      try {
        if (next === 'clear') await queueTick(entry, { done: false });
        else if (note !== entry.note) await queueTick(entry, { done: true, result, note });
      } catch (error) {
        showError(error);
        // Whoever pressed a button gets their words back. Whoever is leaving is let go.
        return next ? editNote(entry, note) : backup.drop();
      }
      void backup.drop();
      if (next === 'remedial') raiseRemedial.current?.({ text, note });
    }

    /** A failure is recorded first, and then asks what is wrong. */
    async function choose(entry: ChecklistEntry, result: CheckResult): Promise<void> {
      if (result !== entry.result) await queueTick(entry, { done: true, result, note: entry.note });
      if (result === 'fail') await editNote({ ...entry, result });
    }

    const toggle = (entry: ChecklistEntry) => queueTick(entry, { done: !entry.done });

    return { toggle, choose, editNote };
  }, [queueTick, sheet]);
}

export type ChecklistAnswers = ReturnType<typeof useChecklistAnswers>;
