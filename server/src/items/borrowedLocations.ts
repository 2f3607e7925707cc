import type { DataItem, ItemDetails } from '@pindocket/contract';
import type { Work } from '../rights/actor';
import { findReadable } from './findReadable';

type Borrowed = Map<string, ItemDetails['borrowedLocation']>;

// Far enough for a job to reach its asset, and that asset its room.
const MAX_STEPS = 2;

/** For each item with no position: that of the first readable item that its service borrows from. */
export async function borrowedLocations(
  work: Work,
  items: readonly DataItem[],
  steps = MAX_STEPS,
): Promise<Borrowed> {
  const lenderIds = ({ serviceId, values }: DataItem) =>
    (work.actor.services.get(serviceId)?.positionFrom ?? [])
      .flatMap((key) => values[key] ?? [])
      .map(String);
  const unplaced = items.filter((item) => !item.location);
  const wanted = unplaced.flatMap(lenderIds);
  if (steps === 0 || wanted.length === 0) return new Map();

  const lenders = await findReadable(work, wanted);
  const further = await borrowedLocations(work, [...lenders.values()], steps - 1);
  const locationOf = (id: string) => {
    const lender = lenders.get(id);
    return lender?.location ? { ...lender.location, from: lender.title } : further.get(id);
  };
  return new Map(unplaced.map((item) => [item.id, lenderIds(item).map(locationOf).find(Boolean)]));
}
