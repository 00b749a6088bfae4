import type { Tx } from '../platform/transaction';

/** Starts the wait for the purge, unless it has begun. */
export async function schedulePurge(tx: Tx, userId: string): Promise<void> {
  await tx.db
    .insertInto('deletions')
    .values({ user_id: userId, requested_at: tx.now })
    .onConflict((clash) => clash.doNothing())
    .execute();
}

/** For a locked account that is old enough after all. A deletion that the member asked for goes ahead. */
export async function callOffPurge(tx: Tx, account: { id: string; status: string }): Promise<void> {
  if (account.status === 'deleting') return;
  await tx.db.deleteFrom('deletions').where('user_id', '=', account.id).execute();
}
