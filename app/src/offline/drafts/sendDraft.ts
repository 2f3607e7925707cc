import { type DataItem, Problem } from '@pindocket/contract';
import { itemIn, restOf, writeDraft } from '@/api/itemWrites.api';
import { t } from '@/i18n';
import { refreshConfig, useConfigStore } from '@/store/config.store';
import { allDrafts, keepDraft, removeDraft } from '@/store/drafts.store';
import { currentWorkspace } from '@/store/workspace.store';
import { ExplainedError } from '@/utils/describeError';
import type { Draft } from '@/utils/drafts/draft';
import { joinFields } from '@/utils/drafts/entries';
import { rememberDetails, rememberItem } from '../items';
import { discardDraftPhotos, queueDraftPhotos } from '../media/draftPhotos';
import type { FlushOptions } from '../outbox/flush';
import { outbox } from '../outbox/outbox';

export interface Unsent {
  error: unknown;
  /** What is left to send. It is an edit where an earlier try proves to have arrived. */
  draft: Draft;
  /** The server's copy, where it has changed since the draft's base. */
  theirs?: DataItem;
}

export type SendOutcome = { sent: DataItem } | Unsent;

/** The user's own write is no reason for their later drafts on that item to clash. */
async function follow(draft: Draft, written: DataItem): Promise<void> {
  if (draft.kind === 'new') return queueDraftPhotos(draft.id, written.id);
  for (const later of allDrafts()) {
    if (later.kind === 'new' || later.id === draft.id) continue;
    if (later.base.id === written.id && later.base.version === draft.base.version) {
      await keepDraft({ ...later, base: written });
    }
  }
}

/**
 * One try, safe to repeat. Once it has arrived, the draft is gone from the phone. An answer that
 * outlasts the session is left unread, since the phone may be another user's by then.
 */
export async function sendDraft(draft: Draft, flushing?: FlushOptions): Promise<SendOutcome> {
  const { closed } = currentWorkspace();
  const service = useConfigStore
    .getState()
    .config?.services.find(({ id }) => id === draft.serviceId);
  try {
    if (draft.kind === 'action' && service) {
      const { base: item, action, values: inputs } = draft;
      await outbox.flushItem({ service, item, action, inputs }, flushing);
    }
    const written = await writeDraft(draft);
    if (closed.aborted) throw new Problem('session_ended');
    if ('rights' in written) rememberDetails(written);
    else rememberItem(written.item);
    await follow(draft, written.item);
    await removeDraft(draft.id);
    return { sent: written.item };
  } catch (error) {
    if (closed.aborted) return { error, draft };
    const earlier = itemIn(error, 'key_reused');
    if (earlier) {
      rememberItem(earlier);
      await follow(draft, earlier);
      if (draft.kind === 'action') {
        return { error: new ExplainedError(t('details.actions.ranEarlier')), draft };
      }
      const editable = service?.fields.filter((field) => field.editable) ?? [];
      return sendDraft(restOf(draft, earlier, joinFields(editable, draft.fields)));
    }
    // The refusal may name a field that this phone has not heard of yet.
    if (error instanceof Problem && error.fields) refreshConfig().catch(() => undefined);
    const theirs = itemIn(error, 'version_conflict');
    if (theirs) rememberItem(theirs);
    return { error, draft, theirs };
  }
}

export async function discardDraft(id: string): Promise<void> {
  await removeDraft(id);
  await discardDraftPhotos(id);
}
