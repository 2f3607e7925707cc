import type {
  Attachment,
  ChecklistEntry,
  Comment,
  ItemDetails,
  OpOfKind,
  OutboxOp,
  TeamMember,
  UploadOp,
  UserConfig,
} from '@pindocket/contract';

export type ShownComment = Comment & { unsent?: OpOfKind<'comment'> };
export type ShownEntry = ChecklistEntry & { unsent?: OpOfKind<'tick'> };
export type ShownAttachment = Attachment & { unsent?: UploadOp };

/** An item as the user has left it: the server's copy, with their unsent work laid over it. */
export interface ShownDetails extends ItemDetails {
  comments: ShownComment[];
  checklist: ShownEntry[];
  attachments: ShownAttachment[];
  unsentPin?: OpOfKind<'pin'>;
}

type Author = UserConfig['user'];

const UPLOAD_STATES = { pending: 'queued', sending: 'uploading', failed: 'failed' } as const;

function commentOf(op: OpOfKind<'comment'>, author: Author): ShownComment {
  const { id, itemId, payload, moment } = op;
  const times = { createdAt: moment.shown, capturedAt: moment.shown, late: false };
  const by = { authorId: author.id, authorName: author.name };
  return { id, itemId, ...payload, ...times, ...by, pending: true, unsent: op };
}

function attachmentOf(op: UploadOp, author: Author): ShownAttachment {
  const { id, itemId, moment } = op;
  const { file, thumbFile, ...described } = op.payload;
  const times = { createdAt: moment.shown, capturedAt: moment.shown, late: false };
  const by = { createdBy: author.id, createdByName: author.name };
  const uploadState = UPLOAD_STATES[op.state];
  return { id, itemId, url: '', ...described, ...times, ...by, uploadState, unsent: op };
}

function ticked(entry: ChecklistEntry, op: OpOfKind<'tick'>, author: Author): ShownEntry {
  const { id, itemId, text, kind, order } = entry;
  const { done, result, note } = op.payload;
  const by = done && { doneBy: author.id, doneByName: author.name, doneAt: op.moment.shown };
  return { id, itemId, text, kind, order, done, result, note, ...by, late: false, unsent: op };
}

/** The server adds whoever contributes to the team, and the phone does not ask again to learn it. */
function teamWith(author: Author, details: ItemDetails): TeamMember[] {
  const { team, comments, checklist, attachments } = details;
  const hasWorked =
    comments.some(({ authorId }) => authorId === author.id) ||
    checklist.some(({ doneBy }) => doneBy === author.id) ||
    attachments.some(({ createdBy }) => createdBy === author.id);
  if (!hasWorked || team.some(({ userId }) => userId === author.id)) return team;
  const { id: userId, name, role } = author;
  return [...team, { userId, name, role, fields: [], isCreator: false, hasWorked }];
}

/** Work whose reply was lost is in the server's copy already, and must not show twice. */
const notAmong = (records: { id: string }[]) => (op: OutboxOp) =>
  !records.some(({ id }) => id === op.id);

/** `ops` are the item's own, oldest first. */
export function overlay(
  details: ItemDetails,
  ops: readonly OutboxOp[],
  author: Author,
): ShownDetails {
  const { item, comments, checklist, attachments } = details;
  const ticks = new Map(
    ops.filter((op) => op.kind === 'tick').map((op) => [op.payload.entryId, op]),
  );
  const unsentComments = ops.filter((op) => op.kind === 'comment').filter(notAmong(comments));
  const unsentUploads = ops.filter((op) => op.kind === 'upload').filter(notAmong(attachments));
  const unsentPin = ops.filter((op) => op.kind === 'pin').at(-1);
  return {
    ...details,
    item: unsentPin ? { ...item, layoutPin: unsentPin.payload } : item,
    unsentPin,
    team: teamWith(author, details),
    comments: [...comments, ...unsentComments.map((op) => commentOf(op, author))],
    attachments: [...attachments, ...unsentUploads.map((op) => attachmentOf(op, author))],
    checklist: checklist.map((entry) => {
      const tick = ticks.get(entry.id);
      return tick ? ticked(entry, tick, author) : entry;
    }),
  };
}
