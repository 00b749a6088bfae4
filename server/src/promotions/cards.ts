import type { CalendarDate } from '@social-commerce/domain/age/calendar';
import type { ServedPromotion } from '@social-commerce/domain/promotions/schemas';
import { DAILY_VIEWS } from '@social-commerce/domain/promotions/terms';
import { sql } from 'kysely';

import type { Condition } from '../access/members';
import { promotionEligible } from '../access/promotions';
import type { Viewer } from '../access/viewer';
import { memberSummary } from '../accounts/queries';
import { selectListings } from '../listings/queries';
import type { Context } from '../platform/context';
import { amongIds, readTemplate } from '../platform/read-template';
import { PLAIN_PREVIEW, presentPreview } from './previews';

export interface Card {
  promotion: Omit<ServedPromotion, 'viewToken' | 'why'>;
  givesWay: boolean;
}

/** Of the row in `promotions`. */
export function givesWay(viewerId: string, today: CalendarDate): Condition {
  return sql`(
    select count(*) >= ${sql.lit(DAILY_VIEWS)} from promotion_events as seen
    where seen.viewer_id = ${viewerId} and seen.promotion_id = promotions.id
      and seen.day = ${today} and seen.type = 'view'
  )`;
}

const readCards = readTemplate(
  (db, viewer, { ids, now, today }: { ids: string[]; now: Date; today: CalendarDate }) =>
    selectListings(db, viewer)
      .rightJoin('promotions', 'promotions.target_id', 'listings.id')
      .select([
        'promotions.id as promotion_id',
        'promotions.owner_id',
        'promotions.target_type',
        'promotions.target_id',
        'promotions.tier',
        'promotions.days',
        'promotions.status',
        'promotions.starts_at',
        'promotions.ends_at',
        memberSummary('promotions.owner_id').as('advertiser'),
        PLAIN_PREVIEW.as('plain_preview'),
        givesWay(viewer.id, today).as('gives_way'),
      ])
      .where(amongIds('promotions.id', ids))
      .where(promotionEligible(viewer, now)),
);

/** Those of `ids` that are eligible, as they stand now. One statement checks and loads them all. */
export async function loadCards(context: Context, viewer: Viewer, ids: string[]): Promise<Map<string, Card>> {
  const cards = new Map<string, Card>();
  if (ids.length === 0) return cards;
  const now = context.clock();
  const rows = await readCards(context.db, viewer, { ids, now, today: context.localTime(now).date });
  for (const row of rows) {
    const preview = presentPreview(row, viewer);
    if (!preview || !row.starts_at || !row.ends_at) continue;
    const promotion = {
      id: row.promotion_id,
      ownerId: row.owner_id,
      advertiser: row.advertiser,
      targetType: row.target_type,
      targetId: row.target_id,
      tier: row.tier,
      days: row.days,
      status: row.status,
      preview,
      startsAt: row.starts_at.toISOString(),
      endsAt: row.ends_at.toISOString(),
    };
    cards.set(promotion.id, { promotion, givesWay: row.gives_way });
  }
  return cards;
}
