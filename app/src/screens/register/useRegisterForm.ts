import { type Invitation, Problem, readInvitationLink } from '@pindocket/contract';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useScanner } from '@/hooks/useScanner';
import { useSinglePress } from '@/hooks/useSinglePress';
import { useInvitationStore } from '@/store/invitation.store';
import { registerDevice } from '@/store/registerDevice';
import { useSessionStore } from '@/store/session.store';
import { describeError } from '@/utils/describeError';

export function useRegisterForm() {
  const { t } = useTranslation();
  const { scan } = useScanner();
  const ended = useSessionStore((state) => state.ended);
  const invitation = useInvitationStore((state) => state.invitation);
  const { control, formState, handleSubmit, reset, setError, setFocus } = useForm<Invitation>({
    defaultValues: invitation ?? { domainId: '', userId: '', code: '', ...ended },
  });

  useEffect(() => {
    if (!invitation) return;
    reset(invitation);
    useInvitationStore.setState({ invitation: undefined });
  }, [invitation, reset]);

  async function scanInvitation() {
    const link = await scan({
      title: t('register.scan'),
      hint: t('register.scanHint'),
      check: (text) => (readInvitationLink(text) ? undefined : t('register.notAnInvitation')),
    });
    const scanned = readInvitationLink(link ?? '');
    if (scanned) reset(scanned);
  }

  function showRefusal(error: unknown) {
    switch (error instanceof Problem && error.code) {
      case 'code_not_recognised':
        return setError('code', { message: t('register.codeNotRecognised') });
      case 'installation_not_found':
        return setError('domainId', { message: t('register.installationNotFound') });
      default:
        return setError('root', { message: describeError(error) });
    }
  }

  return {
    control,
    setFocus,
    scanInvitation,
    // A code works once, so the keyboard's Go key must not send it a second time.
    submit: useSinglePress(handleSubmit((typed) => registerDevice(typed).catch(showRefusal))),
    isSubmitting: formState.isSubmitting,
    failure: formState.errors.root?.message,
    hasSessionEnded: ended !== undefined,
  };
}
