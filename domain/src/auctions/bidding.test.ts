import fc from 'fast-check';
import { expect, test } from 'vitest';

import { judgeBid, type AuctionState } from './bidding';
import { foldBids, foldSecondChance, type AcceptedBid, type Bid, type Lead } from './fold';
import { minimumBid, nextBid } from './increment';
import { judgeWithdrawal, looksLikeSlip, mayCancel } from './limits';

const RUNS = { seed: 20_270_106, numRuns: 1000 };
const [START, END, HOUR] = [5000, 100_000_000, 3_600_000];
const annLeads: AuctionState = {
  startBid: START,
  endsAtMs: END,
  lead: { leaderId: 'ann', price: 10_000, ceiling: 20_000, bidCount: 1 },
};

test.each([
  ['ann', 'auto', 15_000, 'ann', 10_000, 15_000],
  ['ann', 'auto', 10_000, 'ann', 10_000, 10_000],
  ['ann', 'plain', 12_000, 'ann', 12_000, 20_000],
  ['ben', 'plain', 30_000, 'ben', 30_000, 30_000],
  ['ben', 'auto', 30_000, 'ben', 21_000, 30_000],
  ['ben', 'auto', 20_001, 'ben', 20_001, 20_001],
  ['ben', 'auto', 20_000, 'ann', 20_000, 20_000],
  ['ben', 'plain', 10_500, 'ann', 11_025, 20_000],
] as const)('against a maximum of 200, %s bids %s %i', (bidderId, kind, amount, leaderId, price, ceiling) => {
  expect(judgeBid(annLeads, { bidderId, kind, amount }, 0)).toMatchObject({
    lead: { leaderId, price, ceiling },
  });
});

test.each([
  ['ben', 120_001, { endsAtMs: END }],
  ['ben', 120_000, { endsAtMs: END + 120_000 }],
  ['ben', 1, { endsAtMs: END + 120_000 }],
  ['ann', 1, { endsAtMs: END }],
  ['ben', 0, { outcome: 'ended' }],
  ['ann', 0, { outcome: 'ended' }],
])('a maximum from %s with %i ms left gives %o', (bidderId, leftMs, verdict) => {
  expect(judgeBid(annLeads, { bidderId, kind: 'auto', amount: 15_000 }, END - leftMs)).toMatchObject(verdict);
});

// Amounts follow the auction's own state, so that ties, near misses and lowered maximums are common.
const moves = fc.array(
  fc.record({
    bidderId: fc.constantFrom('ann', 'ben', 'cy', 'dee'),
    kind: fc.constantFrom('plain' as const, 'auto' as const),
    near: fc.constantFrom('price', 'minimum', 'ceiling'),
    offset: fc.oneof(fc.integer({ min: -1, max: 1 }), fc.nat(20_000)),
  }),
  { minLength: 5, maxLength: 40, size: 'max' },
);
type Moves = typeof moves extends fc.Arbitrary<infer Value> ? Value : never;

function play(run: Moves, check?: (before: Lead | null, bid: Bid, after: Lead | null) => void) {
  let lead = null as Lead | null;
  const accepted: AcceptedBid[] = [];
  for (const { bidderId, kind, near, offset } of run) {
    const base = near === 'minimum' || !lead ? minimumBid(START, lead?.price ?? null) : lead[near];
    const bid = { bidderId, kind, amount: base + offset };
    const verdict = judgeBid({ startBid: START, lead, endsAtMs: END }, bid, 0);
    check?.(lead, bid, verdict.outcome === 'accepted' ? verdict.lead : null);
    if (verdict.outcome !== 'accepted') continue;
    accepted.push(verdict.bid);
    lead = verdict.lead;
  }
  return { lead, accepted };
}

/** Each bidder's standing maximum, best first, worked out without the fold. */
function ranking(bids: AcceptedBid[]) {
  const maximums = new Map<string, { bidderId: string; amount: number; turn: number }>();
  bids.forEach(({ bidderId, kind, amount }, turn) => {
    const own = maximums.get(bidderId);
    if (kind === 'auto' || amount > (own?.amount ?? 0)) maximums.set(bidderId, { bidderId, amount, turn });
  });
  // A leader can lower their maximum to meet a rival's, and was there first.
  const first = (id: string, amount: number) =>
    bids.findIndex((bid) => bid.bidderId === id && bid.amount >= amount);
  return [...maximums.values()].sort(
    (one, other) =>
      other.amount - one.amount || first(one.bidderId, one.amount) - first(other.bidderId, one.amount),
  );
}

test('a bid is refused exactly when it is too low, and each new price obeys the increment', () => {
  fc.assert(
    fc.property(moves, (run) => {
      play(run, (before, bid, after) => {
        const ownMaximum = bid.kind === 'auto' && before?.leaderId === bid.bidderId;
        const least = ownMaximum ? before.price : minimumBid(START, before?.price ?? null);
        expect(after !== null).toBe(bid.amount >= least);
        if (!after) return;
        if (ownMaximum) expect(after).toEqual({ ...before, ceiling: bid.amount });
        else expect(after.price).toBeGreaterThanOrEqual(least);
        expect(after.price).toBeLessThanOrEqual(after.ceiling);
      });
    }),
    RUNS,
  );
});

test('the highest standing maximum leads, the earlier on a tie, and the fold gives the same state', () => {
  fc.assert(
    fc.property(moves, (run) => {
      const { lead, accepted } = play(run);
      const [best] = ranking(accepted);
      expect([lead?.leaderId, lead?.ceiling]).toEqual([best?.bidderId, best?.amount]);
      expect(foldBids(START, accepted)).toEqual(lead);
    }),
    RUNS,
  );
});

test("removing a bidder never raises the price, and a second chance costs one step over the next rival's maximum at most", () => {
  fc.assert(
    fc.property(moves, (run) => {
      const { lead, accepted } = play(run);
      const rest = accepted.filter(({ bidderId }) => bidderId !== lead?.leaderId);
      const [best] = ranking(rest);
      if (!lead || !best) return;
      const refolded = foldBids(START, rest)!;
      expect(refolded.ceiling).toBe(best.amount);
      expect(refolded.price).toBeLessThanOrEqual(Math.min(lead.price, best.amount));
      const offer = foldSecondChance(START, accepted, new Set([lead.leaderId]))!;
      const rivals = rest
        .filter(({ bidderId }) => bidderId !== offer.leaderId)
        .map(({ amount }) => nextBid(amount));
      expect(offer.ceiling).toBe(best.amount);
      expect(offer.price).toBeLessThanOrEqual(Math.min(best.amount, Math.max(START, ...rivals)));
    }),
    RUNS,
  );
});

test('slips, withdrawals and cancelling turn at their exact limits', () => {
  expect([looksLikeSlip(25_000, 5000), looksLikeSlip(25_001, 5000)]).toEqual([false, true]);
  expect([mayCancel(1, 12 * HOUR), mayCancel(1, 12 * HOUR + 1), mayCancel(0, 1)]).toEqual([
    false,
    true,
    true,
  ]);
  const slip = { plain: true, slip: true, leads: true, placedAtMs: 0, withdrewBefore: false };
  expect(judgeWithdrawal(slip, END, 300_000)).toEqual({ untilMs: 300_000 });
  expect(judgeWithdrawal(slip, END, 300_001)).toHaveProperty('refusal');
  expect(judgeWithdrawal(slip, HOUR + 9, 9)).toEqual({ untilMs: 9 });
  expect(judgeWithdrawal(slip, HOUR + 9, 10)).toHaveProperty('refusal');
  for (const change of [{ plain: false }, { slip: false }, { leads: false }, { withdrewBefore: true }]) {
    expect(judgeWithdrawal({ ...slip, ...change }, END, 0)).toHaveProperty('refusal');
  }
});
