import type { Person } from '@pindocket/contract';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isOnline } from '@/store/connection.store';
import { showToast } from '@/utils/toast';
import { useDiscardGuard } from './useDiscardGuard';
import { useOutbox } from './useOutbox';

/** The message being written. Sending queues it and leaves the screen. */
export function useForward(itemId: string) {
  const { t } = useTranslation();
  const { queueForward } = useOutbox();
  const [message, setMessage] = useState('');
  const isSent = useRef(false);
  const leave = useDiscardGuard(message.trim() !== '', t('talk.discardTitle'));

  async function send({ userId, name }: Person) {
    // The button can still be tapped while the screen slides away.
    if (isSent.current) return;
    await queueForward(itemId, { toUserId: userId, toName: name, message: message.trim() });
    isSent.current = true;
    showToast(t(isOnline() ? 'talk.forward.sending' : 'talk.forward.queued', { name }));
    leave();
  }

  return { message, setMessage, send };
}
