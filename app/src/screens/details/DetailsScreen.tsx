import { useTranslation } from 'react-i18next';
import { DraftCards } from '@/components/drafts/DraftCards';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Loading } from '@/components/ui/Loading';
import { Screen } from '@/components/ui/Screen';
import { useEntry, useItemFetch } from '@/hooks/useItemDetails';
import type { ScreenProps } from '@/navigation/types';
import { useService } from '@/store/config.store';
import { useItemDrafts } from '@/store/drafts.store';
import { ShownItem } from './ShownItem';

export function DetailsScreen({ route }: ScreenProps<'Details'>) {
  const { t } = useTranslation();
  const { itemId, actionId } = route.params;
  const loading = useItemFetch(itemId);
  const service = useService(useEntry(itemId)?.item.serviceId);
  const drafts = useItemDrafts(itemId);

  if (service && !loading.isUnavailable) {
    return (
      <ShownItem
        key={itemId}
        itemId={itemId}
        service={service}
        loading={loading}
        actionId={actionId}
      />
    );
  }

  function whyAbsent() {
    if (loading.isLoading) return <Loading />;
    if (loading.error && !loading.isUnavailable) {
      return <ErrorState error={loading.error} onRetry={loading.refresh} />;
    }
    return (
      <EmptyState
        icon="eye-off-outline"
        title={t('details.unavailable')}
        message={t('details.unavailableHint')}
      />
    );
  }

  return (
    <Screen title={itemId} scroll>
      {whyAbsent()}
      {!loading.isLoading && <DraftCards drafts={drafts} isOnItem />}
    </Screen>
  );
}
