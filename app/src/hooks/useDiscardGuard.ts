import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from './useAppNavigation';
import { useConfirm } from './useConfirm';

/** Asks before a screen is left with an unsaved capture. It gives the way out for once it is saved. */
export function useDiscardGuard(hasCapture: boolean, title: string): () => void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const isSaved = useRef(false);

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
