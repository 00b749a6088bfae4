import { ADULT_CATEGORIES } from '@social-commerce/domain/listings/kinds';
import { limitsPrice, type Filters, type Sort } from '@social-commerce/domain/search/filters';
import { sql, type RawBuilder } from 'kysely';

import { listingOnOffer } from '../access/listings';
import type { Viewer } from '../access/viewer';
import type { Db } from '../platform/database/tables';
import { allOf, currentAt, hasWords, kindAndPrice, mayHaveWords, withinRadius } from './conditions';
import { isByPrice, orderingOf } from './orderings';
import type { Terms } from './terms';

/** Entries to try in order for each one wanted, before deciding that matches are rare. */
const WALK_PER_RESULT = 120;
const SHORTEST_WALK = 10_000;
/** A step through the index of places costs several through another, and each page starts again from the centre. */
const SHORTEST_WALK_OUTWARDS = 6000;
/** The walk reads an index alone. This many of its entries may be looked up in the table for their words. */
const MOST_LOOKUPS = 1500;

export interface Found {
  listing_id: string;
  key: number | Date;
  /** The newest entry when the list was first read. */
  as_of: number;
  /** Matches proved rare, so later pages needn't try a walk. */
  gathered: boolean;
}

interface Search {
  filters: Filters;
  sort: Sort;
  terms: Terms | undefined;
  count: number;
  after?: Found;
  pinnedOnly?: boolean;
}

/** Spares the database a scan in which the access rules would turn down every row. */
export function closedTo(viewer: Viewer, { category }: Filters): boolean {
  return !viewer.abilities.seeAdultGoods && category !== undefined && ADULT_CATEGORIES.includes(category);
}

/**
 * The next `count` matches that are on offer to the viewer. The planner can't tell how rare a mix of words
 * and places is, so both plans are spelt out: walk the sort's index a short way, which fills a page when
 * matches are common; otherwise gather all of them through the filters' indexes, and sort those.
 * Each `offset 0` keeps the planner from merging the steps.
 */
export async function findListings(db: Db, viewer: Viewer, search: Search): Promise<Found[]> {
  const { filters, sort, terms, count, after, pinnedOnly } = search;
  const type = filters.type ?? (sort === 'ending' ? 'auction' : undefined);
  if (closedTo(viewer, filters) || (sort === 'ending' && type !== 'auction')) return [];
  const { key, descending, applies, unique } = orderingOf(sort, filters);
  const direction = sql.raw(descending ? 'desc' : 'asc');
  const order = unique ? sql`key` : sql`key ${direction}, listing_id ${direction}`;
  const byPrice = isByPrice(sort);
  const outwards = sort === 'nearest';
  const reach = Math.max(outwards ? SHORTEST_WALK_OUTWARDS : SHORTEST_WALK, count * WALK_PER_RESULT);

  const alongIndex = allOf([
    applies,
    currentAt(after?.as_of),
    after && sql`(${key}, listing_id) ${sql.raw(descending ? '<' : '>')} (${after.key}, ${after.listing_id})`,
    byPrice && kindAndPrice(filters, true),
  ]);
  const others = allOf([
    !byPrice && kindAndPrice({ ...filters, type }, false),
    pinnedOnly && sql`lat is not null`,
    withinRadius(filters),
  ]);
  const worded = allOf([terms && hasWords(terms, { ...filters, type })]);

  async function firstOnOffer(matches: RawBuilder<unknown>, gathered: boolean): Promise<Found[]> {
    const { rows } = await sql<Found>`
      select listing_id, key, ${sql.lit(gathered)} as gathered,
        coalesce(${after?.as_of ?? null}, (select max(id) from search_entries)) as as_of
      from (${matches} offset 0) as matched
      where (select ${listingOnOffer(viewer)} from listings where listings.id = matched.listing_id)
      limit ${count}`.execute(db);
    return rows;
  }

  const passing = sql`
    select id, listing_id, key from (
      select *, ${key} as key from search_entries where ${alongIndex}
      order by ${order} limit ${reach}
    ) as walked where ${allOf([others, terms && mayHaveWords(terms)])}`;
  const walk = terms
    ? sql`
        select * from (${passing} limit ${MOST_LOOKUPS}) as likely
        where (select ${worded} from search_entries where id = likely.id)`
    : passing;
  // A category's range of prices is quicker to sift by sketch than a common word's entries are to fetch.
  const siftable = terms && filters.category && limitsPrice(filters) && !terms.selective.includes(':*');
  const matching = siftable
    ? sql`ts_match_vq(words, ${terms.all}::tsquery) and id = any(array(
        select id from search_entries
        where ${allOf([kindAndPrice({ ...filters, type }, false), others, mayHaveWords(terms)])}
      ))`
    : sql`${others} and ${worded}`;
  const gather = sql`
    select * from (
      select listing_id, ${key} as key from search_entries where ${alongIndex} and ${matching} offset 0
    ) as found order by ${order}`;
  const walked = after?.gathered ? [] : await firstOnOffer(walk, false);
  const missing = count - walked.length;
  if (missing === 0) return walked;
  if (missing > walked.length || outwards) return firstOnOffer(gather, true);
  // Half a page has shown that the rest is near.
  return [
    ...walked,
    ...(await findListings(db, viewer, { ...search, after: walked.at(-1), count: missing })),
  ];
}
