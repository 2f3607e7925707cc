import { routes } from '@pindocket/contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { routeQuery } from '@/api/queryClient';
import { NewButton } from '@/components/ui/NewButton';
import { Page } from '@/components/ui/Page';
import { useService } from '@/hooks/useService';
import { useView } from '@/hooks/useView';
import { formatTotal, newItemLabel } from '@/utils/format';
import { FilterBar } from './FilterBar';
import { ListMenu } from './ListMenu';
import { RecordsTable } from './RecordsTable';

export function RecordsScreen() {
  const service = useService();
  const { view, query } = useView();
  const { data: total } = useQuery({
    ...routeQuery(routes.countItems, { params: { id: service.id }, query }),
    placeholderData: keepPreviousData,
  });
  const size = total
    ? `${formatTotal(total.count)} ${total.count === 1 ? 'item' : 'items'}`
    : '\u00a0';
  return (
    <Page
      title={service.name}
      description={view.deleted ? 'Deleted items. Select them to restore them.' : size}
      actions={
        <>
          {!view.deleted && <ListMenu />}
          {service.canCreate && <NewButton>{newItemLabel(service)}</NewButton>}
        </>
      }
    >
      <FilterBar />
      <RecordsTable key={String(view.deleted)} />
    </Page>
  );
}
