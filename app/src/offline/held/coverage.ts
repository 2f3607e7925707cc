import type { Condition, ServiceConfig } from '@pindocket/contract';
import type { HeldRecord } from './heldStatus';

const spelling = ({ field, op, value }: Condition) => JSON.stringify([field, op, value]);

/** Whether the phone holds every item that could meet these conditions. */
export function holdsAll(
  record: HeldRecord | undefined,
  service: ServiceConfig,
  conditions: readonly Condition[] = [],
): boolean {
  const asked = new Set(conditions.map(spelling));
  const depths = service.presetFilters
    .filter((preset) => preset.conditions.every((condition) => asked.has(spelling(condition))))
    .map(({ offline }) => offline)
    .concat(service.keepOffline ? 'items' : undefined);
  return !!record?.holdings.some(
    ({ serviceId, depth, isCut }) => serviceId === service.id && depths.includes(depth) && !isCut,
  );
}
