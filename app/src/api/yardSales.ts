import { yardSaleEndpoints } from '@social-commerce/domain/yard-sales/endpoints';

import { addEndpoints, mutation, query } from './resource';

export const { useYardSaleQuery, useCreateYardSaleMutation } = addEndpoints({
  endpoints: (build) => ({
    yardSale: query(build, yardSaleEndpoints.get, ['listings', 'auctions']),
    createYardSale: mutation(build, yardSaleEndpoints.create, ['listings']),
  }),
});
