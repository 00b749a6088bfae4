import { groupEndpoints } from '@social-commerce/domain/groups/endpoints';
import { peopleEndpoints } from '@social-commerce/domain/people/endpoints';

import type { TestServer } from './harness';
import type { Member } from './member';

/** The input of a route about one member or group. */
export function about({ id }: { id: string }) {
  return { params: { id }, query: {} };
}

export function idsOf({ items }: { items: { id: string }[] }) {
  return items.map((item) => item.id);
}

/** Follows, and has the follow approved where that is needed. */
export async function follow(follower: Member, followee: Member) {
  await follower.call(peopleEndpoints.follow, about(followee));
  await followee.attempt(peopleEndpoints.approveFollower, about(follower));
}

export function startGroup(admin: Member, changes: object = {}) {
  const body = { name: 'Beach clean-up', topic: 'community', privacy: 'private', ...changes } as const;
  return admin.call(groupEndpoints.create, { body });
}

export async function noticeTitles(server: TestServer, member: Member) {
  const rows = await server.db
    .selectFrom('notifications')
    .select('title')
    .where('user_id', '=', member.id)
    .orderBy('id')
    .execute();
  return rows.map((row) => row.title);
}
