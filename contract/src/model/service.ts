import { LIMITS } from '../limits';
import * as z from '../zod';
import { CHECK_KINDS } from './checklist';
import { fieldDefSchema, valuesSchema } from './field';
import { conditionsSchema, presetFilterSchema } from './filter';
import { ITEM_KINDS } from './item';
import { keySchema, nameSchema, textSchema } from './primitives';
import { serviceGrantsSchema } from './role';

const TONES = ['neutral', 'info', 'warning', 'danger', 'success'] as const;
export type Tone = (typeof TONES)[number];

const statusSchema = z.strictObject({
  name: nameSchema,
  tone: z.enum(TONES).default('neutral'),
  /** Closes the item: no edits or checklist changes until an action leads out of this status. */
  final: z.boolean().default(false),
});
export type StatusDef = z.infer<typeof statusSchema>;

export const actionDefSchema = z.strictObject({
  id: keySchema,
  label: nameSchema,
  allowedStatuses: z.array(nameSchema).min(1, 'Choose at least one status'),
  /** An input that shares a field's key writes that field. The others are kept in the history. */
  inputs: z.array(fieldDefSchema).max(20).default([]),
  confirm: z.boolean().default(false),
  toStatus: nameSchema.optional(),
  /** Values that the action writes by itself, such as `$me` or `$today`. */
  sets: valuesSchema.default({}),
  requiresChecklist: z.boolean().default(false),
  requiresSignature: z.boolean().default(false),
  /** Afterwards, offers to scan the next label. */
  scanNext: z.boolean().default(false),
});
export type ActionDef = z.infer<typeof actionDefSchema>;

const pageLinkSchema = z.strictObject({
  label: nameSchema,
  targetServiceId: keySchema,
  /** Conditions on the target, whose values may be `$item.id` or `$item.<field>`. */
  filterTemplate: conditionsSchema,
  /** Lists the matching items on Details itself, with a way to raise another. */
  inline: z.boolean().default(false),
});
export type PageLink = z.infer<typeof pageLinkSchema>;

const checklistTemplateSchema = z.strictObject({
  when: conditionsSchema.default([]),
  entries: z
    .array(
      z.strictObject({
        text: textSchema(500).min(1, 'Required'),
        kind: z.enum(CHECK_KINDS).default('tick'),
      }),
    )
    .max(200),
});

/** How to fill in a new item from another. Values may hold placeholders, alone or inside text. */
export const jobTemplateSchema = z.strictObject({ serviceId: keySchema, values: valuesSchema });
export type JobTemplate = z.infer<typeof jobTemplateSchema>;

const notificationRuleSchema = z.strictObject({
  on: z.enum(['created', 'assigned']),
  when: conditionsSchema.default([]),
  /** Who hears. Without a role, it is the person whom the item was assigned to. */
  roleId: keySchema.optional(),
  /** Also goes by this channel, or by the other where a person has only that. */
  urgent: z.enum(['mail', 'sms']).optional(),
});
export type NotificationRule = z.infer<typeof notificationRuleSchema>;

/** A service as the administrator writes it. */
export const serviceDefSchema = z.strictObject({
  id: keySchema,
  name: nameSchema,
  /** What one of its items is called, as in "New work order". */
  itemName: nameSchema.optional(),
  description: nameSchema.optional(),
  /** An Ionicons name, without `-outline`. */
  icon: keySchema.default('folder'),
  order: z.int().default(0),
  kind: z.enum(ITEM_KINDS),
  idPrefix: z.string().regex(/^[A-Z]{1,8}$/, 'Use 1 to 8 capital letters'),
  titleField: keySchema,
  /** A text field whose value is unique in the service and printed on the equipment's label. */
  tagField: keySchema.optional(),
  listFields: z.array(keySchema).max(8).default([]),
  fields: z
    .array(fieldDefSchema)
    .min(1)
    .max(LIMITS.fieldsPerService, `At most ${LIMITS.fieldsPerService} fields a service`),
  /** A new item takes the first. */
  statuses: z.tuple([statusSchema], statusSchema),
  presetFilters: z.array(presetFilterSchema).max(50).default([]),
  actions: z.array(actionDefSchema).max(50).default([]),
  pageLinks: z.array(pageLinkSchema).max(20).default([]),
  /** A new item takes the first template whose conditions it meets. */
  checklists: z.array(checklistTemplateSchema).max(100).default([]),
  keepOffline: z.boolean().default(false),
  /** The form of a new item takes photos, which follow once the item is saved. */
  photosOnCreate: z.boolean().default(false),
  /** Lookup fields that lend their target's position to an item with none, in order. */
  positionFrom: z.array(keySchema).max(5).default([]),
  /** The job that a failed check offers. */
  remedial: jobTemplateSchema.optional(),
  notifications: z.array(notificationRuleSchema).max(50).default([]),
});
export type ServiceDef = z.infer<typeof serviceDefSchema>;
export type ServiceDefInput = z.input<typeof serviceDefSchema>;

/** A service as one user receives it, cut to their rights. */
export const serviceConfigSchema = serviceDefSchema
  .omit({ notifications: true, checklists: true })
  .extend({ canCreate: z.boolean(), grants: serviceGrantsSchema });
export type ServiceConfig = z.infer<typeof serviceConfigSchema>;
