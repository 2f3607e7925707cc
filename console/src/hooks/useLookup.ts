import { PEOPLE, routes, searchPeople } from '@pindocket/contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { routeQuery } from '@/api/queryClient';
import type { Option } from '@/utils/options';

const SHOWN = 30;

const usePeople = (enabled: boolean) =>
  useQuery({ ...routeQuery(routes.listPeople, { query: {} }), enabled });

/** What a lookup offers for a search, and what to say where that is nothing. */
export function useLookupOptions(
  serviceId: string,
  search: string,
  enabled: boolean,
): { options: Option[]; notice: string } {
  const isPeople = serviceId === PEOPLE;
  const people = usePeople(enabled && isPeople);
  const items = useQuery({
    ...routeQuery(routes.listItems, { params: { id: serviceId }, query: { search, limit: SHOWN } }),
    enabled: enabled && !isPeople,
    placeholderData: keepPreviousData,
  });
  const options = isPeople
    ? searchPeople(people.data?.people ?? [], search).map(({ userId, name }) => ({
        value: userId,
        label: name,
      }))
    : (items.data?.items ?? []).map(({ id, title }) => ({ value: id, label: title }));
  const { error, isPending } = isPeople ? people : items;
  return {
    options: options.slice(0, SHOWN),
    notice: error?.message ?? (isPending ? 'Searching…' : 'No match'),
  };
}

export function useLookupTitle(serviceId: string, id = ''): string | undefined {
  const isPeople = serviceId === PEOPLE;
  const people = usePeople(!!id && isPeople);
  const details = useQuery({
    ...routeQuery(routes.getItem, { params: { id } }),
    enabled: !!id && !isPeople,
  });
  return isPeople
    ? people.data?.people.find(({ userId }) => userId === id)?.name
    : details.data?.item.title;
}
