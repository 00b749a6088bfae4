import { toAmount, type Cents } from '@social-commerce/domain/money/amount';
import type { NewPromotion, Quote, Target } from '@social-commerce/domain/promotions/schemas';
import { LISTINGS_ONLY_MESSAGE, mayPromote, type Tier } from '@social-commerce/domain/promotions/terms';
import { sql, type RawBuilder } from 'kysely';

import { listingVisible } from '../access/listings';
import { memberVisible } from '../access/members';
import { postVisible } from '../access/posts';
import { POST_IS_PUBLIC } from '../access/promotions';
import { reelIsPublic, reelVisible } from '../access/reels';
import type { Viewer } from '../access/viewer';
import { memberSummary } from '../accounts/queries';
import { createOnce } from '../platform/create-once';
import { conflict, forbidden, notFound } from '../platform/http/failure';
import type { Settings } from '../platform/settings';
import type { Tx } from '../platform/transaction';
import { announce } from './announce';
import { endPromotion, isOpen, lockPromotion } from './ending';
import { loadPreviews, titleOf } from './previews';
import type { StoredPromotion } from './tables';

interface Standing {
  owner_id: string;
  hidden: boolean;
  is_public: boolean;
  on_offer: boolean;
}

function standingOf(viewer: Viewer, { targetType, targetId }: Target, now: Date): RawBuilder<Standing> {
  const queries = {
    post: sql`author_id, hidden, ${POST_IS_PUBLIC}, true from posts where ${postVisible(viewer)}`,
    reel: sql`author_id, hidden, ${reelIsPublic(viewer)}, true from reels where ${reelVisible(viewer)}`,
    store: sql`owner_id, false, true, true from stores where ${memberVisible(viewer, 'stores.owner_id')}`,
    listing: sql`seller_id, hidden, true, status = 'active' and (auction_ends_at > ${now}) is not false
      from listings where ${listingVisible(viewer)}`,
  };
  // The lock makes a sale or a removal wait, so that its trigger finds the new promotion.
  return sql`select * from (select ${queries[targetType]} and id = ${targetId} for no key update)
    as target (owner_id, hidden, is_public, on_offer)`;
}

/** Returns the id of the target's open promotion, if it has one. */
async function requirePromotable(tx: Tx, viewer: Viewer, target: Target): Promise<string | null> {
  const { targetType: type, targetId } = target;
  const [standing] = (await standingOf(viewer, target, tx.now).execute(tx.db)).rows;
  if (!standing) throw notFound(type);
  if (standing.owner_id !== viewer.id) throw forbidden('not_owner', `You can only promote your own ${type}.`);
  if (!mayPromote(viewer.abilities, type)) throw forbidden('listings_only', LISTINGS_ONLY_MESSAGE);
  if (!standing.is_public)
    throw conflict(
      'not_public',
      type === 'reel'
        ? 'Your reels reach only your followers. To promote one, turn off Approve followers in Settings.'
        : "Only public posts can be promoted, not a followers' or a private group's post.",
    );
  if (standing.hidden)
    throw conflict('under_review', `This ${type} is hidden after a report, so it can't be promoted now.`);
  if (!standing.on_offer)
    throw conflict('not_on_offer', "This listing has sold or ended, so it can't be promoted.");
  const open = await tx.db
    .selectFrom('promotions')
    .select('id')
    .where('target_id', '=', targetId)
    .where(sql<boolean>`status in ('pending', 'active')`)
    .executeTakeFirst();
  return open?.id ?? null;
}

function pricesOf(settings: Settings): Record<Tier, Cents> {
  return {
    small: settings.PROMOTION_PRICE_SMALL,
    medium: settings.PROMOTION_PRICE_MEDIUM,
    large: settings.PROMOTION_PRICE_LARGE,
  };
}

export async function quote(tx: Tx, settings: Settings, viewer: Viewer, target: Target): Promise<Quote> {
  const openPromotionId = await requirePromotable(tx, viewer, target);
  const preview = (await loadPreviews(tx.db, viewer, [target])).get(target.targetId);
  if (!preview) throw notFound(target.targetType);
  const { advertiser } = await tx.db
    .selectFrom('users')
    .select(memberSummary('users.id').as('advertiser'))
    .where('id', '=', viewer.id)
    .executeTakeFirstOrThrow();
  const { small, medium, large } = pricesOf(settings);
  return {
    ...target,
    advertiser,
    preview,
    currency: settings.PROMOTION_CURRENCY,
    pricesPerDay: { small: toAmount(small), medium: toAmount(medium), large: toAmount(large) },
    openPromotionId,
    guardianMustAgree: !viewer.abilities.promoteSelf,
  };
}

/** Readers who hid an ad were told that they won't see it again, so running it again doesn't bring it back. */
async function keepHidden(tx: Tx, { id, owner_id, target_id }: StoredPromotion): Promise<void> {
  await sql`
    insert into hidden_promotions (user_id, promotion_id, created_at)
    select user_id, ${id}::uuid, min(hiding.created_at)
    from hidden_promotions as hiding join promotions on promotions.id = hiding.promotion_id
    where owner_id = ${owner_id} and target_id = ${target_id}
    group by user_id`.execute(tx.db);
}

export function submit(tx: Tx, settings: Settings, viewer: Viewer, body: NewPromotion): Promise<string> {
  const { targetType, targetId, tier, days, clientId } = body;
  return createOnce(tx, { userId: viewer.id, route: 'promotions', clientId }, async (id) => {
    const promotionId = await requirePromotable(tx, viewer, body);
    if (promotionId)
      throw conflict('already_promoted', `This ${targetType} already has a promotion. Stop that one first.`, {
        promotionId,
      });
    const promotion = await tx.db
      .insertInto('promotions')
      .values({
        id,
        owner_id: viewer.id,
        target_type: targetType,
        target_id: targetId,
        title: titleOf(targetType, targetId),
        tier,
        days,
        price_per_day: pricesOf(settings)[tier],
        currency: settings.PROMOTION_CURRENCY,
        queued_at: tx.now,
        created_at: tx.now,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    await keepHidden(tx, promotion);
    await announce(tx, promotion);
  });
}

/** A repeat succeeds, and changes nothing. */
export async function stopOwn(tx: Tx, viewer: Viewer, id: string): Promise<void> {
  const promotion = await lockPromotion(tx, id);
  if (promotion?.owner_id !== viewer.id) throw notFound('promotion');
  if (isOpen(promotion))
    await endPromotion(tx, promotion, promotion.status === 'pending' ? 'withdrawn' : 'stopped');
}
