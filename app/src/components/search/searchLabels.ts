import { DEFAULT_CURRENCY, formatMoney } from '@social-commerce/domain/money/amount';
import type { Filters, Sort } from '@social-commerce/domain/search/filters';

import { CATEGORY_LABELS, TYPE_LABELS } from '@/lib/listingLabels';

export const SORT_LABELS: Record<Sort, string> = {
  newest: 'Newest',
  ending: 'Ending soonest',
  nearest: 'Nearest',
  price: 'Lowest price',
  price_desc: 'Highest price',
};

export function priceRangeLabel({
  minPrice,
  maxPrice,
  currency = DEFAULT_CURRENCY,
}: Filters): string | undefined {
  const short = (amount: string, code = currency): string => formatMoney(amount, code).replace(/\.00$/, '');
  if (minPrice && maxPrice) return `${short(minPrice)} to${short(maxPrice, '')}`;
  if (minPrice) return `From ${short(minPrice)}`;
  return maxPrice && `Up to ${short(maxPrice)}`;
}

/** A few words for each part of a search, the text first. */
export function describeSearch(filters: Filters, placeLabel: string): string[] {
  const { q, category, type, radiusKm } = filters;
  return [
    q,
    category && CATEGORY_LABELS[category],
    type && TYPE_LABELS[type],
    priceRangeLabel(filters),
    radiusKm && `Within ${radiusKm} km of ${placeLabel || 'your pin'}`,
  ].filter((part): part is string => Boolean(part));
}
