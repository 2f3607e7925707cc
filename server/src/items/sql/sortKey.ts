import { type FieldDef, SORT_TEXT_LENGTH, sortTextOf } from '@pindocket/contract';
import { sql } from 'kysely';
import { jsonb } from '../../database/connect';
import type { ItemQuery, ItemSort } from '../items.store';
import { type Sql, comparable, folded, storedText } from './expressions';
import { whereFor } from './where';

const withPaddedNumbers = (text: Sql): Sql => sql`(regexp_replace(
  regexp_replace(left(${text}, ${sql.lit(SORT_TEXT_LENGTH)}), '[0-9]+', '00000000\\&', 'g'),
  '0*([0-9]{9,})', '\\1', 'g') collate "C")`;

const foldedId = (field: FieldDef): Sql => sql`lower(${storedText(field)})`;

function titleKey(field: FieldDef, isShown: Sql): Sql {
  const title = folded(field, sql`(record -> 'lookupTitles' ->> ${sql.lit(field.key)})`);
  return withPaddedNumbers(
    sql`coalesce(case when ${isShown} then ${title} end, ${foldedId(field)})`,
  );
}

const namesOneOf = (field: FieldDef, targets: ItemQuery): Sql => sql`exists (
  select from items target
  where sequence = split_part(items.record -> 'values' ->> ${sql.lit(field.key)}, '-', 2)::bigint
    and ${whereFor(targets)})`;

/** The key for a user who may see every title, which is the one that an index can hold. */
export function plainSortKey(field: FieldDef): Sql {
  switch (field.type) {
    case 'number':
    case 'date':
      return comparable(field);
    case 'bool':
      return sql`(${comparable(field)} = 'true')::int::float8`;
    case 'choice': {
      // An index takes no parameters. The builder escapes these literals.
      const options = sql.join((field.options ?? []).map((option) => sql.lit(option)));
      return sql`array_position(array[${options}]::text[], ${comparable(field)})::float8`;
    }
    case 'text':
      return withPaddedNumbers(comparable(field));
    case 'lookup':
      return titleKey(field, sql`true`);
  }
}

/** The SQL twin of the key in the contract's `placeOf`. */
export function sortKey({ field, titlesOf }: ItemSort): Sql {
  if (field.type !== 'lookup') return plainSortKey(field);
  const byId = withPaddedNumbers(foldedId(field));
  if (!titlesOf) return byId;
  if ('people' in titlesOf) {
    const keys = Object.entries(titlesOf.people).map(([userId, name]) => [
      userId,
      sortTextOf(name),
    ]);
    return sql`coalesce(${jsonb(Object.fromEntries(keys))} ->> ${storedText(field)}, ${byId})`;
  }
  const readsAll = titlesOf.items.anyOf.some((tests) => tests.length === 0);
  return readsAll ? plainSortKey(field) : titleKey(field, namesOneOf(field, titlesOf.items));
}
