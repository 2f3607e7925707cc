export type PlaceAdapters = object;

export const placeAdapters: PlaceAdapters = {};
