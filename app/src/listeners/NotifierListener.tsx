import { useEffect } from 'react';
import { getAdapters } from '@/device/adapters';
import { useUnreadCount } from '@/hooks/useUnreadCount';
import { t } from '@/i18n';
import { navigationRef } from '@/navigation/navigationRef';
import { useIsInboxKnown } from '@/store/inbox.store';
import { useSessionStore } from '@/store/session.store';

// Whoever holds the phone next must find none of this user's messages on its lock screen.
useSessionStore.subscribe(({ registration }, before) => {
  if (registration || !before.registration) return;
  const { notifier, backgroundCheck } = getAdapters();
  void Promise.allSettled([notifier.setUnread(0), backgroundCheck.stop()]);
});

/** Connects the inbox to the system's notifications. The Inbox works whatever the system refuses. */
export function NotifierListener() {
  const unread = useUnreadCount();
  const isKnown = useIsInboxKnown();

  useEffect(() => {
    const { notifier, backgroundCheck } = getAdapters();
    void Promise.allSettled([notifier.prepare(t('talk.inbox.channel')), backgroundCheck.start()]);
    return notifier.onTap((messageId) => navigationRef.navigate('Message', { messageId }));
  }, []);

  useEffect(() => {
    if (isKnown) void Promise.allSettled([getAdapters().notifier.setUnread(unread)]);
  }, [isKnown, unread]);

  return null;
}
