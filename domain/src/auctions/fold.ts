import type { Cents } from '../money/amount';
import { nextBid } from './increment';

/** `plain` offers this amount now. `auto` is a secret maximum, of which only what is needed gets bid. */
export type BidKind = 'plain' | 'auto';

export interface Bid {
  bidderId: string;
  kind: BidKind;
  amount: Cents;
}

export interface AcceptedBid extends Bid {
  /** The bidder led already when placing it. */
  wasLeading: boolean;
}

/** Where an auction stands. It is null until the first bid. */
export interface Lead {
  leaderId: string;
  price: Cents;
  ceiling: Cents;
  /** The bids that set a price. A change to the leader's maximum is not one. */
  bidCount: number;
}

/** One step of the fold. */
export function leadAfter(startBid: Cents, lead: Lead | null, bid: AcceptedBid): Lead {
  const { bidderId, amount } = bid;
  const plain = bid.kind === 'plain';
  if (!lead) return { leaderId: bidderId, price: plain ? amount : startBid, ceiling: amount, bidCount: 1 };
  const bidCount = lead.bidCount + 1;
  if (bidderId === lead.leaderId) {
    if (!plain) return { ...lead, ceiling: amount };
    const ceiling = Math.max(lead.ceiling, amount);
    // A bid that answered a rival who has since been removed must not bid against its own maker.
    return bid.wasLeading ? { ...lead, price: amount, ceiling, bidCount } : { ...lead, ceiling };
  }
  if (amount <= lead.ceiling) return { ...lead, price: Math.min(lead.ceiling, nextBid(amount)), bidCount };
  const price = plain ? amount : Math.min(amount, nextBid(lead.ceiling));
  return { leaderId: bidderId, price, ceiling: amount, bidCount };
}

/** An auction's state is this fold of its standing bids, oldest first. */
export function foldBids(startBid: Cents, bids: readonly AcceptedBid[]): Lead | null {
  return bids.reduce<Lead | null>((lead, bid) => leadAfter(startBid, lead, bid), null);
}

/**
 * Who is offered the lot next, and at what price. Every bid counts as a maximum, so a price that a fake
 * winner pushed up falls back to what the real rivals made it.
 */
export function foldSecondChance(
  startBid: Cents,
  bids: readonly AcceptedBid[],
  passedOver: ReadonlySet<string>,
): Lead | null {
  return bids.reduce<Lead | null>((lead, bid) => {
    if (passedOver.has(bid.bidderId)) return lead;
    // Only an auto bid is a request to lower one's maximum.
    const kept = bid.kind === 'plain' && lead?.leaderId === bid.bidderId ? lead.ceiling : 0;
    return leadAfter(startBid, lead, { ...bid, kind: 'auto', amount: Math.max(bid.amount, kept) });
  }, null);
}
