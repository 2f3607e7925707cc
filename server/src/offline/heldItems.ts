import type { DataItem, ServiceConfig } from '@pindocket/contract';
import { detailsOf } from '../items/details';
import { findReadable } from '../items/findReadable';
import { itemIdOf } from '../items/itemIds';
import { presentItems } from '../items/presentItems';
import { openService } from '../rights/access';
import type { Work } from '../rights/actor';

type Present<Shown> = (work: Work, service: ServiceConfig, items: DataItem[]) => Promise<Shown[]>;

const batchReader =
  <Shown>(present: Present<Shown>) =>
  async (work: Work, serviceId: string, sequences: number[]): Promise<Shown[]> => {
    const service = openService(work.actor, serviceId);
    const ids = sequences.map((sequence) => itemIdOf(service, sequence));
    return present(work, service, [...(await findReadable(work, ids)).values()]);
  };

export const readHeldItems = batchReader(presentItems);
export const readHeldWork = batchReader(detailsOf);

/** Those of the items that are deleted or forbidden, or never existed. The three look alike. */
export async function unavailableAmong(work: Work, itemIds: string[]): Promise<string[]> {
  const readable = await findReadable(work, itemIds);
  return itemIds.filter((id) => !readable.has(id));
}
