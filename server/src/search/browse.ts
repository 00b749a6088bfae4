import { idSchema } from '@social-commerce/domain/api/fields';
import type { Page } from '@social-commerce/domain/api/page';
import type { Listing } from '@social-commerce/domain/listings/schemas';
import type { MarketQuery } from '@social-commerce/domain/search/endpoints';
import { limitsPrice } from '@social-commerce/domain/search/filters';
import { sql } from 'kysely';
import { z } from 'zod';

import { listingOnOffer } from '../access/listings';
import type { Viewer } from '../access/viewer';
import { presentListing, selectListings } from '../listings/queries';
import type { Context } from '../platform/context';
import { PREPARED } from '../platform/database/prepared';
import type { Db } from '../platform/database/tables';
import { cursorTimeSchema, decodeCursor, encodeCursor } from '../platform/paging';
import { auctionMoves } from './auction-moves';
import { closedTo, findListings, type Found } from './find';
import { isByPrice, orderingOf } from './orderings';
import { readTerms } from './terms';

const NOTHING: Page<Listing> = { items: [], nextCursor: null };

const newestCursorSchema = z.tuple([cursorTimeSchema, idSchema]);

/** The Market as it opens. One prepared statement, with the limit written in so that its plan is kept. */
async function newestPage(db: Db, viewer: Viewer, query: MarketQuery): Promise<Page<Listing>> {
  const { category, type, limit, cursor } = query;
  let listings = selectListings(db, viewer).where(listingOnOffer(viewer));
  if (category) listings = listings.where('listings.category', '=', category);
  if (type) listings = listings.where('listings.type', '=', type);
  if (cursor) {
    const [time, id] = decodeCursor(cursor, newestCursorSchema);
    listings = listings.where(sql<boolean>`(listings.created_at, listings.id) < (${time}, ${id})`);
  }
  const rows = await listings
    .orderBy('listings.created_at', 'desc')
    .orderBy('listings.id', 'desc')
    .limit(sql.lit(limit + 1))
    .modifyEnd(PREPARED)
    .execute();
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map((row) => presentListing(row, viewer)),
    nextCursor: last ? encodeCursor([last.created_at.getTime(), last.id]) : null,
  };
}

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

async function loadInOrder(db: Db, viewer: Viewer, ids: string[]): Promise<Listing[]> {
  const rows = await selectListings(db, viewer)
    .where(sql<boolean>`listings.id = any(${ids}::uuid[])`)
    .where(listingOnOffer(viewer))
    .modifyEnd(PREPARED)
    .execute();
  return rows
    .sort((one, other) => ids.indexOf(one.id) - ids.indexOf(other.id))
    .map((row) => presentListing(row, viewer));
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
    items: await loadInOrder(db, viewer, ids),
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
  return plain ? newestPage(context.db, viewer, query) : searchedPage(context, viewer, query);
}
