import { drawSlots, type Candidate } from '@social-commerce/domain/promotions/draw';
import type { ServedPromotion } from '@social-commerce/domain/promotions/schemas';
import { DAILY_VIEWS } from '@social-commerce/domain/promotions/terms';
import { sql } from 'kysely';

import type { Condition } from '../access/members';
import { promotionEligible } from '../access/promotions';
import type { Viewer } from '../access/viewer';
import { memberSummary } from '../accounts/queries';
import { selectListings } from '../listings/queries';
import type { Context } from '../platform/context';
import { PREPARED } from '../platform/database/prepared';
import { promotionPool } from './pool';
import { PLAIN_PREVIEW, presentPreview } from './previews';
import { issueViewToken } from './view-token';

/** Where the cards go. */
export interface Placement {
  listingsOnly: boolean;
  /** Narrows the rows of `promotions` to those that suit this list. */
  matching?(): Promise<Condition>;
}

interface Card {
  promotion: Omit<ServedPromotion, 'viewToken' | 'why'>;
  givesWay: boolean;
}

function givesWay({ clock, localTime }: Context, viewer: Viewer): Condition {
  return sql`(
    select count(*) >= ${sql.lit(DAILY_VIEWS)} from promotion_events as seen
    where seen.viewer_id = ${viewer.id} and seen.promotion_id = promotions.id
      and seen.day = ${localTime(clock()).date} and seen.type = 'view'
  )`;
}

/** Those of `ids` that are eligible, as they stand now. One statement checks and loads them all. */
async function loadCards(context: Context, viewer: Viewer, ids: string[]): Promise<Map<string, Card>> {
  const rows = await selectListings(context.db, viewer)
    .rightJoin('promotions', 'promotions.target_id', 'listings.id')
    .select([
      'promotions.id as promotion_id',
      'promotions.owner_id',
      'promotions.target_type',
      'promotions.target_id',
      'promotions.ends_at',
      memberSummary('promotions.owner_id').as('advertiser'),
      PLAIN_PREVIEW.as('plain_preview'),
      givesWay(context, viewer).as('gives_way'),
    ])
    // A list of values, unlike an array, has a known length, so the database keeps its plan.
    .where('promotions.id', 'in', ids)
    .where(promotionEligible(viewer, context.clock()))
    .modifyEnd(PREPARED)
    .execute();
  const cards = new Map<string, Card>();
  for (const row of rows) {
    const preview = presentPreview(row, viewer);
    if (!preview || !row.ends_at) continue;
    const promotion = {
      id: row.promotion_id,
      ownerId: row.owner_id,
      advertiser: row.advertiser,
      targetType: row.target_type,
      targetId: row.target_id,
      preview,
      endsAt: row.ends_at.toISOString(),
    };
    cards.set(promotion.id, { promotion, givesWay: row.gives_way });
  }
  return cards;
}

async function everyEligible(context: Context, viewer: Viewer, placement: Placement): Promise<Candidate[]> {
  let eligible = context.db
    .selectFrom('promotions')
    .select(['id', 'tier', givesWay(context, viewer).as('givesWay')])
    .where(promotionEligible(viewer, context.clock()));
  if (placement.listingsOnly) eligible = eligible.where('target_type', '=', 'listing');
  const { matching } = placement;
  return (matching ? eligible.where(await matching()) : eligible.modifyEnd(PREPARED)).execute();
}

function whyShown(viewer: Viewer, { listingsOnly }: Placement, advertiser: string): string[] {
  const field = listingsOnly ? 'promoted listings that match your search' : 'ads that are running';
  return [
    `${advertiser} pays to show this, and a moderator approved it${viewer.abilities.seeAllPromotions ? '' : ' for teens'}.`,
    `It was picked at random from the ${field}. A larger budget comes up more often.`,
    'We keep no profile of your interests. The advertiser sees totals, never who saw or tapped it.',
  ];
}

/**
 * The cards for a list's next slots. Nearly always the first draw, from the pool, holds. If it names one that
 * this viewer can't have or has seen enough of, the database lists all that they can have, for a second draw.
 */
export async function fillSlots(
  context: Context,
  viewer: Viewer,
  placement: Placement,
  { slots, previousId }: { slots: number; previousId: string | undefined },
): Promise<ServedPromotion[]> {
  const pool = await promotionPool(context)(viewer, placement.listingsOnly);
  if (pool.length === 0) return [];

  async function drawFrom(candidates: Candidate[]): Promise<Card[]> {
    const ids = drawSlots(candidates, slots, previousId, Math.random);
    if (ids.length === 0) return [];
    const cards = await loadCards(context, viewer, ids);
    return ids.flatMap((id) => cards.get(id) ?? []);
  }

  let cards = placement.matching ? [] : await drawFrom(pool);
  if (cards.length < slots || cards.some((card) => card.givesWay))
    cards = await drawFrom(await everyEligible(context, viewer, placement));
  return cards.map(({ promotion }) => ({
    ...promotion,
    viewToken: issueViewToken(context.secret, viewer.id, promotion.id),
    why: whyShown(viewer, placement, promotion.advertiser.displayName),
  }));
}
