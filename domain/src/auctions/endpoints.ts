import { z } from 'zod';

import type { Endpoint } from '../api/endpoint';
import { clientIdSchema, idParams, requiredText } from '../api/fields';
import { pageOf, pageQuerySchema } from '../api/page';
import { priceSchema } from '../money/amount';
import { orderSchema } from '../orders/schemas';
import {
  auctionFieldsSchema,
  bidSchema,
  ownBiddingSchema,
  secondChanceOptionsSchema,
  secondChanceSchema,
} from './schemas';

const newBidSchema = z
  .object({ amount: priceSchema.optional(), maxAmount: priceSchema.optional(), clientId: clientIdSchema })
  .refine(({ amount, maxAmount }) => (amount === undefined) !== (maxAmount === undefined), {
    path: ['amount'],
    error: 'Send either an amount or a maximum.',
  });

export const auctionEndpoints = {
  bid: {
    method: 'POST',
    path: '/listings/:id/bids',
    summary:
      'Bid `amount` now, or up to a secret `maxAmount`. Below the minimum it answers 409 `outbid` with `minimum`; after the end, 409 `auction_ended`',
    params: idParams,
    body: newBidSchema,
    response: auctionFieldsSchema,
    status: 201,
  },
  history: {
    method: 'GET',
    path: '/listings/:id/bids',
    summary: 'The bids, newest first. Only the seller learns who made them',
    params: idParams,
    query: pageQuerySchema,
    response: pageOf(bidSchema),
  },
  ownBidding: {
    method: 'GET',
    path: '/listings/:id/bids/latest',
    summary:
      'Whether your latest bid can be withdrawn, and whether the one sent with `clientId` was accepted',
    params: idParams,
    query: z.object({ clientId: clientIdSchema }),
    response: ownBiddingSchema,
  },
  withdraw: {
    method: 'DELETE',
    path: '/listings/:id/bids/latest',
    summary: 'Withdraw a mistyped bid. Otherwise it answers 409 `not_withdrawable` with the cause',
    params: idParams,
    response: auctionFieldsSchema,
  },
  cancel: {
    method: 'POST',
    path: '/listings/:id/cancel',
    summary: 'Cancel your auction. One with bids needs over 12 hours left',
    params: idParams,
    body: z.object({ reason: requiredText(200, 'Tell the bidders why.') }),
    response: auctionFieldsSchema,
  },
  secondChanceOptions: {
    method: 'GET',
    path: '/listings/:id/second-chance',
    summary: 'The second chance that concerns you, and for the seller the one that can be offered now',
    params: idParams,
    response: secondChanceOptionsSchema,
  },
  offerSecondChance: {
    method: 'POST',
    path: '/listings/:id/second-chance',
    summary: "Offer the lot to the next bidder for 24 hours, once the winner's order is cancelled",
    params: idParams,
    body: z.object({ clientId: clientIdSchema }),
    response: secondChanceSchema,
    status: 201,
  },
  secondChance: {
    method: 'GET',
    path: '/second-chances/:id',
    summary: 'A second chance that you offered or were offered',
    params: idParams,
    response: secondChanceSchema,
  },
  acceptSecondChance: {
    method: 'POST',
    path: '/second-chances/:id/accept',
    summary: "Take the lot at the offered price. The order starts like a winner's, on pickup if offered",
    params: idParams,
    body: z.object({ clientId: clientIdSchema }),
    response: orderSchema,
    status: 201,
  },
  declineSecondChance: {
    method: 'POST',
    path: '/second-chances/:id/decline',
    summary: 'Turn the offer down',
    params: idParams,
    response: secondChanceSchema,
  },
} as const satisfies Record<string, Endpoint>;
