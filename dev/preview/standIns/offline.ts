import type { OfflineAdapters } from '@/device/offline.adapters';
import { showToast } from '@/utils/toast';
import { withAndroidLimits } from '../storage/androidLimits';
import { indexedDbStore } from '../storage/indexedDbStore';

export const offlineStandIns: OfflineAdapters = {
  storage: withAndroidLimits(indexedDbStore()),
  async shareText(text) {
    await navigator.clipboard.writeText(text);
    showToast('Copied. A phone opens its share sheet here.');
  },
};
