import type { Actor, Party } from '@social-commerce/domain/orders/steps';
import { sql } from 'kysely';

import type { Condition } from './members';
import type { Viewer } from './viewer';

export function isParty(viewer: Viewer): Condition {
  return sql`(orders.buyer_id = ${viewer.id} or orders.seller_id = ${viewer.id})`;
}

/** Both parties, whatever blocks lie between them. A moderator sees only what is, or was, theirs to settle. */
export function orderVisible(viewer: Viewer): Condition {
  if (!viewer.isModerator) return isParty(viewer);
  return sql`(
    ${isParty(viewer)} or orders.status = 'ready' or orders.moved_by = 'moderator'
    or exists (select from order_help as asked where asked.order_id = orders.id)
  )`;
}

/** For an order that the viewer can see. In their own order a moderator is a party like any other. */
export function roleIn(order: Record<`${Party}_id`, string | null>, viewer: Viewer): Exclude<Actor, 'timer'> {
  if (order.buyer_id === viewer.id) return 'buyer';
  return order.seller_id === viewer.id ? 'seller' : 'moderator';
}
