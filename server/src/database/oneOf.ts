import { sql } from 'kysely';

/** Compares with a list. One value gets a plain `=`, whose prepared plan PostgreSQL always reuses. */
export const oneOf = (values: readonly unknown[]) =>
  values.length === 1 ? sql`= ${values[0]}` : sql`= any (${values})`;
