import type { CalendarDate } from '@social-commerce/domain/age/calendar';
import type { MemberSummary } from '@social-commerce/domain/accounts/schemas';
import type { Preview, ServedPromotion } from '@social-commerce/domain/promotions/schemas';
import { DAILY_VIEWS, type TargetType } from '@social-commerce/domain/promotions/terms';
import { sql, type CompiledQuery } from 'kysely';

import type { Condition } from '../access/members';
import { promotionEligible } from '../access/promotions';
import type { Viewer } from '../access/viewer';
import { memberSummary } from '../accounts/queries';
import { selectListings } from '../listings/queries';
import type { Context } from '../platform/context';
import { PREPARED } from '../platform/database/prepared';
import type { Db } from '../platform/database/tables';
import { PLAIN_PREVIEW, presentPreview } from './previews';

export interface Card {
  promotion: Omit<ServedPromotion, 'viewToken' | 'why'>;
  givesWay: boolean;
}

interface CardRow {
  /** The listing's, with its other columns beside it. */
  id: string | null;
  promotion_id: string;
  owner_id: string;
  target_type: TargetType;
  target_id: string;
  ends_at: Date | null;
  advertiser: MemberSummary;
  plain_preview: Preview | null;
  gives_way: boolean;
}

/** Of the row in `promotions`. */
export function givesWay(viewerId: string, today: CalendarDate): Condition {
  return sql`(
    select count(*) >= ${sql.lit(DAILY_VIEWS)} from promotion_events as seen
    where seen.viewer_id = ${viewerId} and seen.promotion_id = promotions.id
      and seen.day = ${today} and seen.type = 'view'
  )`;
}

/** Building this SQL costs more than running it, so it is built once around blanks that each request fills in. */
const BLANK = { viewerId: ':viewer', adultsBornBy: ':adults', today: ':today', now: new Date(0) };
const blankId = (place: number): string => `:${place}`;
const templates = new Map<string, CompiledQuery<CardRow>>();

function buildTemplate(db: Db, abilities: Viewer['abilities'], count: number): CompiledQuery<CardRow> {
  const { viewerId: id, adultsBornBy } = BLANK;
  const anyone: Viewer = { id, adultsBornBy, abilities, signInId: '', status: 'active', isModerator: false };
  // A list of values, unlike an array, has a known length, so the database keeps its plan.
  const ids = Array.from({ length: count }, (_, place) => blankId(place));
  return selectListings(db, anyone)
    .rightJoin('promotions', 'promotions.target_id', 'listings.id')
    .select([
      'promotions.id as promotion_id',
      'promotions.owner_id',
      'promotions.target_type',
      'promotions.target_id',
      'promotions.ends_at',
      memberSummary('promotions.owner_id').as('advertiser'),
      PLAIN_PREVIEW.as('plain_preview'),
      givesWay(id, BLANK.today).as('gives_way'),
    ])
    .where('promotions.id', 'in', ids)
    .where(promotionEligible(anyone, BLANK.now))
    .modifyEnd(PREPARED)
    .compile();
}

function cardsQuery(
  { db, clock, localTime }: Context,
  viewer: Viewer,
  ids: string[],
): CompiledQuery<CardRow> {
  const key = JSON.stringify([viewer.abilities, ids.length]);
  const template = templates.get(key) ?? buildTemplate(db, viewer.abilities, ids.length);
  templates.set(key, template);
  const now = clock();
  const values = new Map<unknown, unknown>([
    [BLANK.viewerId, viewer.id],
    [BLANK.adultsBornBy, viewer.adultsBornBy],
    [BLANK.today, localTime(now).date],
    [BLANK.now, now],
    ...ids.map((id, place) => [blankId(place), id] as const),
  ]);
  return { ...template, parameters: template.parameters.map((blank) => values.get(blank) ?? blank) };
}

/** Those of `ids` that are eligible, as they stand now. One statement checks and loads them all. */
export async function loadCards(context: Context, viewer: Viewer, ids: string[]): Promise<Map<string, Card>> {
  const cards = new Map<string, Card>();
  if (ids.length === 0) return cards;
  const { rows } = await context.db.executeQuery(cardsQuery(context, viewer, ids));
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
