import type { MemberSummary } from '@social-commerce/domain/accounts/schemas';
import type { Pin } from '@social-commerce/domain/listings/pin';
import type { Listing } from '@social-commerce/domain/listings/schemas';
import { toAmount, toOptionalAmount } from '@social-commerce/domain/money/amount';
import { sql, type RawBuilder, type Selectable, type SelectQueryBuilder } from 'kysely';

import { seesExactPin } from '../access/listings';
import type { Condition } from '../access/members';
import type { Viewer } from '../access/viewer';
import { memberSummary } from '../accounts/queries';
import { presentAuctionFields, type AuctionRow } from '../auctions/present';
import type { Db, Tables } from '../platform/database/tables';
import { isoTime } from '../platform/iso-time';

export const NEWEST_FIRST = { time: 'listings.created_at', id: 'listings.id' };

const COLUMNS = [
  'id',
  'store_id',
  'title',
  'description',
  'photo_urls',
  'category',
  'type',
  'currency',
  'price',
  'quantity',
  'status',
  'delivery_options',
  'exact_lat',
  'exact_lng',
  'public_lat',
  'public_lng',
  'location_label',
  'hidden',
] as const;

const AUCTION_COLUMNS = [
  'seller_id',
  'status',
  'hidden',
  'start_bid',
  'buy_now_price',
  'auction_days',
  'high_bid',
  'high_bidder_id',
  'high_ceiling',
  'bid_count',
  'cancel_reason',
  'version',
  'yard_sale_id',
] as const;

interface AuctionFacts extends Omit<AuctionRow, 'auction_ends_at'> {
  auction_days: number;
  auction_ends_at: string;
  yard_sale_id: string | null;
  viewer_has_bid: boolean;
}

interface Facts extends Pick<Selectable<Tables['listings']>, (typeof COLUMNS)[number]> {
  created_at: string;
  store_name: string;
  seller: MemberSummary;
  sees_exact_pin: boolean;
  auction: AuctionFacts | null;
}

export interface ListingRow {
  listing: Facts;
}

function columns(names: readonly string[]): RawBuilder<unknown> {
  return sql.raw(names.map((name) => `listings.${name}`).join(', '));
}

const hasBid = (viewer: Viewer): Condition =>
  sql`exists (select from bids where bidder_id = ${viewer.id} and listing_id = listings.id and removed is null)`;

const auctionFacts = (viewer: Viewer): RawBuilder<AuctionFacts | null> => sql`
  case when listings.type = 'auction' then (
    select to_json(auction) from (
      select ${columns(AUCTION_COLUMNS)}, listings.auction_ends_at, ${hasBid(viewer)} as viewer_has_bid
    ) as auction
  ) end`;

/**
 * All that `presentListing` needs, as one JSON value, which Node reads several times faster than 40 columns.
 * The caller adds `listingVisible` or `listingOnOffer`.
 */
export function selectListings(db: Db, viewer: Viewer): SelectQueryBuilder<Tables, 'listings', ListingRow> {
  const facts = sql<Facts>`(
    select to_json(facts) from (
      select ${columns(COLUMNS)}, ${isoTime('listings.created_at')} as created_at,
        (select name from stores where stores.id = listings.store_id) as store_name,
        ${memberSummary('listings.seller_id')} as seller,
        ${seesExactPin(viewer)} as sees_exact_pin,
        ${auctionFacts(viewer)} as auction
    ) as facts
  )`;
  return db.selectFrom('listings').select(facts.as('listing'));
}

/**
 * Equal stamps mean that `presentListing` gives the same: the stamp has the version of each row that is shown.
 * It is null for the seller, a bidder and an accepted buyer, who each see more than a stranger does.
 */
export function strangerStamp(viewer: Viewer): RawBuilder<string | null> {
  return sql`case when not (${seesExactPin(viewer)} or (listings.type = 'auction' and ${hasBid(viewer)})) then concat_ws(
    ' ', listings.xmin, (select xmin from stores where id = listings.store_id),
    (select xmin from users where id = listings.seller_id)
  ) end`;
}

function pinOf(row: Facts): Pin | null {
  const lat = row.sees_exact_pin ? row.exact_lat : row.public_lat;
  const lng = row.sees_exact_pin ? row.exact_lng : row.public_lng;
  return lat === null || lng === null ? null : { lat, lng, label: row.location_label ?? '' };
}

export function presentListing({ listing: row }: ListingRow, viewer: Viewer): Listing {
  const common = {
    id: row.id,
    type: row.type,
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
    createdAt: row.created_at,
  };
  const { auction } = row;
  if (!auction) return common as Exclude<Listing, { type: 'auction' }>;
  const terms = {
    type: 'auction' as const,
    startBid: toAmount(auction.start_bid),
    auctionDays: auction.auction_days,
    viewerHasBid: auction.viewer_has_bid,
    yardSaleId: auction.yard_sale_id,
  };
  const state = { ...auction, auction_ends_at: new Date(auction.auction_ends_at) };
  // Spreading `common` would be several times slower.
  return Object.assign(common, terms, presentAuctionFields(state, viewer.id));
}
