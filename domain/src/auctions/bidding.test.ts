import fc from 'fast-check';
import { expect, test } from 'vitest';

import { EXTENSION_MS, judgeBid, type AuctionState } from './bidding';

const RUNS = { seed: 20_270_106, numRuns: 500 };
const END = 1_000_000;
const open: AuctionState = { startBid: 5000, price: 10_000, endsAtMs: END };
const cents = fc.integer({ min: 1, max: 100_000 });
const states = fc.record({ startBid: cents, price: fc.option(cents), endsAtMs: fc.constant(END) });

test.each([
  [120_001, END],
  [120_000, END + 120_000],
  [1, END + 120_000],
])('a bid with %i ms left ends the auction at %i', (leftMs, endsAtMs) => {
  expect(judgeBid(open, 10_500, END - leftMs)).toEqual({
    outcome: 'accepted',
    state: { startBid: 5000, price: 10_500, endsAtMs },
  });
});

test('no amount is accepted at or after the end', () => {
  fc.assert(
    fc.property(states, cents, fc.nat(), (state, amount, lateMs) => {
      expect(judgeBid(state, amount, END + lateMs)).toEqual({ outcome: 'ended' });
    }),
    { ...RUNS, examples: [[open, 20_000, 0]] },
  );
});

test('a refusal names the least amount that would be accepted', () => {
  fc.assert(
    fc.property(states, (state) => {
      const verdict = judgeBid(state, 0, 0);
      if (verdict.outcome !== 'too_low') return expect.unreachable();
      expect(judgeBid(state, verdict.minimum, 0).outcome).toBe('accepted');
      expect(judgeBid(state, verdict.minimum - 1, 0)).toEqual(verdict);
    }),
    RUNS,
  );
});

test('through any run of bids the price rises by 1.00 or more, and rivals get over two minutes to answer', () => {
  const bids = fc.array(fc.record({ amount: cents, gapMs: fc.nat(200_000) }), {
    minLength: 10,
    maxLength: 40,
  });
  fc.assert(
    fc.property(cents, bids, (startBid, run) => {
      let state: AuctionState = { startBid, price: null, endsAtMs: 300_000 };
      let atMs = 0;
      for (const { amount, gapMs } of run) {
        atMs += gapMs;
        const verdict = judgeBid(state, amount, atMs);
        if (verdict.outcome !== 'accepted') continue;
        expect(verdict.state.price).toBeGreaterThanOrEqual(
          state.price === null ? startBid : state.price + 100,
        );
        expect([0, EXTENSION_MS]).toContain(verdict.state.endsAtMs - state.endsAtMs);
        expect(verdict.state.endsAtMs - atMs).toBeGreaterThan(EXTENSION_MS);
        state = verdict.state;
      }
    }),
    RUNS,
  );
});
