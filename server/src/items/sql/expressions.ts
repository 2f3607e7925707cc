import { type FieldDef, isBuiltInKey } from '@pindocket/contract';
import { type RawBuilder, sql } from 'kysely';
import type { ItemService } from '../items.store';

export type Sql = RawBuilder<unknown>;

export const allOf = (parts: Sql[]): Sql =>
  parts.length > 0 ? sql`(${sql.join(parts, sql` and `)})` : sql`true`;

// A needle holds only letters, digits and spaces, so none of it is special to LIKE.
export const hasNeedle = (needle: string): Sql => sql`search_text like ${`%${needle}%`}`;

// Keys and service IDs are written as literals, never as parameters: only then does the planner
// match an expression to its index, and a service to its partition.

export const inService = (service: ItemService): Sql => sql`service_id = ${sql.lit(service.id)}`;

/** A field's value as the text that was stored. */
export function storedText({ key }: FieldDef): Sql {
  if (key === 'status') return sql`status`;
  const holder = isBuiltInKey(key) ? sql`record` : sql`record -> 'values'`;
  return sql`((${holder} ->> ${sql.lit(key)}) collate "C")`;
}

/** What `foldText` gives for a text that is stored under the field's key. */
export const folded = ({ key }: FieldDef, text: Sql): Sql =>
  sql`(coalesce(folded ->> ${sql.lit(key)}, lower(${text} collate "C")) collate "C")`;

/** A field's value in the form that a `Test` compares. */
export function comparable(field: FieldDef): Sql {
  if (field.type === 'text') return folded(field, storedText(field));
  if (field.type !== 'number') return storedText(field);
  // The guard keeps an index harmless between its field's change of type and its own removal.
  const json = sql`(record -> 'values' -> ${sql.lit(field.key)})`;
  return sql`(case when jsonb_typeof(${json}) = 'number' then ${json}::float8 end)`;
}

/** An index entry cannot hold 4,000 characters, so text is indexed by its start. */
export const INDEXED_LENGTH = 40;

export const indexedPart = (field: FieldDef, value: Sql): Sql =>
  field.type === 'text' ? sql`left(${value}, ${sql.lit(INDEXED_LENGTH)})` : value;

export const indexed = (field: FieldDef): Sql => indexedPart(field, comparable(field));

/** The ID and the title have no index of their own, since the search index finds them. */
export const isFoundBySearch = ({ key }: FieldDef): boolean => key === 'id' || key === 'title';

/** These have a second index, which holds the items that have a value in list order. */
export const isWalkedByValue = ({ type }: FieldDef): boolean =>
  type === 'number' || type === 'date' || type === 'bool';
