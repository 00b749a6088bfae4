import { orderEndpoints as endpoints } from '@social-commerce/domain/orders/endpoints';

import { MINUTE } from '../platform/clock';
import type { Context } from '../platform/context';
import type { Feature } from '../platform/feature';
import { route } from '../platform/http/route';
import { transact } from '../platform/transaction';
import { createCheckout } from './checkout';
import { changeDelivery } from './delivery';
import { askForHelp, helpQueue, settleHelp } from './help';
import { listBundles, listOrders } from './lists';
import { moveOrders } from './move';
import { loadOrder } from './queries';
import { takeTimedSteps } from './timed-steps';

export function ordersFeature(context: Context): Feature {
  const placeOrder = createCheckout(context);
  return {
    routes: [
      route(endpoints.place, ({ viewer, body }) => placeOrder(viewer, body), { perMinute: 30 }),
      route(endpoints.list, ({ viewer, query }) => listOrders(context, viewer, query)),
      route(endpoints.bundles, ({ viewer, query }) => listBundles(context, viewer, query)),
      route(endpoints.get, ({ viewer, params }) => loadOrder(context.db, viewer, params.id, context.clock())),
      route(endpoints.move, ({ viewer, params, body }) =>
        transact(context, async (tx) => {
          await moveOrders(tx, viewer, [params.id], body);
          return loadOrder(tx.db, viewer, params.id, tx.now);
        }),
      ),
      route(endpoints.moveBundle, ({ viewer, body }) =>
        transact(context, (tx) => moveOrders(tx, viewer, body.orderIds, body)),
      ),
      route(endpoints.changeDelivery, ({ viewer, params, body }) =>
        transact(context, async (tx) => {
          await changeDelivery(tx, viewer, params.id, body);
          return loadOrder(tx.db, viewer, params.id, tx.now);
        }),
      ),
      route(endpoints.askForHelp, ({ viewer, params, body }) =>
        transact(context, async (tx) => {
          await askForHelp(tx, viewer, params.id, body);
          return loadOrder(tx.db, viewer, params.id, tx.now);
        }),
      ),
      route(endpoints.helpQueue, ({ viewer, query }) => helpQueue(context, viewer, query), {
        audience: 'moderator',
      }),
      route(
        endpoints.settleHelp,
        ({ viewer, params, body }) => transact(context, (tx) => settleHelp(tx, viewer, params.id, body)),
        { audience: 'moderator' },
      ),
    ],
    jobs: [{ name: 'timed order steps', everyMs: MINUTE, run: () => takeTimedSteps(context) }],
  };
}
