import type { Page, PageQuery } from '@social-commerce/domain/api/page';
import type { GroupMember, Invitee } from '@social-commerce/domain/groups/schemas';
import { seesInside } from '@social-commerce/domain/groups/standing';
import { sql } from 'kysely';

import { membershipVisible } from '../access/groups';
import type { Viewer } from '../access/viewer';
import { memberSummary } from '../accounts/queries';
import { searchPeople } from '../people/search';
import type { Db } from '../platform/database/tables';
import { forbidden } from '../platform/http/failure';
import { pageByTime } from '../platform/paging';
import { loadGroup, presentMembership, requireAdmin, type ByState } from './queries';

/** Withheld invitations are listed like any other, so an admin can't tell who is a teen. */
export async function listMembers(
  db: Db,
  viewer: Viewer,
  groupId: string,
  { state, ...page }: ByState,
): Promise<Page<GroupMember>> {
  const group = await loadGroup(db, viewer, groupId);
  if (state !== 'active') requireAdmin(group);
  if (!seesInside(group)) throw forbidden('members_only', 'Only members can see who is in this group.');
  const members = db
    .selectFrom('memberships')
    .selectAll('memberships')
    .select(memberSummary('memberships.user_id').as('member'))
    .where('memberships.group_id', '=', groupId)
    .where('memberships.state', '=', state)
    .where(membershipVisible(viewer));
  const order = { time: 'memberships.created_at', id: 'memberships.user_id', direction: 'asc' } as const;
  return pageByTime(members, order, page, (row) => ({ ...presentMembership(row), member: row.member }));
}

export async function searchInvitees(
  db: Db,
  viewer: Viewer,
  groupId: string,
  search: PageQuery & { q?: string },
): Promise<Page<Invitee>> {
  requireAdmin(await loadGroup(db, viewer, groupId));
  const { items, nextCursor } = await searchPeople(db, viewer, search);
  const places = await db
    .selectFrom('memberships')
    .select(['user_id', 'state'])
    .where('group_id', '=', groupId)
    .where(sql<boolean>`user_id = any (${items.map((person) => person.id)})`)
    .execute();
  const states = new Map(places.map((place) => [place.user_id, place.state]));
  return { items: items.map((person) => ({ ...person, state: states.get(person.id) ?? null })), nextCursor };
}
