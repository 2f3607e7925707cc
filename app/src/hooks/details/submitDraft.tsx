import { type DataItem, Problem } from '@pindocket/contract';
import { create } from 'zustand';
import { UnreachableError } from '@/api/client';
import { type ConflictChoice, ConflictSheet } from '@/components/drafts/ConflictSheet';
import { t } from '@/i18n';
import { type Unsent, discardDraft, sendDraft } from '@/offline/drafts/sendDraft';
import type { FlushOptions } from '@/offline/outbox/flush';
import { isOnline, useConnectionStore } from '@/store/connection.store';
import { ask } from '@/store/dialog.store';
import { keepDraft } from '@/store/drafts.store';
import { presentSheet } from '@/store/sheet.store';
import { currentWorkspace } from '@/store/workspace.store';
import { isUnreachable } from '@/utils/describeError';
import type { Draft } from '@/utils/drafts/draft';
import { showToast } from '@/utils/toast';

export type Submission =
  | { end: 'sent'; item: DataItem }
  | { end: 'kept' }
  | { end: 'discarded'; item: DataItem }
  /** Without an error, the user chose to go back to it. */
  | { end: 'stopped'; draft: Draft; error?: unknown };

/** How it ended, or the draft to try next. */
type Step = Submission | Draft;

/** Whether a submission is waiting for its user, and not for the server. Nothing spins then. */
export const useIsAsking = create(() => false);

function asking(answer: Promise<Step>): Promise<Step> {
  useIsAsking.setState(true);
  return answer.finally(() => useIsAsking.setState(false));
}

async function askAboutConflict({ draft }: Unsent, theirs: DataItem): Promise<Step> {
  if (draft.kind === 'new') return { end: 'stopped', draft };
  const choice = await presentSheet<ConflictChoice>((close) => (
    <ConflictSheet draft={draft} theirs={theirs} onChoose={close} />
  ));
  if (choice === 'overwrite') return { ...draft, base: theirs };
  if (!choice) return { end: 'stopped', draft };
  await discardDraft(draft.id);
  return { end: 'discarded', item: theirs };
}

async function offerToKeep({ draft }: Unsent): Promise<Step> {
  const keep = { value: 'keep', label: t('details.drafts.keep') };
  const retry = { value: 'retry', label: t('common.retry') };
  const choice = await ask({
    title: t('details.offline.title'),
    message:
      draft.kind === 'action'
        ? t('details.offline.action', { action: draft.action.label, item: draft.base.id })
        : t('details.offline.save'),
    options: useConnectionStore.getState().hasNetwork ? [keep, retry] : [keep],
  });
  if (choice === retry.value) return draft;
  if (!choice) return { end: 'stopped', draft };
  await keepDraft(draft);
  showToast(t('details.drafts.kept'), { tone: 'info' });
  return { end: 'kept' };
}

/** A field can turn read-only between typing and sending. The rest of the work must still get through. */
async function offerTheRest({ draft, error }: Unsent, refused: object): Promise<Step> {
  const labels = draft.fields.filter(({ key }) => key in refused).map(({ label }) => label);
  const isAgreed = await ask({
    title: t('details.readOnlyNow.title'),
    message: t('details.readOnlyNow.message', { labels: labels.join(', ') }),
    options: [{ value: true, label: t('details.readOnlyNow.confirm') }],
  });
  if (!isAgreed) return { end: 'stopped', draft, error };
  const values = Object.entries(draft.values).filter(([key]) => !(key in refused));
  const fields = draft.fields.filter(({ key }) => !(key in refused));
  return { ...draft, values: Object.fromEntries(values), fields };
}

async function afterFailure(unsent: Unsent): Promise<Step> {
  const { draft, error, theirs } = unsent;
  if (theirs) return askAboutConflict(unsent, theirs);
  if (isUnreachable(error)) return offerToKeep(unsent);
  if (error instanceof Problem && error.code === 'not_allowed' && error.fields) {
    return offerTheRest(unsent, error.fields);
  }
  return { end: 'stopped', draft, error };
}

/** Sends a draft while the user watches, and asks them about whatever stands in its way. */
export async function submitDraft(first: Draft, flushing?: FlushOptions): Promise<Submission> {
  const { closed } = currentWorkspace();
  let step = isOnline()
    ? first
    : await asking(offerToKeep({ draft: first, error: new UnreachableError() }));
  while (!('end' in step)) {
    const outcome = await sendDraft(step, flushing);
    if ('sent' in outcome) return { end: 'sent', item: outcome.sent };
    if (closed.aborted || flushing?.signal?.aborted)
      return { end: 'stopped', draft: outcome.draft };
    step = await asking(afterFailure(outcome));
  }
  return step;
}
