import type { Cents } from '../money/amount';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

const SLIP_FACTOR = 5;
const WITHDRAW_WITHIN_MS = 5 * MINUTE_MS;
const CANCEL_NEEDS_MS = 12 * HOUR_MS;

/** What rivals get to answer in after bids are removed or a pause ends. A withdrawal needs as much left. */
export const BREATHING_SPACE_MS = HOUR_MS;
export const SECOND_CHANCE_MS = 24 * HOUR_MS;

/** So far above the minimum that it may be mistyped. The app asks for such an amount again. */
export function looksLikeSlip(amount: Cents, minimum: Cents): boolean {
  return amount > SLIP_FACTOR * minimum;
}

export function mayCancel(bidCount: number, leftMs: number): boolean {
  return leftMs > (bidCount === 0 ? 0 : CANCEL_NEEDS_MS);
}

export interface LatestBid {
  plain: boolean;
  slip: boolean;
  /** Its bidder leads, and nobody has bid since. */
  leads: boolean;
  placedAtMs: number;
  withdrewBefore: boolean;
}

/** The last moment at which the bid can be withdrawn, or why it can't. A freer rule would let a shill probe a maximum. */
export function judgeWithdrawal(
  bid: LatestBid,
  endsAtMs: number,
  atMs: number,
): { untilMs: number } | { refusal: string } {
  if (bid.withdrewBefore) return { refusal: 'You can withdraw only one bid in an auction.' };
  if (!bid.leads) return { refusal: 'Only the leading bid can be withdrawn.' };
  if (!bid.plain) return { refusal: "A maximum can't be withdrawn. Lower it instead." };
  if (!bid.slip) return { refusal: `Only a bid of over ${SLIP_FACTOR} times the minimum can be withdrawn.` };
  const [inTimeUntil, earlyUntil] = [bid.placedAtMs + WITHDRAW_WITHIN_MS, endsAtMs - BREATHING_SPACE_MS];
  if (atMs > inTimeUntil) return { refusal: 'A bid can be withdrawn only within 5 minutes.' };
  if (atMs > earlyUntil) return { refusal: "A bid can't be withdrawn in the last hour." };
  return { untilMs: Math.min(inTimeUntil, earlyUntil) };
}
