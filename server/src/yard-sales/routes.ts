import type { AuctionListing } from '@social-commerce/domain/listings/schemas';
import { yardSaleEndpoints as endpoints, type YardSale } from '@social-commerce/domain/yard-sales/endpoints';

import { answerCreated } from '../access/created';
import { listingVisible } from '../access/listings';
import type { Viewer } from '../access/viewer';
import { presentListing, selectListings } from '../listings/queries';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database/tables';
import type { Feature } from '../platform/feature';
import { notFound } from '../platform/http/failure';
import { route } from '../platform/http/route';
import { transact } from '../platform/transaction';
import { createYardSale } from './create';

const YARD_SALES_A_MINUTE = 5;

async function loadYardSale(db: Db, viewer: Viewer, id: string): Promise<YardSale> {
  const rows = await selectListings(db, viewer)
    .where('listings.yard_sale_id', '=', id)
    .where(listingVisible(viewer))
    // Ids rise in the order of listing. End times would shuffle the page at each late bid.
    .orderBy('listings.id')
    .execute();
  const lots = rows.map((row) => presentListing(row, viewer) as AuctionListing);
  const [first] = lots;
  if (!first) throw notFound('yard sale');
  return { id, storeId: first.storeId, storeName: first.storeName, seller: first.seller, lots };
}

export function yardSalesFeature(context: Context): Feature {
  return {
    routes: [
      route(
        endpoints.create,
        async ({ viewer, body }) => {
          const id = await transact(context, (tx) => createYardSale(tx, viewer, body));
          return answerCreated(loadYardSale(context.db, viewer, id));
        },
        { perMinute: YARD_SALES_A_MINUTE },
      ),
      route(endpoints.get, ({ viewer, params }) => loadYardSale(context.db, viewer, params.id)),
    ],
  };
}
