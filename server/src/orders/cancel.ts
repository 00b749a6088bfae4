import { otherParty, partySchema } from '@social-commerce/domain/orders/steps';
import { sql } from 'kysely';

import type { Condition } from '../access/members';
import type { Tx } from '../platform/transaction';
import { applyStep, type Change } from './apply-step';
import { lockOrders } from './queries';

/** For a block. To the other side, and on the records, it is as if the blocker had cancelled. */
export async function cancelPlacedBetween(tx: Tx, blockerId: string, blockedId: string): Promise<void> {
  for (const blocker of partySchema.options) {
    const placed = await lockOrders(tx.db)
      .where(`${blocker}_id`, '=', blockerId)
      .where(`${otherParty(blocker)}_id`, '=', blockedId)
      .where('status', '=', 'placed')
      .execute();
    await applyStep(tx, placed, { to: 'cancelled', by: blocker });
  }
}

/** Cancels each order for a listing that is still waiting to be accepted. */
export async function cancelPlacedFor(
  tx: Tx,
  listingId: string,
  why: Pick<Change, 'by' | 'reason'>,
): Promise<void> {
  const placed = await lockOrders(tx.db)
    .where('listing_id', '=', listingId)
    .where('status', '=', 'placed')
    .execute();
  await applyStep(tx, placed, { to: 'cancelled', ...why });
}

/** On a moderator's word, so it goes on neither record. A delivered order has changed hands, and is left. */
export async function cancelOpenOrders(tx: Tx, which: Condition): Promise<void> {
  const open = await lockOrders(tx.db)
    .where(which)
    .where('status', 'in', ['placed', 'accepted', 'ready'])
    .execute();
  await applyStep(tx, open, { to: 'cancelled', by: 'moderator' });
}

export function cancelOpenOrdersOf(tx: Tx, userId: string): Promise<void> {
  return cancelOpenOrders(tx, sql`(orders.buyer_id = ${userId} or orders.seller_id = ${userId})`);
}
