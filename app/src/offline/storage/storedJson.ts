import type { z } from '@pindocket/contract';
import type { Folder } from './folder';

/** Android cannot read back a value of over 2 MB, so nothing comes near that. */
export const MAX_VALUE_BYTES = 1024 * 1024;

const BEYOND_ASCII = /[\u0080-\uffff]/g;

/** Never less than the text's size in UTF-8, and exact for ASCII. */
export const bytesOf = (text: string): number =>
  text.length + 2 * (text.match(BEYOND_ASCII)?.length ?? 0);

export function parseStored<Value>(schema: z.ZodType<Value>, text: string): Value | undefined {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** For what can be fetched again: a value that is missing, unreadable or malformed is just absent. */
export async function readCached<Value>(
  folder: Folder,
  name: string,
  schema: z.ZodType<Value>,
): Promise<Value | undefined> {
  const text = await folder.read(name).catch(() => null);
  return text === null ? undefined : parseStored(schema, text);
}

/** Something the user made that this release cannot understand. It stays in storage as it is. */
export interface Unreadable {
  name: string;
  text: string;
}

/** After this many failed loads, one key that cannot be read no longer keeps the others back. */
const PATIENCE = 3;

/** For the user's work: a failed read rejects, so that it is tried again and never taken for none. */
export async function readRecords<Value>(
  folder: Folder,
  schema: z.ZodType<Value>,
  failures: number,
) {
  const read = (name: string) =>
    failures < PATIENCE ? folder.read(name) : folder.read(name).catch(() => '');
  const records = new Map<string, Value>();
  const unreadable: Unreadable[] = [];
  const names = await folder.names();
  const texts = await Promise.all(names.map(read));
  names.forEach((name, index) => {
    const text = texts[index];
    if (typeof text !== 'string') return;
    const record = parseStored(schema, text);
    if (record === undefined) unreadable.push({ name, text });
    else records.set(name, record);
  });
  return { records, unreadable };
}
