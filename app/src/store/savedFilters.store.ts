import { z } from '@pindocket/contract';
import { randomUUID } from 'expo-crypto';
import { useShallow } from 'zustand/react/shallow';
import { createRecordStore } from '@/offline/recordStore';
import { type CustomFilter, customFilterSchema } from '@/utils/filterRows';

const savedFilterSchema = customFilterSchema.extend({
  id: z.string(),
  serviceId: z.string(),
  name: z.string(),
});
export type SavedFilter = z.infer<typeof savedFilterSchema>;

const saved = createRecordStore('filters', savedFilterSchema);

/** The filters that this user keeps on this phone for one service. */
export function useSavedFilters(serviceId: string) {
  const filters = saved.useStore(
    useShallow(({ records }) =>
      Object.values(records)
        .filter((filter) => filter.serviceId === serviceId)
        .sort((a, b) => a.name.localeCompare(b.name)),
    ),
  );
  const named = (name: string) => filters.find((filter) => filter.name === name);
  return {
    filters,
    named,
    /** Replaces a filter of the same name. */
    save: async (name: string, { conditions, titles }: CustomFilter): Promise<SavedFilter> => {
      const filter = { id: named(name)?.id ?? randomUUID(), serviceId, name, conditions, titles };
      await saved.put(filter.id, filter);
      return filter;
    },
    remove: (id: string) => saved.remove(id),
  };
}
