import { z } from 'zod';

import type { Endpoint } from '../api/endpoint';
import { idParams, idSchema, timestampSchema } from '../api/fields';
import { pageOf, pageQuerySchema } from '../api/page';
import { auctionListingSchema } from '../listings/schemas';
import { amountSchema } from '../money/amount';
import { orderStatusSchema } from '../orders/steps';

/** The member's latest order for a lot. After a second chance, its price is not the high bid. */
const lotOrderSchema = z.object({ id: idSchema, status: orderStatusSchema, price: amountSchema });
export type LotOrder = z.output<typeof lotOrderSchema>;

const followedAuctionSchema = z.object({ listing: auctionListingSchema, order: lotOrderSchema.nullable() });
export type FollowedAuction = z.output<typeof followedAuctionSchema>;

const bidListSchema = z.enum(['live', 'won', 'lost'], 'Choose live, won or lost.');
export type BidList = z.output<typeof bidListSchema>;

const reminderSchema = z.object({ listingId: idSchema, title: z.string(), auctionEndsAt: timestampSchema });
export type Reminder = z.output<typeof reminderSchema>;

export const watchlistEndpoints = {
  watch: {
    method: 'PUT',
    path: '/listings/:id/watch',
    summary: 'Add a live auction to your watchlist',
    params: idParams,
  },
  unwatch: {
    method: 'DELETE',
    path: '/listings/:id/watch',
    summary: 'Take an auction off your watchlist',
    params: idParams,
  },
  involvement: {
    method: 'GET',
    path: '/listings/:id/involvement',
    summary: 'Whether you watch an auction, and your latest order for it as buyer or seller',
    params: idParams,
    response: z.object({ watching: z.boolean(), order: lotOrderSchema.nullable() }),
  },
  watched: {
    method: 'GET',
    path: '/me/watchlist',
    summary: 'The auctions that you watch, soonest end first. One that has ended stays for a day',
    query: pageQuerySchema,
    response: pageOf(followedAuctionSchema),
  },
  myBids: {
    method: 'GET',
    path: '/me/bids',
    summary: 'The auctions that you bid on or bought: live ones by soonest end, others by latest',
    query: pageQuerySchema.extend({ list: bidListSchema.default('live') }),
    response: pageOf(followedAuctionSchema),
  },
  reminders: {
    method: 'GET',
    path: '/me/auction-reminders',
    summary: 'The next auctions that your device should remind you of',
    response: z.object({ items: z.array(reminderSchema) }),
  },
} as const satisfies Record<string, Endpoint>;
