import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create extension if not exists pg_trgm;

    create table configuration (
      only_row boolean primary key default true check (only_row),
      version integer not null,
      document jsonb not null
    );
    insert into configuration (version, document) values (0, '{}');

    create table codes (
      code_hash text primary key,
      user_id text not null,
      kind text not null,
      expires_at timestamptz not null
    );

    create table attempts (
      key text primary key,
      count integer not null,
      expires_at timestamptz not null
    );

    create table sessions (
      id text primary key,
      token_hash text not null unique,
      user_id text not null,
      kind text not null,
      device_id text not null,
      device_name text,
      created_at timestamptz not null,
      seen_at timestamptz not null,
      expires_at timestamptz
    );

    create sequence item_sequence start 1001;

    -- Each service gets a partition, and with it indexes and statistics of its own.
    create table items (
      sequence bigint not null,
      service_id text collate "C" not null,
      revision integer not null,
      deleted boolean not null,
      status text collate "C" not null,
      tag_key text collate "C",
      search_text text not null,
      folded jsonb,
      record jsonb not null,
      primary key (sequence, service_id)
    ) partition by list (service_id);
    create unique index items_tag on items (tag_key, service_id)
      where tag_key is not null and not deleted;
    create index items_deleted on items (sequence) where deleted;
    create index items_search on items using gin (search_text gin_trgm_ops)
      with (gin_pending_list_limit = 512);
    create index items_pins on items ((record -> 'layoutPin' ->> 'layoutId'), sequence)
      where record -> 'layoutPin' ->> 'layoutId' is not null;

    create table item_parts (
      item_id text collate "C" not null,
      kind text collate "C" not null,
      id text collate "C" not null,
      arrival bigint generated always as identity,
      record jsonb not null,
      internal jsonb not null,
      primary key (item_id, kind, id)
    );

    create table history (
      item_id text collate "C" not null,
      id bigint generated always as identity,
      at timestamptz not null,
      kind text not null,
      user_id text,
      label text,
      changes jsonb not null,
      primary key (item_id, id)
    );

    create table repeats (
      user_id text collate "C" not null,
      key text collate "C" not null,
      fingerprint text not null,
      answer json not null,
      created_at timestamptz not null default now(),
      primary key (user_id, key)
    );

    create table positions (
      user_id text primary key,
      session_id text not null references sessions on delete cascade,
      lat double precision not null,
      lng double precision not null,
      accuracy double precision,
      at timestamptz not null
    );
  `.execute(db);
}
