import type { PlaceAdapters } from '@/device/place.adapters';

export const placeStandIns: PlaceAdapters = {};
