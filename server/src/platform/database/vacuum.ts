import { sql } from 'kysely';

import { MINUTE } from '../clock';
import type { Job } from '../jobs';
import type { Db } from './tables';

/** The embedded database has no autovacuum, so this does its work, by about the same thresholds. */
export function vacuumJob(db: Db): Job {
  return {
    name: 'vacuum',
    everyMs: MINUTE,
    run: async () => {
      await sql`select pg_stat_force_next_flush()`.execute(db);
      const { rows } = await sql<{ relname: string }>`
        select relname from pg_stat_user_tables
        where n_dead_tup + n_mod_since_analyze > 50 + n_live_tup / 10`.execute(db);
      for (const { relname } of rows) await sql`vacuum (analyze) ${sql.id(relname)}`.execute(db);
      if (rows.length > 0) await sql`checkpoint`.execute(db);
    },
  };
}
