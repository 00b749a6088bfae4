import { z } from 'zod';

import type { Endpoint } from '../api/endpoint';
import { clientIdSchema, idParams } from '../api/fields';
import { priceSchema } from '../money/amount';
import { auctionFieldsSchema } from './schemas';

export const auctionEndpoints = {
  bid: {
    method: 'POST',
    path: '/listings/:id/bids',
    summary: 'Bid. Below the minimum it answers 409 `outbid` with `minimum`; after the end, 409 `auction_ended`',
    params: idParams,
    body: z.object({ amount: priceSchema, clientId: clientIdSchema }),
    response: auctionFieldsSchema,
    status: 201,
  },
} as const satisfies Record<string, Endpoint>;
