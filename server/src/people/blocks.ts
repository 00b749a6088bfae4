import { BLOCK_TOPICS } from '@social-commerce/domain/people/topics';

import type { Viewer } from '../access/viewer';
import { cancelPlacedBetween } from '../orders/cancel';
import { invalid, notFound } from '../platform/http/failure';
import type { Tx } from '../platform/transaction';
import { lockPair } from './lock-pair';

function announce(tx: Tx, pair: string[]): void {
  for (const userId of pair) {
    tx.emit({ type: 'access.changed', userId });
    tx.emit({ type: 'data.changed', userId, topics: BLOCK_TOPICS });
  }
}

/** Works on someone who blocked the viewer first, so lifting that block doesn't hand them a way back in. */
export async function block(tx: Tx, viewer: Viewer, blockedId: string): Promise<void> {
  if (blockedId === viewer.id) throw invalid('id', "You can't block yourself.");
  await lockPair(tx, viewer.id, blockedId);
  await tx.db
    .selectFrom('users')
    .select('id')
    .where('id', '=', blockedId)
    .executeTakeFirstOrThrow(() => notFound('member'));
  const added = await tx.db
    .insertInto('blocks')
    .values({ blocker_id: viewer.id, blocked_id: blockedId, created_at: tx.now })
    .onConflict((clash) => clash.doNothing())
    .returning('blocked_id')
    .executeTakeFirst();
  if (!added) return;

  const pair = [viewer.id, blockedId];
  await tx.db
    .deleteFrom('follows')
    .where('follower_id', 'in', pair)
    .where('followee_id', 'in', pair)
    .execute();
  await tx.db
    .deleteFrom('memberships')
    .where('state', '=', 'invited')
    .where('user_id', 'in', pair)
    .where('invited_by', 'in', pair)
    .execute();
  await cancelPlacedBetween(tx, viewer.id, blockedId);
  announce(tx, pair);
}

export async function unblock(tx: Tx, viewer: Viewer, blockedId: string): Promise<void> {
  const lifted = await tx.db
    .deleteFrom('blocks')
    .where('blocker_id', '=', viewer.id)
    .where('blocked_id', '=', blockedId)
    .returning('blocked_id')
    .executeTakeFirst();
  if (lifted) announce(tx, [viewer.id, blockedId]);
}
