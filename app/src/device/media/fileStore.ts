export interface StoredFile {
  name: string;
  sizeBytes: number;
  savedAt: number;
}

/** An address with the headers that open it. */
export interface MediaSource {
  uri: string;
  headers?: Record<string, string>;
}

export interface Transfer {
  signal: AbortSignal;
  /** Called whenever bytes move, with the part of the whole that has. */
  onProgress: (fraction: number) => void;
}

interface FileUpload extends Transfer {
  mimeType: string;
  fields: Record<string, string>;
}

/** The app's durable files. Every path is relative, since iOS moves their folder with each update. */
export interface FileStore {
  /** Where a view or a player finds the file now, if it is there. */
  uriOf(path: string): Promise<string | undefined>;
  /** Takes over what a camera, a picker or a recorder left in the cache, and gives its size. */
  adopt(uri: string, path: string): Promise<number>;
  move(from: string, to: string): Promise<number>;
  /** Deletes a file or a folder, if it is there. */
  remove(path: string): Promise<void>;
  /** Deletes the originals and working copies that captures have left in the cache. */
  dropLeftovers(): Promise<void>;
  list(folder: string): Promise<StoredFile[]>;
  readStart(path: string, length: number): Promise<Uint8Array>;
  /** Rejects only where no answer came. */
  upload(path: string, to: MediaSource, how: FileUpload): Promise<{ status: number; body: string }>;
  /** Writes the file only for a success, and rejects only where no answer came. */
  download(from: MediaSource, path: string, how: Transfer): Promise<{ status: number }>;
  /** What a player needs to play a clip that is on the server. */
  stream(from: MediaSource): Promise<MediaSource>;
  /** What an SVG needs to draw a picture that is in the cache. */
  embed(uri: string): Promise<string>;
  /** Hands the file to another app, to read or to send on. */
  share(path: string, as: { fileName: string; mimeType: string }): Promise<void>;
}
