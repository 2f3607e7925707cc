import type { Fix, LocationAccess, PlaceAdapters } from '@/device/place.adapters';

/** A phone's location services. `willGrant` is the most that its user allows when asked. */
function createLocation() {
  const location = {
    access: 'none' as LocationAccess,
    willGrant: 'background' as LocationAccess,
    prompts: [] as LocationAccess[],
    watchers: new Set<(fix: Fix) => void>(),
    isTaskRunning: false,
    readAccess: async (): Promise<LocationAccess> => location.access,
    async ask(wanted: LocationAccess): Promise<boolean> {
      if ([wanted, 'background'].includes(location.access)) return true;
      location.prompts.push(wanted);
      if ([wanted, 'background'].includes(location.willGrant)) location.access = wanted;
      return location.access === wanted;
    },
    async watch(onFix: (fix: Fix) => void): Promise<() => void> {
      location.watchers.add(onFix);
      return () => location.watchers.delete(onFix);
    },
    async startBackground() {
      location.isTaskRunning = true;
    },
    async stopBackground() {
      location.isTaskRunning = false;
    },
    moveTo(lat: number, lng: number) {
      for (const hear of location.watchers) hear({ lat, lng, accuracy: 8, takenAt: Date.now() });
    },
  };
  return location;
}

const plainGround: PlaceAdapters['tilesFor'] = () => null;

export const createPlaceAdapters = () =>
  ({ location: createLocation(), tilesFor: plainGround }) satisfies PlaceAdapters;
