import { shelfSchema, type Shelf } from '@social-commerce/domain/listings/shelves';
import { SALES_WEEKS, type StoreOverview } from '@social-commerce/domain/stores/schemas';
import { sql } from 'kysely';
import { onShelf } from '../listings/shelves';
import { after, DAY } from '../platform/clock';
import type { Db } from '../platform/database/tables';

const WEEK = 7 * DAY;

function countShelves(db: Db, sellerId: string, now: Date): Promise<Record<Shelf, number>> {
  return db
    .selectFrom('listings')
    .select(
      shelfSchema.options.map((shelf) =>
        sql<number>`count(*) filter (where ${onShelf(shelf, now)})::int`.as(shelf),
      ),
    )
    .where('seller_id', '=', sellerId)
    .executeTakeFirstOrThrow();
}

export async function loadOverview(db: Db, sellerId: string, now: Date): Promise<StoreOverview> {
  const since = after(now, -SALES_WEEKS * WEEK);
  const orders = db.selectFrom('orders').where('seller_id', '=', sellerId);
  // Completing is an order's last change.
  const sales = orders.where('status', '=', 'completed').where('updated_at', '>', since);

  const [shelves, open, weekly, takings] = await Promise.all([
    countShelves(db, sellerId, now),
    orders
      .select([
        sql<number>`count(*) filter (where status = 'placed')::int`.as('ordersToAccept'),
        sql<number>`count(*) filter (where status = 'accepted')::int`.as('ordersToGetReady'),
        sql<number>`count(*) filter (where status = 'ready')::int`.as('ordersToHandOver'),
      ])
      .executeTakeFirstOrThrow(),
    sales
      .select([
        sql<number>`greatest(0, floor(extract(epoch from ${now}::timestamptz - updated_at) * 1000 / ${WEEK}))::int`.as(
          'weeks_ago',
        ),
        sql<number>`count(*)::int`.as('sales'),
      ])
      .groupBy('weeks_ago')
      .execute(),
    sales
      .where('unit_price', '>', 0)
      // Added up as numeric, since a total can pass what an integer or a double holds exactly.
      .select(['currency', sql<string>`(sum(unit_price::numeric * qty) * 0.01)::text`.as('amount')])
      .groupBy('currency')
      .orderBy('currency')
      .execute(),
  ]);

  const weeks = Array.from({ length: SALES_WEEKS }, (_, index) => ({
    startsAt: after(since, index * WEEK).toISOString(),
    sales: weekly.find((week) => week.weeks_ago === SALES_WEEKS - 1 - index)?.sales ?? 0,
  }));
  return { ...open, shelves, weeks, takings };
}
