import {
  type FindScanned,
  PEOPLE,
  type Person,
  type ScanTarget,
  resolveScan,
  routes,
  tagKey,
} from '@pindocket/contract';
import { UnreachableError, request } from '@/api/client';
import { useConfigStore } from '@/store/config.store';
import { isOnline } from '@/store/connection.store';
import { currentWorkspace } from '@/store/workspace.store';
import { holdsAll } from './held/coverage';
import { findHeldItem, findHeldItems, rememberDetails } from './items';
import { needNetwork } from './queryClient';

async function askServerElse<Answer>(held: Answer, ask: () => Promise<Answer>): Promise<Answer> {
  try {
    needNetwork();
    return await ask();
  } catch (error) {
    if (error instanceof UnreachableError) return held;
    throw error;
  }
}

async function resolveAmongHeld(text: string, lookupServiceId?: string) {
  const { services = [], qrRoutes = [] } = useConfigStore.getState().config ?? {};
  const { record } = currentWorkspace().held.state.getState();
  let mayMissBetter = false;
  const find: FindScanned = async (service, by, key) => {
    const [item] =
      by === 'id'
        ? [await findHeldItem(key)]
        : await findHeldItems(service.id, { tag: key, limit: 1 });
    mayMissBetter ||= !item && !holdsAll(record, service);
    return item;
  };
  const target = await resolveScan(text, { services, qrRoutes, lookupServiceId }, find);
  return { target, mayMissBetter };
}

/**
 * Answers from the phone where it can. The server is asked, once, when nothing held matches or an
 * item that is not held might come first.
 */
export async function findScanTarget(text: string, serviceId?: string): Promise<ScanTarget | null> {
  const held = await resolveAmongHeld(text, serviceId);
  if (held.target && !(held.mayMissBetter && isOnline())) return held.target;
  return askServerElse(held.target, async () => {
    const { target, details } = await request(routes.resolveScan, { body: { text, serviceId } });
    if (details) rememberDetails(details);
    return target;
  });
}

/** A badge holds its wearer's user ID. */
export async function findScannedPerson(text: string): Promise<Person | undefined> {
  const wearerIn = (directory?: { people: Person[] }) =>
    directory?.people.find(({ userId }) => tagKey(userId) === tagKey(text));
  const held = await currentWorkspace().answers.read([PEOPLE], routes.listPeople.response);
  return (
    wearerIn(held) ??
    askServerElse(undefined, () => request(routes.listPeople, { query: {} }).then(wearerIn))
  );
}
