import { skipToken, useQuery } from '@tanstack/react-query';
import { wholeFile } from '@/offline/media/sources';

/** The phone's copy of one of the server's files, downloaded if there is none. */
export function useHeldFile(url: string | undefined) {
  const { data, isLoading, error, refetch } = useQuery({
    queryKey: ['media', 'held', url],
    queryFn: url ? () => wholeFile({ url }) : skipToken,
    gcTime: 0,
    staleTime: Infinity,
  });
  return { uri: data?.uri, isLoading, error, retry: refetch };
}
