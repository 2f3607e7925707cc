import { hash } from 'node:crypto';
import {
  type FieldDef,
  type PresetFilter,
  type ServiceDef,
  filterableFields,
  placeholdersIn,
  toTests,
} from '@pindocket/contract';
import { type SqlBool, sql } from 'kysely';
import type { Database } from '../../database/tables';
import { SEARCH_TEXT_BEYOND_ASCII, charactersOf } from './contains';
import { type Sql, allOf, indexed, isFoundBySearch, isWalkedByValue } from './expressions';
import { sortKey } from './sortKey';
import { passes } from './where';

export const INDEX_PREFIX = 'field_';

interface Index {
  /** The field or preset that it serves. */
  purpose: string;
  keys: Sql[];
  using?: 'gin';
  where?: Sql;
}

const LIST_ORDER = sql`sequence desc`;
// Every reader goes through a GIN index's unsorted entries, and one writer in a while sorts them all in.
const SHORT_PENDING_LIST = ' with (gin_pending_list_limit = 512)';
const keyOf = (field: FieldDef) => sql`(${indexed(field)})`;

export const partitionName = (service: ServiceDef): string => `items_of_${service.id}`;

/**
 * One index finds a value's rows in list order, and a second walks that order for a range of values.
 * A text's second index holds its characters. The title's one index sorts by it.
 */
function fieldIndexes(field: FieldDef): Index[] {
  if (field.key === 'title')
    return [
      { purpose: field.key, keys: [sql`(${sortKey({ field, descending: false })})`, LIST_ORDER] },
    ];
  if (isFoundBySearch(field)) return [];
  const byValue = { purpose: field.key, keys: [keyOf(field), LIST_ORDER] };
  if (field.type === 'text')
    return [byValue, { purpose: field.key, using: 'gin', keys: [charactersOf(field)] }];
  if (!isWalkedByValue(field)) return [byValue];
  return [
    byValue,
    { ...byValue, keys: [LIST_ORDER, keyOf(field)], where: sql`${indexed(field)} is not null` },
  ];
}

/** Holds the rows that meet the preset's fixed conditions, keyed by what `$me` and `$today` compare. */
function presetIndexes(service: ServiceDef, { id, conditions }: PresetFilter): Index[] {
  const testsWith = (placeholder: string | undefined) => {
    const chosen = conditions.filter(
      ({ value }) => placeholdersIn(String(value))[0]?.split(/[+-]/)[0] === placeholder,
    );
    return toTests(service, chosen, { userId: '', today: '2000-01-01' });
  };
  const fixed = testsWith(undefined);
  if (conditions.length < 2 || fixed.length === 0 || fixed.some(({ op }) => op === 'contains'))
    return [];
  const keysFor = (placeholder: string) => testsWith(placeholder).map(({ field }) => keyOf(field));
  return [
    {
      purpose: id,
      keys: [...keysFor('$me'), LIST_ORDER, ...keysFor('$today')],
      where: allOf(fixed.map(passes)),
    },
  ];
}

/** What follows `on` for each index that a service needs, by a name that changes when that does. */
export function wantedIndexes(db: Database, service: ServiceDef): Map<string, Sql> {
  const indexes: Index[] = [
    { purpose: 'search', keys: [LIST_ORDER], where: SEARCH_TEXT_BEYOND_ASCII },
    ...filterableFields(service).flatMap(fieldIndexes),
    ...service.presetFilters.flatMap((preset) => presetIndexes(service, preset)),
  ];
  return new Map(
    indexes.map(({ purpose, keys, using, where }) => {
      // The builder writes a condition's values as escaped literals, since a definition takes no parameters.
      const whole = db.schema
        .createIndex('any')
        .on(partitionName(service))
        .expression(sql.join(keys));
      const typed = using ? whole.using(using) : whole;
      const statement = (where ? typed.where(where.$castTo<SqlBool>()) : typed).compile().sql;
      const definition =
        statement.slice(statement.indexOf(' on ') + ' on '.length) +
        (using ? SHORT_PENDING_LIST : '');
      return [
        `${INDEX_PREFIX}${purpose}_${hash('sha1', definition).slice(0, 12)}`,
        sql.raw(definition),
      ];
    }),
  );
}
