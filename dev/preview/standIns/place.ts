import './barcodeDecoder';
import { Asset } from 'expo-asset';
import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location';
import type { Fix, PlaceAdapters } from '@/device/place.adapters';
import { receiveBackgroundFixes } from '@/offline/tracking/tracking';
import tile from '../assets/tile.svg';

// expo-location's own watch mixes up its IDs with the browser's, and then drops every fix.
async function watch(onFix: (fix: Fix) => void) {
  const id = navigator.geolocation.watchPosition(({ coords, timestamp }) => {
    const { latitude: lat, longitude: lng, accuracy } = coords;
    onFix({ lat, lng, accuracy, takenAt: timestamp });
  });
  return () => navigator.geolocation.clearWatch(id);
}

let stopTask: (() => void) | undefined;

/** A browser has one location permission, and its "background" lasts as long as the tab. */
export const placeStandIns: PlaceAdapters = {
  location: {
    readAccess: async () =>
      (await getForegroundPermissionsAsync()).granted ? 'background' : 'none',
    ask: async () => (await requestForegroundPermissionsAsync()).granted,
    watch,
    async startBackground() {
      stopTask ??= await watch((fix) => void receiveBackgroundFixes([fix]));
    },
    async stopBackground() {
      stopTask?.();
      stopTask = undefined;
    },
  },
  tilesFor: () => ({
    attribution: 'Sample tile',
    sourceOf: () => ({ uri: Asset.fromModule(tile).uri }),
  }),
};
