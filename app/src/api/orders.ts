import { orderEndpoints } from '@social-commerce/domain/orders/endpoints';

import { addEndpoints, paged } from './resource';

export const { useOrdersInfiniteQuery } = addEndpoints({
  endpoints: (build) => ({ orders: paged(build, orderEndpoints.list, ['orders']) }),
});
