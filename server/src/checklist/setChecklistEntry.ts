import {
  type ChecklistEntry,
  LIMITS,
  type ParsedInput,
  Problem,
  type routes,
} from '@pindocket/contract';
import { changesBetween } from '../history/changes';
import {
  checkMadeWhileOpen,
  openForContribution,
  recordContribution,
  timesOf,
} from '../parts/contributions';
import type { Work } from '../rights/actor';

type Input = ParsedInput<typeof routes.setChecklistEntry>;
type Answer = Pick<ChecklistEntry, 'done' | 'result' | 'note'>;

const RESULT_NAMES = { pass: 'Pass', fail: 'Fail', na: 'N/A' };
const RECORDED = [
  { key: 'check.state', label: 'State' },
  { key: 'check.note', label: 'Note' },
];

const inWords = ({ done, result, note }: Answer) => ({
  'check.state': result ? RESULT_NAMES[result] : done ? 'Done' : 'To do',
  ...(note && { 'check.note': note }),
});

function checkAnswer({ kind }: ChecklistEntry, { done, result, note }: Answer): Answer {
  const needsResult = done && kind === 'result';
  if (needsResult !== !!result) {
    throw Problem.inFields('invalid_request', {
      result: needsResult ? 'Choose pass, fail or na' : 'Only a finished check takes a result',
    });
  }
  return { done, result, note: note || undefined };
}

/**
 * The change that was made later wins, whichever arrives first. A capture time includes the
 * request's travel, so one user's changes that lie closer than that keep their order of arrival.
 */
function isSuperseded(
  { changedAt, changedBy }: { changedAt?: string; changedBy?: string },
  capturedAt: string,
  userId: string,
): boolean {
  const doubtMs = changedBy === userId ? LIMITS.requestTimeoutMs : 0;
  return !!changedAt && Date.parse(changedAt) - Date.parse(capturedAt) > doubtMs;
}

export async function setChecklistEntry(
  work: Work,
  { id, entryId }: Input['params'],
  { ageMs, ...wanted }: Input['body'],
): Promise<ChecklistEntry> {
  const { stores, actor } = work;
  const { userId } = actor;
  const opened = await openForContribution(work, id, 'update');
  const stored = await stores.parts.find('checklist', id, entryId);
  if (!stored) throw new Problem('not_found', { message: 'The checklist has no such entry' });
  const before = stored.record;
  const answer = checkAnswer(before, wanted);
  const changes = changesBetween(RECORDED, inWords(before), inWords(answer));
  if (changes.length === 0 && (!before.done || before.doneBy === userId)) return before;

  const { receivedAt, capturedAt } = timesOf(ageMs);
  checkMadeWhileOpen(opened.item, capturedAt);
  const late = !!opened.item.closedAt;
  if (isSuperseded(stored.internal, capturedAt, userId)) {
    // A failure that a colleague's later pass replaced still belongs in the record.
    await recordContribution(work, opened, {
      kind: 'checklist',
      label: `${before.text} (${late ? 'late, ' : ''}superseded)`,
      changes: changesBetween(RECORDED, {}, inWords(answer)),
    });
    return before;
  }

  const entry: ChecklistEntry = {
    ...before,
    ...answer,
    doneBy: answer.done ? userId : undefined,
    doneByName: answer.done ? actor.installation.nameOf(userId) : undefined,
    doneAt: answer.done ? capturedAt : undefined,
    receivedAt,
    late,
  };
  const internal = { changedAt: capturedAt, changedBy: userId };
  await stores.parts.put('checklist', [{ record: entry, internal }]);
  await recordContribution(work, opened, { kind: 'checklist', label: entry.text, changes });
  return entry;
}
