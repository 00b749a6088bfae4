import type { MarketQuery } from '@social-commerce/domain/search/endpoints';
import { narrows } from '@social-commerce/domain/search/filters';
import { sql } from 'kysely';

import type { Condition } from '../access/members';
import type { Viewer } from '../access/viewer';
import type { Db } from '../platform/database/tables';
import { allOf, currentAt, hasWords, kindAndPrice, withinRadius } from '../search/conditions';
import { isByPrice, orderingOf } from '../search/orderings';
import { readTerms } from '../search/terms';
import type { Placement } from './serve';

export const HOME: Placement = { listingsOnly: false };

/** The promoted listing would be found by this very search. */
async function matchesSearch(db: Db, viewer: Viewer, query: MarketQuery): Promise<Condition> {
  // To match a radius, an ad would have to be chosen by where the teen is.
  if (query.radiusKm && !viewer.abilities.seeAllPromotions) return sql`false`;
  const terms = query.q ? await readTerms(db, query.q) : undefined;
  const matches = allOf([
    orderingOf(query.sort, query).applies,
    kindAndPrice(query, isByPrice(query.sort)),
    terms ? hasWords(terms, query) : undefined,
    withinRadius(query),
  ]);
  return sql`(
    select bool_or(${matches}) from search_entries where listing_id = promotions.target_id and ${currentAt(undefined)}
  )`;
}

export function marketPlacement(db: Db, viewer: Viewer, query: MarketQuery): Placement {
  if (query.sort === 'newest' && !narrows(query)) return { listingsOnly: true };
  return { listingsOnly: true, matching: () => matchesSearch(db, viewer, query) };
}
