import { isDeepStrictEqual } from 'node:util';

import { publicCoordinate } from '@social-commerce/domain/listings/pin';
import { DEFAULT_CURRENCY, toAmount, toCents } from '@social-commerce/domain/money/amount';
import { MAX_SAVED_SEARCHES, type NewSavedSearch } from '@social-commerce/domain/saved-searches/endpoints';
import { limitsPrice, type Filters } from '@social-commerce/domain/search/filters';
import { sql } from 'kysely';

import type { Viewer } from '../access/viewer';
import { createOnce } from '../platform/create-once';
import { conflict, forbidden, invalid } from '../platform/http/failure';
import type { Tx } from '../platform/transaction';
import { closedTo } from '../search/find';
import { readTerms } from '../search/terms';

/** People save searches for what isn't listed yet, and someone waiting for a boat wants no news of coats. */
const SHORTEST_SAVED_TYPO = 6;

/** One spelling for each search, with its centre no more exact than a public pin. */
function tidy(search: NewSavedSearch): Filters {
  const { q, category, type, minPrice, maxPrice, currency = DEFAULT_CURRENCY, lat, lng, radiusKm } = search;
  return {
    ...(q && { q: q.replace(/\s+/g, ' ') }),
    ...(category && { category }),
    ...(type && { type }),
    ...(minPrice && { minPrice: toAmount(toCents(minPrice)) }),
    ...(maxPrice && { maxPrice: toAmount(toCents(maxPrice)) }),
    ...(limitsPrice(search) && { currency }),
    ...(radiusKm && { lat: publicCoordinate(lat ?? 0), lng: publicCoordinate(lng ?? 0), radiusKm }),
  };
}

function caseless(filters: Filters): Filters {
  return { ...filters, q: filters.q?.toLowerCase() };
}

/** Returns the search's id. Saving the same search again gives the first one. */
export async function saveSearch(tx: Tx, viewer: Viewer, search: NewSavedSearch): Promise<string> {
  // One member's saves take turns, so that the limit holds.
  await tx.db.selectFrom('users').select('id').where('id', '=', viewer.id).forNoKeyUpdate().execute();
  const filters = tidy(search);
  const saved = await tx.db
    .selectFrom('saved_searches')
    .select(['id', 'filters'])
    .where('user_id', '=', viewer.id)
    .execute();
  const same = saved.find((other) => isDeepStrictEqual(caseless(other.filters), caseless(filters)));
  if (same) return same.id;

  return createOnce(
    tx,
    { userId: viewer.id, route: 'saved-searches', clientId: search.clientId },
    async (id) => {
      if (closedTo(viewer, filters))
        throw forbidden('adults_only', 'You must be 18 or older to search this category.');
      if (saved.length >= MAX_SAVED_SEARCHES)
        throw conflict(
          'too_many_searches',
          `You can keep ${MAX_SAVED_SEARCHES} saved searches. Remove one first.`,
        );
      const terms = filters.q
        ? await readTerms(tx.db, filters.q, { shortestTypo: SHORTEST_SAVED_TYPO })
        : undefined;
      if (terms === null) throw invalid('q', 'Use at least one letter or number.');
      await tx.db
        .insertInto('saved_searches')
        .values({
          id,
          user_id: viewer.id,
          filters,
          place_label: (filters.radiusKm && search.placeLabel) || '',
          terms: terms?.all,
          category: filters.category,
          type: filters.type,
          currency: filters.currency,
          min_price: filters.minPrice ? toCents(filters.minPrice) : null,
          max_price: filters.maxPrice ? toCents(filters.maxPrice) : null,
          lat: filters.lat,
          lng: filters.lng,
          radius_km: filters.radiusKm,
          after_entry: sql`(select coalesce(max(id), 0) from search_entries)`,
          created_at: tx.now,
        })
        .execute();
      tx.emit({ type: 'data.changed', userId: viewer.id, topics: ['savedSearches'] });
    },
  );
}
