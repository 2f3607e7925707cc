import { isOnline, useConnectionStore } from '@/store/connection.store';

export const useIsOnline = (): boolean => useConnectionStore(isOnline);
