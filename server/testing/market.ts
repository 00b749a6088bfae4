import { auctionEndpoints } from '@social-commerce/domain/auctions/endpoints';
import { listingEndpoints } from '@social-commerce/domain/listings/endpoints';
import type { AuctionListing } from '@social-commerce/domain/listings/schemas';
import { storeEndpoints } from '@social-commerce/domain/stores/endpoints';

import type { Member } from './member';

/** Opens the seller's store and lists a one-day auction from 50.00, unless `changes` say otherwise. */
export async function listAuction(seller: Member, changes: object = {}) {
  await seller.call(storeEndpoints.save, { body: { name: 'Test store' } });
  const listing = await seller.call(listingEndpoints.create, {
    body: {
      type: 'auction',
      title: 'Mahogany chair',
      category: 'furniture',
      deliveryOptions: ['pickup'],
      startBid: '50',
      auctionDays: 1,
      ...changes,
    },
  });
  return listing as AuctionListing;
}

export function bid(bidder: Member, listingId: string, amount: string, clientId?: string) {
  return bidder.attempt(auctionEndpoints.bid, { params: { id: listingId }, body: { amount, clientId } });
}
