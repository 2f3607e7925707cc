import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import { t } from '@/i18n';
import { type Unsent, discardDraft, sendDraft } from '@/offline/drafts/sendDraft';
import { ask } from '@/store/dialog.store';
import { allDrafts, findDraft, keepDraft } from '@/store/drafts.store';
import { currentWorkspace, hasSessionEnded } from '@/store/workspace.store';
import { isUnreachable } from '@/utils/describeError';
import { type ActionDraft, type Draft, waitsForAnother } from '@/utils/drafts/draft';
import { describeRefusal } from '@/utils/fieldFaults';
import { showToast } from '@/utils/toast';
import { askForInputs } from './askForInputs';
import { submitDraft, useIsAsking } from './submitDraft';

const useReview = create<{ sendingId?: string }>(() => ({}));

async function noteUnsent({ draft, error, theirs }: Unsent) {
  // A 401 is no fault of the draft, which stays as it was.
  if (hasSessionEnded(currentWorkspace()) || !findDraft(draft.id)) return;
  const reason = theirs ? t('details.drafts.changed') : describeRefusal(error, draft.fields);
  await keepDraft({ ...draft, refusal: { reason, values: draft.values } });
}

async function whileSending<Result>(id: string, send: () => Promise<Result>): Promise<Result> {
  useReview.setState({ sendingId: id });
  return send().finally(() => useReview.setState({ sendingId: undefined }));
}

async function sendOne(draft: Draft): Promise<void> {
  const submission = await whileSending(draft.id, () => submitDraft(draft));
  if (submission.end === 'sent') showToast(t('details.drafts.sent', { count: 1 }));
  if (submission.end === 'stopped' && submission.error) {
    await noteUnsent({ draft: submission.draft, error: submission.error });
  }
}

/** Asks nothing. A refused draft stays with its reason, and holds up only the later ones of its item. */
async function sendAll(chosen: readonly Draft[]): Promise<void> {
  let sent = 0;
  for (const { id } of chosen) {
    // Read afresh, since sending one draft moves the next of its item on to the new version.
    const draft = findDraft(id);
    if (!draft || waitsForAnother(draft, allDrafts())) continue;
    const outcome = await whileSending(id, () => sendDraft(draft));
    if ('sent' in outcome) sent += 1;
    else {
      await noteUnsent(outcome);
      if (isUnreachable(outcome.error)) break;
    }
  }
  const left = chosen.length - sent;
  if (left === 0) showToast(t('details.drafts.sent', { count: sent }));
  else showToast(t('details.drafts.left', { count: left }), { tone: 'danger' });
}

async function discard({ id }: Draft): Promise<void> {
  const isAgreed = await ask({
    title: t('details.drafts.discardTitle'),
    message: t('details.drafts.discardMessage'),
    options: [{ value: true, label: t('common.discard'), destructive: true }],
  });
  if (isAgreed) await discardDraft(id);
}

async function editInputs(draft: ActionDraft): Promise<void> {
  const keep = (edited: Draft) => keepDraft(edited).then(() => ({ end: 'kept' }) as const);
  await askForInputs(draft, keep, t('details.drafts.keep'));
}

const review = { sendOne, sendAll, discard, editInputs };

/** What the user can do with kept drafts. Given one, also how it stands. */
export function useDraftReview(draft?: Draft) {
  const isAsking = useIsAsking();
  const isBusy = useReview(({ sendingId }) => sendingId !== undefined) && !isAsking;
  const isSending = useReview(({ sendingId }) => sendingId === draft?.id) && isBusy;
  const stillHolds = !isSending && shallow(draft?.refusal?.values, draft?.values);
  const reason = stillHolds ? draft?.refusal?.reason : undefined;
  return { ...review, isBusy, isSending, reason };
}
