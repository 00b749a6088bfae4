import type { Abilities } from '@social-commerce/domain/age/policy';
import { ADULT_CATEGORIES } from '@social-commerce/domain/listings/kinds';
import { editedListingSchema, type NewListing } from '@social-commerce/domain/listings/new-listing';
import { publicCoordinate } from '@social-commerce/domain/listings/pin';
import { toCents, toOptionalAmount } from '@social-commerce/domain/money/amount';
import type { Selectable } from 'kysely';
import type { Tables } from '../platform/database/tables';
import { forbidden } from '../platform/http/failure';

export type StoredListing = Selectable<Tables['listings']>;

type TermColumns = Pick<
  StoredListing,
  | 'title'
  | 'description'
  | 'photo_urls'
  | 'category'
  | 'type'
  | 'quantity'
  | 'delivery_options'
  | 'exact_lat'
  | 'exact_lng'
  | 'public_lat'
  | 'public_lng'
  | 'location_label'
  | 'price'
  | 'start_bid'
  | 'buy_now_price'
  | 'auction_days'
>;

export function requireOldEnough(
  abilities: Abilities,
  terms: Partial<Pick<NewListing, 'type' | 'deliveryOptions' | 'category'>>,
): void {
  if (!abilities.createAuctions && terms.type === 'auction')
    throw forbidden('adults_only', 'You must be 18 or older to create an auction.');
  if (!abilities.useDelivery && terms.deliveryOptions?.some((option) => option !== 'pickup'))
    throw forbidden('adults_only', 'You must be 18 or older to offer delivery or shipping. Choose pickup.');
  if (!abilities.seeAdultGoods && terms.category && ADULT_CATEGORIES.includes(terms.category))
    throw forbidden('adults_only', 'You must be 18 or older to list in this category.');
}

/** The columns that hold what a seller chose. */
export function columnsOf(terms: NewListing): TermColumns {
  const { location } = terms;
  const auction = terms.type === 'auction' ? terms : undefined;
  return {
    title: terms.title,
    description: terms.description,
    photo_urls: terms.photoUrls,
    category: terms.category,
    type: terms.type,
    quantity: terms.quantity,
    delivery_options: [...new Set(terms.deliveryOptions)],
    exact_lat: location?.lat ?? null,
    exact_lng: location?.lng ?? null,
    public_lat: location ? publicCoordinate(location.lat) : null,
    public_lng: location ? publicCoordinate(location.lng) : null,
    location_label: location?.label ?? null,
    price: terms.type === 'sale' ? toCents(terms.price) : null,
    start_bid: auction ? toCents(auction.startBid) : null,
    buy_now_price: auction?.buyNowPrice ? toCents(auction.buyNowPrice) : null,
    auction_days: auction?.auctionDays ?? null,
  };
}

export function termsOf(row: StoredListing): NewListing {
  return editedListingSchema.parse({
    title: row.title,
    description: row.description,
    photoUrls: row.photo_urls,
    category: row.category,
    type: row.type,
    // A sold lot has no stock left, but its terms are still for one.
    quantity: row.type === 'auction' ? 1 : row.quantity,
    deliveryOptions: row.delivery_options,
    location:
      row.exact_lat === null
        ? null
        : { lat: row.exact_lat, lng: row.exact_lng, label: row.location_label ?? '' },
    price: toOptionalAmount(row.price),
    startBid: toOptionalAmount(row.start_bid),
    buyNowPrice: toOptionalAmount(row.buy_now_price),
    auctionDays: row.auction_days,
  });
}
