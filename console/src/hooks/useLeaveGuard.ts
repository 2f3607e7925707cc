import { useEffect } from 'react';
import { useBeforeUnload, useBlocker } from 'react-router';
import { confirmLoss } from '@/utils/feedback';

/** Options for navigating on from a form that has just been saved. */
export const AFTER_SAVING = { replace: true, state: 'saved' };

/** Asks before unsaved edits are left behind. */
export function useLeaveGuard(isEdited: boolean): void {
  const blocker = useBlocker(({ currentLocation, nextLocation, historyAction }) => {
    const isSaved =
      nextLocation.state === AFTER_SAVING.state && String(historyAction) === 'REPLACE';
    return isEdited && !isSaved && nextLocation.pathname !== currentLocation.pathname;
  });

  useBeforeUnload((event) => isEdited && event.preventDefault());

  useEffect(() => {
    if (blocker.state !== 'blocked') return;
    void confirmLoss({
      title: 'Leave without saving?',
      message: 'Your changes on this page will be lost.',
      confirm: 'Discard changes',
      cancel: 'Keep editing',
    }).then((leaves) => (leaves ? blocker.proceed() : blocker.reset()));
  }, [blocker]);
}
