import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from './useAppNavigation';
import { useConfirm } from './useConfirm';
import { useSessionHold } from './useSessionHold';

/**
 * Asks before a screen is left with an unsaved capture. Unless the capture has a backup, a 401 waits
 * for it too. It gives the way out for once it is saved.
 */
export function useDiscardGuard(
  hasCapture: boolean,
  title: string,
  { isBackedUp = false } = {},
): () => void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const isSaved = useRef(false);
  useSessionHold(hasCapture && !isBackedUp);

  usePreventRemove(hasCapture, ({ data: { action } }) => {
    if (isSaved.current) return navigation.dispatch(action);
    const question = { title, message: t('media.notSavedYet'), confirmLabel: t('common.discard') };
    void confirm({ ...question, destructive: true }).then(
      (isDiscarded) => isDiscarded && navigation.dispatch(action),
    );
  });

  return () => {
    isSaved.current = true;
    if (navigation.isFocused()) navigation.goBack();
  };
}
