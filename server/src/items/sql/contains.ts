import { type FieldDef, foldText, wordsOf } from '@pindocket/contract';
import { sql } from 'kysely';
import { oneOf } from '../../database/oneOf';
import { type Sql, allOf, comparable, hasNeedle, indexed, isFoundBySearch } from './expressions';

const TRIGRAM_LENGTH = 3;

export const charactersOf = (field: FieldDef): Sql =>
  sql`(string_to_array(${comparable(field)}, null))`;

export const SEARCH_TEXT_BEYOND_ASCII = sql`search_text ~ '[^ -~]'`;

/** With each character that may follow it, a pair makes few enough trigrams to look them all up. */
const hasPair = (pair: string): Sql =>
  sql`(search_text ~ ${`${pair}[a-z0-9 ]`} or search_text like ${`%${pair}`} or ${SEARCH_TEXT_BEYOND_ASCII})`;

/** Tests that follow from the text being there. Each gives the planner an index to start from. */
function leadsTo(field: FieldDef, text: string): Sql[] {
  const words = wordsOf(text);
  const leads = [
    /^[a-z0-9]{2}$/.test(words) ? hasPair(words) : hasNeedle(words),
    sql`${indexed(field)} is not null`,
  ];
  if (words.length < TRIGRAM_LENGTH && !isFoundBySearch(field))
    leads.push(sql`${charactersOf(field)} @> ${[...text]}::text[]`);
  return leads;
}

export function contains(field: FieldDef, text: string): Sql {
  if (field.type === 'choice') {
    const options = (field.options ?? []).filter((option) => foldText(option).includes(text));
    return sql`${indexed(field)} ${oneOf(options)}`;
  }
  return allOf([...leadsTo(field, text), sql`strpos(${comparable(field)}, ${text}) > 0`]);
}
