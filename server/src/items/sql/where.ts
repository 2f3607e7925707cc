import { type FieldDef, type FieldValue, type Test, wordsOf } from '@pindocket/contract';
import { sql } from 'kysely';
import { oneOf } from '../../database/oneOf';
import type { ItemQuery } from '../items.store';
import { contains } from './contains';
import {
  INDEXED_LENGTH,
  type Sql,
  allOf,
  comparable,
  hasNeedle,
  inService,
  indexed,
  indexedPart,
  isFoundBySearch,
} from './expressions';

const anyOf = (parts: Sql[]): Sql =>
  parts.length > 0 ? sql`(${sql.join(parts, sql` or `)})` : sql`false`;

function equals(field: FieldDef, value: FieldValue): Sql {
  if (isFoundBySearch(field))
    return allOf([hasNeedle(wordsOf(String(value))), sql`${comparable(field)} = ${value}`]);
  const byIndex = sql`${indexed(field)} = ${indexedPart(field, sql.val(value))}`;
  // A text this short is indexed whole, and a second test of it would halve the planner's estimate.
  return String(value).length < INDEXED_LENGTH
    ? byIndex
    : allOf([byIndex, sql`${comparable(field)} = ${value}`]);
}

function differs(field: FieldDef, value: FieldValue): Sql {
  if (String(value).length >= INDEXED_LENGTH)
    return sql`${comparable(field)} is distinct from ${value}`;
  // As ranges, the index finds the few rows that differ among many that are equal.
  const key = indexed(field);
  return sql`(${key} < ${value} or ${key} > ${value} or ${key} is null)`;
}

export function passes(test: Test): Sql {
  const { field } = test;
  switch (test.op) {
    case 'eq':
      return test.value === null ? sql`${indexed(field)} is null` : equals(field, test.value);
    case 'neq':
      return test.value === null ? sql`${indexed(field)} is not null` : differs(field, test.value);
    case 'contains':
      return contains(field, test.value);
    case 'gt':
      return sql`${indexed(field)} > ${test.value}`;
    case 'lt':
      return sql`${indexed(field)} < ${test.value}`;
    case 'between':
      return sql`${indexed(field)} between ${test.value[0]} and ${test.value[1]}`;
  }
}

/** The SQL twin of the contract's matcher. A property test holds the two to the same rows. */
export function whereFor(query: ItemQuery): Sql {
  const { tests = [], needles = [], tagKeys, pinnedOn, deleted } = query;
  const parts = [
    inService(query.service),
    anyOf(query.anyOf.map((list) => allOf(list.map(passes)))),
    ...tests.map(passes),
    ...needles.map(hasNeedle),
  ];
  if (deleted !== 'too') parts.push(deleted === 'only' ? sql`deleted` : sql`not deleted`);
  if (tagKeys) parts.push(sql`tag_key ${oneOf(tagKeys)}`);
  if (pinnedOn) parts.push(sql`record -> 'layoutPin' ->> 'layoutId' = ${pinnedOn}`);
  return allOf(parts);
}
