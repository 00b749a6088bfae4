import { postEndpoints } from '@social-commerce/domain/posts/endpoints';
import { promotionEndpoints } from '@social-commerce/domain/promotions/endpoints';
import type { Promotion, ServedPromotion, SponsoredItem } from '@social-commerce/domain/promotions/schemas';
import type { TargetType } from '@social-commerce/domain/promotions/terms';

import type { Member } from './member';
import { about } from './people';

/** Submits a small promotion of 7 days, unless `changes` say otherwise. */
export function tryPromote(owner: Member, targetType: TargetType, targetId: string, changes: object = {}) {
  return owner.attempt(promotionEndpoints.create, {
    body: { targetType, targetId, tier: 'small', days: 7, ...changes },
  });
}

export function approve(moderator: Member, promotion: { id: string }, teenSafe = false) {
  return moderator.call(promotionEndpoints.review, {
    ...about(promotion),
    body: { decision: 'approve', teenSafe },
  });
}

/** Submits a promotion and has it approved. */
export async function runAd(
  owner: Member,
  moderator: Member,
  targetType: TargetType,
  targetId: string,
  { teenSafe = false, ...changes }: Partial<Pick<Promotion, 'tier' | 'days' | 'teenSafe'>> = {},
) {
  return approve(moderator, (await tryPromote(owner, targetType, targetId, changes)).body, teenSafe);
}

export function adsIn(items: (SponsoredItem | { kind: 'post' | 'listing' })[]) {
  return items.flatMap((item) => (item.kind === 'sponsored' ? [item.promotion] : []));
}

export async function adsInHome(reader: Member) {
  return adsIn((await reader.call(postEndpoints.feed, { query: { limit: 50 } })).items);
}

export function sendEvent(
  reader: Member,
  card: Pick<ServedPromotion, 'viewToken'> | undefined,
  type: 'view' | 'tap',
) {
  return reader.attempt(promotionEndpoints.recordEvent, { body: { viewToken: card?.viewToken, type } });
}
