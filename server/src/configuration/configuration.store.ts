import type { Configuration, FieldDef, Layout } from '@pindocket/contract';

export interface StoredConfiguration extends Configuration {
  layouts: Layout[];
  /** By service: fields that were removed. Their values are kept, and return with the field. */
  retiredFields: Record<string, FieldDef[]>;
}

export interface ConfigurationVersion {
  version: number;
  configuration: StoredConfiguration;
}

export const EMPTY_CONFIGURATION: StoredConfiguration = {
  name: 'Pindocket',
  timeZone: 'UTC',
  services: [],
  roles: [],
  users: [],
  qrRoutes: [],
  schedules: [],
  basemap: null,
  layouts: [],
  retiredFields: {},
};

export interface ConfigurationStore {
  version(): Promise<number>;
  /** `update` is for changing it. `share` holds changes off until a long transaction ends. */
  load(lock?: 'update' | 'share'): Promise<ConfigurationVersion>;
  /** Waits for the writes that were checked against today's services, and makes later ones wait. */
  holdWritersOff(): Promise<void>;
  save(next: ConfigurationVersion): Promise<void>;
}

/** The configuration changed between checking a write and starting it. */
export class OutdatedConfiguration extends Error {}
