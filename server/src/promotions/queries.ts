import type { MemberSummary } from '@social-commerce/domain/accounts/schemas';
import type { Page, PageQuery } from '@social-commerce/domain/api/page';
import { toAmount } from '@social-commerce/domain/money/amount';
import type {
  Bill,
  Promotion,
  PromotionStatus,
  QueuedPromotion,
} from '@social-commerce/domain/promotions/schemas';
import { daysBilled } from '@social-commerce/domain/promotions/terms';
import { sql, type SelectQueryBuilder } from 'kysely';

import { isActive, isTeenMember } from '../access/members';
import { ADULT_GOODS, TARGET_HIDDEN } from '../access/promotions';
import type { Viewer } from '../access/viewer';
import { memberSummary } from '../accounts/queries';
import { earlier } from '../platform/clock';
import type { Context } from '../platform/context';
import type { Db, Tables } from '../platform/database/tables';
import { notFound } from '../platform/http/failure';
import { pageByTime } from '../platform/paging';
import { isOpen } from './ending';
import { timeHeld } from './holds';
import { loadPreviews } from './previews';
import type { StoredPromotion } from './tables';

interface AdvertisedRow extends StoredPromotion {
  advertiser: MemberSummary;
}

interface PromotionRow extends AdvertisedRow {
  target_hidden: boolean;
  stats: Promotion['stats'];
}

const STATS = sql<Promotion['stats']>`(
  select json_build_object(
    'views', count(*) filter (where type = 'view'),
    'reach', count(distinct reader) filter (where type = 'view'),
    'taps', count(*) filter (where type = 'tap')
  )
  from promotion_events where promotion_id = promotions.id
)`;

export function selectAdvertised(db: Db): SelectQueryBuilder<Tables, 'promotions', AdvertisedRow> {
  return db
    .selectFrom('promotions')
    .selectAll('promotions')
    .select(memberSummary('promotions.owner_id').as('advertiser'));
}

function selectPromotions(db: Db): SelectQueryBuilder<Tables, 'promotions', PromotionRow> {
  return selectAdvertised(db).select([TARGET_HIDDEN.as('target_hidden'), STATS.as('stats')]);
}

/** What a promotion and its bill have in common, so that the two never disagree. */
export function presentRun(
  row: AdvertisedRow,
  now: Date,
): Omit<Bill, 'email' | 'guardianMustAgree' | 'approvedAt'> {
  const { starts_at: startsAt, ends_at: endsAt } = row;
  const ranMs = startsAt && endsAt ? earlier(endsAt, now).getTime() - startsAt.getTime() : 0;
  const daysRun = daysBilled(ranMs - timeHeld(row, now), row.days);
  return {
    id: row.id,
    advertiser: row.advertiser,
    title: row.title,
    targetType: row.target_type,
    tier: row.tier,
    status: row.status,
    endsAt: endsAt && row.status !== 'pending' ? endsAt.toISOString() : null,
    days: row.days,
    daysRun,
    currency: row.currency,
    pricePerDay: toAmount(row.price_per_day),
    amount: toAmount(row.price_per_day * daysRun),
  };
}

/** Loads the rows' previews, and returns what presents each of them. */
async function presenterOf(
  { db, clock }: Context,
  viewer: Viewer,
  rows: PromotionRow[],
): Promise<(row: PromotionRow) => Promotion> {
  const targets = rows.map((row) => ({ targetType: row.target_type, targetId: row.target_id }));
  const previews = await loadPreviews(db, viewer, targets);
  return (row) => ({
    ...presentRun(row, clock()),
    ownerId: row.owner_id,
    targetId: row.target_id,
    preview: previews.get(row.target_id) ?? null,
    startsAt: row.starts_at?.toISOString() ?? null,
    endReason: row.end_reason,
    reason: row.reason,
    teenSafe: row.teen_safe,
    underReview: isOpen(row) && (row.hidden || row.target_hidden),
    revision: row.revision,
    total: toAmount(row.price_per_day * row.days),
    stats: row.stats,
    createdAt: row.created_at.toISOString(),
  });
}

/** For its owner, or with `asModerator` for the desk. */
export async function loadPromotion(
  context: Context,
  viewer: Viewer,
  id: string,
  { asModerator = false } = {},
): Promise<Promotion> {
  const row = await selectPromotions(context.db)
    .where('id', '=', id)
    .$if(!asModerator, (query) => query.where('owner_id', '=', viewer.id))
    .executeTakeFirstOrThrow(() => notFound('promotion'));
  return (await presenterOf(context, viewer, [row]))(row);
}

export async function listOwnPromotions(
  context: Context,
  viewer: Viewer,
  { status, ...page }: PageQuery & { status?: PromotionStatus },
): Promise<Page<Promotion>> {
  let own = selectPromotions(context.db).where('owner_id', '=', viewer.id);
  if (status) own = own.where('status', '=', status);
  const order = { time: 'promotions.created_at', id: 'promotions.id' };
  const { items, nextCursor } = await pageByTime(own, order, page, (row) => row);
  return { items: items.map(await presenterOf(context, viewer, items)), nextCursor };
}

export async function listQueue(
  context: Context,
  viewer: Viewer,
  page: PageQuery,
): Promise<Page<QueuedPromotion>> {
  const owner = sql.ref('promotions.owner_id');
  const waiting = selectPromotions(context.db)
    .select([isTeenMember(owner, viewer.adultsBornBy).as('by_teen'), ADULT_GOODS.as('adult_goods')])
    .where('status', '=', 'pending')
    .where(isActive(owner));
  const order = { time: 'promotions.queued_at', id: 'promotions.id', direction: 'asc' } as const;
  const { items, nextCursor } = await pageByTime(waiting, order, page, (row) => row);
  const present = await presenterOf(context, viewer, items);
  return {
    items: items.map((row) => ({
      ...present(row),
      guardianMustAgree: row.by_teen,
      adultGoods: row.adult_goods,
    })),
    nextCursor,
  };
}
