import type { Listing } from '@social-commerce/domain/listings/schemas';
import { formatMoney } from '@social-commerce/domain/money/amount';

export function priceLabel(listing: Listing): string {
  const amount = listing.type === 'auction' ? (listing.highBid ?? listing.startBid) : listing.price;
  if (amount !== null) return formatMoney(amount, listing.currency);
  return listing.type === 'free' ? 'Free' : 'Open to trades';
}
