import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Loading } from '@/components/ui/Loading';
import type { useItemList } from '@/hooks/useItemList';
import type { ListFilters } from './useListFilters';

interface Props {
  list: ReturnType<typeof useItemList>;
  filters: ListFilters;
  canCreate: boolean;
}

export function NoRows({ list, filters, canCreate }: Props) {
  const { t } = useTranslation();
  if (list.isLoading) return <Loading />;
  if (list.error) return <ErrorState error={list.error} onRetry={list.refresh} />;
  if (filters.isNarrowed) {
    const action = { label: t('list.showAll'), onPress: filters.clear };
    return (
      <EmptyState
        icon="search-outline"
        title={t('list.noResults')}
        message={t('list.noResultsHint')}
        action={action}
      />
    );
  }
  if (list.isPartial)
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('list.noneHeld')}
        message={t('list.noneHeldHint')}
      />
    );
  return (
    <EmptyState
      icon="file-tray-outline"
      title={t('list.empty')}
      message={t(canCreate ? 'list.emptyCreateHint' : 'list.emptyHint')}
    />
  );
}
