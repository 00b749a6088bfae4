import { setImmediate } from 'node:timers/promises';

import { drawSlots, type Candidate } from '@social-commerce/domain/promotions/draw';
import type { ServedPromotion } from '@social-commerce/domain/promotions/schemas';

import type { Condition } from '../access/members';
import { promotionEligible } from '../access/promotions';
import type { Viewer } from '../access/viewer';
import type { Context } from '../platform/context';
import { PREPARED } from '../platform/database/prepared';
import { givesWay, loadCards, type Card } from './cards';
import { promotionPool } from './pool';
import { issueViewToken } from './view-token';

/** Draws from the pool before the database is asked for all that the viewer can have. */
const HOPEFUL_DRAWS = 2;

/** Where the cards go. */
export interface Placement {
  listingsOnly: boolean;
  /** Narrows the rows of `promotions` to those that suit this list. */
  matching?: () => Promise<Condition>;
}

interface Slots {
  count: number;
  /** The promotion in the slot before these. */
  previousId: string | undefined;
}

async function everyEligible(context: Context, viewer: Viewer, placement: Placement): Promise<Candidate[]> {
  const now = context.clock();
  let eligible = context.db
    .selectFrom('promotions')
    .select(['id', 'tier', givesWay(viewer.id, context.localTime(now).date).as('givesWay')])
    .where(promotionEligible(viewer, now));
  if (placement.listingsOnly) eligible = eligible.where('target_type', '=', 'listing');
  const { matching } = placement;
  return (matching ? eligible.where(await matching()) : eligible.modifyEnd(PREPARED)).execute();
}

/** A draw from the pool nearly always holds. One that names an excluded or a tired ad is thrown away whole. */
async function drawCards(
  context: Context,
  viewer: Viewer,
  placement: Placement,
  slots: Slots,
): Promise<Card[]> {
  const pool = await promotionPool(context)(viewer, placement.listingsOnly);
  if (pool.length === 0) return [];
  // The list's own query leaves first, so that this work fills the wait for it.
  await setImmediate();

  async function drawFrom(candidates: Candidate[]): Promise<Card[]> {
    const ids = drawSlots(candidates, slots.count, slots.previousId, Math.random);
    const cards = await loadCards(context, viewer, ids);
    return ids.flatMap((id) => cards.get(id) ?? []);
  }

  for (let draws = 0; draws < HOPEFUL_DRAWS && !placement.matching; draws++) {
    const cards = await drawFrom(pool);
    if (cards.length === slots.count && !cards.some((card) => card.givesWay)) return cards;
  }
  return drawFrom(await everyEligible(context, viewer, placement));
}

function whyShown(viewer: Viewer, { listingsOnly }: Placement, advertiser: string): string[] {
  const audience = viewer.abilities.seeAllPromotions ? '' : ' for teens';
  const field = listingsOnly ? 'promoted listings that match your search' : 'ads that are running';
  return [
    `${advertiser} pays to show this, and a moderator approved it${audience}.`,
    `It was picked at random from the ${field}. A larger budget comes up more often.`,
    'We keep no profile of your interests. The advertiser sees totals, never who saw or tapped it.',
  ];
}

/** The cards for a list's next slots, or none if anything goes wrong: an ad never fails a list. */
export async function fillSlots(
  context: Context,
  viewer: Viewer,
  placement: Placement,
  slots: Slots,
): Promise<ServedPromotion[]> {
  if (slots.count === 0) return [];
  try {
    return (await drawCards(context, viewer, placement, slots)).map(({ promotion }) => ({
      ...promotion,
      viewToken: issueViewToken(context.secret, viewer.id, promotion.id),
      why: whyShown(viewer, placement, promotion.advertiser.displayName),
    }));
  } catch (error) {
    context.log.error({ err: error }, 'A list went out without its ads');
    return [];
  }
}
