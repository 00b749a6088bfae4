import { auctionEndpoints } from '@social-commerce/domain/auctions/endpoints';
import { foldBids } from '@social-commerce/domain/auctions/fold';
import { expect } from 'vitest';

import { leadColumns } from '../src/auctions/judge';
import { loadBids, selectAuctions, standingBids } from '../src/auctions/queries';
import type { TestServer } from './harness';
import type { Member } from './member';

export function autoBid(bidder: Member, listingId: string, maxAmount: string) {
  return bidder.attempt(auctionEndpoints.bid, { params: { id: listingId }, body: { maxAmount } });
}

export function withdraw(bidder: Member, listingId: string) {
  return bidder.attempt(auctionEndpoints.withdraw, { params: { id: listingId } });
}

/** Checks that the stored state is the fold of the stored bids, and returns it. */
export async function foldedState({ db }: TestServer, id: string) {
  const auction = await selectAuctions(db).where('id', '=', id).executeTakeFirstOrThrow();
  expect(auction).toMatchObject(
    leadColumns(foldBids(auction.start_bid, standingBids(await loadBids(db, id)))),
  );
  return auction;
}
