import { searchEndpoints as endpoints } from '@social-commerce/domain/search/endpoints';

import { after, DAY, MINUTE } from '../platform/clock';
import type { Context } from '../platform/context';
import type { Feature } from '../platform/feature';
import { route } from '../platform/http/route';
import { marketPlacement } from '../promotions/placements';
import { withSponsored } from '../promotions/sponsored-page';
import { auctionMoves } from './auction-moves';
import { browseMarket } from './browse';
import { mapListings } from './map';

/** How long a list that someone is scrolling keeps its order. */
const SCROLL_LIFETIME = DAY / 4;

/** Triggers have no clock, so a replaced entry gets its expiry here. */
async function sweepReplacedEntries({ db, clock }: Context): Promise<void> {
  const now = clock();
  await db
    .deleteFrom('search_entries')
    .where('replaced_by', 'is not', null)
    .where('expires_at', '<=', now)
    .execute();
  await db
    .updateTable('search_entries')
    .set({ expires_at: after(now, SCROLL_LIFETIME) })
    .where('replaced_by', 'is not', null)
    .where('expires_at', 'is', null)
    .execute();
}

export function searchFeature(context: Context): Feature {
  const moves = auctionMoves(context);
  return {
    routes: [
      route(endpoints.browse, ({ viewer, query }) =>
        withSponsored(context, viewer, marketPlacement(context.db, viewer, query), {
          page: query,
          read: async (cursor) => {
            const { items, nextCursor } = await browseMarket(context, viewer, { ...query, cursor });
            return { items: items.map((listing) => ({ kind: 'listing' as const, listing })), nextCursor };
          },
        }),
      ),
      route(endpoints.map, ({ viewer, query }) => mapListings(context, viewer, query)),
    ],
    jobs: [
      { name: 'enter-auction-moves', everyMs: MINUTE, run: () => moves.catchUp() },
      { name: 'sweep-search-entries', everyMs: 10 * MINUTE, run: () => sweepReplacedEntries(context) },
    ],
  };
}
