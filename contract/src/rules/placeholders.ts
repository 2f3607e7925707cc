import { type FieldDef, type FieldValue, type Values, isPeopleField } from '../model/field';
import type { DataItem } from '../model/item';
import { type Matchable, valueOf } from './builtInFields';
import { shiftDay } from './days';
import { cleanValue, maxLengthOf } from './validation';

/** What `$me` and `$today` stand for. Today is the day in the installation's time zone. */
export interface RuleContext {
  userId: string;
  today: string;
}

/** Adds what `$item.<field>`, `$check.text` and `$check.note` stand for. */
export interface TemplateContext extends RuleContext {
  item?: Matchable & Partial<Pick<DataItem, 'lookupTitles'>>;
  check?: { text: string; note?: string };
}

const TODAY = /^\$today([+-]\d{1,4})?$/;
const PLACEHOLDER =
  /\$(?:me|today(?:[+-]\d{1,4})?|item\.[A-Za-z](?:[\w-]*\w)?|check\.(?:text|note))(?!\w)/g;

export const placeholdersIn = (value: FieldValue | null): string[] =>
  typeof value === 'string' ? (value.match(PLACEHOLDER) ?? []) : [];

/**
 * Replaces `$me` in a people field and `$today` in a date field. In any other field they are plain
 * text, so that a user can look for them.
 */
export function resolveValue(field: FieldDef, value: FieldValue, context: RuleContext): FieldValue {
  if (value === '$me' && isPeopleField(field)) return context.userId;
  if (field.type !== 'date' || typeof value !== 'string') return value;
  return resolveToday(value, context) ?? value;
}

function resolveToday(placeholder: string, { today }: RuleContext): string | undefined {
  const match = TODAY.exec(placeholder);
  return match ? shiftDay(today, Number(match[1] ?? 0)) : undefined;
}

export const itemFieldIn = (placeholder: string): string | undefined =>
  /^\$item\.([\w-]+)$/.exec(placeholder)?.[1];

function meaningOf(placeholder: string, context: TemplateContext): FieldValue | undefined {
  const itemField = itemFieldIn(placeholder);
  if (itemField) return context.item && valueOf(context.item, itemField);
  if (placeholder === '$me') return context.userId;
  if (placeholder === '$check.text') return context.check?.text;
  if (placeholder === '$check.note') return context.check?.note;
  return resolveToday(placeholder, context);
}

function fillText(field: FieldDef, template: string, context: TemplateContext): string {
  const text = template.replace(PLACEHOLDER, (placeholder) => {
    const title = context.item?.lookupTitles?.[itemFieldIn(placeholder) ?? ''];
    return title ?? String(meaningOf(placeholder, context) ?? '');
  });
  // Cutting must not leave half of an emoji behind.
  return text.slice(0, maxLengthOf(field)).replace(/[\ud800-\udbff]$/, '');
}

/** Fills a template's placeholders. A value that comes out empty is left out. */
export function fillValues(
  fields: readonly FieldDef[],
  template: Values,
  context: TemplateContext,
): Values {
  const values: Values = {};
  for (const field of fields) {
    let value: FieldValue | undefined = template[field.key];
    if (typeof value === 'string') {
      if (field.type === 'text') value = fillText(field, value, context);
      else if (placeholdersIn(value)[0] === value) value = meaningOf(value, context);
    }
    const cleaned = cleanValue(value);
    if (cleaned !== null) values[field.key] = cleaned;
  }
  return values;
}

/** What a new item or an action's form starts with. */
export function initialValues(fields: readonly FieldDef[], context: RuleContext): Values {
  const template: Values = {};
  for (const { key, initial } of fields) if (initial !== undefined) template[key] = initial;
  return fillValues(fields, template, context);
}
