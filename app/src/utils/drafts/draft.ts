import {
  type ActionDef,
  type DataItem,
  type FieldDef,
  type Values,
  actionDefSchema,
  dataItemSchema,
  fieldDefSchema,
  z,
} from '@pindocket/contract';
import { randomUUID } from 'expo-crypto';

const valuesSchema = z.record(z.string(), z.union([z.string(), z.number(), z.boolean(), z.null()]));

const entered = z.object({
  id: z.string(),
  /** The Idempotency-Key of every try, so that a lost reply cannot store the work twice. */
  key: z.string(),
  /** Drafts are listed and sent from the lowest up. */
  order: z.number(),
  serviceId: z.string(),
  /** As they were typed, so they may be unfinished or wrong. `null` clears a field. */
  values: valuesSchema,
  /** Of the lookups among the values. */
  titles: z.record(z.string(), z.string()),
  /** The values' fields as they were then, so that a changed configuration hides none of them. */
  fields: z.array(fieldDefSchema),
  /** Why the last try failed. It holds for the values that were tried. */
  refusal: z.object({ reason: z.string(), values: valuesSchema }).optional(),
});

/** `base` is the item as the user saw it. Its version is the one that the server checks. */
export const draftSchema = z.discriminatedUnion('kind', [
  entered.extend({ kind: z.literal('new'), base: z.undefined().optional() }),
  entered.extend({ kind: z.literal('edit'), base: dataItemSchema }),
  entered.extend({ kind: z.literal('action'), base: dataItemSchema, action: actionDefSchema }),
]);

/** A new item, an edit or an action on its way to the server, whether or not it has been kept. */
export type Draft = z.infer<typeof draftSchema>;
export type ItemDraft = Exclude<Draft, { kind: 'new' }>;
export type ActionDraft = Extract<Draft, { kind: 'action' }>;

interface StartingValues {
  values: Values;
  titles: Record<string, string>;
}

const blank = (serviceId: string) => {
  const id = randomUUID();
  return { id, key: id, order: 0, serviceId, values: {}, titles: {} };
};

export const startNew = (serviceId: string, fields: FieldDef[], start: StartingValues): Draft => ({
  ...blank(serviceId),
  ...start,
  kind: 'new',
  fields,
});

export const startEdit = (base: DataItem, fields: FieldDef[]): Draft => ({
  ...blank(base.serviceId),
  kind: 'edit',
  base,
  fields,
});

export const startAction = (
  base: DataItem,
  action: ActionDef,
  start: StartingValues,
): ActionDraft => ({
  ...blank(base.serviceId),
  ...start,
  kind: 'action',
  base,
  action,
  fields: action.inputs,
});

/** One item's drafts go in the order in which they were made. */
export const waitsForAnother = ({ base, order }: Draft, drafts: readonly Draft[]): boolean =>
  base !== undefined && drafts.some((other) => other.base?.id === base.id && other.order < order);
