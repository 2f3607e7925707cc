import { type JobTemplate, PEOPLE, type ServiceDef, type Values } from '@pindocket/contract';
import type { SourceService } from './placeholders';

export type JobService = Pick<ServiceDef, 'id' | 'name' | 'fields' | 'titleField'>;

/** A first template for a job about an item: named after it, and linked wherever a lookup fits. */
export function suggestJob(target: JobService, source?: SourceService): JobTemplate {
  const values: Values = { [target.titleField]: '$item.title' };
  for (const { key, lookupServiceId, required, initial } of target.fields) {
    const isItemLookup = lookupServiceId && lookupServiceId !== PEOPLE;
    const shared =
      isItemLookup && source?.fields.find((field) => field.lookupServiceId === lookupServiceId);
    if (isItemLookup && lookupServiceId === source?.id) values[key] = '$item.id';
    else if (shared) values[key] = `$item.${shared.key}`;
    else if (required && initial === undefined) values[key] ??= '';
  }
  return { serviceId: target.id, values };
}
