export type MediaAdapters = object;

export const mediaAdapters: MediaAdapters = {};
