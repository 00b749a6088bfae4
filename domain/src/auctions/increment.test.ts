import fc from 'fast-check';
import { expect, test } from 'vitest';

import { MAX_CENTS } from '../money/amount';
import { minimumBid, nextBid } from './increment';

test.each([
  [1, 101],
  [2000, 2100],
  [2009, 2109],
  [2010, 2111],
  [10_000, 10_500],
  [10_500, 11_025],
])('after %i cents comes %i', (price, next) => {
  expect(nextBid(price)).toBe(next);
});

test('the step is 1.00, or 5% to the nearest cent with a half rounded up', () => {
  const prices = fc.oneof(fc.integer({ min: 1, max: 5000 }), fc.integer({ min: 1, max: MAX_CENTS }));
  fc.assert(
    fc.property(prices, (price) => {
      const hundredthsOfACent = BigInt(price) * 5n;
      const fivePercent = hundredthsOfACent / 100n + (hundredthsOfACent % 100n >= 50n ? 1n : 0n);
      expect(nextBid(price) - price).toBe(Math.max(100, Number(fivePercent)));
    }),
    { seed: 20_270_106, numRuns: 2000 },
  );
});

test('the first bid needs only the starting bid', () => {
  expect(minimumBid(5000, null)).toBe(5000);
  expect(minimumBid(5000, 10_000)).toBe(10_500);
});
