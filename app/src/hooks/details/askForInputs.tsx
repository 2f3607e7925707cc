import { ActionInputsSheet } from '@/components/actions/ActionInputsSheet';
import { createTypingBackup } from '@/offline/drafts/typingBackup';
import { presentSheet } from '@/store/sheet.store';
import { currentWorkspace } from '@/store/workspace.store';
import type { ActionDraft } from '@/utils/drafts/draft';
import { askToLeave } from './askToLeave';
import type { Submission } from './submitDraft';

/**
 * Shows an action's inputs until they have been sent, kept or given up. The sheet closes for the
 * signature pad, or by a stray tap, and comes back with what was typed.
 */
export async function askForInputs(
  start: ActionDraft,
  submit: (draft: ActionDraft) => Promise<Submission>,
  submitLabel = start.action.label,
): Promise<Submission> {
  const { closed } = currentWorkspace();
  const backup = createTypingBackup();
  let draft = start;
  let refusal: unknown;
  let ending: Submission | undefined;

  function noteTyping(typed: ActionDraft) {
    draft = typed;
    void backup.save(typed);
  }

  while (!ending) {
    const isSubmitted = await presentSheet<boolean>((close) => (
      <ActionInputsSheet
        draft={draft}
        refusal={refusal}
        submitLabel={submitLabel}
        onType={noteTyping}
        onSubmit={() => close(true)}
      />
    ));
    // Inputs that were left as they came have no backup yet.
    if (isSubmitted) await backup.save(draft);
    const submission = isSubmitted ? await submit(draft) : undefined;
    // With the session gone there is nobody to ask, and the backup becomes the draft.
    if (closed.aborted) {
      await backup.release();
      return { end: 'stopped', draft };
    }
    refusal = submission?.end === 'stopped' ? submission.error : undefined;
    if (submission) ending = submission.end === 'stopped' ? undefined : submission;
    else {
      const choice = draft === start ? 'discard' : await askToLeave(draft);
      if (choice) ending = choice === 'keep' ? { end: 'kept' } : { end: 'stopped', draft };
    }
  }
  await backup.drop();
  return ending;
}
