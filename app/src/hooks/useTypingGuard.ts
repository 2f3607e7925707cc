import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from './useAppNavigation';
import { useConfirm } from './useConfirm';

/** Asks before the user leaves words that they have not sent. */
export function useTypingGuard(typed: string): void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  usePreventRemove(typed.trim() !== '', ({ data }) => {
    void confirm({
      title: t('talk.discardTitle'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('talk.keepWriting'),
      destructive: true,
    }).then((isDiscarded) => isDiscarded && navigation.dispatch(data.action));
  });
}
