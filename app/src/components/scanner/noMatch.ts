import { t } from '@/i18n';
import { isOnline } from '@/store/connection.store';
import type { Refusal } from './useCodeGate';

export const noMatch = (text: string): Refusal => ({
  message: t('place.scanner.noMatch'),
  detail: isOnline() ? t('place.scanner.read', { text }) : t('place.scanner.onlyHeld'),
});
