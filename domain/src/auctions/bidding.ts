import type { Cents } from '../money/amount';
import { leadAfter, type AcceptedBid, type Bid, type Lead } from './fold';
import { minimumBid } from './increment';
import { looksLikeSlip } from './limits';

/** A bid that sets a price with this long or less left adds as much again to the end time. */
export const EXTENSION_MS = 120_000;

export interface AuctionState {
  startBid: Cents;
  lead: Lead | null;
  endsAtMs: number;
}

export type Verdict =
  | { outcome: 'accepted'; bid: AcceptedBid; slip: boolean; lead: Lead; endsAtMs: number }
  | { outcome: 'too_low'; minimum: Cents }
  | { outcome: 'below_own_price'; price: Cents }
  | { outcome: 'ended' };

export function judgeBid({ startBid, lead, endsAtMs }: AuctionState, offered: Bid, atMs: number): Verdict {
  const leftMs = endsAtMs - atMs;
  if (leftMs <= 0) return { outcome: 'ended' };
  const wasLeading = lead?.leaderId === offered.bidderId;
  const setsPrice = !wasLeading || offered.kind === 'plain';
  const minimum = minimumBid(startBid, lead?.price ?? null);
  if (setsPrice && offered.amount < minimum) return { outcome: 'too_low', minimum };
  if (lead && offered.amount < lead.price) return { outcome: 'below_own_price', price: lead.price };
  const bid = { ...offered, wasLeading };
  return {
    outcome: 'accepted',
    bid,
    slip: looksLikeSlip(bid.amount, minimum),
    lead: leadAfter(startBid, lead, bid),
    endsAtMs: setsPrice && leftMs <= EXTENSION_MS ? endsAtMs + EXTENSION_MS : endsAtMs,
  };
}
