import { t } from '@/i18n';
import { backUpTyping, closeForm, dropTyping } from '@/store/drafts.store';
import { currentWorkspace, hasSessionEnded } from '@/store/workspace.store';
import type { Draft } from '@/utils/drafts/draft';
import { showToast } from '@/utils/toast';

/**
 * Keeps one form's typing on disk. Each change is written at once, and those that come while a
 * write is under way share the next, so there is no timer for a kill to outrun.
 */
export function createTypingBackup() {
  const workspace = currentWorkspace();
  const { closed } = workspace;
  let writes = Promise.resolve();
  let waiting: Draft | undefined;
  let id: string | undefined;
  let hasFailed = false;

  function enqueue(write: () => Promise<void>): Promise<void> {
    writes = writes.then(write).catch(() => {
      // A write that comes after the session's end has nowhere to go, and the one before it stands.
      if (hasFailed || closed.aborted) return;
      showToast(t('details.notBackedUp'), { tone: 'danger' });
      hasFailed = true;
    });
    return writes;
  }

  const end = ({ drop }: { drop: boolean }) =>
    enqueue(async () => {
      const ended = id;
      if (!ended) return;
      id = undefined;
      if (drop && !hasSessionEnded(workspace)) await dropTyping(ended);
      closeForm(ended);
    });

  return {
    save(draft: Draft): Promise<void> {
      waiting = draft;
      return enqueue(async () => {
        if (waiting !== draft || closed.aborted) return;
        id = draft.id;
        await backUpTyping(draft);
      });
    },
    /** The typing was sent, kept, undone or discarded. What a 401 has cut short stays. */
    drop: () => end({ drop: true }),
    /** The form is gone. Whatever was not dropped is now listed as a draft. */
    release: () => end({ drop: false }),
  };
}

/** For a draft with no form. Should `submit` be cut short by a kill or a 401, it is listed. */
export async function whileBackedUp<Kind extends Draft, Result>(
  draft: Kind,
  submit: (draft: Kind) => Promise<Result>,
) {
  const backup = createTypingBackup();
  await backup.save(draft);
  return submit(draft).finally(backup.drop);
}
