export type DetailsAdapters = object;

export const detailsAdapters: DetailsAdapters = {};
