import type { ListingValues } from './listingValues';
import type { ListingFormState } from './useListingForm';

const FIELD_NAMES: [keyof ListingValues, string][] = [
  ['title', 'title'],
  ['description', 'description'],
  ['category', 'category'],
  ['price', 'price'],
  ['quantity', 'quantity'],
  ['startBid', 'starting bid'],
  ['buyNowPrice', 'buy now price'],
  ['auctionDays', 'duration'],
  ['deliveryOptions', 'delivery'],
  ['location', 'pickup pin'],
];

/** The form is several screens long, so the marked fields are often out of sight. */
export function noticeNamingFields({ notice, errorOf }: ListingFormState): string | undefined {
  const names = FIELD_NAMES.filter(([field]) => errorOf(field)).map(([, name]) => name);
  if (notice === undefined || names.length === 0) return notice;
  return `Check ${names.length > 1 ? 'these fields:' : 'the'} ${names.join(', ')}.`;
}
