import { LIMITS, routes } from '@pindocket/contract';
import {
  type InfiniteData,
  skipToken,
  useInfiniteQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { request } from '@/api/client';
import { type AskedPage, type ListRules, outdatedRows } from '@/offline/cache/serverList';
import { needNetwork } from '@/offline/queryClient';
import { useWorkspace } from '@/store/workspace.store';

const TYPING_PAUSE_MS = 250;

/** Refreshing fetches every page again, so a list scrolled far down is left alone. */
const isShort = ({ state }: { state: { data?: InfiniteData<AskedPage> } }) =>
  (state.data?.pages.length ?? 0) <= 3;

function useHasSettled(search: string | undefined): boolean {
  const [settled, setSettled] = useState(search);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(search), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [search]);
  return settled === search;
}

/** The server's pages of a list. Every row that arrives is also kept on the phone. */
export function useServerList(rules: ListRules | undefined) {
  const { items } = useWorkspace();
  const queryClient = useQueryClient();
  const queryKey = useMemo(() => ['list', rules?.service.id, rules?.selection], [rules]);

  async function fetchPage(listed: ListRules, cursor: string | undefined, signal: AbortSignal) {
    needNetwork();
    const { search, conditions, sort } = listed.selection;
    const query = {
      search: search?.slice(0, LIMITS.searchLength) || undefined,
      filter: conditions?.length ? JSON.stringify(conditions) : undefined,
      sort,
      cursor,
    };
    const askedAt = items.now();
    const params = { id: listed.service.id };
    const page = { ...(await request(routes.listItems, { params, query, signal })), askedAt };
    void items.learn(
      page.items.map((item) => ({ item })),
      { askedAt },
    );
    if (!cursor) void items.forget(outdatedRows(items, page, listed));
    return page;
  }

  const hasSettled = useHasSettled(rules?.selection.search);
  const { data, error, isFetching, isFetchingNextPage, hasNextPage, fetchNextPage, refetch } =
    useInfiniteQuery({
      queryKey,
      queryFn: rules ? ({ pageParam, signal }) => fetchPage(rules, pageParam, signal) : skipToken,
      initialPageParam: undefined as string | undefined,
      getNextPageParam: (page: AskedPage) => page.nextCursor,
      enabled: hasSettled,
      gcTime: 0,
      refetchOnReconnect: isShort,
      refetchOnWindowFocus: isShort,
    });

  const refetchFirstPage = useCallback(() => {
    queryClient.setQueryData<InfiniteData<AskedPage>>(
      queryKey,
      (known) =>
        known && { pages: known.pages.slice(0, 1), pageParams: known.pageParams.slice(0, 1) },
    );
    return refetch();
  }, [queryClient, queryKey, refetch]);

  return {
    pages: data?.pages,
    error,
    isFetching,
    isFetchingNextPage,
    hasNextPage,
    fetchNextPage,
    refetchFirstPage,
  };
}
