import type { Page, PageQuery } from '@social-commerce/domain/api/page';
import type { AuctionListing } from '@social-commerce/domain/listings/schemas';
import { toAmount, type Cents } from '@social-commerce/domain/money/amount';
import type { BidList, FollowedAuction, LotOrder } from '@social-commerce/domain/watchlist/endpoints';
import { sql, type RawBuilder } from 'kysely';

import { listingVisible } from '../access/listings';
import type { Condition } from '../access/members';
import type { Viewer } from '../access/viewer';
import { presentListing, selectListings } from '../listings/queries';
import { after, DAY } from '../platform/clock';
import type { Db } from '../platform/database/tables';
import { notFound } from '../platform/http/failure';
import { pageByTime } from '../platform/paging';

type OrderRow = (Omit<LotOrder, 'price'> & { price: Cents }) | null;

function watchedBy(viewer: Viewer): Condition {
  return sql`listings.id in (select listing_id from watchlist where user_id = ${viewer.id})`;
}

/** A cancelled auction voids its bids, and still belongs among the lost. A withdrawn bid was never meant. */
function bidOnBy(viewer: Viewer): Condition {
  return sql`listings.id in (
    select listing_id from bids where bidder_id = ${viewer.id} and removed is distinct from 'withdrawn'
  )`;
}

/** At the close, by buy now or by a second chance. */
function boughtBy(viewer: Viewer): Condition {
  return sql`listings.id in (select listing_id from orders where buyer_id = ${viewer.id} and listing_id is not null)`;
}

function latestOrder(viewer: Viewer): RawBuilder<OrderRow> {
  return sql`(
    select json_build_object('id', orders.id, 'status', orders.status, 'price', orders.unit_price)
    from orders
    where orders.listing_id = listings.id and ${viewer.id} in (orders.buyer_id, orders.seller_id)
    order by orders.created_at desc, orders.id desc limit 1
  )`;
}

function presentOrder(row: OrderRow): LotOrder | null {
  return row && { ...row, price: toAmount(row.price) };
}

function pageOfAuctions(
  db: Db,
  viewer: Viewer,
  { which, direction }: { which: Condition; direction: 'asc' | 'desc' },
  query: PageQuery,
): Promise<Page<FollowedAuction>> {
  const auctions = selectListings(db, viewer)
    .select(latestOrder(viewer).as('latest_order'))
    .where('listings.type', '=', 'auction')
    .where(which)
    .where(listingVisible(viewer));
  return pageByTime(
    auctions,
    { time: 'listings.auction_ends_at', id: 'listings.id', direction },
    query,
    (row) => ({
      listing: presentListing(row, viewer) as AuctionListing,
      order: presentOrder(row.latest_order),
    }),
  );
}

export function pageOfWatched(
  db: Db,
  viewer: Viewer,
  query: PageQuery,
  now: Date,
): Promise<Page<FollowedAuction>> {
  const recent = sql`(listings.status = 'active' or listings.auction_ends_at > ${after(now, -DAY)})`;
  return pageOfAuctions(
    db,
    viewer,
    { which: sql`${watchedBy(viewer)} and ${recent}`, direction: 'asc' },
    query,
  );
}

export function pageOfMyBids(
  db: Db,
  viewer: Viewer,
  query: PageQuery & { list: BidList },
): Promise<Page<FollowedAuction>> {
  const lists: Record<BidList, Condition> = {
    live: sql`listings.status = 'active' and ${bidOnBy(viewer)}`,
    won: boughtBy(viewer),
    lost: sql`listings.status <> 'active' and ${bidOnBy(viewer)} and not ${boughtBy(viewer)}`,
  };
  const direction = query.list === 'live' ? 'asc' : 'desc';
  return pageOfAuctions(db, viewer, { which: lists[query.list], direction }, query);
}

export async function loadInvolvement(
  db: Db,
  viewer: Viewer,
  listingId: string,
): Promise<{ watching: boolean; order: LotOrder | null }> {
  const row = await db
    .selectFrom('listings')
    .select([watchedBy(viewer).as('watching'), latestOrder(viewer).as('latest_order')])
    .where('listings.id', '=', listingId)
    .where('listings.type', '=', 'auction')
    .where(listingVisible(viewer))
    .executeTakeFirstOrThrow(() => notFound('auction'));
  return { watching: row.watching, order: presentOrder(row.latest_order) };
}
