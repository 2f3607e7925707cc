import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table messages (
      user_id text collate "C" not null,
      id text collate "C" not null unique,
      sequence bigint generated always as identity,
      read boolean not null default false,
      content jsonb not null,
      primary key (user_id, sequence)
    );
    create index messages_unread on messages (user_id, sequence) where not read;

    create table schedule_runs (
      schedule_id text primary key,
      day text collate "C" not null
    );

    -- Where socket.io's adapter puts an event that is too long for NOTIFY.
    create table socket_io_attachments (
      id bigserial unique,
      created_at timestamptz default now(),
      payload bytea
    );
  `.execute(db);
}
