import { FOLLOW_TOPICS } from '@social-commerce/domain/people/topics';

import { approvesFollowers } from '../access/members';
import type { Viewer } from '../access/viewer';
import { notify } from '../notifications/notify';
import { conflict, invalid, notFound } from '../platform/http/failure';
import type { Tx } from '../platform/transaction';
import { lockPair } from './lock-pair';
import { displayNameOf, loadPerson, visiblePeople } from './queries';

function announce(tx: Tx, ...members: string[]): void {
  for (const userId of members) tx.emit({ type: 'data.changed', userId, topics: FOLLOW_TOPICS });
}

export async function follow(tx: Tx, viewer: Viewer, followeeId: string): Promise<void> {
  if (followeeId === viewer.id) throw invalid('id', "You can't follow yourself.");
  await lockPair(tx, viewer.id, followeeId);
  const followee = await visiblePeople(tx.db, viewer)
    .select(approvesFollowers(viewer.adultsBornBy).as('approves'))
    .where('users.id', '=', followeeId)
    .executeTakeFirstOrThrow(() => notFound('member'));
  if (followee.follow === 'following' || (followee.follow === 'requested' && followee.approves)) return;

  const link = { approved: !followee.approves, created_at: tx.now };
  await tx.db
    .insertInto('follows')
    .values({ follower_id: viewer.id, followee_id: followeeId, ...link })
    .onConflict((clash) => clash.columns(['follower_id', 'followee_id']).doUpdateSet(link))
    .execute();
  const name = await displayNameOf(tx.db, viewer.id);
  await notify(tx, [
    {
      userId: followeeId,
      kind: 'follow',
      title: link.approved ? 'New follower' : 'Follow request',
      body: link.approved ? `${name} now follows you.` : `${name} asks to follow you.`,
      target: { type: link.approved ? 'user' : 'followRequests', id: viewer.id },
      actorId: viewer.id,
      collapseKey: `follow:${viewer.id}`,
    },
  ]);
  announce(tx, viewer.id, followeeId);
}

export async function approveFollower(tx: Tx, viewer: Viewer, followerId: string): Promise<void> {
  await lockPair(tx, viewer.id, followerId);
  await loadPerson(tx.db, viewer, followerId);
  const { approved } = await tx.db
    .selectFrom('follows')
    .select('approved')
    .where('follower_id', '=', followerId)
    .where('followee_id', '=', viewer.id)
    .executeTakeFirstOrThrow(() => conflict('no_request', "They aren't asking to follow you."));
  if (approved) return;

  await tx.db
    .updateTable('follows')
    .set({ approved: true, created_at: tx.now })
    .where('follower_id', '=', followerId)
    .where('followee_id', '=', viewer.id)
    .execute();
  await notify(tx, [
    {
      userId: followerId,
      kind: 'follow',
      title: 'Request approved',
      body: `You now follow ${await displayNameOf(tx.db, viewer.id)}.`,
      target: { type: 'user', id: viewer.id },
      actorId: viewer.id,
      collapseKey: `follow-approved:${viewer.id}`,
    },
  ]);
  announce(tx, viewer.id, followerId);
}

/** Ends a follow or a request, from either side. Nobody is notified. */
export async function endFollow(tx: Tx, followerId: string, followeeId: string): Promise<void> {
  await lockPair(tx, followerId, followeeId);
  const ended = await tx.db
    .deleteFrom('follows')
    .where('follower_id', '=', followerId)
    .where('followee_id', '=', followeeId)
    .returning('approved')
    .executeTakeFirst();
  if (ended) announce(tx, followerId, followeeId);
}
