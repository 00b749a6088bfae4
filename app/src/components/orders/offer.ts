import type { Delivery, ListingType } from '@social-commerce/domain/listings/kinds';
import type { Listing } from '@social-commerce/domain/listings/schemas';
import { deliveryChoices, PICKUP_ONLY_MESSAGE } from '@social-commerce/domain/orders/terms';

import type { IconName } from '@/components/ui/Icon';

import { NEEDS_CONNECTION } from './orderWords';

export const OFFER_WORDS: Record<
  ListingType,
  { action: string; send: string; sent: string; icon: IconName }
> = {
  sale: { action: 'Order', send: 'Place order', sent: 'Order placed', icon: 'shopping-bag' },
  trade: { action: 'Offer trade', send: 'Send offer', sent: 'Offer sent', icon: 'swap-horiz' },
  free: { action: 'Request', send: 'Send request', sent: 'Request sent', icon: 'volunteer-activism' },
  auction: { action: 'Buy now', send: 'Confirm purchase', sent: 'Order placed', icon: 'bolt' },
};

export interface Offer {
  unitPrice: string;
  deliveries: Delivery[];
  /** Why it can't be ordered just now. */
  obstacle?: string;
}

/** What the listing offers this member, or null where there is nothing to buy outright. */
export function offerOf(listing: Listing, useDelivery: boolean, online: boolean): Offer | null {
  const isAuction = listing.type === 'auction';
  const unitPrice = isAuction ? listing.buyNowPrice : (listing.price ?? '0.00');
  if (unitPrice === null || (isAuction && listing.status !== 'active')) return null;
  const offer = { unitPrice, deliveries: deliveryChoices(listing.deliveryOptions, useDelivery) };
  if (listing.status !== 'active') return { ...offer, obstacle: 'There are none left.' };
  if (offer.deliveries.length === 0) {
    return { ...offer, obstacle: `This seller doesn't offer pickup. ${PICKUP_ONLY_MESSAGE}` };
  }
  return online ? offer : { ...offer, obstacle: NEEDS_CONNECTION };
}
