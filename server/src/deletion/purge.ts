import { sql } from 'kysely';

import type { Viewer } from '../access/viewer';
import { endSignIns } from '../accounts/sign-ins';
import { removeDiscardedMedia } from '../media/sweep';
import { logAction, refreshDesks } from '../moderation/log';
import type { Context } from '../platform/context';
import { conflict, notFound } from '../platform/http/failure';
import { transact, type Tx } from '../platform/transaction';
import { eraseFromGroups } from './groups';
import { hasOpenBusiness } from './obstacles';
import { OPEN_REPORTS, PURGE_AT } from './pending';
import { windUp } from './request';

/** The other side keeps each order's date and amount, and nothing that this member wrote. */
async function eraseFromOrders(tx: Tx, userId: string): Promise<void> {
  const theirs = sql`${userId} in (buyer_id, seller_id)`;
  const statements = [
    sql`delete from orders where ${theirs} and (buyer_id is null or seller_id is null)`,
    sql`update orders set note = null, shipping_address = null where buyer_id = ${userId}`,
    sql`update orders set title = 'Deleted listing', photo_url = null where seller_id = ${userId}`,
    sql`update orders set reason = null where moved_by = 'buyer' and buyer_id = ${userId}
      or moved_by = 'seller' and seller_id = ${userId} or moved_by = 'moderator' and moderator_id = ${userId}`,
    sql`update order_help set answer = null where moderator_id = ${userId}`,
    sql`delete from notifications using orders
      where ${theirs} and notifications.user_id in (buyer_id, seller_id) and target_id = orders.id`,
  ];
  for (const statement of statements) await statement.execute(tx.db);
}

async function purge(tx: Tx, userId: string): Promise<void> {
  // An account that is under age is only suspended until now, and so may be signed in.
  await endSignIns(tx, userId);
  await windUp(tx, userId);
  await eraseFromOrders(tx, userId);
  await eraseFromGroups(tx, userId);
  // Foreign keys take the rest, and deleting an upload's row lists its files as discarded.
  await tx.db.deleteFrom('users').where('id', '=', userId).execute();
  await refreshDesks(tx);
}

function lockDeletion(tx: Tx, userId: string): Promise<{ open_reports: number; purge_at: Date } | undefined> {
  return tx.db
    .selectFrom('deletions')
    .select([OPEN_REPORTS.as('open_reports'), PURGE_AT.as('purge_at')])
    .where('user_id', '=', userId)
    .forUpdate()
    .executeTakeFirst();
}

export async function purgeEarly(context: Context, moderator: Viewer, userId: string): Promise<void> {
  await transact(context, async (tx) => {
    const deletion = await lockDeletion(tx, userId);
    if (!deletion) throw notFound('deletion');
    if (deletion.open_reports > 0)
      throw conflict('open_report', 'Settle the open reports about this member first.');
    await logAction(tx, { moderatorId: moderator.id, action: 'purge', targetType: 'user', targetId: userId });
    await purge(tx, userId);
  });
  await removeDiscardedMedia(context);
}

/** Purges the accounts that are due, and ends an order or a bid that slipped in during a request to delete. */
export async function settleDeletions(context: Context): Promise<void> {
  const waiting = await context.db
    .selectFrom('deletions')
    .select('user_id')
    .where(
      sql<boolean>`${PURGE_AT} <= ${context.clock()} or ${hasOpenBusiness(sql.ref('deletions.user_id'))}`,
    )
    .execute();
  for (const { user_id } of waiting) {
    await transact(context, async (tx) => {
      const deletion = await lockDeletion(tx, user_id);
      if (deletion) await (deletion.purge_at <= tx.now ? purge : windUp)(tx, user_id);
      // One account that fails must not hold up the others.
    }).catch((error: unknown) => context.log.error({ err: error }, 'A purge failed'));
  }
  if (waiting.length > 0) await removeDiscardedMedia(context);
}
