import { type DataItem, type PlanPin, pinsOn } from '@pindocket/contract';
import { useConfigStore } from '@/store/config.store';
import { findHeldItem, findHeldItems, serviceOfItem } from './items';

/** The plan that an item is pinned on, or else the one that its asset or room is on. */
export async function findPlanId(item: DataItem): Promise<string | undefined> {
  if (item.layoutPin) return item.layoutPin.layoutId;
  const service = serviceOfItem(useConfigStore.getState().config, item.id);
  for (const lenderId of service?.positionFrom.flatMap((key) => item.values[key] ?? []) ?? []) {
    const pin = (await findHeldItem(String(lenderId)))?.layoutPin;
    if (pin) return pin.layoutId;
  }
}

export async function findPlansFor(work: readonly DataItem[]) {
  const wanted = new Set(await Promise.all(work.map(findPlanId)));
  const plans = useConfigStore.getState().config?.layouts ?? [];
  return plans.filter(({ id }) => wanted.has(id));
}

export async function findHeldPins(layoutId: string): Promise<PlanPin[]> {
  const services = useConfigStore.getState().config?.services ?? [];
  const held = await Promise.all(services.map(({ id }) => findHeldItems(id)));
  return pinsOn(layoutId, held.flat());
}
