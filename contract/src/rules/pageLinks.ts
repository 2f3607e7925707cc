import type { FieldValue, Values } from '../model/field';
import type { Condition } from '../model/filter';
import type { PageLink } from '../model/service';
import { type Matchable, type ServiceShape, valueOf } from './builtInFields';
import { type RuleContext, itemFieldIn, resolveValue } from './placeholders';

/** The link's conditions for one item, or `null` where the item lacks a value that they need. */
export function linkConditions(link: PageLink, item: Matchable): Condition[] | null {
  let complete = true;
  const fill = (value: FieldValue): FieldValue => {
    const key = typeof value === 'string' ? itemFieldIn(value) : undefined;
    const filled = key ? valueOf(item, key) : value;
    complete &&= filled !== undefined;
    return filled ?? value;
  };
  const conditions = link.filterTemplate.map(({ value, ...condition }): Condition => {
    if (Array.isArray(value)) return { ...condition, value: [fill(value[0]), fill(value[1])] };
    return { ...condition, value: value === null ? null : fill(value) };
  });
  return complete ? conditions : null;
}

/** What "New" starts with in a list that these conditions filter. */
export function valuesFromConditions(
  service: ServiceShape,
  conditions: readonly Condition[],
  context: RuleContext,
): Values {
  const values: Values = {};
  for (const { field: key, op, value } of conditions) {
    const field = service.fields.find((candidate) => candidate.key === key);
    if (field?.editable && op === 'eq' && value !== null && !Array.isArray(value)) {
      values[key] = resolveValue(field, value, context);
    }
  }
  return values;
}
