import type { MemberSummary } from '@social-commerce/domain/accounts/schemas';
import type { Page, PageQuery } from '@social-commerce/domain/api/page';
import { leadAfter, type Lead } from '@social-commerce/domain/auctions/fold';
import type { HistoryBid } from '@social-commerce/domain/auctions/schemas';
import { toAmount, type Cents } from '@social-commerce/domain/money/amount';
import { z } from 'zod';

import { memberVisible } from '../access/members';
import type { Viewer } from '../access/viewer';
import { memberSummary } from '../accounts/queries';
import type { Db } from '../platform/database/tables';
import { decodeCursor, encodeCursor } from '../platform/paging';
import { acceptedBid, loadAuction, loadBids, type BidRow } from './queries';

interface PublicBid {
  bid: BidRow;
  bidderNumber: number;
  price: Cents;
}

/** The bids that set a price or were withdrawn, oldest first. Each adds 5% or more, so there are at most a few hundred. */
function publicBids(startBid: Cents, bids: readonly BidRow[]): PublicBid[] {
  const numbers = new Map<string, number>();
  const shown: PublicBid[] = [];
  let lead: Lead | null = null;
  for (const bid of bids) {
    const bidderNumber = numbers.get(bid.bidder_id) ?? numbers.size + 1;
    numbers.set(bid.bidder_id, bidderNumber);
    if (bid.removed === 'withdrawn') shown.push({ bid, bidderNumber, price: bid.price_after });
    if (bid.removed !== null) continue;
    const next = leadAfter(startBid, lead, acceptedBid(bid));
    if (next.bidCount !== lead?.bidCount) shown.push({ bid, bidderNumber, price: next.price });
    lead = next;
  }
  return shown;
}

async function loadBidders(db: Db, viewer: Viewer, ids: string[]): Promise<Map<string, MemberSummary>> {
  if (ids.length === 0) return new Map();
  const rows = await db
    .selectFrom('users as bidder')
    .select(memberSummary('bidder.id').as('summary'))
    .where('bidder.id', 'in', ids)
    .where(memberVisible(viewer, 'bidder.id'))
    .execute();
  return new Map(rows.map(({ summary }) => [summary.id, summary]));
}

export async function loadHistory(
  db: Db,
  viewer: Viewer,
  listingId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<HistoryBid>> {
  // The cursor is an id, because a position would count the leader's changes to their maximum.
  const lastId = cursor ? decodeCursor(cursor, z.guid()) : undefined;
  const auction = await loadAuction(db, viewer, listingId);
  const bids = await loadBids(db, listingId);
  const before = lastId === undefined ? Infinity : (bids.find(({ id }) => id === lastId)?.position ?? 0);
  const rest = publicBids(auction.start_bid, bids).filter(({ bid }) => bid.position < before);
  const page = rest.slice(-limit).reverse();
  const known = (bidderId: string): boolean => viewer.id === auction.seller_id || viewer.id === bidderId;
  const bidders = await loadBidders(db, viewer, page.map(({ bid }) => bid.bidder_id).filter(known));
  return {
    items: page.map(({ bid, bidderNumber, price }) => ({
      id: bid.id,
      listingId,
      bidderId: known(bid.bidder_id) ? bid.bidder_id : null,
      bidder: bidders.get(bid.bidder_id) ?? null,
      bidderNumber,
      amount: toAmount(Math.min(bid.amount, price)),
      price: toAmount(price),
      withdrawn: bid.removed === 'withdrawn',
      createdAt: bid.created_at.toISOString(),
    })),
    nextCursor: rest.length > limit ? encodeCursor(page.at(-1)?.bid.id) : null,
  };
}
