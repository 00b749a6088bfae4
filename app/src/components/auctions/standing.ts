import type { AuctionListing } from '@social-commerce/domain/listings/schemas';
import { formatMoney } from '@social-commerce/domain/money/amount';

import type { NoticeTone } from '@/components/ui/Notice';

export interface Standing {
  tone: NoticeTone;
  message: string;
  /** What the fixed bar offers. */
  next?: 'bid' | 'buyer' | 'seller';
}

interface Viewpoint {
  isSeller: boolean;
  hasBid: boolean;
  timeIsUp: boolean;
  /** The price has moved, and the server has yet to say who leads. */
  leaderUnknown: boolean;
}

function outcomeOf(auction: AuctionListing, { isSeller, hasBid }: Viewpoint): Standing {
  if (auction.highBid === null) return { tone: 'info', message: 'This auction ended with no bids.' };
  const price = formatMoney(auction.highBid, auction.currency);
  if (isSeller) return { tone: 'success', message: `Sold for ${price}.`, next: 'seller' };
  if (auction.viewer.leading) return { tone: 'success', message: `You won at ${price}.`, next: 'buyer' };
  return { tone: 'info', message: `${hasBid ? 'Someone else won' : 'This auction ended'} at ${price}.` };
}

/** Where an auction stands for one member. Only the server says who won, never the countdown. */
export function standingOf(auction: AuctionListing, viewpoint: Viewpoint): Standing {
  const { isSeller, hasBid, timeIsUp, leaderUnknown } = viewpoint;
  const isOpen = auction.status === 'active';
  if (auction.status === 'removed') return { tone: 'info', message: 'This auction was removed.' };
  if (auction.paused)
    return { tone: 'warning', message: 'Bidding is paused while this listing is reviewed.' };
  if (isOpen ? timeIsUp : leaderUnknown)
    return { tone: 'info', message: 'Time is up. Confirming the result…' };
  if (!isOpen) return outcomeOf(auction, viewpoint);

  if (isSeller) return { tone: 'info', message: 'This is your auction. The highest bid at the end wins.' };
  if (hasBid && leaderUnknown) return { tone: 'info', message: 'A new bid came in…', next: 'bid' };
  if (auction.viewer.leading) return { tone: 'success', message: "You're the highest bidder.", next: 'bid' };
  if (hasBid) return { tone: 'danger', message: "You've been outbid.", next: 'bid' };
  return { tone: 'info', message: 'A bid in the last 2 minutes adds 2 minutes.', next: 'bid' };
}
