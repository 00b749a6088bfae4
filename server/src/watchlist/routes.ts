import { watchlistEndpoints as endpoints } from '@social-commerce/domain/watchlist/endpoints';

import type { Context } from '../platform/context';
import type { Feature } from '../platform/feature';
import { route } from '../platform/http/route';
import { transact } from '../platform/transaction';
import { loadInvolvement, pageOfMyBids, pageOfWatched } from './queries';
import { remindOfEndingAuctions, upcomingReminders } from './reminders';
import { addToWatchlist, removeFromWatchlist } from './watch';

const REMIND_EVERY_MS = 10_000;

export function watchlistFeature(context: Context): Feature {
  const { db, clock } = context;
  return {
    routes: [
      route(endpoints.watch, ({ viewer, params }) =>
        transact(context, (tx) => addToWatchlist(tx, viewer, params.id)),
      ),
      route(endpoints.unwatch, ({ viewer, params }) =>
        transact(context, (tx) => removeFromWatchlist(tx, viewer, params.id)),
      ),
      route(endpoints.involvement, ({ viewer, params }) => loadInvolvement(db, viewer, params.id)),
      route(endpoints.watched, ({ viewer, query }) => pageOfWatched(db, viewer, query, clock())),
      route(endpoints.myBids, ({ viewer, query }) => pageOfMyBids(db, viewer, query)),
      route(endpoints.reminders, async ({ viewer }) => ({
        items: await upcomingReminders(db, viewer, clock()),
      })),
    ],
    jobs: [
      {
        name: 'remind of ending auctions',
        everyMs: REMIND_EVERY_MS,
        run: () => remindOfEndingAuctions(context),
      },
    ],
  };
}
