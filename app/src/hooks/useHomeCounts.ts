import { routes } from '@pindocket/contract';
import { request } from '@/api/client';
import { COUNTS_KEY } from '@/offline/queryClient';
import { useCachedQuery } from './useCachedQuery';

export function useHomeCounts() {
  const { data, refresh } = useCachedQuery({
    key: COUNTS_KEY,
    schema: routes.getHomeCounts.response,
    fetch: (signal) => request(routes.getHomeCounts, { signal }),
  });
  return { counts: data?.counts, refresh };
}
