import type { Cents } from '../money/amount';

const SMALLEST_STEP: Cents = 100;

/** The least that beats `price`: 5% more, with half a cent rounded up, and never less than 1.00 more. */
export function nextBid(price: Cents): Cents {
  return price + Math.max(SMALLEST_STEP, Math.floor((price + 10) / 20));
}

export function minimumBid(startBid: Cents, price: Cents | null): Cents {
  return price === null ? startBid : nextBid(price);
}
