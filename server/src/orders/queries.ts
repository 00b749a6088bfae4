import type { MemberSummary } from '@social-commerce/domain/accounts/schemas';
import type { Delivery } from '@social-commerce/domain/listings/kinds';
import type { Pin } from '@social-commerce/domain/listings/pin';
import type { Order } from '@social-commerce/domain/orders/schemas';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';

import { eitherBlocks, isActive } from '../access/members';
import { orderVisible } from '../access/orders';
import type { Viewer } from '../access/viewer';
import { memberSummary } from '../accounts/queries';
import { PREPARED } from '../platform/database/prepared';
import type { Db, Tables } from '../platform/database/tables';
import { notFound } from '../platform/http/failure';
import { presentOrder } from './present';
import type { StoredOrder } from './tables';

export interface OrderRow extends StoredOrder {
  buyer: MemberSummary | null;
  seller: MemberSummary | null;
  listing: {
    offered: Delivery[];
    stock: number;
    adultsOnly: boolean;
    removed: boolean;
    exactPin: Pin | null;
    publicPin: Pin | null;
  } | null;
  in_touch: boolean;
  reviewed_by: string[];
  /** Each asker's latest request, by their id. */
  help: Record<string, Order['help']> | null;
}

const buyer = sql.ref('orders.buyer_id');
const seller = sql.ref('orders.seller_id');

/** Both accounts are active, and neither has blocked the other. */
export const IN_TOUCH = sql<boolean>`(
  ${buyer} is not null and ${seller} is not null
  and ${isActive(buyer)} and ${isActive(seller)} and not ${eitherBlocks(buyer, seller)}
)`;

function party(column: string): RawBuilder<MemberSummary | null> {
  return sql`case
    when exists (select from users as gone where gone.id = ${sql.ref(column)} and gone.status = 'deleting') then null
    else ${memberSummary(column)}
  end`;
}

function pin(kind: 'exact' | 'public'): string {
  return `case when ${kind}_lat is not null then
    json_build_object('lat', ${kind}_lat, 'lng', ${kind}_lng, 'label', coalesce(location_label, ''))
  end`;
}

const DETAILS = [
  party('orders.buyer_id').as('buyer'),
  party('orders.seller_id').as('seller'),
  sql
    .raw<OrderRow['listing']>(
      `(select json_build_object('offered', delivery_options, 'stock', quantity, 'adultsOnly', adults_only,
        'removed', status = 'removed',
        'exactPin', ${pin('exact')}, 'publicPin', ${pin('public')})
      from listings where listings.id = orders.listing_id)`,
    )
    .as('listing'),
  IN_TOUCH.as('in_touch'),
  sql<string[]>`array(select author_id::text from reviews where order_id = orders.id)`.as('reviewed_by'),
  sql<OrderRow['help']>`(
    select jsonb_object_agg(user_id, case when settled_at is null then 'open' else 'settled' end order by created_at)
    from order_help where order_help.order_id = orders.id
  )`.as('help'),
] as const;

/** All that `presentOrder` needs, the same for every viewer. The caller says which orders may be read. */
export function selectOrders(db: Db): SelectQueryBuilder<Tables, 'orders', OrderRow> {
  return db.selectFrom('orders').selectAll('orders').select(DETAILS);
}

export async function orderRowsById(db: Db, ids: readonly string[]): Promise<Map<string, OrderRow>> {
  const rows = await selectOrders(db)
    .where(sql<boolean>`orders.id = any(${ids}::uuid[])`)
    .modifyEnd(PREPARED)
    .execute();
  return new Map(rows.map((row) => [row.id, row]));
}

export async function loadOrder(db: Db, viewer: Viewer, id: string, now: Date): Promise<Order> {
  const row = await selectOrders(db)
    .where('orders.id', '=', id)
    .where(orderVisible(viewer))
    .modifyEnd(PREPARED)
    .executeTakeFirstOrThrow(() => notFound('order'));
  return presentOrder(row, viewer, now);
}

/** Orders for a change. They lock in id order, so that two requests never wait for each other. */
export function lockOrders(db: Db): SelectQueryBuilder<Tables, 'orders', StoredOrder> {
  return db.selectFrom('orders').selectAll('orders').orderBy('orders.id').forNoKeyUpdate();
}
