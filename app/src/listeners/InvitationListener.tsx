import { readInvitationLink } from '@pindocket/contract';
import { useLinkingURL } from 'expo-linking';
import { useEffect } from 'react';
import { t } from '@/i18n';
import { useInvitationStore } from '@/store/invitation.store';
import { useSessionStore } from '@/store/session.store';
import { showToast } from '@/utils/toast';

/** A link only fills in Register. It never registers by itself, nor replaces a session. */
export function InvitationListener() {
  const link = useLinkingURL();
  useEffect(() => {
    const invitation = readInvitationLink(link ?? '');
    if (!invitation) return;
    const { registration } = useSessionStore.getState();
    const isForAnother =
      registration &&
      (registration.domainId !== invitation.domainId || registration.userId !== invitation.userId);
    // One's own is kept: a new code usually means that the stored session is about to be refused.
    if (isForAnother) showToast(t('register.alreadyRegistered'), { tone: 'info' });
    else useInvitationStore.setState({ invitation });
  }, [link]);
  return null;
}
