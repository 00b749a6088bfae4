import { sql } from 'kysely';

import type { TestServer } from '../testing/harness';

// Triggers note which tables a call wrote to, so going back compares only those.
const TAKE_SNAPSHOT = `
create schema snapshot;
create table snapshot.written (name text);
create table snapshot.writable as
  select table_name::text as name, string_agg(quote_ident(column_name), ', ') as list
  from information_schema.columns join pg_tables on (schemaname, tablename) = (table_schema, table_name)
  where table_schema = 'public' and is_generated = 'NEVER' group by table_name;

create function snapshot.note() returns trigger language plpgsql as $$
begin
  insert into snapshot.written values (tg_table_name);
  return null;
end $$;

create function snapshot.restore() returns setof text language plpgsql
set session_replication_role = replica as $$
declare changed record;
begin
  for changed in select * from snapshot.writable where name in (select name from snapshot.written) loop
    execute format(
      'delete from public.%1$I as live where live::text not in (select kept::text from snapshot.%1$I as kept);
      insert into public.%1$I (%2$s) overriding system value select %2$s from snapshot.%1$I as kept
      where kept::text not in (select live::text from public.%1$I as live)',
      changed.name, changed.list
    );
    return next changed.name;
  end loop;
  delete from snapshot.written;
end $$;

do $$
declare copied text;
begin
  for copied in select name from snapshot.writable loop
    execute format('create table snapshot.%1$I as table public.%1$I', copied);
    execute format(
      'create trigger note_write after insert or update or delete on public.%I
      for each row execute function snapshot.note()', copied
    );
  end loop;
end $$`;

/** Returns a function that puts every row back as it is now, and names the tables that had been written to. */
export async function takeSnapshot({ db, context }: TestServer) {
  await sql.raw(TAKE_SNAPSHOT).execute(db);
  return async () => {
    const { rows } = await sql<{ name: string }>`select snapshot.restore() as name`.execute(db);
    if (rows.length > 0) context.bus.publish({ type: 'resync' });
    return rows.map(({ name }) => name);
  };
}
