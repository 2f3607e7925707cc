import { hash } from 'node:crypto';
import {
  type Holding,
  LIMITS,
  type ListedHolding,
  type ServiceConfig,
  isPeopleField,
  toTests,
} from '@pindocket/contract';
import type { ItemQuery } from '../items/items.store';
import { readableIn } from '../rights/access';
import type { Actor, Work } from '../rights/actor';
import { shareOut } from './shareOut';

type Depth = Holding['depth'];

interface Listing {
  service: ServiceConfig;
  depth: Depth;
  rows: [sequence: number, revision: number][];
  isCut: boolean;
}

const digestOf = (value: unknown) => hash('sha1', JSON.stringify(value), 'base64url').slice(0, 16);

function markedIn(actor: Actor, service: ServiceConfig, depth: Depth): ItemQuery {
  const readable = readableIn(actor, service);
  if (depth === 'items' && service.keepOffline) return readable;
  const presets = service.presetFilters
    .filter(({ offline }) => offline === depth)
    .map(({ conditions }) => toTests(service, conditions, actor));
  const anyOf = readable.anyOf.flatMap((right) => presets.map((tests) => [...right, ...tests]));
  return { service, anyOf };
}

/** The newest marked items of each service, up to `room` in all, without those `taken` already. */
async function listAtDepth(
  { actor, stores }: Work,
  depth: Depth,
  room: number,
  taken: ReadonlySet<number>,
): Promise<Listing[]> {
  const marked = [...actor.services.values()]
    .map((service) => ({ service, query: markedIn(actor, service, depth) }))
    .filter(({ query }) => query.anyOf.length > 0);
  const counts = await Promise.all(marked.map(({ query }) => stores.items.count(query, room)));
  const shares = shareOut(room, counts);
  return Promise.all(
    marked.map(async ({ service, query }, index) => {
      const share = shares[index] ?? 0;
      const newest = await stores.items.revisions(query, share + taken.size + 1);
      const rows = newest.filter(([sequence]) => !taken.has(sequence));
      return { service, depth, rows: rows.slice(0, share), isCut: rows.length > share };
    }),
  );
}

/** What decides, beside its revision, how an item is shown to this user. */
function presentationOf({ installation, services }: Actor, { service, depth }: Listing): unknown {
  if (depth === 'work') return installation.version;
  return service.fields.map((field) => [
    field.key,
    field.type,
    isPeopleField(field)
      ? installation.configuration.users.map(({ name }) => name)
      : services.get(field.lookupServiceId ?? '')?.grants.read,
  ]);
}

/** The user's own work first, then the other marked items in the room that is left. */
export async function listHoldings(work: Work, knownTags: string[]): Promise<ListedHolding[]> {
  const own = await listAtDepth(work, 'work', LIMITS.heldOwnItems, new Set());
  const taken = new Set(own.flatMap(({ rows }) => rows.map(([sequence]) => sequence)));
  const others = await listAtDepth(work, 'items', LIMITS.heldItems - taken.size, taken);

  return [...own, ...others].map((listing) => {
    const { service, depth, rows, isCut } = listing;
    const stamp = digestOf(presentationOf(work.actor, listing));
    const holding = { serviceId: service.id, depth, stamp, isCut };
    const contents = {
      sequences: rows.map(([sequence]) => sequence),
      revisions: rows.map(([, revision]) => revision),
    };
    const tag = digestOf([holding, contents]);
    return knownTags.includes(tag) ? { ...holding, tag } : { ...holding, tag, contents };
  });
}
