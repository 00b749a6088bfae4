import type { MemberSummary } from '@social-commerce/domain/accounts/schemas';
import type { Page, PageQuery } from '@social-commerce/domain/api/page';
import type { Group, GroupTopic, Membership, MembershipState } from '@social-commerce/domain/groups/schemas';
import { isGroupAdmin } from '@social-commerce/domain/groups/standing';
import { sql, type RawBuilder, type Selectable, type SelectQueryBuilder } from 'kysely';

import { adminOfGroup, groupVisible } from '../access/groups';
import { isActive, memberVisible } from '../access/members';
import type { Viewer } from '../access/viewer';
import { memberSummary } from '../accounts/queries';
import { containsWords, wordsOf } from '../people/name-match';
import type { Db, Tables } from '../platform/database/tables';
import { forbidden, notFound } from '../platform/http/failure';
import { pageByTime } from '../platform/paging';

export type MembershipRow = Selectable<Tables['memberships']>;

type GroupRow = Selectable<Tables['groups']> & {
  membership: Group['membership'];
  member_count: number;
  request_count: number;
  was_removed: boolean;
};

function ownMembership(viewer: Viewer): RawBuilder<Group['membership']> {
  return sql`(
    select json_build_object(
      'role', own.role, 'state', own.state,
      'invitedBy', case when ${memberVisible(viewer, 'own.invited_by')}
        then ${memberSummary<MemberSummary | null>('own.invited_by')} end
    )
    from memberships as own where own.group_id = groups.id and own.user_id = ${viewer.id} and not own.withheld
  )`;
}

function visibleGroups(db: Db, viewer: Viewer): SelectQueryBuilder<Tables, 'groups', GroupRow> {
  return db
    .selectFrom('groups')
    .selectAll('groups')
    .select([
      ownMembership(viewer).as('membership'),
      sql<number>`(
        select count(*)::int from memberships as seat
        where seat.group_id = groups.id and seat.state = 'active' and ${isActive(sql.ref('seat.user_id'))}
      )`.as('member_count'),
      sql<number>`(
        select count(*)::int from memberships as seat
        where seat.group_id = groups.id and seat.state = 'requested'
          and ${adminOfGroup(viewer.id, 'groups.id')} and ${memberVisible(viewer, 'seat.user_id')}
      )`.as('request_count'),
      sql<boolean>`exists (
        select from group_removals as removal where removal.group_id = groups.id and removal.user_id = ${viewer.id}
      )`.as('was_removed'),
    ])
    .where(groupVisible(viewer));
}

function presentGroup(row: GroupRow): Group {
  return {
    id: row.id,
    name: row.name,
    topic: row.topic,
    description: row.description,
    coverUrl: row.cover_url,
    privacy: row.privacy,
    ownerId: row.owner_id,
    memberCount: row.member_count,
    hidden: row.hidden,
    membership: row.membership,
    needsApproval: row.privacy === 'private' || row.was_removed,
    requestCount: row.request_count,
    createdAt: row.created_at.toISOString(),
  };
}

export function presentMembership(row: MembershipRow): Membership {
  return {
    groupId: row.group_id,
    userId: row.user_id,
    role: row.role,
    state: row.state,
    createdAt: row.created_at.toISOString(),
  };
}

export async function loadGroup(db: Db, viewer: Viewer, id: string): Promise<Group> {
  return presentGroup(
    await visibleGroups(db, viewer)
      .where('groups.id', '=', id)
      .executeTakeFirstOrThrow(() => notFound('group')),
  );
}

export function requireAdmin(group: Group): void {
  if (!isGroupAdmin(group)) throw forbidden('not_admin', "Only the group's admins can do this.");
}

export function searchGroups(
  db: Db,
  viewer: Viewer,
  { q, topic, ...page }: PageQuery & { q?: string; topic?: GroupTopic },
): Promise<Page<Group>> {
  let matches = visibleGroups(db, viewer).where(
    containsWords(sql`groups.folded_name || ' ' || groups.topic`, wordsOf(q)),
  );
  if (topic) matches = matches.where('groups.topic', '=', topic);
  return pageByTime(matches, { time: 'groups.created_at', id: 'groups.id' }, page, presentGroup);
}

export type ByState = PageQuery & { state: MembershipState };

export function listOwnGroups(db: Db, viewer: Viewer, { state, ...page }: ByState): Promise<Page<Group>> {
  const own = visibleGroups(db, viewer)
    .innerJoin('memberships', 'memberships.group_id', 'groups.id')
    .where('memberships.user_id', '=', viewer.id)
    .where('memberships.state', '=', state)
    .where('memberships.withheld', '=', false);
  return pageByTime(own, { time: 'memberships.created_at', id: 'groups.id' }, page, presentGroup);
}
