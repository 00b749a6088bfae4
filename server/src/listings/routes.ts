import { listingEndpoints as endpoints } from '@social-commerce/domain/listings/endpoints';
import type { Listing } from '@social-commerce/domain/listings/schemas';
import { listingVisible } from '../access/listings';
import { answerCreated } from '../access/created';
import type { Viewer } from '../access/viewer';
import type { Context } from '../platform/context';
import type { Feature } from '../platform/feature';
import { route } from '../platform/http/route';
import { pageByTime } from '../platform/paging';
import { transact, type Tx } from '../platform/transaction';
import { checkOldText } from './check-old-text';
import { createListing } from './create';
import { loadListing, presentDetails, selectDetails } from './details';
import { editListing } from './edit';
import { NEWEST_FIRST } from './queries';
import { relist } from './relist';
import { onShelf } from './shelves';
import { addNote, removeListing, restock } from './upkeep';

export function listingsFeature(context: Context): Feature {
  function load(viewer: Viewer, id: string): Promise<Listing> {
    return loadListing(context.db, viewer, id, context.clock());
  }

  async function change(viewer: Viewer, id: string, work: (tx: Tx) => Promise<void>): Promise<Listing> {
    await transact(context, work);
    return load(viewer, id);
  }

  return {
    jobs: [checkOldText(context)],
    routes: [
      route(endpoints.create, async ({ viewer, body }) =>
        answerCreated(load(viewer, await transact(context, (tx) => createListing(tx, viewer, body)))),
      ),

      route(endpoints.get, ({ viewer, params }) => load(viewer, params.id)),

      route(endpoints.edit, ({ viewer, params: { id }, body }) =>
        change(viewer, id, (tx) => editListing(tx, viewer, id, body)),
      ),

      route(endpoints.restock, ({ viewer, params: { id }, body }) =>
        change(viewer, id, (tx) => restock(tx, viewer, id, body)),
      ),

      route(endpoints.addNote, ({ viewer, params: { id }, body }) =>
        change(viewer, id, (tx) => addNote(tx, viewer, id, body)),
      ),

      route(endpoints.relist, async ({ viewer, params, body }) =>
        answerCreated(
          load(viewer, await transact(context, (tx) => relist(tx, viewer, params.id, body?.clientId))),
        ),
      ),

      route(endpoints.remove, ({ viewer, params: { id } }) =>
        transact(context, async (tx) => {
          await removeListing(tx, viewer, id);
          // Nobody can open it any more, so this last look goes round `listingVisible`.
          const row = await selectDetails(tx.db, viewer, tx.now)
            .where('listings.id', '=', id)
            .executeTakeFirstOrThrow();
          return presentDetails(row, viewer);
        }),
      ),

      route(endpoints.mine, ({ viewer, query }) => {
        const now = context.clock();
        let listings = selectDetails(context.db, viewer, now)
          .where('listings.seller_id', '=', viewer.id)
          .where(listingVisible(viewer));
        if (query.shelf) listings = listings.where(onShelf(query.shelf, now));
        return pageByTime(listings, NEWEST_FIRST, query, (row) => presentDetails(row, viewer));
      }),
    ],
  };
}
