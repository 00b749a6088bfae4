import { z } from 'zod';

import { memberSummarySchema } from '../accounts/schemas';
import type { Endpoint } from '../api/endpoint';
import { idParams, idSchema } from '../api/fields';
import { auctionListingSchema } from '../listings/schemas';
import { newYardSaleSchema } from './new-yard-sale';

const yardSaleSchema = z.object({
  id: idSchema,
  storeId: idSchema,
  storeName: z.string(),
  seller: memberSummarySchema,
  /** Those that the viewer may see, in the order in which they were listed. */
  lots: z.array(auctionListingSchema),
});
export type YardSale = z.output<typeof yardSaleSchema>;

export const yardSaleEndpoints = {
  create: {
    method: 'POST',
    path: '/yard-sales',
    summary: 'List up to 30 auctions that close a minute apart. Either all are listed or none',
    body: newYardSaleSchema,
    response: yardSaleSchema,
    status: 201,
  },
  get: {
    method: 'GET',
    path: '/yard-sales/:id',
    summary: 'A yard sale with its lots',
    params: idParams,
    response: yardSaleSchema,
  },
} as const satisfies Record<string, Endpoint>;
