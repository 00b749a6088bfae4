import { DEFAULT_CURRENCY, toCents } from '@social-commerce/domain/money/amount';
import { boxAround } from '@social-commerce/domain/search/distance';
import { limitsPrice, type Filters } from '@social-commerce/domain/search/filters';
import { sql } from 'kysely';

import type { Condition } from '../access/members';
import type { Terms } from './terms';

export function allOf(conditions: readonly (Condition | false | undefined)[]): Condition {
  return sql`${sql.join([sql`true`, ...conditions.filter(Boolean)], sql` and `)}`;
}

/** The filters that the price indexes can serve. */
export function kindAndPrice(filters: Filters, sortedByPrice: boolean): Condition {
  const { category, type, minPrice, maxPrice, currency = DEFAULT_CURRENCY } = filters;
  return allOf([
    category && sql`category = ${category}`,
    type && sql`type = ${type}`,
    // This follows from the type, but the planner can't know it, and would wade through all that is free.
    type && sortedByPrice && (type === 'free' || type === 'trade' ? sql`price = 0` : sql`price > 0`),
    (sortedByPrice || limitsPrice(filters)) && sql`currency = ${currency}`,
    minPrice !== undefined && sql`price >= ${toCents(minPrice)}`,
    maxPrice !== undefined && sql`price <= ${toCents(maxPrice)}`,
  ]);
}

/** Entries hold the public pin alone, so no series of searches can reveal the exact one. */
export function withinRadius({ lat, lng, radiusKm }: Filters): Condition | undefined {
  if (lat === undefined || lng === undefined || radiusKm === undefined) return undefined;
  const { south, north, west, east } = boxAround({ lat, lng }, radiusKm);
  return sql`lat between ${south} and ${north} and lng between ${west} and ${east}
    and km_between(lat, lng, ${lat}, ${lng}) <= ${radiusKm}`;
}

/** The function behind `@@` does the same as the operator, but is never sent to the index. */
export function hasWords({ all, selective }: Terms, { category, type }: Filters): Condition {
  const tags = [category, type].flatMap((tag) => (tag ? [`'#${tag}'`] : []));
  return sql`words @@ ${[selective, ...tags].join(' & ')}::tsquery and ts_match_vq(words, ${all}::tsquery)`;
}

const SIGNS: Record<string, string> = { '&': 'and', '|': 'or', '(': '(', ')': ')' };

/** True of all that `hasWords` is true of, and of few others. A sketch can't rule out a prefix. */
export function mayHaveWords({ selective }: Terms): Condition {
  const tests = [...selective.matchAll(/'([^']+)'(:\*)?|[&|()]/g)].map(([token, word, prefix]) => {
    if (word === undefined) return sql.raw(SIGNS[token] ?? '');
    return prefix ? sql`true` : sql`may_hold(sketch, ${word})`;
  });
  return sql`${sql.join(tests, sql` `)}`;
}

/** The entries that were current once entry `asOf` had been written, or those that are current now. */
export function currentAt(asOf: number | undefined): Condition {
  if (asOf === undefined) return sql`replaced_by is null`;
  return sql`id <= ${asOf} and (replaced_by is null or replaced_by > ${asOf})`;
}
