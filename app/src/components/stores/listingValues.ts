import type { Abilities } from '@social-commerce/domain/age/policy';
import {
  ADULT_CATEGORIES,
  type Category,
  type Delivery,
  type ListingType,
} from '@social-commerce/domain/listings/kinds';
import type { AuctionDays } from '@social-commerce/domain/listings/new-listing';
import type { Pin } from '@social-commerce/domain/listings/pin';
import type { Listing } from '@social-commerce/domain/listings/schemas';
import type { Photo } from '@/components/media/photos';

/** The listing form's fields, as they are typed. */
export interface ListingValues {
  photos: Photo[];
  type: ListingType;
  title: string;
  description: string;
  category: Category | undefined;
  price: string;
  startBid: string;
  buyNowPrice: string;
  auctionDays: AuctionDays;
  quantity: string;
  deliveryOptions: Delivery[];
  location: Pin | null;
}

export const BLANK_LISTING: ListingValues = {
  photos: [],
  type: 'sale',
  title: '',
  description: '',
  category: undefined,
  price: '',
  startBid: '',
  buyNowPrice: '',
  auctionDays: 3,
  quantity: '1',
  deliveryOptions: ['pickup'],
  location: null,
};

const WHOLE_NUMBER = /^(\d+|\d{1,3}([, ]\d{3})+)$/;

/** Anything but a whole number stays text, which the schema then refuses. */
export function readQuantity(typed: string): number | string {
  return WHOLE_NUMBER.test(typed.trim()) ? Number(typed.replace(/\D/g, '')) : typed;
}

export function valuesOf(listing: Listing): ListingValues {
  return {
    ...BLANK_LISTING,
    photos: listing.photoUrls,
    type: listing.type,
    title: listing.title,
    description: listing.description,
    category: listing.category,
    price: listing.price ?? '',
    quantity: String(listing.quantity),
    deliveryOptions: listing.deliveryOptions,
    location: listing.location,
    ...(listing.type === 'auction' && {
      startBid: listing.startBid,
      buyNowPrice: listing.buyNowPrice ?? '',
      auctionDays: listing.auctionDays as AuctionDays,
    }),
  };
}

/** A copy is priced in the store's currency, so amounts in another one must be typed afresh. */
export function valuesForCopy(listing: Listing, currency: string): ListingValues {
  return {
    ...valuesOf(listing),
    quantity: String(Math.max(1, listing.quantity)),
    ...(listing.currency !== currency && { price: '', startBid: '', buyNowPrice: '' }),
  };
}

/** Drops choices that the form doesn't offer at this age, which the seller then could not untick. */
export function withinAbilities(values: ListingValues, abilities: Abilities): ListingValues {
  const adultsOnly = values.category !== undefined && ADULT_CATEGORIES.includes(values.category);
  return {
    ...values,
    ...(!abilities.createAuctions && values.type === 'auction' && { type: 'sale' }),
    ...(!abilities.useDelivery && { deliveryOptions: ['pickup'] }),
    ...(!abilities.seeAdultGoods && adultsOnly && { category: undefined }),
  };
}

export function typedOver(start: ListingValues, values: ListingValues): Partial<ListingValues> {
  const before = new Map(Object.entries(start));
  return Object.fromEntries(
    Object.entries(values).filter(
      ([field, value]) => JSON.stringify(value) !== JSON.stringify(before.get(field)),
    ),
  );
}
