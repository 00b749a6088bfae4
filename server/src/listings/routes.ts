import { listingEndpoints as endpoints } from '@social-commerce/domain/listings/endpoints';

import { listingVisible } from '../access/listings';
import type { Context } from '../platform/context';
import type { Feature } from '../platform/feature';
import { route } from '../platform/http/route';
import { pageByTime } from '../platform/paging';
import { transact } from '../platform/transaction';
import { createListing } from './create';
import { loadListing, presentListing, selectListings } from './queries';

const NEWEST_FIRST = { time: 'listings.created_at', id: 'listings.id' };

export function listingsFeature(context: Context): Feature {
  return {
    routes: [
      route(endpoints.create, async ({ viewer, body }) => {
        const id = await transact(context, (tx) => createListing(tx, viewer, body));
        return loadListing(context.db, viewer, id);
      }),
      route(endpoints.get, ({ viewer, params }) => loadListing(context.db, viewer, params.id)),
      route(endpoints.mine, ({ viewer, query }) => {
        const listings = selectListings(context.db, viewer)
          .where('listings.seller_id', '=', viewer.id)
          .where(listingVisible(viewer));
        return pageByTime(listings, NEWEST_FIRST, query, (row) => presentListing(row, viewer));
      }),
    ],
  };
}
