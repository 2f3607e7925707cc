const MEGABYTE = 1024 * 1024;

/** Every stated limit. Input past one is refused at once, by name. */
export const LIMITS = {
  textLength: 4000,
  commentLength: 2000,
  forwardLength: 500,
  noteLength: 1000,
  nameLength: 200,
  tagLength: 200,
  searchLength: 200,
  photoEdgePx: 2560,
  videoSeconds: 120,
  voiceSeconds: 300,
  uploadBytes: 100 * MEGABYTE,
  imagePixels: 100_000_000,
  jsonBytes: MEGABYTE,
  pageSize: 200,
  conditions: 20,
  fieldsPerService: 200,
  importRows: 200_000,
  importBytes: 50 * MEGABYTE,
  heldItems: 20_000,
  heldBytes: 40 * MEGABYTE,
  heldOwnItems: 1000,
  requestTimeoutMs: 20_000,
} as const;

export const DEFAULT_PAGE_SIZE = 50;
