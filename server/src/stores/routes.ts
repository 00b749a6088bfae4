import { DEFAULT_CURRENCY } from '@social-commerce/domain/money/amount';
import { storeEndpoints as endpoints } from '@social-commerce/domain/stores/endpoints';

import { listingOnOffer } from '../access/listings';
import { NEWEST_FIRST, presentListing, selectListings } from '../listings/queries';
import { requireOwnUploads } from '../media/uploads';
import type { Context } from '../platform/context';
import type { Feature } from '../platform/feature';
import { notFound } from '../platform/http/failure';
import { route } from '../platform/http/route';
import { newId } from '../platform/ids';
import { pageByTime } from '../platform/paging';
import { transact } from '../platform/transaction';
import { loadOverview } from './overview';
import { loadStorePage, STORE_FIELDS } from './queries';

export function storesFeature(context: Context): Feature {
  return {
    routes: [
      route(endpoints.save, ({ viewer, body: { name, description, logoUrl, currency } }) =>
        transact(context, async ({ db, now, emit }) => {
          await requireOwnUploads(db, {
            ownerId: viewer.id,
            kind: 'image',
            field: 'logoUrl',
            urls: [logoUrl],
          });
          emit({ type: 'data.changed', userId: viewer.id, topics: ['stores', 'me'] });
          const changes = { name, description, logo_url: logoUrl, currency };
          return db
            .insertInto('stores')
            .values({
              ...changes,
              id: newId(),
              owner_id: viewer.id,
              currency: currency ?? DEFAULT_CURRENCY,
              created_at: now,
            })
            .onConflict((conflict) => conflict.column('owner_id').doUpdateSet(changes))
            .returning(STORE_FIELDS)
            .executeTakeFirstOrThrow();
        }),
      ),
      route(endpoints.mine, ({ viewer }) =>
        context.db
          .selectFrom('stores')
          .select(STORE_FIELDS)
          .where('owner_id', '=', viewer.id)
          .executeTakeFirstOrThrow(() => notFound('store')),
      ),

      route(endpoints.overview, ({ viewer }) => loadOverview(context.db, viewer.id, context.clock())),

      route(endpoints.get, ({ viewer, params }) => loadStorePage(context.db, viewer, params.id)),

      route(endpoints.listings, async ({ viewer, params, query }) => {
        const store = await loadStorePage(context.db, viewer, params.id);
        const listings = selectListings(context.db, viewer)
          .where('listings.store_id', '=', store.id)
          .where(listingOnOffer(viewer));
        return pageByTime(listings, NEWEST_FIRST, query, (row) => presentListing(row, viewer));
      }),
    ],
  };
}
