// The planner can't tell how rare a mix of words and places is, so both ways to find matches are spelt out.
// Each yields `listing_id` and `key`, in the sort's order. An `offset 0` keeps the planner from merging steps.
import { limitsPrice, type Filters, type Sort } from '@social-commerce/domain/search/filters';
import { sql, type RawBuilder } from 'kysely';

import type { Condition } from '../access/members';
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

export interface Search {
  filters: Filters;
  sort: Sort;
  terms: Terms | undefined;
  count: number;
  after?: Found;
  pinnedOnly?: boolean;
}

interface Clauses {
  key: RawBuilder<unknown>;
  order: RawBuilder<unknown>;
  /** What the sort's own index can test. */
  alongIndex: Condition;
  /** All else but the words. */
  others: Condition;
}

function clausesOf({ filters, sort, after, pinnedOnly }: Search): Clauses {
  const { key, descending, applies, unique } = orderingOf(sort, filters);
  const direction = sql.raw(descending ? 'desc' : 'asc');
  const beyond = sql.raw(descending ? '<' : '>');
  const byPrice = isByPrice(sort);
  return {
    key,
    order: unique ? sql`key` : sql`key ${direction}, listing_id ${direction}`,
    alongIndex: allOf([
      applies,
      currentAt(after?.as_of),
      after && sql`(${key}, listing_id) ${beyond} (${after.key}, ${after.listing_id})`,
      byPrice && kindAndPrice(filters, true),
    ]),
    others: allOf([
      !byPrice && kindAndPrice(filters, false),
      pinnedOnly && sql`lat is not null`,
      withinRadius(filters),
    ]),
  };
}

/** Walks the sort's index a short way, which fills a page when matches are common. */
export function walkPlan(search: Search): RawBuilder<unknown> {
  const { filters, sort, terms, count } = search;
  const { key, order, alongIndex, others } = clausesOf(search);
  const shortest = sort === 'nearest' ? SHORTEST_WALK_OUTWARDS : SHORTEST_WALK;
  const passing = sql`
    select id, listing_id, key from (
      select *, ${key} as key from search_entries where ${alongIndex}
      order by ${order} limit ${Math.max(shortest, count * WALK_PER_RESULT)}
    ) as walked where ${allOf([others, terms && mayHaveWords(terms)])}`;
  if (!terms) return passing;
  return sql`
    select * from (${passing} limit ${MOST_LOOKUPS}) as likely
    where (select ${hasWords(terms, filters)} from search_entries where id = likely.id)`;
}

function matching({ filters, terms }: Search, others: Condition): Condition {
  // A category's range of prices is quicker to sift by sketch than a common word's entries are to fetch.
  const siftable = terms && filters.category && limitsPrice(filters) && !terms.selective.includes(':*');
  if (!siftable) return allOf([others, terms && hasWords(terms, filters)]);
  return sql`ts_match_vq(words, ${terms.all}::tsquery) and id = any(array(
    select id from search_entries where ${allOf([kindAndPrice(filters, false), others, mayHaveWords(terms)])}
  ))`;
}

/** Gathers every match through the filters' indexes and sorts them, which is quick when they are rare. */
export function gatherPlan(search: Search): RawBuilder<unknown> {
  const { key, order, alongIndex, others } = clausesOf(search);
  return sql`
    select * from (
      select listing_id, ${key} as key from search_entries
      where ${alongIndex} and ${matching(search, others)} offset 0
    ) as found order by ${order}`;
}
