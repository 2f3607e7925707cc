import { Problem } from '@pindocket/contract';
import type { z } from 'zod';

export function readCursor<Place>(schema: z.ZodType<Place>, cursor?: string): Place | undefined {
  if (!cursor) return undefined;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw Problem.inFields('invalid_request', { cursor: 'Use the nextCursor of the page before' });
  }
}

/** Makes a page of `limit + 1` fetched rows: the extra one only shows that another page follows. */
export function toPage<Row>(
  fetched: Row[],
  limit: number,
  placeOf: (row: Row) => unknown,
): { rows: Row[]; nextCursor: string | null } {
  const last = fetched.length > limit ? fetched[limit - 1] : undefined;
  return {
    rows: fetched.slice(0, limit),
    nextCursor: last ? Buffer.from(JSON.stringify(placeOf(last))).toString('base64url') : null,
  };
}
