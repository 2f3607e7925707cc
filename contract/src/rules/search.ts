import type { FieldDef } from '../model/field';
import type { DataItem } from '../model/item';
import type { Person } from '../model/user';

const BEYOND_ASCII = /[\u0080-\uffff]/;
const ACCENTS = /[\u0300-\u036f]/g;
// Letters that Unicode does not split into a base and an accent.
const PLAIN_SPELLINGS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
};
// Thai, Lao, Myanmar, Khmer, kana and Han put no spaces between words, so any character may start one.
const UNSPACED =
  /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3040-\u30ff\u3400-\u9fff\u{20000}-\u{3ffff}]/gu;

/** Drops the differences of case and accent. */
export function foldText(text: string): string {
  if (!BEYOND_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toUpperCase()
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(/[øłđæœς]/g, (letter) => PLAIN_SPELLINGS[letter] ?? letter)
    .normalize('NFC');
}

/** The text's folded words, with one space between each two. */
export function wordsOf(text: string): string {
  const folded = foldText(text);
  const spaced = BEYOND_ASCII.test(folded)
    ? folded.replace(UNSPACED, ' $& ').replace(/[^\p{L}\p{N}\p{M}]+/gu, ' ')
    : folded.replace(/[^a-z0-9]+/g, ' ');
  return spaced.trim();
}

/** What a search looks through: the ID, the title and the text fields, a space before each word. */
export function searchTextOf(
  fields: readonly FieldDef[],
  item: Pick<DataItem, 'id' | 'title' | 'values'>,
): string {
  const parts = [item.id, item.title];
  for (const field of fields) {
    const value = item.values[field.key];
    if (field.type === 'text' && typeof value === 'string' && value !== item.title) {
      parts.push(value);
    }
  }
  return ` ${wordsOf(parts.join(' '))}`;
}

/**
 * The strings that an item's search text must all contain. A word of under three characters gets a
 * space before it, so that it matches only a word's start. `null` means that nothing can match, as
 * when the query is punctuation alone.
 */
export function searchNeedles(query: string): string[] | null {
  const needles = query
    .split(/\s+/)
    .map(wordsOf)
    .filter(Boolean)
    .map((words) => (words.length < 3 ? ` ${words}` : words));
  return needles.length === 0 && query.trim() !== '' ? null : [...new Set(needles)];
}

export const matchesSearch = (searchText: string, needles: readonly string[] | null): boolean =>
  needles !== null && needles.every((needle) => searchText.includes(needle));

export function searchPeople(people: readonly Person[], query: string): Person[] {
  const needles = searchNeedles(query);
  return people.filter(({ userId, name, role }) =>
    matchesSearch(` ${wordsOf(`${userId} ${name} ${role}`)}`, needles),
  );
}
