import { useCallback, useState } from 'react';

/** Only a refresh that the user asked for shows a spinner. */
export function useManualRefresh(refetch: () => Promise<unknown>) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refresh = useCallback(async () => {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }, [refetch]);
  return { isRefreshing, refresh };
}
