import { orderEndpoints } from '@social-commerce/domain/orders/endpoints';
import type { Topic } from '@social-commerce/domain/socket/topics';

import { addEndpoints, mutation, paged, query } from './resource';

const ORDERS_AND_STOCK: Topic[] = ['orders', 'listings', 'auctions', 'stores', 'threads'];

export const {
  useOrderQuery,
  useOrderBundlesInfiniteQuery,
  usePlaceOrderMutation,
  useMoveOrdersMutation,
  useChangeOrderDeliveryMutation,
  useAskForOrderHelpMutation,
} = addEndpoints({
  endpoints: (build) => ({
    order: query(build, orderEndpoints.get, ['orders', 'people']),
    orderBundles: paged(build, orderEndpoints.bundles, ['orders']),
    placeOrder: mutation(build, orderEndpoints.place, ORDERS_AND_STOCK),
    moveOrders: mutation(build, orderEndpoints.moveBundle, ORDERS_AND_STOCK),
    changeOrderDelivery: mutation(build, orderEndpoints.changeDelivery, ['orders']),
    askForOrderHelp: mutation(build, orderEndpoints.askForHelp, ['orders']),
  }),
});
