import type { Condition } from '../access/members';
import { cancelAuction } from '../auctions/interventions';
import { refreshBidders } from '../auctions/notices';
import type { Tx } from '../platform/transaction';
import { AUCTION_STOPPED } from './decide';

export async function cancelAuctionsOf(tx: Tx, sellerId: string): Promise<void> {
  const live = await tx.db
    .selectFrom('listings')
    .select('id')
    .where('seller_id', '=', sellerId)
    .where('type', '=', 'auction')
    .where('status', '=', 'active')
    .orderBy('id')
    .execute();
  for (const { id } of live) await cancelAuction(tx, id, AUCTION_STOPPED);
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
