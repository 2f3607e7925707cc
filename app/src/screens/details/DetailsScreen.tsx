import { useTranslation } from 'react-i18next';
import { DeferredWhenCovered } from '@/components/DeferredWhenCovered';
import { DraftCards } from '@/components/drafts/DraftCards';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Loading } from '@/components/ui/Loading';
import { Screen } from '@/components/ui/Screen';
import { useItemDetails } from '@/hooks/useItemDetails';
import type { ScreenProps } from '@/navigation/types';
import { useService } from '@/store/config.store';
import { useItemDrafts } from '@/store/drafts.store';
import { ItemPage } from './ItemPage';

export function DetailsScreen({ route }: ScreenProps<'Details'>) {
  const { t } = useTranslation();
  const { itemId, actionId } = route.params;
  const { details, ...loading } = useItemDetails(itemId);
  const service = useService(details?.item.serviceId);
  const drafts = useItemDrafts(itemId);

  if (details && service && !loading.isUnavailable) {
    return (
      <DeferredWhenCovered key={itemId}>
        <ItemPage service={service} details={details} loading={loading} actionId={actionId} />
      </DeferredWhenCovered>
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
