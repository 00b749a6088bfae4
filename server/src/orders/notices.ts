import type { Actor, OrderStatus, Party } from '@social-commerce/domain/orders/steps';
import type { Topic } from '@social-commerce/domain/socket/topics';

import type { Notice } from '../notifications/notify';
import type { Tx } from '../platform/transaction';
import type { StoredOrder } from './tables';

type Subject = Pick<StoredOrder, 'id' | 'title' | 'listing_id' | 'buyer_id' | 'seller_id' | 'yard_sale_id'>;

/**
 * One notice an order, or one for a buyer's lots from one yard sale. It names nobody and quotes no note, so
 * it is fit for a teen and still arrives after a block.
 */
export function noticesFor<Order extends Subject>(
  orders: readonly Order[],
  recipients: readonly Party[],
  title: (order: Order, recipient: Party) => string,
): Notice[] {
  const bundles = new Map<string, { first: Order; others: number }>();
  for (const order of orders) {
    const key = order.yard_sale_id ? `${order.yard_sale_id}/${order.buyer_id}` : order.id;
    const bundle = bundles.get(key);
    if (bundle) bundle.others++;
    else bundles.set(key, { first: order, others: 0 });
  }
  return [...bundles.values()].flatMap(({ first, others }) =>
    recipients.flatMap((recipient): Notice | [] => {
      const userId = first[`${recipient}_id`];
      if (userId === null) return [];
      return {
        userId,
        kind: 'order',
        title: title(first, recipient),
        body: others > 0 ? `${first.title} and ${others} more` : first.title,
        target: { type: 'order', id: first.id },
        listingId: first.listing_id ?? undefined,
        collapseKey: `order:${first.id}`,
      };
    }),
  );
}

export function movedTitle(order: StoredOrder, by: Actor): string {
  const titles: Record<OrderStatus, string> = {
    placed: 'New order',
    accepted: 'Your order was accepted',
    ready: order.delivery === 'pickup' ? 'Ready to pick up' : 'Your order is on its way',
    delivered: 'Did you get it? Confirm your order',
    completed: 'Order completed. Leave a review',
    cancelled: by === 'timer' ? 'An order lapsed and was cancelled' : 'An order was cancelled',
  };
  return titles[order.status];
}

/** Tells both parties' open apps to fetch again. */
export function refreshParties(
  tx: Tx,
  orders: readonly Pick<StoredOrder, 'buyer_id' | 'seller_id'>[],
  topics: Topic[] = ['orders'],
): void {
  for (const userId of new Set(orders.flatMap((order) => [order.buyer_id, order.seller_id]))) {
    if (userId !== null) tx.emit({ type: 'data.changed', userId, topics });
  }
}
