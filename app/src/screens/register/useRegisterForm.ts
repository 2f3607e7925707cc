import { type Invitation, Problem } from '@pindocket/contract';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSinglePress } from '@/hooks/useSinglePress';
import { useInvitationStore } from '@/store/invitation.store';
import { registerDevice } from '@/store/registerDevice';
import { useSessionStore } from '@/store/session.store';
import { describeError } from '@/utils/describeError';

export function useRegisterForm() {
  const { t } = useTranslation();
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
    fill: (values: Invitation) => reset(values),
    // A code works once, so the keyboard's Go key must not send it a second time.
    submit: useSinglePress(handleSubmit((typed) => registerDevice(typed).catch(showRefusal))),
    isSubmitting: formState.isSubmitting,
    failure: formState.errors.root?.message,
    hasSessionEnded: ended !== undefined,
  };
}
