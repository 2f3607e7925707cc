import { useEffect } from 'react';
import { NavigationType, useBeforeUnload, useBlocker } from 'react-router';
import { AFTER_SAVING, hasUnsavedEdits } from '@/hooks/useLeaveGuard';
import { confirmLoss } from '@/utils/feedback';

export function LeaveListener() {
  const blocker = useBlocker(({ currentLocation, nextLocation, historyAction }) => {
    const isSaved =
      nextLocation.state === AFTER_SAVING.state && historyAction === NavigationType.Replace;
    return hasUnsavedEdits() && !isSaved && nextLocation.pathname !== currentLocation.pathname;
  });

  useBeforeUnload((event) => {
    if (hasUnsavedEdits()) event.preventDefault();
  });

  useEffect(() => {
    if (blocker.state !== 'blocked') return;
    void confirmLoss({
      title: 'Leave without saving?',
      message: 'Your changes on this page will be lost.',
      confirm: 'Discard changes',
      cancel: 'Keep editing',
    }).then((leaves) => (leaves ? blocker.proceed() : blocker.reset()));
  }, [blocker]);

  return null;
}
