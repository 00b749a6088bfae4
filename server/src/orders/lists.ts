import type { InputOf } from '@social-commerce/domain/api/endpoint';
import type { Page } from '@social-commerce/domain/api/page';
import type { orderEndpoints } from '@social-commerce/domain/orders/endpoints';
import type { Bundle, Order } from '@social-commerce/domain/orders/schemas';
import { sql } from 'kysely';

import type { Viewer } from '../access/viewer';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database/tables';
import { pageByTime } from '../platform/paging';
import { presentOrder } from './present';
import { selectOrders } from './queries';

type ListQuery = InputOf<typeof orderEndpoints.list>['query'];

const NEWEST_FIRST = { time: 'orders.created_at', id: 'orders.id' };

function ownOrders(db: Db, viewer: Viewer, { role, status }: ListQuery): ReturnType<typeof selectOrders> {
  const orders = selectOrders(db).where(`orders.${role}_id`, '=', viewer.id);
  return status ? orders.where('orders.status', '=', status) : orders;
}

export function listOrders({ db, clock }: Context, viewer: Viewer, query: ListQuery): Promise<Page<Order>> {
  return pageByTime(ownOrders(db, viewer, query), NEWEST_FIRST, query, (row) =>
    presentOrder(row, viewer, clock()),
  );
}

function bundleKey({ id, yardSaleId, buyerId, status }: Order): string {
  return yardSaleId && buyerId ? `${yardSaleId}/${buyerId}/${status}` : id;
}

/** A bundle takes the place of its first order, so no page ever holds just part of one. */
export async function listBundles(
  { db, clock }: Context,
  viewer: Viewer,
  query: ListQuery,
): Promise<Page<Bundle>> {
  const firsts = ownOrders(db, viewer, query).where(sql<boolean>`not exists (
    select from orders as earlier
    where (earlier.yard_sale_id, earlier.buyer_id, earlier.status) = (orders.yard_sale_id, orders.buyer_id, orders.status)
      and earlier.id < orders.id
  )`);
  const page = await pageByTime(firsts, NEWEST_FIRST, query, (row) => presentOrder(row, viewer, clock()));
  const bundles = new Map(page.items.map((order) => [bundleKey(order), { id: order.id, orders: [order] }]));

  const lots = page.items.filter((order) => order.yardSaleId !== null);
  if (lots.length > 0) {
    const rest = await ownOrders(db, viewer, query)
      .where(
        sql<boolean>`(orders.yard_sale_id, orders.buyer_id) in (
          select * from unnest(${lots.map((lot) => lot.yardSaleId)}::uuid[], ${lots.map((lot) => lot.buyerId)}::uuid[])
        )`,
      )
      .where(
        'orders.id',
        'not in',
        lots.map((lot) => lot.id),
      )
      .orderBy('orders.id')
      .execute();
    for (const row of rest) {
      const order = presentOrder(row, viewer, clock());
      bundles.get(bundleKey(order))?.orders.push(order);
    }
  }
  return { items: [...bundles.values()], nextCursor: page.nextCursor };
}
