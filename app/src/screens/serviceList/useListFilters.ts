import type { ServiceConfig } from '@pindocket/contract';
import { useDeferredValue, useState } from 'react';
import type { ServiceListParams } from '@/navigation/types';
import { type SavedFilter, useSavedFilters } from '@/store/savedFilters.store';
import type { CustomFilter } from '@/utils/filterRows';

/**
 * What narrows a list. The search, a page link and a custom filter add to the chosen preset. A saved
 * filter takes the preset's place, so that its chip always gives the same items.
 */
export function useListFilters(
  service: ServiceConfig,
  { presetId: initialPresetId, link }: ServiceListParams,
) {
  const [search, setSearch] = useState('');
  const [presetId, setPresetId] = useState(initialPresetId);
  const [custom, setCustom] = useState<CustomFilter | SavedFilter | null>(null);
  const { filters: saved } = useSavedFilters(service.id);
  const preset = service.presetFilters.find(({ id }) => id === presetId);
  const savedId = custom && 'id' in custom ? custom.id : undefined;
  // The typed letter is drawn first, and the rows follow.
  const searched = useDeferredValue(search).trim();

  return {
    search,
    setSearch,
    preset,
    choosePreset: (id: string | undefined) => {
      setPresetId(id);
      if (savedId) setCustom(null);
    },
    custom,
    chooseCustom: (filter: typeof custom) => {
      setCustom(filter);
      if (filter && 'id' in filter) setPresetId(undefined);
    },
    saved,
    activeSaved: saved.find(({ id }) => id === savedId),
    selection: {
      search: searched,
      conditions: [link, preset, custom].flatMap((filter) => filter?.conditions ?? []),
      sort: preset?.sort,
    },
    isNarrowed: Boolean(searched || preset || custom),
    clear: () => {
      setSearch('');
      setPresetId(undefined);
      setCustom(null);
    },
  };
}

export type ListFilters = ReturnType<typeof useListFilters>;
