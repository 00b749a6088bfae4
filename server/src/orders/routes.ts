import { orderEndpoints as endpoints } from '@social-commerce/domain/orders/endpoints';

import type { Context } from '../platform/context';
import type { Feature } from '../platform/feature';
import { notFound } from '../platform/http/failure';
import { route } from '../platform/http/route';
import { pageByTime } from '../platform/paging';
import { presentOrder, selectOrders } from './queries';

const NEWEST_FIRST = { time: 'orders.created_at', id: 'orders.id' };

export function ordersFeature(context: Context): Feature {
  return {
    routes: [
      route(endpoints.list, ({ viewer, query }) => {
        let orders = selectOrders(context.db, viewer).where(`orders.${query.role}_id`, '=', viewer.id);
        if (query.status) orders = orders.where('orders.status', '=', query.status);
        return pageByTime(orders, NEWEST_FIRST, query, (row) => presentOrder(row, viewer));
      }),
      route(endpoints.get, async ({ viewer, params }) => {
        const row = await selectOrders(context.db, viewer)
          .where('orders.id', '=', params.id)
          .executeTakeFirstOrThrow(() => notFound('order'));
        return presentOrder(row, viewer);
      }),
    ],
  };
}
