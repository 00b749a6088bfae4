import { auctionEndpoints as endpoints } from '@social-commerce/domain/auctions/endpoints';
import { toCents } from '@social-commerce/domain/money/amount';

import type { Context } from '../platform/context';
import type { Feature } from '../platform/feature';
import { route } from '../platform/http/route';
import { bidQueue } from './bid-queue';
import { closeDueAuctions } from './closing';
import { Watchers } from './watchers';

const CLOSE_EVERY_MS = 500;

export function auctionsFeature(context: Context): Feature {
  const watchers = new Watchers(context);
  return {
    routes: [
      route(endpoints.bid, ({ viewer, params, body: { amount, clientId } }) =>
        bidQueue(context).place({ bidder: viewer, listingId: params.id, amount: toCents(amount), clientId }),
      ),
    ],
    frames: {
      'auction.watch': ({ listingId }, connection, viewer) => watchers.watch(listingId, connection, viewer),
      'auction.unwatch': ({ listingId }, connection) => watchers.unwatch(listingId, connection),
    },
    jobs: [{ name: 'close auctions', everyMs: CLOSE_EVERY_MS, run: () => closeDueAuctions(context) }],
  };
}
