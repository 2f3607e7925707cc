import AsyncStorage from '@react-native-async-storage/async-storage';
import { Share } from 'react-native';
import type { KeyValueStore } from '@/offline/storage/keyValueStore';

export interface OfflineAdapters {
  storage: KeyValueStore;
  /** Opens the system's share sheet. */
  shareText: (text: string) => Promise<unknown>;
}

export const offlineAdapters: OfflineAdapters = {
  storage: AsyncStorage,
  shareText: (message) => Share.share({ message }),
};
