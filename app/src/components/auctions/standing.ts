import type { AuctionListing } from '@social-commerce/domain/listings/schemas';
import { formatMoney } from '@social-commerce/domain/money/amount';
import type { LotOrder } from '@social-commerce/domain/watchlist/endpoints';

import type { NoticeTone } from '@/components/ui/Notice';
import type { TagTone } from '@/components/ui/Tag';

interface Standing {
  tone: NoticeTone;
  message: string;
  mayBid?: boolean;
}

interface Knowledge {
  order: LotOrder | null;
  /** The auction has moved on, and the server has yet to say who leads. */
  catchingUp: boolean;
}

interface Viewpoint extends Knowledge {
  isSeller: boolean;
  timeIsUp: boolean;
  online: boolean;
  /** False for a teen, where the lot has no pickup. */
  canReceive: boolean;
}

const CONFIRMING: Standing = { tone: 'info', message: 'Time is up. Confirming the result…' };

function outcomeOf(auction: AuctionListing, { isSeller, order, catchingUp }: Viewpoint): Standing {
  if (auction.cancelReason !== undefined)
    return { tone: 'warning', message: `This auction was cancelled: ${auction.cancelReason}` };
  if (auction.highBid === null) return { tone: 'info', message: 'This auction ended with no bids.' };
  if (catchingUp) return CONFIRMING;

  const price = formatMoney(order?.price ?? auction.highBid, auction.currency);
  if (order?.status === 'cancelled')
    return { tone: 'warning', message: `The order at ${price} was cancelled.` };
  if (isSeller) return { tone: 'success', message: `Sold for ${price}.` };
  if (auction.viewer.leading || order) return { tone: 'success', message: `You won at ${price}.` };
  return {
    tone: 'info',
    message: `${auction.viewerHasBid ? 'Someone else won' : 'This auction ended'} at ${price}.`,
  };
}

/** Where an auction stands for one member. Only the server says who won, never the countdown. */
export function standingOf(auction: AuctionListing, viewpoint: Viewpoint): Standing {
  if (auction.status === 'removed') return { tone: 'info', message: 'This auction was removed.' };
  if (auction.status !== 'active') return outcomeOf(auction, viewpoint);
  if (auction.paused)
    return { tone: 'warning', message: 'Bidding is paused while this listing is reviewed.' };
  // A last-second bid may have added time, so an open bid sheet keeps what was typed.
  if (viewpoint.timeIsUp) return { ...CONFIRMING, mayBid: !viewpoint.isSeller && viewpoint.canReceive };
  if (viewpoint.isSeller)
    return { tone: 'info', message: 'This is your auction. The highest bid at the end wins.' };
  if (!viewpoint.canReceive)
    return {
      tone: 'info',
      message: "This lot has no pickup, and under 18 it is pickup only, so you can't bid on it.",
    };

  if (auction.viewer.leading && !viewpoint.online)
    return {
      tone: 'warning',
      message: 'You were leading when we last heard. That may have changed.',
      mayBid: true,
    };
  if (auction.viewer.leading && viewpoint.catchingUp)
    return { tone: 'info', message: 'Checking who leads…', mayBid: true };
  if (auction.viewer.leading) return { tone: 'success', message: "You're the highest bidder.", mayBid: true };
  if (auction.viewerHasBid) return { tone: 'danger', message: "You've been outbid.", mayBid: true };
  return { tone: 'info', message: 'A bid in the last 2 minutes adds 2 minutes.', mayBid: true };
}

/** The same in a word, for a list. Someone who only watches has none. */
export function badgeOf(
  auction: AuctionListing,
  { order, catchingUp }: Knowledge,
): { label: string; tone: TagTone } | undefined {
  const { viewer, viewerHasBid } = auction;
  const open = auction.status === 'active';
  if (auction.cancelReason !== undefined) return { label: 'Cancelled', tone: 'warning' };
  if (order?.status === 'cancelled') return { label: 'Order cancelled', tone: 'warning' };
  if (order) return { label: 'Won', tone: 'success' };
  if (catchingUp && (viewer.leading || (viewerHasBid && !open)))
    return { label: 'Checking…', tone: 'neutral' };
  if (viewer.leading) return { label: open ? 'Leading' : 'Won', tone: 'success' };
  if (!viewerHasBid) return undefined;
  return open ? { label: 'Outbid', tone: 'danger' } : { label: 'Lost', tone: 'neutral' };
}
