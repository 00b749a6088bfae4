import type { MemberSummary } from '@social-commerce/domain/accounts/schemas';
import { toAmount } from '@social-commerce/domain/money/amount';
import type { Order } from '@social-commerce/domain/orders/schemas';
import type { Selectable, SelectQueryBuilder } from 'kysely';

import type { Viewer } from '../access/viewer';
import { memberSummary } from '../accounts/queries';
import type { Db, Tables } from '../platform/database/tables';

interface OrderRow extends Selectable<Tables['orders']> {
  buyer: MemberSummary | null;
  seller: MemberSummary | null;
}

/** Only the orders to which the viewer is a party. */
export function selectOrders(db: Db, viewer: Viewer): SelectQueryBuilder<Tables, 'orders', OrderRow> {
  return db
    .selectFrom('orders')
    .selectAll('orders')
    .select([
      memberSummary<MemberSummary | null>('orders.buyer_id').as('buyer'),
      memberSummary<MemberSummary | null>('orders.seller_id').as('seller'),
    ])
    .where((where) => where('orders.buyer_id', '=', viewer.id).or('orders.seller_id', '=', viewer.id));
}

export function presentOrder(row: OrderRow, viewer: Viewer): Order {
  return {
    id: row.id,
    listingId: row.listing_id,
    buyerId: row.buyer_id,
    sellerId: row.seller_id,
    buyer: row.buyer,
    seller: row.seller,
    title: row.title,
    photoUrl: row.photo_url,
    qty: row.qty,
    unitPrice: toAmount(row.unit_price),
    currency: row.currency,
    delivery: row.delivery,
    ...(viewer.abilities.useDelivery && { shippingAddress: row.shipping_address }),
    note: row.note,
    status: row.status,
    threadId: row.thread_id,
    createdAt: row.created_at.toISOString(),
    updatedAt: row.updated_at.toISOString(),
  };
}
