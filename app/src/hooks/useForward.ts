import type { Person } from '@pindocket/contract';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isOnline } from '@/store/connection.store';
import { showToast } from '@/utils/toast';
import { useAppNavigation } from './useAppNavigation';
import { useOutbox } from './useOutbox';
import { useTypingGuard } from './useTypingGuard';

/** The message being written. Sending queues it and leaves the screen. */
export function useForward(itemId: string) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { queueForward } = useOutbox();
  const [message, setMessage] = useState('');
  const [isSent, setIsSent] = useState(false);

  useTypingGuard(isSent ? '' : message);
  // Only after a render, by which the guard has let go.
  useEffect(() => {
    if (isSent) navigation.goBack();
  }, [isSent, navigation]);

  async function send({ userId, name }: Person) {
    await queueForward(itemId, { toUserId: userId, toName: name, message: message.trim() });
    showToast(t(isOnline() ? 'talk.forward.sending' : 'talk.forward.queued', { name }));
    setIsSent(true);
  }

  return { message, setMessage, isSent, send };
}
