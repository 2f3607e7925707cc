import { Button, Checkbox, Group, Text, UnstyledButton } from '@mantine/core';
import { useSet } from '@mantine/hooks';
import { type DataItem, type FieldType, isPeopleField, routes } from '@pindocket/contract';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { IoArrowDown, IoArrowUp, IoFileTrayOutline } from 'react-icons/io5';
import { request } from '@/api/client';
import { CardTable, type Column } from '@/components/ui/CardTable';
import { Empty } from '@/components/ui/Empty';
import { Pending } from '@/components/ui/Pending';
import { RowLink } from '@/components/ui/RowLink';
import { ItemStatus } from '@/components/ui/StatusPill';
import { useService } from '@/hooks/useService';
import { useView } from '@/hooks/useView';
import { itemAddress } from '@/utils/addresses';
import { formatField } from '@/utils/format';
import { SelectionBar } from './SelectionBar';

const PAGE_SIZE = 100;
/** Room for a day or a person's name on one line. */
const LEAST_WIDTHS: Partial<Record<FieldType, string>> = { date: 'max-content', lookup: '6.5rem' };

export function RecordsTable() {
  const service = useService();
  const { view, query, change } = useView();
  const ticked = useSet<string>();
  const route = view.deleted ? routes.listDeletedItems : routes.listItems;
  const list = useInfiniteQuery({
    queryKey: [route.path, service.id, query],
    queryFn: ({ pageParam: cursor, signal }) =>
      request(route, {
        params: { id: service.id },
        query: { ...query, cursor, limit: PAGE_SIZE },
        signal,
      }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    placeholderData: keepPreviousData,
  });
  if (!list.data) return <Pending query={list} />;

  const items = list.data.pages.flatMap((page) => page.items);
  // Only rows in sight count, so a change of filter never acts on what it hides.
  const selected = items.filter(({ id }) => ticked.has(id));
  const isAll = selected.length === items.length;
  const tick = (rows: DataItem[], isOn: boolean) =>
    rows.forEach(({ id }) => (isOn ? ticked.add(id) : ticked.delete(id)));

  function sortable(key: string, label: string, cell: Column<DataItem>['cell']): Column<DataItem> {
    const order = ({ [key]: 'ascending', [`-${key}`]: 'descending' } as const)[view.sort ?? ''];
    const sort = order ? { ascending: `-${key}`, descending: undefined }[order] : key;
    const heading = (
      <UnstyledButton fz="inherit" fw="inherit" onClick={() => change({ sort })}>
        <Group component="span" gap={4} wrap="nowrap">
          {label}
          {order &&
            (order === 'ascending' ? <IoArrowUp aria-hidden /> : <IoArrowDown aria-hidden />)}
        </Group>
      </UnstyledButton>
    );
    return { heading, cell, 'aria-sort': order };
  }

  const fields = service.fields.filter(
    (field) =>
      field.key !== service.titleField &&
      (service.listFields.includes(field.key) || isPeopleField(field)),
  );
  const columns: Column<DataItem>[] = [
    {
      w: 1,
      heading: (
        <Checkbox
          aria-label="Select all shown"
          checked={isAll}
          indeterminate={!isAll && selected.length > 0}
          onChange={() => tick(items, !isAll)}
        />
      ),
      cell: (item) => (
        <Checkbox
          aria-label={`Select ${item.id}`}
          checked={ticked.has(item.id)}
          onChange={({ target }) => tick([item], target.checked)}
        />
      ),
    },
    {
      ...sortable('title', 'Title', (item) => (
        <RowLink
          to={view.deleted ? undefined : itemAddress(item)}
          title={item.title}
          detail={item.id}
        />
      )),
      miw: 240,
    },
    sortable('status', 'Status', ({ status }) => <ItemStatus service={service} status={status} />),
    ...fields.map((field) =>
      sortable(field.key, field.label, (item) => (
        <Text inherit lineClamp={2} miw={LEAST_WIDTHS[field.type]}>
          {formatField(item, field)}
        </Text>
      )),
    ),
  ];
  const isNarrowed = !!view.search || view.filter.length > 0;

  return (
    <>
      <CardTable
        label={service.name}
        rows={items}
        columns={columns}
        empty={
          <Empty
            icon={IoFileTrayOutline}
            title={isNarrowed ? 'Nothing matches' : 'Nothing here'}
            hint={
              isNarrowed
                ? 'Try fewer words, or another filter.'
                : `Items appear here once they are ${view.deleted ? 'deleted' : 'created or imported'}.`
            }
          />
        }
      />
      {list.isError && <Pending query={list} />}
      {list.hasNextPage && (
        <Button
          variant="default"
          mx="auto"
          loading={list.isFetchingNextPage}
          onClick={() => void list.fetchNextPage()}
        >
          Show more
        </Button>
      )}
      <SelectionBar items={selected} onDone={() => ticked.clear()} />
    </>
  );
}
