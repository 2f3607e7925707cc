import { type ChecklistEntry, checklistEntrySchema, momentSchema } from '@pindocket/contract';
import { holdingSession } from '@/store/session.store';
import { outbox } from '../outbox/outbox';
import { createRecordStore } from '../recordStore';

const openNoteSchema = checklistEntrySchema
  .pick({ id: true, itemId: true, text: true, result: true, note: true })
  .extend({ moment: momentSchema });

/** What is being typed into a check's note, by the entry's ID. */
const openNotes = createRecordStore('openNotes', openNoteSchema);

/** Keeps one note on disk while its sheet is open. Where storage is full, closing the sheet says so. */
export function createNoteBackup({ id, itemId, text, result }: ChecklistEntry) {
  const moment = outbox.captureMoment();
  return {
    save: (note: string | undefined) =>
      holdingSession(() => openNotes.put(id, { id, itemId, text, result, note, moment })).catch(
        () => undefined,
      ),
    drop: () => openNotes.remove(id).catch(() => undefined),
  };
}

/** Closing a note's sheet saves it, and so does the kill or the 401 that closed it unasked. */
export async function queueInterruptedNotes(): Promise<void> {
  await openNotes.whenLoaded();
  for (const entry of Object.values(openNotes.useStore.getState().records)) {
    const { id, result, note, moment } = entry;
    await holdingSession(async () => {
      await outbox.queueTick(entry, { done: true, result, note }, moment);
      await openNotes.remove(id);
    });
  }
}
