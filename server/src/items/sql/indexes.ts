import { hash } from 'node:crypto';
import {
  type FieldDef,
  type PresetFilter,
  type ServiceDef,
  filterableFields,
  isPeopleField,
  placeholdersIn,
  toTests,
} from '@pindocket/contract';
import { type SqlBool, sql } from 'kysely';
import type { Database } from '../../database/tables';
import { SEARCH_TEXT_BEYOND_ASCII, charactersOf } from './contains';
import { type Sql, allOf, indexed, isFoundBySearch, isWalkedByValue } from './expressions';
import { plainSortKey } from './sortKey';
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
// PostgreSQL keeps a definition in one page, which hundreds of options or a preset's long texts overflow.
const MOST_DEFINITION_BYTES = 3000;
const keyOf = (field: FieldDef) => sql`(${indexed(field)})`;

export const partitionName = (service: ServiceDef): string => `items_of_${service.id}`;

/**
 * One index finds a value's rows in list order, and a second walks that order for a range of values.
 * A text's second index holds its characters.
 */
function fieldIndexes(field: FieldDef): Index[] {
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

/**
 * Sorts a table by one of its columns. A number or a date sorts by its field's index, and a person's
 * name is no part of the row. A lookup's index serves those who may read all of its targets.
 */
function columnIndexes(service: ServiceDef, field: FieldDef): Index[] {
  const isColumn = ['title', 'status', ...service.listFields].includes(field.key);
  if (!isColumn || field.type === 'number' || field.type === 'date' || isPeopleField(field))
    return [];
  return [{ purpose: field.key, keys: [sql`(${plainSortKey(field)})`, LIST_ORDER] }];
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

/** What follows `on` in the statement that creates the index. */
function definitionOf(db: Database, service: ServiceDef, { keys, using, where }: Index): string {
  // The builder writes values as escaped literals, since a definition takes no parameters.
  let builder = db.schema.createIndex('any').on(partitionName(service)).expression(sql.join(keys));
  if (using) builder = builder.using(using);
  if (where) builder = builder.where(where.$castTo<SqlBool>());
  const statement = builder.compile().sql + (using ? SHORT_PENDING_LIST : '');
  return statement.slice(statement.indexOf(' on ') + ' on '.length);
}

/** The definition of each index that a service needs, by a name that changes when that does. */
export function wantedIndexes(db: Database, service: ServiceDef): Map<string, Sql> {
  const indexes: Index[] = [
    { purpose: 'search', keys: [LIST_ORDER], where: SEARCH_TEXT_BEYOND_ASCII },
    ...filterableFields(service).flatMap((field) => [
      ...fieldIndexes(field),
      ...columnIndexes(service, field),
    ]),
    ...service.presetFilters.flatMap((preset) => presetIndexes(service, preset)),
  ];
  const wanted = new Map<string, Sql>();
  for (const index of indexes) {
    const definition = definitionOf(db, service, index);
    const name = `${INDEX_PREFIX}${index.purpose}_${hash('sha1', definition).slice(0, 12)}`;
    if (Buffer.byteLength(definition) <= MOST_DEFINITION_BYTES)
      wanted.set(name, sql.raw(definition));
  }
  return wanted;
}
