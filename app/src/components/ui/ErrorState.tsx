import { useTranslation } from 'react-i18next';
import type { PressHandler } from '@/hooks/useSinglePress';
import { describeError, isUnreachable } from '@/utils/describeError';
import { EmptyState } from './EmptyState';

interface Props {
  error: unknown;
  onRetry?: PressHandler;
}

export function ErrorState({ error, onRetry }: Props) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={isUnreachable(error) ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={t('common.loadFailed')}
      message={describeError(error)}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}
