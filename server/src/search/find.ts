import { ADULT_CATEGORIES } from '@social-commerce/domain/listings/kinds';
import type { Filters } from '@social-commerce/domain/search/filters';
import { sql } from 'kysely';

import { listingOnOffer } from '../access/listings';
import type { Viewer } from '../access/viewer';
import type { Db } from '../platform/database/tables';
import { gatherPlan, walkPlan, type Found, type Search } from './plans';

/** Spares the database a scan in which the access rules would turn down every row. */
export function closedTo(viewer: Viewer, { category }: Filters): boolean {
  return !viewer.abilities.seeAdultGoods && category !== undefined && ADULT_CATEGORIES.includes(category);
}

async function firstOnOffer(db: Db, viewer: Viewer, search: Search, plan: typeof walkPlan): Promise<Found[]> {
  const { rows } = await sql<Found>`
    select listing_id, key, ${sql.lit(plan === gatherPlan)} as gathered,
      coalesce(${search.after?.as_of ?? null}, (select max(id) from search_entries)) as as_of
    from (${plan(search)} offset 0) as matched
    where (select ${listingOnOffer(viewer)} from listings where listings.id = matched.listing_id)
    limit ${search.count}`.execute(db);
  return rows;
}

async function walkOrGather(db: Db, viewer: Viewer, search: Search): Promise<Found[]> {
  const walked = search.after?.gathered ? [] : await firstOnOffer(db, viewer, search, walkPlan);
  const missing = search.count - walked.length;
  if (missing === 0) return walked;
  if (missing > walked.length || search.sort === 'nearest')
    return firstOnOffer(db, viewer, search, gatherPlan);
  // Half a page has shown that the rest is near.
  const rest = await walkOrGather(db, viewer, { ...search, after: walked.at(-1), count: missing });
  return [...walked, ...rest];
}

/** The next `count` matches that are on offer to the viewer. */
export async function findListings(db: Db, viewer: Viewer, search: Search): Promise<Found[]> {
  const { filters, sort } = search;
  const type = filters.type ?? (sort === 'ending' ? 'auction' : undefined);
  if (closedTo(viewer, filters) || (sort === 'ending' && type !== 'auction')) return [];
  return walkOrGather(db, viewer, { ...search, filters: { ...filters, type } });
}
