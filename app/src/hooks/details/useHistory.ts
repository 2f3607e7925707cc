import { routes } from '@pindocket/contract';
import { useInfiniteQuery } from '@tanstack/react-query';
import { request } from '@/api/client';
import { useCachedQuery } from '../useCachedQuery';

/** The newest page is kept on the phone. Older ones are fetched when asked for. */
export function useHistory(itemId: string) {
  const fetchPage = (signal: AbortSignal, cursor?: string) =>
    request(routes.getHistory, { params: { id: itemId }, query: { cursor }, signal });
  const { data: newest, ...state } = useCachedQuery({
    key: ['history', itemId],
    schema: routes.getHistory.response,
    fetch: fetchPage,
  });
  const older = useInfiniteQuery({
    queryKey: ['olderHistory', itemId, newest?.nextCursor],
    queryFn: ({ signal, pageParam }) => fetchPage(signal, pageParam),
    initialPageParam: newest?.nextCursor ?? undefined,
    getNextPageParam: (page) => page.nextCursor,
    enabled: false,
    gcTime: 0,
  });
  const pages = newest && [newest, ...(older.data?.pages ?? [])];

  return {
    ...state,
    entries: pages?.flatMap((page) => page.entries),
    hasOlder: Boolean(pages?.at(-1)?.nextCursor),
    isLoadingOlder: older.isFetching,
    loadOlder: () => older.fetchNextPage({ throwOnError: true }),
  };
}
