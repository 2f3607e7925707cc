import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- A service's rows add up to the number of statements that have written its items.
    create table write_counts (
      id integer generated always as identity primary key,
      service_id text collate "C" not null,
      writes bigint not null
    ) with (fillfactor = 10);

    -- Each writer takes a row that no other holds, so none waits for another.
    create function count_write() returns trigger language plpgsql as $$
    declare
      service text := (select service_id from written limit 1);
    begin
      update write_counts set writes = writes + 1 where id = (
        select id from write_counts where service_id = service limit 1 for no key update skip locked);
      if not found and service is not null then
        insert into write_counts (service_id, writes) values (service, 1);
      end if;
      return null;
    end $$;

    create trigger count_insert after insert on items
      referencing new table as written execute function count_write();
    create trigger count_update after update on items
      referencing new table as written execute function count_write();
  `.execute(db);
}
