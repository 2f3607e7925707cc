import { type ItemDetails, dataItemSchema, itemDetailsSchema, z } from '@pindocket/contract';

/** Why an item is on the phone, in the order in which they load: own work, seen lately, or marked. */
export const TIERS = ['work', 'seen', 'items'] as const;
export type Tier = (typeof TIERS)[number];

const partsSchema = itemDetailsSchema.omit({ item: true }).extend({ revision: z.int() });
export type Parts = z.infer<typeof partsSchema>;

/** The phone's one copy of an item. */
export const entrySchema = z.object({
  item: dataItemSchema,
  /** Absent for an item known only as a row. They may be older than the item. */
  parts: partsSchema.optional(),
  /** The stamp of the holding under which it was fetched. */
  stamp: z.string().optional(),
});
export type Entry = z.infer<typeof entrySchema>;

export const entryOf = ({ item, ...parts }: ItemDetails): Entry => ({
  item,
  parts: { ...parts, revision: item.revision },
});

/** `incoming` wins where it is known to be the later, and otherwise where its revision is no lower. */
export function mergeEntries(known: Entry, incoming: Entry, isKnownLater: boolean): Entry {
  const wins = (revision: number, against = 0) => isKnownLater || revision >= against;
  const { item, parts } = incoming;
  return {
    item: wins(item.revision, known.item.revision) ? item : known.item,
    parts: parts && wins(parts.revision, known.parts?.revision) ? parts : known.parts,
    stamp: incoming.stamp ?? known.stamp,
  };
}
