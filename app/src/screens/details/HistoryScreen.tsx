import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { IconButton } from '@/components/ui/IconButton';
import { Loading } from '@/components/ui/Loading';
import { Screen } from '@/components/ui/Screen';
import { useHistory } from '@/hooks/details/useHistory';
import { useItemDetails } from '@/hooks/useItemDetails';
import type { ScreenProps } from '@/navigation/types';
import { useService } from '@/store/config.store';
import { HistoryRow } from './HistoryRow';

export function HistoryScreen({ route }: ScreenProps<'History'>) {
  const { t } = useTranslation();
  const { itemId } = route.params;
  const service = useService(useItemDetails(itemId).details?.item.serviceId);
  const { entries, error, isRefreshing, refresh, ...older } = useHistory(itemId);

  function content() {
    if (!entries) return error ? <ErrorState error={error} onRetry={refresh} /> : <Loading />;
    if (entries.length === 0)
      return <EmptyState icon="time-outline" title={t('details.history.none')} />;
    return (
      <Card flush>
        {entries.map((entry, index) => (
          <HistoryRow key={entry.id} entry={entry} service={service} divided={index > 0} />
        ))}
      </Card>
    );
  }

  return (
    <Screen
      title={t('details.history.title')}
      subtitle={itemId}
      scroll
      refresh={{ isRefreshing, onRefresh: refresh }}
      actions={
        <IconButton
          icon="refresh-outline"
          label={t('common.refresh')}
          loading={isRefreshing}
          onPress={refresh}
        />
      }
    >
      {content()}
      {older.hasOlder && (
        <Button
          variant="outline"
          label={t('details.history.older')}
          loading={older.isLoadingOlder}
          onPress={older.loadOlder}
        />
      )}
    </Screen>
  );
}
