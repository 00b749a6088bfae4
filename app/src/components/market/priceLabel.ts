import type { Listing } from '@social-commerce/domain/listings/schemas';
import { formatMoney } from '@social-commerce/domain/money/amount';

export function offerLabel({ type, price, currency }: Pick<Listing, 'type' | 'price' | 'currency'>): string {
  if (price !== null) return formatMoney(price, currency);
  return type === 'free' ? 'Free' : 'Open to trades';
}

export function priceLabel(listing: Listing): string {
  const price = listing.type === 'auction' ? (listing.highBid ?? listing.startBid) : listing.price;
  return offerLabel({ ...listing, price });
}
