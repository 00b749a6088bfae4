import { otherParty, partySchema } from '@social-commerce/domain/orders/steps';

import type { Tx } from '../platform/transaction';
import { applyStep } from './apply-step';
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

/** For a suspension. A delivered order has changed hands, so it is left to complete. */
export async function cancelOpenOrdersOf(tx: Tx, userId: string): Promise<void> {
  const open = await lockOrders(tx.db)
    .where((where) => where('buyer_id', '=', userId).or('seller_id', '=', userId))
    .where('status', 'in', ['placed', 'accepted', 'ready'])
    .execute();
  await applyStep(tx, open, { to: 'cancelled', by: 'moderator' });
}
