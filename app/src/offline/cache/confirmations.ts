import { type Attachment, type ChecklistEntry, type Comment, LIMITS } from '@pindocket/contract';
import type { Entry, Parts } from './entry';

/** The server's record of work that it has just taken. */
export type Confirmed =
  | { part: 'comments'; record: Comment }
  | { part: 'checklist'; record: ChecklistEntry }
  | { part: 'attachments'; record: Attachment };

const receivedMs = ({ receivedAt }: ChecklistEntry) => (receivedAt ? Date.parse(receivedAt) : 0);

/** A repeat gets the first answer again, and the entry may have been changed since. */
const isOutdated = (answer: ChecklistEntry, { checklist }: Parts) =>
  checklist.some((known) => known.id === answer.id && receivedMs(known) > receivedMs(answer));

function withRecord(parts: Parts, { part, record }: Confirmed): Parts {
  if (part === 'checklist' && isOutdated(record, parts)) return parts;
  const records: Confirmed['record'][] = parts[part];
  const updated = records.some(({ id }) => id === record.id)
    ? records.map((other) => (other.id === record.id ? record : other))
    : [...records, record];
  return { ...parts, [part]: updated };
}

/** Remembers confirmed work for as long as an answer that was asked for before it can still arrive. */
export function createConfirmations() {
  let recent: (Confirmed & { at: number })[] = [];
  return {
    note(confirmed: Confirmed, at: number) {
      const kept = recent.filter((earlier) => earlier.at > at - 3 * LIMITS.requestTimeoutMs);
      recent = [...kept, { ...confirmed, at }];
    },
    applySince(askedAt: number, entry: Entry): Entry {
      const missed = recent.filter(
        ({ at, record }) => at >= askedAt && record.itemId === entry.item.id,
      );
      if (!entry.parts || missed.length === 0) return entry;
      return { ...entry, parts: missed.reduce(withRecord, entry.parts) };
    },
  };
}
