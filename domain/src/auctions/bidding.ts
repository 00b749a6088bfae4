import type { Cents } from '../money/amount';
import { minimumBid } from './increment';

/** A bid with this long or less left adds as much again to the end time. */
export const EXTENSION_MS = 120_000;

export interface AuctionState {
  startBid: Cents;
  price: Cents | null;
  endsAtMs: number;
}

export type Verdict =
  | { outcome: 'accepted'; state: AuctionState }
  | { outcome: 'too_low'; minimum: Cents }
  | { outcome: 'ended' };

export function judgeBid(state: AuctionState, amount: Cents, atMs: number): Verdict {
  const leftMs = state.endsAtMs - atMs;
  if (leftMs <= 0) return { outcome: 'ended' };
  const minimum = minimumBid(state.startBid, state.price);
  if (amount < minimum) return { outcome: 'too_low', minimum };
  const endsAtMs = leftMs <= EXTENSION_MS ? state.endsAtMs + EXTENSION_MS : state.endsAtMs;
  return { outcome: 'accepted', state: { ...state, price: amount, endsAtMs } };
}
