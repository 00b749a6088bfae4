import {
  isAgreed,
  partySchema,
  type Actor,
  type OrderStatus,
  type Party,
} from '@social-commerce/domain/orders/steps';
import { sql } from 'kysely';

import { notify } from '../notifications/notify';
import type { Tx } from '../platform/transaction';
import { movedTitle, noticesFor, refreshParties } from './notices';
import { returnStock, takeStock } from './stock';
import type { StoredOrder } from './tables';

export interface Change {
  to: OrderStatus;
  by: Actor;
  reason?: string | null;
  noShow?: boolean;
  moderatorId?: string;
}

/** A win that lapses counts against the side it waited for, or ignoring it would be a free way to cancel. */
function blame({ to, by }: Change): ReturnType<typeof sql<Party | null>> {
  if (to !== 'cancelled' || by === 'moderator') return sql`null`;
  const waitedFor = sql`case when delivery <> 'pickup' and shipping_address is null then 'buyer' else 'seller' end`;
  return sql`case when origin <> 'order' then ${by === 'timer' ? waitedFor : by} end`;
}

/** Every effect of a change of status. The caller has locked the orders and decided that it is allowed. */
export async function applyStep(tx: Tx, orders: readonly StoredOrder[], change: Change): Promise<void> {
  if (orders.length === 0) return;
  const { to, by } = change;
  const ids = orders.map((order) => order.id);
  const crossing = orders.filter((order) => isAgreed(order.status) !== isAgreed(to));
  await (isAgreed(to) ? takeStock : returnStock)(tx, crossing);

  const moved = await tx.db
    .updateTable('orders')
    .set({
      status: to,
      updated_at: tx.now,
      ...((to === 'accepted' || to === 'ready' || to === 'delivered') && { [`${to}_at`]: tx.now }),
      moved_by: by,
      moderator_id: change.moderatorId ?? null,
      reason: change.reason || null,
      no_show: change.noShow ?? false,
      counts_against: blame(change),
      reminded: false,
    })
    .where('id', 'in', ids)
    .returningAll()
    .execute();
  if (orders.some((order) => order.status === 'ready')) {
    await tx.db
      .updateTable('order_help')
      .set({ settled_at: tx.now, moderator_id: change.moderatorId ?? null })
      .where('order_id', 'in', ids)
      .where('settled_at', 'is', null)
      .execute();
  }
  const others = partySchema.options.filter((party) => party !== by);
  await notify(
    tx,
    noticesFor(moved, others, (order) => movedTitle(order, by)),
  );
  refreshParties(tx, moved, ['orders', 'listings', 'auctions', 'stores', 'threads']);
}
