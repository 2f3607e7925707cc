import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { RegisterAgainButton } from './RegisterAgainButton';

export function LockedScreen() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="lock-closed-outline"
      title={t('start.lockedTitle')}
      message={t('start.lockedMessage')}
    >
      <RegisterAgainButton />
    </EmptyState>
  );
}
