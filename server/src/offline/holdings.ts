import { createHash } from 'node:crypto';
import {
  type Holding,
  LIMITS,
  type ListedHolding,
  type ServiceConfig,
  isPeopleField,
  toTests,
} from '@pindocket/contract';
import type { ItemQuery, Revisions } from '../items/items.store';
import { readableIn } from '../rights/access';
import type { Actor, Work } from '../rights/actor';
import { shareOut } from './shareOut';

type Depth = Holding['depth'];

interface Listing extends Revisions {
  service: ServiceConfig;
  depth: Depth;
  isCut: boolean;
}

function digestOf(...parts: (string | Float64Array)[]): string {
  const digest = createHash('sha1');
  for (const part of parts) digest.update(part);
  return digest.digest('base64url').slice(0, 16);
}

function markedIn(actor: Actor, service: ServiceConfig, depth: Depth): ItemQuery {
  const readable = readableIn(actor, service);
  if (depth === 'items' && service.keepOffline) return readable;
  const presets = service.presetFilters
    .filter(({ offline }) => offline === depth)
    .map(({ conditions }) => toTests(service, conditions, actor));
  const anyOf = readable.anyOf.flatMap((right) => presets.map((tests) => [...right, ...tests]));
  return { service, anyOf };
}

function without({ sequences, revisions }: Revisions, taken: Revisions): Revisions {
  const takenSequences = new Set<number | undefined>(taken.sequences);
  const isFree = (_: number, index: number) => !takenSequences.has(sequences[index]);
  return { sequences: sequences.filter(isFree), revisions: revisions.filter(isFree) };
}

/** The newest marked items of each service, up to `limit` in all with those `taken` already. */
async function listAtDepth({ actor, stores }: Work, depth: Depth, limit: number, taken: Listing[]) {
  const marked = [...actor.services.values()]
    .map((service) => ({ service, query: markedIn(actor, service, depth) }))
    .filter(({ query }) => query.anyOf.length > 0);
  const found = await Promise.all(
    marked.map(async ({ service, query }) => {
      const all = await stores.items.revisions(query, limit + 1);
      const held = taken.find((listing) => listing.service === service);
      return { service, ...(held ? without(all, held) : all) };
    }),
  );
  const room = taken.reduce((left, { sequences }) => left - sequences.length, limit);
  const shares = shareOut(
    room,
    found.map(({ sequences }) => sequences.length),
  );
  const listings = found.map(({ service, sequences, revisions }, index): Listing => {
    const share = shares[index] ?? 0;
    const kept = {
      sequences: sequences.subarray(0, share),
      revisions: revisions.subarray(0, share),
    };
    return { service, depth, isCut: sequences.length > share, ...kept };
  });
  // A phone fills its bytes in this order, so a huge register cannot crowd out a small one.
  return listings.sort((a, b) => a.sequences.length - b.sequences.length);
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
  const own = await listAtDepth(work, 'work', LIMITS.heldOwnItems, []);
  const others = await listAtDepth(work, 'items', LIMITS.heldItems, own);

  return [...own, ...others].map((listing) => {
    const { service, depth, isCut, sequences, revisions } = listing;
    const stamp = digestOf(JSON.stringify(presentationOf(work.actor, listing)));
    const holding = { serviceId: service.id, depth, stamp, isCut };
    const tag = digestOf(JSON.stringify(holding), sequences, revisions);
    if (knownTags.includes(tag)) return { ...holding, tag };
    return { ...holding, tag, contents: { sequences: [...sequences], revisions: [...revisions] } };
  });
}
