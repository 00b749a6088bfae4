import type { AnswerOf, InputOf } from '@social-commerce/domain/api/endpoint';
import type { groupEndpoints } from '@social-commerce/domain/groups/endpoints';
import type { Membership } from '@social-commerce/domain/groups/schemas';
import { isClosable, isRemovable } from '@social-commerce/domain/groups/standing';
import { sql } from 'kysely';

import { reaches } from '../access/contact';
import type { Viewer } from '../access/viewer';
import { lockPair } from '../people/lock-pair';
import { displayNameOf, loadPerson, visiblePeople } from '../people/queries';
import { createOnce } from '../platform/create-once';
import { conflict, forbidden, notFound } from '../platform/http/failure';
import type { Tx } from '../platform/transaction';
import { presentMembership, requireAdmin, type MembershipRow } from './queries';
import { Roster } from './roster';

interface Target {
  id: string;
  userId: string;
}

async function lockAsAdmin(tx: Tx, viewer: Viewer, groupId: string): Promise<Roster> {
  const roster = await Roster.lock(tx, viewer, groupId);
  requireAdmin(roster.group);
  return roster;
}

async function admit(roster: Roster, userId: string): Promise<MembershipRow> {
  const row = await roster.place(userId, { state: 'active' });
  await roster.tell([userId], 'Request approved', `You're now a member of ${roster.group.name}.`);
  return row;
}

async function sendInvitation(tx: Tx, viewer: Viewer, roster: Roster, userId: string): Promise<void> {
  await lockPair(tx, viewer.id, userId);
  const { reached } = await visiblePeople(tx.db, viewer)
    .select(reaches(viewer.id, sql.ref('users.id'), viewer.adultsBornBy).as('reached'))
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow(() => notFound('member'));
  const existing = await roster.find(userId);
  if (existing?.state === 'active') throw conflict('already_member', "They're already in this group.");
  if (existing?.state === 'requested') return void (await admit(roster, userId));

  // A repeat renews the invitation whether or not it was withheld, so the two look alike to admins.
  const delivered = existing?.withheld === false;
  await roster.place(userId, {
    state: 'invited',
    invited_by: delivered ? existing.invited_by : viewer.id,
    withheld: !delivered && !reached,
  });
  if (reached && !delivered) {
    const inviter = await displayNameOf(tx.db, viewer.id);
    await roster.tell([userId], 'Group invitation', `${inviter} invites you to ${roster.group.name}.`);
  }
}

/** Inviting someone who has asked to join admits them. */
export async function inviteMember(
  tx: Tx,
  viewer: Viewer,
  groupId: string,
  { userId, clientId }: InputOf<typeof groupEndpoints.invite>['body'],
): Promise<AnswerOf<typeof groupEndpoints.invite>> {
  const roster = await lockAsAdmin(tx, viewer, groupId);
  const request = { userId: viewer.id, route: `groups/${groupId}/invites`, clientId };
  await createOnce(tx, request, () => sendInvitation(tx, viewer, roster, userId));
  return { groupId, userId, state: (await roster.find(userId))?.state ?? 'invited' };
}

export async function approveRequest(tx: Tx, viewer: Viewer, { id, userId }: Target): Promise<Membership> {
  const roster = await lockAsAdmin(tx, viewer, id);
  await loadPerson(tx.db, viewer, userId);
  const row = await roster.find(userId);
  if (!row || row.state === 'invited') throw conflict('no_request', "They aren't asking to join.");
  return presentMembership(row.state === 'active' ? row : await admit(roster, userId));
}

export async function promoteMember(tx: Tx, viewer: Viewer, { id, userId }: Target): Promise<Membership> {
  const roster = await lockAsAdmin(tx, viewer, id);
  await loadPerson(tx.db, viewer, userId);
  const row = await roster.find(userId);
  if (row?.state !== 'active') throw conflict('not_member', 'Only a member of the group can be an admin.');
  if (row.role === 'admin') return presentMembership(row);
  await roster.tell(
    [userId],
    "You're an admin",
    `You can now invite and approve members of ${roster.group.name}.`,
  );
  return presentMembership(await roster.makeAdmin(row));
}

export async function removeMember(tx: Tx, viewer: Viewer, { id, userId }: Target): Promise<void> {
  const roster = await lockAsAdmin(tx, viewer, id);
  if (userId === viewer.id) throw conflict('own_membership', 'To go, leave the group instead.');
  const row = await roster.find(userId);
  if (!row) return;
  if (!isRemovable(roster.group, presentMembership(row))) {
    throw forbidden('group_owner', "The admin who made the group can't be removed.");
  }
  await roster.drop(row);
  if (row.state === 'active') {
    await tx.db.insertInto('group_removals').values({ group_id: id, user_id: userId }).execute();
  }
}

export async function closeGroup(tx: Tx, viewer: Viewer, id: string): Promise<void> {
  const roster = await lockAsAdmin(tx, viewer, id);
  if (!isClosable(roster.group))
    throw conflict('has_members', 'Others are in this group. Make one of them an admin, and leave instead.');
  await roster.dissolve();
}
