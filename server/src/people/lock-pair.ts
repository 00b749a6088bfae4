import { sql } from 'kysely';

import type { Tx } from '../platform/transaction';

/** Takes turns on what two members are to each other, so no follow or invitation slips in beside a block. */
export async function lockPair(tx: Tx, one: string, other: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${[one, other].sort().join()}, 0))`.execute(tx.db);
}
