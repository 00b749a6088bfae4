import { listingEndpoints as endpoints } from '@social-commerce/domain/listings/endpoints';

import { listingOnOffer, listingVisible } from '../access/listings';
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
      route(endpoints.browse, ({ viewer, query }) => {
        let listings = selectListings(context.db, viewer).where(listingOnOffer(viewer));
        if (query.category) listings = listings.where('listings.category', '=', query.category);
        if (query.type) listings = listings.where('listings.type', '=', query.type);
        return pageByTime(listings, NEWEST_FIRST, query, (row) => ({
          kind: 'listing' as const,
          listing: presentListing(row, viewer),
        }));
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
