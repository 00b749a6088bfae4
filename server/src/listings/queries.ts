import type { MemberSummary } from '@social-commerce/domain/accounts/schemas';
import type { Pin } from '@social-commerce/domain/listings/pin';
import type { Listing } from '@social-commerce/domain/listings/schemas';
import { toAmount, toOptionalAmount } from '@social-commerce/domain/money/amount';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';

import { seesExactPin } from '../access/listings';
import type { Viewer } from '../access/viewer';
import { memberSummary } from '../accounts/queries';
import { presentAuctionFields } from '../auctions/present';
import type { Db, Tables } from '../platform/database/tables';

export const NEWEST_FIRST = { time: 'listings.created_at', id: 'listings.id' };

export interface ListingRow extends Selectable<Tables['listings']> {
  store_name: string;
  seller: MemberSummary;
  sees_exact_pin: boolean;
  viewer_has_bid: boolean;
}

/** All that `presentListing` needs. The caller adds `listingVisible` or `listingOnOffer`. */
export function selectListings(db: Db, viewer: Viewer): SelectQueryBuilder<Tables, 'listings', ListingRow> {
  return db
    .selectFrom('listings')
    .selectAll('listings')
    .select([
      sql<string>`(select name from stores where stores.id = listings.store_id)`.as('store_name'),
      memberSummary('listings.seller_id').as('seller'),
      seesExactPin(viewer).as('sees_exact_pin'),
      sql<boolean>`exists (select from bids where bidder_id = ${viewer.id} and listing_id = listings.id and removed is null)`.as(
        'viewer_has_bid',
      ),
    ]);
}

function pinOf(row: ListingRow): Pin | null {
  const lat = row.sees_exact_pin ? row.exact_lat : row.public_lat;
  const lng = row.sees_exact_pin ? row.exact_lng : row.public_lng;
  return lat === null || lng === null ? null : { lat, lng, label: row.location_label ?? '' };
}

export function presentListing(row: ListingRow, viewer: Viewer): Listing {
  const common = {
    id: row.id,
    storeId: row.store_id,
    storeName: row.store_name,
    seller: row.seller,
    title: row.title,
    description: row.description,
    photoUrls: row.photo_urls,
    category: row.category,
    currency: row.currency,
    price: toOptionalAmount(row.price),
    quantity: row.quantity,
    status: row.status,
    deliveryOptions: row.delivery_options,
    location: pinOf(row),
    locationIsExact: row.sees_exact_pin,
    underReview: row.hidden,
    createdAt: row.created_at.toISOString(),
  };
  // Spreading `common` would take a fifth of the time that a page of the Market needs.
  if (row.type !== 'auction') return Object.assign(common, { type: row.type });
  // A check on the table guarantees these for an auction.
  const auction = row as ListingRow & { start_bid: number; auction_days: number; auction_ends_at: Date };
  const terms = {
    type: 'auction' as const,
    startBid: toAmount(auction.start_bid),
    auctionDays: auction.auction_days,
    viewerHasBid: row.viewer_has_bid,
    yardSaleId: row.yard_sale_id,
  };
  return Object.assign(common, terms, presentAuctionFields(auction, viewer.id));
}
