import type { AnswerOf } from '@social-commerce/domain/api/endpoint';
import { toOptionalAmount } from '@social-commerce/domain/money/amount';
import type { searchEndpoints } from '@social-commerce/domain/search/endpoints';
import { limitsPrice, type Filters } from '@social-commerce/domain/search/filters';
import { sql, type NotNull } from 'kysely';

import type { Viewer } from '../access/viewer';
import type { Context } from '../platform/context';
import { auctionMoves } from './auction-moves';
import { findListings } from './find';
import { readTerms } from './terms';

const MAX_PINS = 200;

export async function mapListings(
  context: Context,
  viewer: Viewer,
  filters: Filters,
): Promise<AnswerOf<typeof searchEndpoints.map>> {
  const { db } = context;
  const terms = filters.q ? await readTerms(db, filters.q) : undefined;
  if (terms === null) return { listings: [], more: false };
  if (limitsPrice(filters)) await auctionMoves(context).catchUp();
  const search = { filters, terms, sort: 'newest', pinnedOnly: true, count: MAX_PINS + 1 } as const;
  const found = await findListings(db, viewer, search);
  const rows = await db
    .selectFrom('listings')
    .select(['id', 'title', 'type', 'currency', 'public_lat as lat', 'public_lng as lng'])
    .select(sql<string | null>`photo_urls[1]`.as('photoUrl'))
    .select((row) => row.fn.coalesce('price', 'high_bid', 'start_bid').as('price'))
    .where(sql<boolean>`id = any(${found.slice(0, MAX_PINS).map((match) => match.listing_id)}::uuid[])`)
    .where('public_lat', 'is not', null)
    .$narrowType<{ lat: NotNull; lng: NotNull }>()
    .orderBy('created_at', 'desc')
    .execute();
  return {
    listings: rows.map((row) => ({ ...row, price: toOptionalAmount(row.price) })),
    more: found.length > MAX_PINS,
  };
}
