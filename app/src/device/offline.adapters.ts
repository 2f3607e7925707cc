import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '@/offline/storage/keyValueStore';

export interface OfflineAdapters {
  storage: KeyValueStore;
}

export const offlineAdapters: OfflineAdapters = { storage: AsyncStorage };
