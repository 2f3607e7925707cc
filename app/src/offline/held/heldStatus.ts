import { holdingSchema, timestampSchema, z } from '@pindocket/contract';
import { createStore } from 'zustand/vanilla';
import type { Folder } from '../storage/folder';
import { readCached } from '../storage/storedJson';

const NAME = 'held';

/** The outcome of the last refresh. It is small, so Home shows it without reading any item. */
const heldRecordSchema = z.object({
  refreshedAt: timestampSchema,
  configVersion: z.int(),
  holdings: z.array(holdingSchema.extend({ count: z.int() })),
  /** Absent once own work's plans, photos and documents are all on the phone. */
  files: z.enum(['missing', 'cut']).optional(),
});
export type HeldRecord = z.infer<typeof heldRecordSchema>;

interface HeldState {
  record?: HeldRecord;
  isRefreshing: boolean;
  isFetchingFiles?: boolean;
  /** Why the latest refresh did not finish. */
  error?: unknown;
}

export function createHeldStatus(folder: Folder) {
  const state = createStore<HeldState>(() => ({ isRefreshing: false }));
  return {
    state,
    loaded: readCached(folder, NAME, heldRecordSchema).then((record) => state.setState({ record })),
    async save(record: HeldRecord) {
      // Without it the next refresh only asks for the full lists again.
      await folder.write(NAME, JSON.stringify(record)).catch(() => undefined);
      state.setState({ record });
    },
    async clear() {
      state.setState({ record: undefined });
      await folder.remove([NAME]);
    },
  };
}
