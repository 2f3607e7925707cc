import type { Basemap, GeoPoint } from '@pindocket/contract';
import type { ImageSource } from 'expo-image';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { type Tile, tileAddress } from '@/components/map/tiles';
import { receiveBackgroundFixes } from '@/offline/tracking/tracking';

export interface Fix extends GeoPoint {
  /** In metres. */
  accuracy: number | null;
  /** In milliseconds since 1970. */
  takenAt: number;
}

/** When the app may know where the phone is. */
export type LocationAccess = 'none' | 'foreground' | 'background';

export interface TileSet {
  attribution: string;
  sourceOf(tile: Tile): ImageSource;
}

export interface PlaceAdapters {
  location: {
    /** Never prompts. */
    readAccess(): Promise<LocationAccess>;
    ask(access: Exclude<LocationAccess, 'none'>): Promise<boolean>;
    /** Resolves with the way to stop. */
    watch(onFix: (fix: Fix) => void): Promise<() => void>;
    /** Outlives the app until it is stopped. Android shows the notice meanwhile. */
    startBackground(notice: { title: string; body: string }, batchMs: number): Promise<void>;
    stopBackground(): Promise<void>;
  };
  /** What lies under the map, or `null` for plain ground. */
  tilesFor(basemap: Basemap | null): TileSet | null;
}

const TASK = 'pindocket-tracking';

const toFix = ({ coords, timestamp }: Location.LocationObject): Fix => ({
  lat: coords.latitude,
  lng: coords.longitude,
  // iOS says "unknown" with a negative number.
  accuracy: coords.accuracy !== null && coords.accuracy >= 0 ? coords.accuracy : null,
  takenAt: timestamp,
});

// The system may start the app for this task alone, so it is defined as the module loads.
defineTask<{ locations: Location.LocationObject[] }>(TASK, async ({ data, error }) => {
  if (!error) await receiveBackgroundFixes(data.locations.map(toFix));
});

export const placeAdapters: PlaceAdapters = {
  location: {
    async readAccess() {
      if (!(await Location.getForegroundPermissionsAsync()).granted) return 'none';
      return (await Location.getBackgroundPermissionsAsync()).granted ? 'background' : 'foreground';
    },
    async ask(access) {
      const answer = await (access === 'background'
        ? Location.requestBackgroundPermissionsAsync()
        : Location.requestForegroundPermissionsAsync());
      return answer.granted;
    },
    async watch(onFix) {
      const subscription = await Location.watchPositionAsync(
        // Android's settings dialog pauses the app, which would end this watch and start another.
        { accuracy: Location.Accuracy.High, distanceInterval: 5, mayShowUserSettingsDialog: false },
        (location) => onFix(toFix(location)),
      );
      return () => subscription.remove();
    },
    startBackground: ({ title, body }, batchMs) =>
      Location.startLocationUpdatesAsync(TASK, {
        accuracy: Location.Accuracy.Balanced,
        distanceInterval: 25,
        timeInterval: batchMs / 2,
        deferredUpdatesInterval: batchMs,
        // iOS does not resume updates that it has paused until the app is opened again.
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        foregroundService: { notificationTitle: title, notificationBody: body },
      }),
    async stopBackground() {
      // Stopping a task that is not running throws.
      if (await Location.hasStartedLocationUpdatesAsync(TASK)) {
        await Location.stopLocationUpdatesAsync(TASK);
      }
    },
  },
  // The bare address: the session's token is for the installation alone.
  tilesFor: (basemap) =>
    basemap && {
      attribution: basemap.attribution,
      sourceOf: (tile) => ({ uri: tileAddress(basemap.tileUrl, tile) }),
    },
};
