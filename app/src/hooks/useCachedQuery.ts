import type { z } from '@pindocket/contract';
import { NavigationContext } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useContext, useEffect, useEffectEvent } from 'react';
import { needNetwork } from '@/offline/queryClient';
import { useWorkspace } from '@/store/workspace.store';
import { useManualRefresh } from './useManualRefresh';

interface Options<Answer> {
  /** Where one part is an item's ID, the answer leaves the phone with that item. */
  key: readonly string[];
  schema: z.ZodType<Answer>;
  fetch: (signal: AbortSignal) => Promise<Answer>;
  enabled?: boolean;
}

/** A read that draws its last answer at once, with or without a signal, and refreshes behind. */
export function useCachedQuery<Answer>({ key, schema, fetch, enabled = true }: Options<Answer>) {
  const { answers } = useWorkspace();
  const queryClient = useQueryClient();
  const stored = useQuery({
    queryKey: ['stored', ...key],
    queryFn: async () => ({ answer: await answers.read(key, schema) }),
    staleTime: Infinity,
    gcTime: 0,
    enabled,
  });
  const remote = useQuery({
    queryKey: key,
    async queryFn({ signal }) {
      needNetwork();
      const answer = await fetch(signal);
      void answers.write(key, answer);
      return { answer };
    },
    gcTime: 0,
    enabled,
  });

  // A sheet has no screen of its own, and so no navigation.
  const navigation = useContext(NavigationContext);
  const refetchIfStale = useEffectEvent(() => {
    void queryClient.refetchQueries({ queryKey: key, stale: true }, { cancelRefetch: false });
  });
  useEffect(() => navigation?.addListener('focus', () => refetchIfStale()), [navigation]);

  const data = (remote.data ?? stored.data)?.answer;
  const isLoading = data === undefined && (remote.isFetching || stored.isFetching);
  return {
    data,
    isLoading,
    error: isLoading ? null : remote.error,
    ...useManualRefresh(remote.refetch),
  };
}
