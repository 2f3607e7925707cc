import {
  COUNT_CAP,
  type PresetCount,
  type PresetFilter,
  type ServiceConfig,
} from '@pindocket/contract';

export interface HomeCount {
  service: ServiceConfig;
  preset: PresetFilter;
  /** Unknown until the server has answered once. */
  count: number | undefined;
}

/** The presets that the administrator marked for Home, each with its count. */
export const homeCountsOf = (
  services: readonly ServiceConfig[],
  counts: readonly PresetCount[] = [],
): HomeCount[] =>
  services.flatMap((service) =>
    service.presetFilters
      .filter((preset) => preset.home)
      .map((preset) => ({
        service,
        preset,
        count: counts.find(
          ({ serviceId, presetId }) => serviceId === service.id && presetId === preset.id,
        )?.count,
      })),
  );

export function amountOf({ count }: HomeCount): string {
  if (count === undefined) return '–';
  return count < COUNT_CAP ? String(count) : `${COUNT_CAP - 1}+`;
}
