import { auctionEndpoints as endpoints } from '@social-commerce/domain/auctions/endpoints';
import { toCents } from '@social-commerce/domain/money/amount';

import { MINUTE } from '../platform/clock';
import type { Context } from '../platform/context';
import type { Feature } from '../platform/feature';
import { route, type Route } from '../platform/http/route';
import { transact } from '../platform/transaction';
import { bidQueue } from './bid-queue';
import { closeDueAuctions } from './closing';
import { loadHistory } from './history';
import { cancelOwnAuction } from './interventions';
import { presentAuctionFields } from './present';
import { acceptSecondChance, declineSecondChance, lapseSecondChances } from './second-chance-answer';
import { loadSecondChanceOptions, offerSecondChance } from './second-chance-offer';
import { loadOffer, presentOffer } from './second-chance-queries';
import { Watchers } from './watchers';
import { loadOwnBidding, withdrawBid } from './withdrawal';

const CLOSE_EVERY_MS = 500;

function biddingRoutes(context: Context): Route[] {
  return [
    route(endpoints.bid, ({ viewer, params, body: { amount, maxAmount, clientId } }) =>
      bidQueue(context).submit({
        bidder: viewer,
        listingId: params.id,
        kind: amount === undefined ? 'auto' : 'plain',
        amount: toCents(amount ?? maxAmount ?? ''),
        clientId,
        receivedAt: context.clock(),
      }),
    ),
    route(endpoints.history, ({ viewer, params, query }) =>
      loadHistory(context.db, viewer, params.id, query),
    ),
    route(endpoints.ownBidding, ({ viewer, params, query }) =>
      loadOwnBidding(context, viewer, params.id, query.clientId),
    ),
    route(endpoints.withdraw, ({ viewer, params }) =>
      transact(context, (tx) => withdrawBid(tx, viewer, params.id)),
    ),
    route(endpoints.cancel, async ({ viewer, params, body }) => {
      const auction = await transact(context, (tx) => cancelOwnAuction(tx, viewer, params.id, body.reason));
      return presentAuctionFields(auction, viewer.id);
    }),
  ];
}

function secondChanceRoutes(context: Context): Route[] {
  const { db, clock } = context;
  return [
    route(endpoints.secondChanceOptions, ({ viewer, params }) =>
      loadSecondChanceOptions(db, viewer, params.id, clock()),
    ),
    route(endpoints.offerSecondChance, ({ viewer, params, body }) =>
      transact(context, (tx) => offerSecondChance(tx, viewer, params.id, body.clientId)),
    ),
    route(endpoints.secondChance, async ({ viewer, params }) =>
      presentOffer(await loadOffer(db, viewer, params.id), clock()),
    ),
    route(endpoints.acceptSecondChance, ({ viewer, params, body }) =>
      transact(context, (tx) => acceptSecondChance(tx, viewer, params.id, body.clientId)),
    ),
    route(endpoints.declineSecondChance, ({ viewer, params }) =>
      transact(context, (tx) => declineSecondChance(tx, viewer, params.id)),
    ),
  ];
}

export function auctionsFeature(context: Context): Feature {
  const watchers = new Watchers(context);
  return {
    routes: [...biddingRoutes(context), ...secondChanceRoutes(context)],
    frames: {
      'auction.watch': ({ listingId }, connection, viewer) => watchers.watch(listingId, connection, viewer),
      'auction.unwatch': ({ listingId }, connection) =>
        listingId ? watchers.unwatch(listingId, connection) : watchers.unwatchAll(connection),
    },
    jobs: [
      { name: 'close auctions', everyMs: CLOSE_EVERY_MS, run: () => closeDueAuctions(context) },
      { name: 'lapse second chances', everyMs: MINUTE, run: () => transact(context, lapseSecondChances) },
    ],
  };
}
