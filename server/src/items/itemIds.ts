import type { ServiceDef } from '@pindocket/contract';

type Prefixed = Pick<ServiceDef, 'idPrefix'>;

export const itemIdOf = (service: Prefixed, sequence: number): string =>
  `${service.idPrefix}-${sequence}`;

export function readItemId(id: string): { prefix: string; sequence: number } | undefined {
  const [, prefix, digits] = /^([A-Z]+)-([1-9]\d{0,14})$/.exec(id) ?? [];
  return prefix ? { prefix, sequence: Number(digits) } : undefined;
}

/** The sequence numbers of those IDs that belong to the service. */
export const sequencesIn = (service: Prefixed, ids: readonly string[]): number[] =>
  ids.map(readItemId).flatMap((id) => (id?.prefix === service.idPrefix ? id.sequence : []));
