import { sql } from 'kysely';

import type { Condition } from '../access/members';
import { cancelAuction, removeBidsOf } from '../auctions/interventions';
import { refreshBidders } from '../auctions/notices';
import { cancelOpenOrdersOf } from '../orders/cancel';
import type { Tx } from '../platform/transaction';

/** Bidders are told no more than this: the moderator's reason is for the seller. */
export const AUCTION_STOPPED = 'A moderator stopped this auction.';

export async function cancelAuctionsOf(tx: Tx, sellerId: string, reason = AUCTION_STOPPED): Promise<void> {
  const live = await tx.db
    .selectFrom('listings')
    .select('id')
    .where('seller_id', '=', sellerId)
    .where('type', '=', 'auction')
    .where('status', '=', 'active')
    .orderBy('id')
    .execute();
  for (const { id } of live) await cancelAuction(tx, id, reason);
}

/** Ends the open offers that meet a condition on `second_chances` and `listings`. */
export async function endSecondChances(tx: Tx, which: Condition): Promise<void> {
  const ended = await tx.db
    .updateTable('second_chances')
    .set({ answer: 'lapsed' })
    .from('listings')
    .whereRef('listings.id', '=', 'second_chances.listing_id')
    .where('answer', 'is', null)
    .where(which)
    .returning(['listings.seller_id', 'second_chances.bidder_id'])
    .execute();
  const memberIds = ended.flatMap((offer) => [offer.seller_id, offer.bidder_id]);
  refreshBidders(tx, memberIds);
}

/** Ends whatever would leave others waiting for a member who is gone. */
export async function endLiveBusiness(tx: Tx, id: string, auctionReason?: string): Promise<void> {
  await cancelAuctionsOf(tx, id, auctionReason);
  await removeBidsOf(tx, id);
  await endSecondChances(tx, sql`${id} in (listings.seller_id, second_chances.bidder_id)`);
  await cancelOpenOrdersOf(tx, id);
}
