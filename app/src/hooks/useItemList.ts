import { DEFAULT_PAGE_SIZE, type DataItem, Problem } from '@pindocket/contract';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { UnreachableError } from '@/api/client';
import type { Selection } from '@/offline/cache/search';
import { type AskedPage, type ListRules, currentRows } from '@/offline/cache/serverList';
import { holdsAll } from '@/offline/held/coverage';
import type { Workspace } from '@/offline/workspace';
import { useRuleContext, useService } from '@/store/config.store';
import { useWorkspace } from '@/store/workspace.store';
import { useIsOnline } from './useIsOnline';
import { useManualRefresh } from './useManualRefresh';
import { useServerList } from './useServerList';

interface Rows {
  rows: DataItem[];
  hasMoreHeld?: boolean;
  problem?: Problem;
}

interface RowSource {
  rules?: ListRules;
  pages?: AskedPage[];
  limit: number;
  /** Of the service's items on the phone. Rows are worked out again when it changes. */
  version?: number;
}

function rowsFrom({ items, search }: Workspace, { rules, pages, limit }: RowSource): Rows {
  if (!rules) return { rows: [], problem: new Problem('service_unavailable') };
  try {
    if (pages) return { rows: currentRows(items, pages, rules) };
    const held = search.select(
      rules.service,
      { ...rules.selection, limit: limit + 1 },
      rules.context,
    );
    return { rows: held.slice(0, limit), hasMoreHeld: held.length > limit };
  } catch (error) {
    if (error instanceof Problem) return { rows: [], problem: error };
    throw error;
  }
}

/** Callers build their selection afresh on each render, so it is compared by what it says. */
function useListRules(serviceId: string, { search, conditions, sort }: Selection) {
  const service = useService(serviceId);
  const { userId, today } = useRuleContext();
  const said = JSON.stringify({ search: search?.trim() ?? '', conditions: conditions ?? [], sort });
  return useMemo(
    () =>
      service && { service, selection: JSON.parse(said) as Selection, context: { userId, today } },
    [service, said, userId, today],
  );
}

/** A service's items: from the phone at once and with no signal, and from the server once it answers. */
export function useItemList(serviceId: string, selection: Selection = {}) {
  const workspace = useWorkspace();
  const { items, held } = workspace;
  const rules = useListRules(serviceId, selection);
  const isOnline = useIsOnline();
  const server = useServerList(rules);
  const stored = useQuery({
    queryKey: ['stored', 'list', serviceId],
    queryFn: () => items.load(serviceId).then(() => true),
    gcTime: 0,
  });

  const [more, setMore] = useState({ rules, limit: 0 });
  // Losing the signal halfway down a list must not shorten it.
  const shownPages = server.pages?.length ?? 1;
  const limit = Math.max(shownPages * DEFAULT_PAGE_SIZE, more.rules === rules ? more.limit : 0);
  const pages = isOnline ? server.pages : undefined;
  const version = useStore(items.versions, (versions) => versions[serviceId]);
  const {
    rows,
    hasMoreHeld = false,
    problem,
  } = useMemo(
    () => rowsFrom(workspace, { rules, pages, limit, version }),
    [workspace, rules, pages, limit, version],
  );

  const { hasNextPage, isFetching, fetchNextPage } = server;
  const loadMore = useCallback(() => {
    if (hasMoreHeld) setMore({ rules, limit: limit + DEFAULT_PAGE_SIZE });
    else if (pages && hasNextPage && !isFetching) void fetchNextPage();
  }, [hasMoreHeld, rules, limit, pages, hasNextPage, isFetching, fetchNextPage]);

  const isWhole = useStore(
    held.state,
    ({ record }) => !!rules && holdsAll(record, rules.service, rules.selection.conditions),
  );
  const isAsking = isOnline && !server.error;
  const isLoading = !pages && !problem && rows.length === 0 && (stored.isPending || isAsking);

  return {
    items: rows,
    isLoading,
    isLoadingMore: server.isFetchingNextPage,
    /** Having no signal is no error: the list is then what the phone holds. */
    error: problem ?? (server.error instanceof UnreachableError && !isOnline ? null : server.error),
    hasMore: pages ? hasNextPage : hasMoreHeld,
    loadMore,
    isPartial: !pages && !isLoading && !isAsking && !isWhole,
    ...useManualRefresh(server.refetchFirstPage),
  };
}
