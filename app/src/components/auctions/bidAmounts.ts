import { nextBid } from '@social-commerce/domain/auctions/increment';
import { looksLikeSlip } from '@social-commerce/domain/auctions/limits';
import type { AuctionFields } from '@social-commerce/domain/auctions/schemas';
import { MAX_CENTS, toAmount, toCents } from '@social-commerce/domain/money/amount';

import type { SentBid } from '@/redux/sentBidsSlice';

const QUICK_STEPS = 3;

/** 1, 5, 10, 50, 100… whole units: the largest that is at most a tenth of the amount. */
function roundUnit(cents: number): number {
  const power = Math.max(100, 10 ** (String(cents).length - 2));
  return power * 50 <= cents ? power * 5 : power;
}

/** The minimum, then round amounts that are each at least one bid above the last. */
export function quickAmounts(minimum: string): string[] {
  const amounts = [toCents(minimum)];
  for (let last = toCents(minimum); amounts.length <= QUICK_STEPS; amounts.push(last)) {
    const unit = roundUnit(last);
    last = Math.ceil(nextBid(last) / unit) * unit;
  }
  return amounts.filter((cents) => cents <= MAX_CENTS).map(toAmount);
}

/** The leader's maximum, while it is above the price. */
export function standingMaximum({ viewer, highBid }: AuctionFields): string | null {
  const { maxAmount } = viewer;
  return maxAmount !== null && highBid !== null && toCents(maxAmount) > toCents(highBid) ? maxAmount : null;
}

/** What the sheet opens on. A bid that didn't get through needn't be typed again, while it is still enough. */
export function openingBid(auction: AuctionFields, sent?: SentBid): { amount: string; auto: boolean } {
  if (sent?.fate === 'missed' && toCents(sent.amount) >= toCents(auction.minimumBid)) return sent;
  const maximum = standingMaximum(auction);
  return { amount: maximum ?? auction.minimumBid, auto: maximum !== null };
}

/** Lowering a maximum is how a slip is mended, so that is never questioned. */
export function mustBeTypedAgain(auction: AuctionFields, amount: string, auto: boolean): boolean {
  const maximum = auto ? standingMaximum(auction) : null;
  if (maximum !== null && toCents(amount) <= toCents(maximum)) return false;
  return looksLikeSlip(toCents(amount), toCents(auction.minimumBid));
}
