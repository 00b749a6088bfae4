import { sql } from 'kysely';

import { OperatorError } from '../settings';
import type { Db } from './tables';

const ROWS_A_BATCH = 2000;

interface Table {
  name: string;
  /** Those that can be written, so not the generated ones. */
  columns: string[];
}

async function tablesOf(db: Db): Promise<Table[]> {
  const { rows } = await sql<Table>`
    select table_name as name, array_agg(column_name::text) as columns
    from information_schema.columns join pg_tables on (schemaname, tablename) = (table_schema, table_name)
    where table_schema = current_schema() and is_generated = 'NEVER' and table_name not like 'kysely%'
    group by table_name`.execute(db);
  return rows;
}

/** Lets rows arrive in any order. The function that it returns puts the keys back, which checks them all. */
async function suspendKeysAndTriggers(db: Db, tables: Table[]): Promise<() => Promise<void>> {
  const { rows: keys } = await sql<{ drop: string; add: string }>`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
    from pg_constraint where contype = 'f' and connamespace = current_schema()::regnamespace`.execute(db);
  const apply = async (keyStep: 'drop' | 'add', triggerStep: 'disable' | 'enable'): Promise<void> => {
    for (const key of keys) await sql.raw(key[keyStep]).execute(db);
    for (const { name } of tables)
      await sql`alter table ${sql.id(name)} ${sql.raw(triggerStep)} trigger user`.execute(db);
  };
  await apply('drop', 'disable');
  return () => apply('add', 'enable');
}

async function copyTable(source: Db, target: Db, { name, columns }: Table): Promise<number> {
  const table = sql.id(name);
  const list = sql.join(columns.map((column) => sql.id(column)));
  await sql`truncate ${table}`.execute(target);
  await sql`declare copied cursor for select to_json(source.*)::text as row from ${table} as source`.execute(
    source,
  );
  for (let total = 0; ;) {
    const { rows } = await sql<{ row: string }>`fetch ${sql.lit(ROWS_A_BATCH)} from copied`.execute(source);
    await sql`
      insert into ${table} (${list}) overriding system value
      select ${list} from json_populate_recordset(null::${table}, ${`[${rows.map(({ row }) => row).join()}]`})
    `.execute(target);
    total += rows.length;
    if (rows.length < ROWS_A_BATCH) return sql`close copied`.execute(source).then(() => total);
  }
}

async function copySequences(source: Db, target: Db): Promise<void> {
  const { rows } = await sql<{ name: string; value: number }>`
    select quote_ident(sequencename) as name, last_value as value from pg_sequences
    where last_value is not null`.execute(source);
  for (const { name, value } of rows) await sql`select setval(${name}, ${value})`.execute(target);
}

/** Copies every row between two migrated databases, all or nothing. Returns how many there were. */
export function copyDatabase(from: Db, to: Db): Promise<number> {
  const copy = async (source: Db, target: Db): Promise<number> => {
    const tables = await tablesOf(source);
    const resume = await suspendKeysAndTriggers(target, tables);
    if (await target.selectFrom('users').select('id').limit(1).executeTakeFirst())
      throw new OperatorError('That database has members already. Name an empty one.');
    let rows = 0;
    for (const table of tables) rows += await copyTable(source, target, table);
    await copySequences(source, target);
    await resume();
    for (const { name } of tables) await sql`analyze ${sql.id(name)}`.execute(target);
    return rows;
  };
  return from.transaction().execute((source) => to.transaction().execute((target) => copy(source, target)));
}
