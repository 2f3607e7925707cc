import { setTimeout } from 'node:timers/promises';
import type { ServiceDef } from '@pindocket/contract';
import { sql } from 'kysely';
import { configurationSql } from '../../configuration/configuration.sql';
import type { Database } from '../../database/tables';
import { INDEX_PREFIX, partitionName, wantedIndexes } from './indexes';

const TUNING_LOCK = sql`hashtext('pindocket tuning')`;

const partitionOid = (service: ServiceDef) =>
  sql`to_regclass(quote_ident(${partitionName(service)}))`;

export async function addPartition(db: Database, service: ServiceDef): Promise<void> {
  const existing = await sql`select where ${partitionOid(service)} is not null`.execute(db);
  if (existing.rows.length > 0) return;
  const partition = sql.id(partitionName(service));
  // Attaching takes a lighter lock than "partition of", which would stop every other service.
  const statements = [
    sql`create table ${partition} (like items) with (fillfactor = 90)`,
    sql`alter table items attach partition ${partition} for values in (${sql.lit(service.id)})`,
    ...[...wantedIndexes(db, service)].map(
      ([name, on]) => sql`create index ${sql.id(name)} on ${on}`,
    ),
  ];
  await sql.join(statements, sql`; `).execute(db);
}

async function tunePartition(db: Database, service: ServiceDef) {
  const missing = wantedIndexes(db, service);
  const existing = await sql<{ name: string; valid: boolean }>`
    select relname as name, indisvalid as valid from pg_index join pg_class on pg_class.oid = indexrelid
    where indrelid = ${partitionOid(service)} and starts_with(relname, ${INDEX_PREFIX})`.execute(
    db,
  );
  for (const { name, valid } of existing.rows) {
    if (!valid || !missing.delete(name))
      await sql`drop index concurrently ${sql.id(name)}`.execute(db);
  }
  for (const [name, on] of missing) {
    await sql`create index concurrently ${sql.id(name)} on ${on}`.execute(db);
  }
  const outgrown = await sql`
    select from pg_class where oid = ${partitionOid(service)}
      and pg_relation_size(oid) > 1.1 * relpages * current_setting('block_size')::bigint`.execute(
    db,
  );
  if (missing.size > 0 || outgrown.rows.length > 0) {
    await sql`analyze ${sql.id(partitionName(service))}`.execute(db);
  }
}

async function tuneUnlessBusy(db: Database): Promise<boolean> {
  const lock = await sql`select where pg_try_advisory_lock(${TUNING_LOCK})`.execute(db);
  if (lock.rows.length === 0) return false;
  try {
    const { configuration } = await configurationSql(db).load();
    for (const service of configuration.services) await tunePartition(db, service);
    return true;
  } finally {
    await sql`select pg_advisory_unlock(${TUNING_LOCK})`.execute(db);
  }
}

/** One caller at a time brings every partition's indexes into line with the stored configuration. */
export async function tunePartitions(pool: Database): Promise<void> {
  // Waiting inside PostgreSQL would hold a connection, and a snapshot that the other's build waits for.
  while (!(await pool.connection().execute(tuneUnlessBusy))) await setTimeout(200);
}
