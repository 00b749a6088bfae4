import type { InputOf } from '@social-commerce/domain/api/endpoint';
import type { promotionEndpoints } from '@social-commerce/domain/promotions/endpoints';

import { promotionVisible } from '../access/promotions';
import type { Viewer } from '../access/viewer';
import { after, DAY } from '../platform/clock';
import type { Context } from '../platform/context';
import { PREPARED } from '../platform/database/prepared';
import { conflict, invalid, notFound } from '../platform/http/failure';
import { readerKey, readViewToken } from './view-token';

/** A phone that was offline may report a view this long after the promotion stopped. */
const LATE_EVENTS = DAY;

export async function recordEvent(
  { db, secret, clock, localTime }: Context,
  viewer: Viewer,
  { viewToken, type }: InputOf<typeof promotionEndpoints.recordEvent>['body'],
): Promise<void> {
  const serving = readViewToken(secret, viewer.id, viewToken);
  if (!serving) throw invalid('viewToken', 'This is not the token of an ad that you were shown.');
  const { promotionId, servingId } = serving;
  const { owner_id: ownerId, ends_at: endsAt } = await db
    .selectFrom('promotions')
    .select(['owner_id', 'ends_at'])
    .where('id', '=', promotionId)
    .modifyEnd(PREPARED)
    .executeTakeFirstOrThrow(() => notFound('ad'));
  if (ownerId === viewer.id) return;
  const now = clock();
  if (endsAt && after(endsAt, LATE_EVENTS) < now) throw conflict('promotion_over', 'This ad has ended.');
  await db
    .insertInto('promotion_events')
    .values({
      serving_id: servingId,
      type,
      promotion_id: promotionId,
      viewer_id: viewer.id,
      reader: readerKey(secret, viewer.id, promotionId),
      day: localTime(now).date,
      created_at: now,
    })
    .onConflict((repeat) => repeat.doNothing())
    .modifyEnd(PREPARED)
    .execute();
}

export async function hideAd({ db, clock }: Context, viewer: Viewer, id: string): Promise<void> {
  await db
    .selectFrom('promotions')
    .select('id')
    .where('id', '=', id)
    .where(promotionVisible(viewer))
    .executeTakeFirstOrThrow(() => notFound('ad'));
  await db
    .insertInto('hidden_promotions')
    .values({ user_id: viewer.id, promotion_id: id, created_at: clock() })
    .onConflict((repeat) => repeat.doNothing())
    .execute();
}

export async function unhideAd({ db }: Context, viewer: Viewer, id: string): Promise<void> {
  await db
    .deleteFrom('hidden_promotions')
    .where('user_id', '=', viewer.id)
    .where('promotion_id', '=', id)
    .execute();
}
