import { useTranslation } from 'react-i18next';
import type { useItemDetails } from '@/hooks/useItemDetails';
import { EmptyState } from './ui/EmptyState';
import { ErrorState } from './ui/ErrorState';
import { Loading } from './ui/Loading';
import { Screen } from './ui/Screen';

interface Props {
  title: string;
  state: Pick<ReturnType<typeof useItemDetails>, 'isUnavailable' | 'error' | 'refresh'>;
}

/** An item's sub-screen while the phone does not have what it shows. */
export function ItemPartFallback({ title, state: { isUnavailable, error, refresh } }: Props) {
  const { t } = useTranslation();
  return (
    <Screen title={title}>
      {isUnavailable ? (
        <EmptyState
          icon="eye-off-outline"
          title={t('details.unavailable')}
          message={t('details.unavailableHint')}
        />
      ) : error ? (
        <ErrorState error={error} onRetry={refresh} />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
