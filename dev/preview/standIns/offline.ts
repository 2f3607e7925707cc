import { type OfflineAdapters, offlineAdapters } from '@/device/offline.adapters';

export const offlineStandIns: OfflineAdapters = offlineAdapters;
