import { ORGANIC_RUN, TIER_SHARES, type Tier } from './terms';

export interface Candidate {
  id: string;
  tier: Tier;
  /** The reader has had their day's views of it. */
  givesWay?: boolean;
}

/** How many slots fall in a page of `count` organic items, when `before` came on earlier pages. */
export function slotsIn(before: number, count: number): number {
  return Math.floor(((before % ORGANIC_RUN) + count) / ORGANIC_RUN);
}

/** Those that may follow `previousId`. Not repeating comes before giving way, and filling before both. */
function fieldAfter(candidates: readonly Candidate[], previousId: string | undefined): readonly Candidate[] {
  const fresh = candidates.filter(({ id, givesWay }) => id !== previousId && !givesWay);
  if (fresh.length > 0) return fresh;
  const others = candidates.filter(({ id }) => id !== previousId);
  return others.length > 0 ? others : candidates;
}

function drawOne(
  field: readonly Candidate[],
  weightOf: (tier: Tier) => number,
  chance: number,
): Candidate | undefined {
  let left = chance * field.reduce((sum, { tier }) => sum + weightOf(tier), 0);
  return field.find(({ tier }) => (left -= weightOf(tier)) < 0) ?? field.at(-1);
}

/** The ids that fill a list's next `slots` slots, or none when there is no candidate. */
export function drawSlots(
  candidates: readonly Candidate[],
  slots: number,
  previousId: string | undefined,
  random: () => number,
): string[] {
  const allShares = candidates.reduce((sum, { tier }) => sum + TIER_SHARES[tier], 0);
  const share = (tier: Tier): number => TIER_SHARES[tier];
  // Sitting out the slot after its own costs a large promotion most, so later slots pay that back.
  const repaidShare = (tier: Tier): number => share(tier) / Math.max(1, allShares - share(tier));
  const drawn: string[] = [];
  while (drawn.length < slots) {
    const last = drawn.at(-1) ?? previousId;
    const winner = drawOne(fieldAfter(candidates, last), last ? repaidShare : share, random());
    if (!winner) break;
    drawn.push(winner.id);
  }
  return drawn;
}
