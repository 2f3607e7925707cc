import type { PlaceAdapters } from '@/device/place.adapters';

export const createPlaceAdapters = () => ({}) satisfies PlaceAdapters;
