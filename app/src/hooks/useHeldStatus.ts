import { useStore } from 'zustand';
import { useConfig } from '@/store/config.store';
import { useWorkspace } from '@/store/workspace.store';
import { useIsOnline } from './useIsOnline';

/** What the last refresh left on the phone, service by service. */
export function useHeldStatus() {
  const { record, isRefreshing, isFetchingFiles, error } = useStore(useWorkspace().held.state);
  const isOnline = useIsOnline();
  const services = useConfig().services.flatMap((service) => {
    const holdings = record?.holdings.filter(({ serviceId }) => serviceId === service.id) ?? [];
    if (holdings.length === 0) return [];
    return {
      service,
      count: holdings.reduce((total, { count }) => total + count, 0),
      ownCount: holdings.find(({ depth }) => depth === 'work')?.count ?? 0,
      isCut: holdings.some(({ isCut }) => isCut),
    };
  });
  const isPreparing = !record && isOnline && !error;
  const areComing = record?.files === 'missing' && (isRefreshing || isFetchingFiles);
  const files = areComing ? ('fetching' as const) : record?.files;
  return { refreshedAt: record?.refreshedAt, services, files, isRefreshing, isPreparing, error };
}
