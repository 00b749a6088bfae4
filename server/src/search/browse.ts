import { idSchema } from '@social-commerce/domain/api/fields';
import type { Page } from '@social-commerce/domain/api/page';
import type { Listing } from '@social-commerce/domain/listings/schemas';
import type { MarketQuery } from '@social-commerce/domain/search/endpoints';
import { limitsPrice } from '@social-commerce/domain/search/filters';
import { z } from 'zod';

import { listingOnOffer } from '../access/listings';
import type { Viewer } from '../access/viewer';
import { loadKept, loadOnOffer } from '../listings/on-offer';
import { NEWEST_FIRST, strangerStamp } from '../listings/queries';
import type { Context } from '../platform/context';
import { decodeCursor, encodeCursor, pageTemplate } from '../platform/paging';
import { auctionMoves } from './auction-moves';
import { closedTo, findListings } from './find';
import { isByPrice, orderingOf } from './orderings';
import type { Found } from './plans';
import { readTerms } from './terms';

const NOTHING: Page<Listing> = { items: [], nextCursor: null };

/** The Market as it opens. */
const newestPage = pageTemplate(
  NEWEST_FIRST,
  (db, viewer, { category, type }: Pick<MarketQuery, 'category' | 'type'>) => {
    let listings = db
      .selectFrom('listings')
      .select(['listings.id', strangerStamp(viewer).as('stamp')])
      .where(listingOnOffer(viewer));
    if (category) listings = listings.where('listings.category', '=', category);
    if (type) listings = listings.where('listings.type', '=', type);
    return listings;
  },
  ({ id, stamp }) => ({ id, stamp }),
);

function positionOf({ cursor, sort, ...filters }: MarketQuery): { after?: Found; typos?: number[] } {
  if (!cursor) return {};
  const { keySchema } = orderingOf(sort, filters);
  const schema = z.tuple([
    z.literal(sort),
    keySchema,
    idSchema,
    z.int().min(0),
    z.boolean(),
    z.array(z.int()),
  ]);
  const [, key, listing_id, as_of, gathered, typos] = decodeCursor(cursor, schema);
  return { after: { key, listing_id, as_of, gathered }, typos };
}

async function searchedPage(context: Context, viewer: Viewer, query: MarketQuery): Promise<Page<Listing>> {
  const { db } = context;
  const { q, sort, limit } = query;
  const { after, typos } = positionOf(query);
  const terms = q ? await readTerms(db, q, { typos }) : undefined;
  if (terms === null) return NOTHING;
  if (!after && (sort === 'ending' || isByPrice(sort) || limitsPrice(query)))
    await auctionMoves(context).catchUp();

  const found = await findListings(db, viewer, { filters: query, sort, terms, after, count: limit + 1 });
  const last = found.length > limit ? found[limit - 1] : undefined;
  const ids = found.slice(0, limit).map((match) => match.listing_id);
  return {
    items: await loadOnOffer(db, viewer, ids),
    nextCursor: last
      ? encodeCursor([sort, Number(last.key), last.listing_id, last.as_of, last.gathered, terms?.typos ?? []])
      : null,
  };
}

export async function browseMarket(
  context: Context,
  viewer: Viewer,
  query: MarketQuery,
): Promise<Page<Listing>> {
  if (closedTo(viewer, query)) return NOTHING;
  const plain = query.sort === 'newest' && !query.q && !query.radiusKm && !limitsPrice(query);
  if (!plain) return searchedPage(context, viewer, query);
  const { category, type } = query;
  const { items, nextCursor } = await newestPage(context.db, viewer, { category, type }, query);
  return { items: await loadKept(context, viewer, items), nextCursor };
}
