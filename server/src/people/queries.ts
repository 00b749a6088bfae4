import type { MemberSummary } from '@social-commerce/domain/accounts/schemas';
import type { Page, PageQuery } from '@social-commerce/domain/api/page';
import type { FollowState, Person, Profile } from '@social-commerce/domain/people/schemas';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';

import { approvesFollowers, follows, isActive, memberVisible, type MemberId } from '../access/members';
import type { Viewer } from '../access/viewer';
import { memberSummary } from '../accounts/queries';
import type { Db, Tables } from '../platform/database/tables';
import { forbidden, notFound } from '../platform/http/failure';
import { pageByTime } from '../platform/paging';

const USER = sql.ref('users.id');

function followState(follower: MemberId, followee: MemberId): RawBuilder<FollowState> {
  return sql`coalesce((
    select case when link.approved then 'following' else 'requested' end
    from follows as link where link.follower_id = ${follower} and link.followee_id = ${followee}
  ), 'none')`;
}

function countFollows(own: string, other: string): RawBuilder<number> {
  return sql`(
    select count(*)::int from follows as link
    where ${sql.ref(own)} = users.id and link.approved and ${isActive(sql.ref(other))}
  )`;
}

export function visiblePeople(db: Db, viewer: Viewer): SelectQueryBuilder<Tables, 'users', Person> {
  return db
    .selectFrom('users')
    .select([
      'users.id',
      'users.handle',
      'users.display_name as displayName',
      'users.avatar_url as avatarUrl',
      followState(viewer.id, USER).as('follow'),
    ])
    .where(memberVisible(viewer, 'users.id'));
}

/** Drops the columns that only served ordering. */
export function presentPerson({ id, handle, displayName, avatarUrl, follow }: Person): Person {
  return { id, handle, displayName, avatarUrl, follow };
}

export function loadPerson(db: Db, viewer: Viewer, id: string): Promise<Person> {
  return visiblePeople(db, viewer)
    .where('users.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('member'));
}

export async function loadProfile(db: Db, viewer: Viewer, id: string): Promise<Profile> {
  const profile = await visiblePeople(db, viewer)
    .leftJoin('stores', 'stores.owner_id', 'users.id')
    .select([
      'users.bio',
      'users.created_at as createdAt',
      'stores.id as storeId',
      followState(USER, viewer.id).as('followsViewer'),
      countFollows('link.followee_id', 'link.follower_id').as('followerCount'),
      countFollows('link.follower_id', 'link.followee_id').as('followingCount'),
      sql<boolean>`(
        users.id = ${viewer.id} or not ${approvesFollowers(viewer.adultsBornBy)} or ${follows(viewer.id, USER)}
      )`.as('followListsOpen'),
    ])
    .where('users.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('member'));
  return { ...profile, createdAt: profile.createdAt.toISOString() };
}

const FOLLOW_LISTS = {
  followers: { owner: 'follows.followee_id', listed: 'follows.follower_id', approved: true },
  following: { owner: 'follows.follower_id', listed: 'follows.followee_id', approved: true },
  requests: { owner: 'follows.followee_id', listed: 'follows.follower_id', approved: false },
} as const;

export async function listFollows(
  db: Db,
  viewer: Viewer,
  { ownerId, list }: { ownerId: string; list: keyof typeof FOLLOW_LISTS },
  page: PageQuery,
): Promise<Page<Person>> {
  if (ownerId !== viewer.id && !(await loadProfile(db, viewer, ownerId)).followListsOpen) {
    throw forbidden('followers_only', 'Only approved followers can see this list.');
  }
  const { owner, listed, approved } = FOLLOW_LISTS[list];
  const people = visiblePeople(db, viewer)
    .innerJoin('follows', listed, 'users.id')
    .where(owner, '=', ownerId)
    .where('follows.approved', '=', approved);
  return pageByTime(people, { time: 'follows.created_at', id: listed }, page, presentPerson);
}

export function listBlocked(db: Db, viewer: Viewer, page: PageQuery): Promise<Page<MemberSummary>> {
  const blocks = db
    .selectFrom('blocks')
    .select(memberSummary('blocks.blocked_id').as('member'))
    .where('blocks.blocker_id', '=', viewer.id)
    .where(isActive(sql.ref('blocks.blocked_id')));
  return pageByTime(
    blocks,
    { time: 'blocks.created_at', id: 'blocks.blocked_id' },
    page,
    (row) => row.member,
  );
}

/** How a notification names a member. */
export async function displayNameOf(db: Db, userId: string): Promise<string> {
  const user = await db
    .selectFrom('users')
    .select('display_name')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return user.display_name;
}
