import { SORT_TEXT_LENGTH, foldText } from '@pindocket/contract';
import { sql } from 'kysely';
import { jsonb } from '../../database/connect';
import type { ItemSort } from '../items.store';
import { type Sql, comparable, folded, storedText } from './expressions';
import { whereFor } from './where';

function foldedTitle({ field, titlesOf }: ItemSort): Sql {
  const id = storedText(field);
  if (!titlesOf) return sql`lower(${id})`;
  if ('people' in titlesOf) {
    const names = Object.entries(titlesOf.people).map(([userId, name]) => [userId, foldText(name)]);
    return sql`coalesce(${jsonb(Object.fromEntries(names))} ->> ${id}, lower(${id}))`;
  }
  const title = folded(field, sql`(record -> 'lookupTitles' ->> ${sql.lit(field.key)})`);
  const isReadable = titlesOf.items.anyOf.some((tests) => tests.length === 0)
    ? sql`true`
    : sql`exists (
        select from items target
        where sequence = split_part(items.record -> 'values' ->> ${sql.lit(field.key)}, '-', 2)::bigint
          and ${whereFor(titlesOf.items)})`;
  return sql`coalesce(case when ${isReadable} then ${title} end, lower(${id}))`;
}

const withPaddedNumbers = (text: Sql): Sql => sql`(regexp_replace(
  regexp_replace(left(${text}, ${sql.lit(SORT_TEXT_LENGTH)}), '[0-9]+', '00000000\\&', 'g'),
  '0*([0-9]{9,})', '\\1', 'g') collate "C")`;

/** The SQL twin of the key in the contract's `placeOf`. */
export function sortKey(sort: ItemSort): Sql {
  const { field } = sort;
  switch (field.type) {
    case 'number':
    case 'date':
      return comparable(field);
    case 'bool':
      return sql`(${comparable(field)} = 'true')::int::float8`;
    case 'choice':
      return sql`array_position(${field.options}::text[], ${comparable(field)})::float8`;
    case 'text':
      return withPaddedNumbers(comparable(field));
    case 'lookup':
      return withPaddedNumbers(foldedTitle(sort));
  }
}
