import { judgeWithdrawal } from '@social-commerce/domain/auctions/limits';
import type { AuctionFields, OwnBidding } from '@social-commerce/domain/auctions/schemas';
import { toAmount } from '@social-commerce/domain/money/amount';

import type { Viewer } from '../access/viewer';
import type { Context } from '../platform/context';
import { conflict, Failure } from '../platform/http/failure';
import { transact, type Tx } from '../platform/transaction';
import { bidQueue } from './bid-queue';
import { auctionEnded } from './judge';
import { presentAuctionFields } from './present';
import { loadBids, lockVisibleAuction, type Auction, type BidRow } from './queries';
import { refold } from './refold';

function findWithdrawable(
  auction: Auction,
  bids: BidRow[],
  viewer: Viewer,
  now: Date,
): { bid: BidRow; untilMs: number } | Failure {
  if (auction.status !== 'active' || auction.auction_ends_at <= now) return auctionEnded();
  const standing = bids.filter((bid) => bid.removed === null);
  const bid = standing.findLast(({ bidder_id }) => bidder_id === viewer.id);
  if (!bid) return conflict('not_withdrawable', 'You have no bid to withdraw.');
  const verdict = judgeWithdrawal(
    {
      plain: bid.kind === 'plain',
      slip: bid.slip,
      leads: auction.high_bidder_id === viewer.id && bid === standing.at(-1),
      placedAtMs: bid.created_at.getTime(),
      withdrewBefore: bids.some(
        ({ bidder_id, removed }) => bidder_id === viewer.id && removed === 'withdrawn',
      ),
    },
    auction.auction_ends_at.getTime(),
    now.getTime(),
  );
  return 'refusal' in verdict ? conflict('not_withdrawable', verdict.refusal) : { bid, ...verdict };
}

export async function withdrawBid(tx: Tx, viewer: Viewer, listingId: string): Promise<AuctionFields> {
  const auction = await lockVisibleAuction(tx, viewer, listingId);
  const found = findWithdrawable(auction, await loadBids(tx.db, listingId), viewer, tx.now);
  if (found instanceof Failure) throw found;
  await tx.db.updateTable('bids').set({ removed: 'withdrawn' }).where('id', '=', found.bid.id).execute();
  return presentAuctionFields(await refold(tx, auction), viewer.id);
}

export async function loadOwnBidding(
  context: Context,
  viewer: Viewer,
  listingId: string,
  clientId: string | undefined,
): Promise<OwnBidding> {
  // The bid whose answer was lost may still be in this process's queue, or in another's open transaction.
  if (clientId !== undefined) await bidQueue(context).settled();
  return transact(context, async (tx) => {
    const auction = await lockVisibleAuction(tx, viewer, listingId);
    const bids = await loadBids(tx.db, listingId);
    const found = findWithdrawable(auction, bids, viewer, tx.now);
    return {
      auction: presentAuctionFields(auction, viewer.id),
      placed: bids.some((bid) => bid.bidder_id === viewer.id && bid.client_id === clientId),
      withdrawable:
        found instanceof Failure
          ? null
          : { amount: toAmount(found.bid.amount), until: new Date(found.untilMs).toISOString() },
    };
  });
}
