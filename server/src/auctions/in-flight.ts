import { sql } from 'kysely';

import type { Condition } from '../access/members';
import type { Db } from '../platform/database/tables';

// A bid that came in time may be waiting for a commit in another process when the auction falls due. So each
// bidding transaction holds a shared advisory lock whose key is the arrival time of its oldest bid. The lock
// blocks nobody: it is a sign that the closing job can read, and that PostgreSQL takes down if its owner dies.

/** Always true. Put it in the transaction's first statement, where it takes effect before any wait for a row. */
export function markInFlight(oldestReceivedAt: Date): Condition {
  return sql`(select pg_advisory_xact_lock_shared(${oldestReceivedAt.getTime()}::bigint)) is not null`;
}

/** When the oldest bid that any process is still deciding arrived, in milliseconds. */
export async function oldestInFlight(db: Db): Promise<number> {
  const { rows } = await sql<{ oldest: number | null }>`
    select min((classid::bigint << 32) | objid::bigint) as oldest from pg_locks
    where locktype = 'advisory' and mode = 'ShareLock' and objsubid = 1
      and database = (select oid from pg_database where datname = current_database())`.execute(db);
  return rows[0]?.oldest ?? Infinity;
}
