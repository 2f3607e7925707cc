import { StackActions, useIsFocused, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { t } from '@/i18n';
import { holdSession, useSessionStore } from '@/store/session.store';
import { showToast } from '@/utils/toast';
import { useAppNavigation } from './useAppNavigation';

/** A 401 waits until this screen's work is saved or discarded, and keeps the user on the screen. */
export function useSessionHold(isUnsaved: boolean): void {
  const navigation = useAppNavigation();
  const { key } = useRoute();
  const isFocused = useIsFocused();
  const isAwaited = useSessionStore(({ ended }) => isUnsaved && ended !== undefined);

  useEffect(() => (isUnsaved ? holdSession() : undefined), [isUnsaved]);

  useEffect(() => {
    if (!isAwaited) return;
    const { routes, key: target } = navigation.getState();
    const place = routes.findIndex((route) => route.key === key);
    const above = place < 0 ? 0 : routes.length - 1 - place;
    if (above > 0) navigation.dispatch({ ...StackActions.pop(above), target, source: undefined });
    if (isFocused) showToast(t('register.saveFirst'), { tone: 'danger' });
  }, [isAwaited, isFocused, navigation, key]);
}
