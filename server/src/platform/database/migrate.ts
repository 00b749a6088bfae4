import { Migrator, sql, type Migration } from 'kysely';

import { migrations } from '../migrations';
import type { Db } from './tables';

/** Kysely takes a lock, so processes that start together apply each migration once. */
export async function migrate(db: Db, wanted = migrations): Promise<void> {
  const steps = Object.entries(wanted).map(([name, statements]): [string, Migration] => [
    name,
    { up: async (transaction) => void (await sql.raw(statements).execute(transaction)) },
  ]);
  const provider = { getMigrations: () => Promise.resolve(Object.fromEntries(steps)) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error as Error;
}
