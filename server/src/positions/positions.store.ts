import type { GeoPoint } from '@pindocket/contract';

export interface StoredPosition extends GeoPoint {
  userId: string;
  sessionId: string;
  /** In metres. */
  accuracy: number | null;
  at: Date;
}

export interface PositionStore {
  /** Keeps it only where it is the user's latest. */
  keepLatest(position: StoredPosition): Promise<void>;
  erase(userId: string): Promise<void>;
  list(): Promise<StoredPosition[]>;
}
