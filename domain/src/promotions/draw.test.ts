import fc from 'fast-check';
import { expect, test } from 'vitest';

import { drawSlots, slotsIn, type Candidate } from './draw';
import { daysBilled, TIER_SHARES, tierSchema } from './terms';

const SLOTS = 100_000;
const TIERS = tierSchema.options;

/** Lehmer's generator. */
function seeded(seed: number) {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => (state = (state * 48_271) % modulus) / modulus;
}

const tenOfEach = TIERS.flatMap((tier) =>
  Array.from({ length: 10 }, (_, n) => ({ id: `${tier} ${n}`, tier })),
);

test.each([1, 2, 50])('100,000 slots, %i for each fresh viewer, give each tier its share', (slotsEach) => {
  const random = seeded(2027);
  const filled = Array.from({ length: SLOTS / slotsEach }, () =>
    drawSlots(tenOfEach, slotsEach, undefined, random),
  ).flat();
  expect(filled).toHaveLength(SLOTS);
  for (const tier of TIERS) {
    const due = (SLOTS * TIER_SHARES[tier]) / 12;
    const got = filled.filter((id) => id.startsWith(tier)).length;
    // Half of the promised 5%: without the repayment, a long list gives small promotions 4.5% too much.
    expect(Math.abs(got / due - 1), tier).toBeLessThan(0.025);
  }
});

test('every slot is filled, with no neighbours alike and no tired ad while there is a choice', () => {
  const pools = fc
    .array(fc.record({ tier: fc.constantFrom(...TIERS), givesWay: fc.boolean() }), {
      minLength: 1,
      maxLength: 5,
    })
    .map((all): Candidate[] => all.map((candidate, n) => ({ ...candidate, id: `p${n}` })));
  fc.assert(
    fc.property(
      pools,
      fc.constantFrom(undefined, 'p0', 'gone'),
      fc.integer({ min: 1, max: 2 ** 30 }),
      (pool, previous, seed) => {
        const drawn = drawSlots(pool, 6, previous, seeded(seed));
        expect(drawn).toHaveLength(6);
        drawn.forEach((id, place) => {
          const last = drawn[place - 1] ?? previous;
          if (pool.length > 1) expect(id).not.toBe(last);
          if (pool.some((other) => other.id !== last && !other.givesWay))
            expect(pool.find((candidate) => candidate.id === id)?.givesWay).toBe(false);
        });
      },
    ),
  );
  expect(drawSlots([], 3, undefined, Math.random)).toEqual([]);
});

test('slots are counted across pages', () => {
  expect([slotsIn(0, 7), slotsIn(0, 8), slotsIn(7, 1), slotsIn(20, 20), slotsIn(8, 0)]).toEqual([
    0, 1, 1, 3, 0,
  ]);
});

test('each day that began is billed, up to the days ordered', () => {
  const day = 86_400_000;
  expect([-1, 0, 1, day, day + 1, 9 * day].map((ran) => daysBilled(ran, 3))).toEqual([0, 0, 1, 1, 2, 3]);
});
