import { Problem } from '@pindocket/contract';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { detailsKey, fetchDetails, serviceOfItem, showDetails } from '@/offline/items';
import { useConfigStore, useService } from '@/store/config.store';
import { useWorkspace } from '@/store/workspace.store';
import { useManualRefresh } from './useManualRefresh';

/** What is in memory of an item, without unsent work, while the user may read its service. */
export function useEntry(itemId: string) {
  const { items } = useWorkspace();
  const entry = useStore(items.versions, () => items.peek(itemId));
  return useService(entry?.item.serviceId) && entry;
}

/** Reads an item from storage and refreshes it behind, and says how that is going. */
export function useItemFetch(itemId: string) {
  const workspace = useWorkspace();
  const { items } = workspace;
  const config = useConfigStore((state) => state.config);
  const serviceId = serviceOfItem(config, itemId)?.id;

  useEffect(() => items.show(itemId), [items, itemId]);
  const stored = useQuery({
    queryKey: ['stored', ...detailsKey(itemId)],
    queryFn: async () => (await items.find(itemId, serviceId)) !== undefined,
    gcTime: 0,
  });
  const remote = useQuery({
    queryKey: detailsKey(itemId),
    queryFn: ({ signal }) => fetchDetails(workspace, itemId, signal),
    // Opening an item fetches it. Its sub-screens find the query still here, and do not.
    gcTime: 0,
    refetchOnMount: false,
  });

  const entry = useEntry(itemId);
  const isLoading = !entry && (remote.isFetching || stored.isPending);
  const isRefused = remote.error instanceof Problem && remote.error.code === 'item_unavailable';
  const hasLeftThePhone = !entry && !isLoading && remote.isSuccess;

  return {
    /** Whether the comments, checklist, team and attachments are known, and not just the record. */
    hasParts: entry?.parts !== undefined,
    isLoading,
    error: isLoading ? null : remote.error,
    isUnavailable: isRefused || hasLeftThePhone,
    ...useManualRefresh(remote.refetch),
  };
}

/** What the user may do with an item. Their unsent work has no bearing on it. */
export function useRights(itemId: string) {
  const config = useConfigStore((state) => state.config);
  const entry = useEntry(itemId);
  return config && entry && showDetails(config, entry, [])?.rights;
}

/** What is in memory of an item, with the user's unsent work over it. */
export function useShownDetails(itemId: string) {
  const { queue } = useWorkspace();
  const config = useConfigStore((state) => state.config);
  const entry = useEntry(itemId);
  const ops = useStore(
    queue.state,
    useShallow((state) => state.ops.filter((op) => op.itemId === itemId)),
  );
  return useMemo(
    () => (config && entry ? showDetails(config, entry, ops) : undefined),
    [config, entry, ops],
  );
}

export function useItemDetails(itemId: string) {
  return { ...useItemFetch(itemId), details: useShownDetails(itemId) };
}
