import type { InputOf } from '@social-commerce/domain/api/endpoint';
import type { groupEndpoints } from '@social-commerce/domain/groups/endpoints';
import type { Group, Membership } from '@social-commerce/domain/groups/schemas';
import { isGroupAdmin } from '@social-commerce/domain/groups/standing';

import type { Viewer } from '../access/viewer';
import { requireOwnUploads } from '../media/uploads';
import { displayNameOf } from '../people/queries';
import { createOnce } from '../platform/create-once';
import { conflict } from '../platform/http/failure';
import type { Tx } from '../platform/transaction';
import { loadGroup, presentMembership } from './queries';
import { Roster } from './roster';

export async function createGroup(
  tx: Tx,
  viewer: Viewer,
  { clientId, coverUrl, ...details }: InputOf<typeof groupEndpoints.create>['body'],
): Promise<Group> {
  const groupId = await createOnce(tx, { userId: viewer.id, route: 'groups', clientId }, async (id) => {
    await requireOwnUploads(tx.db, {
      ownerId: viewer.id,
      kind: 'image',
      field: 'coverUrl',
      urls: [coverUrl],
    });
    await tx.db
      .insertInto('groups')
      .values({ id, ...details, cover_url: coverUrl, owner_id: viewer.id, created_at: tx.now })
      .execute();
    await tx.db
      .insertInto('memberships')
      .values({ group_id: id, user_id: viewer.id, role: 'admin', state: 'active', created_at: tx.now })
      .execute();
    tx.emit({ type: 'data.changed', userId: viewer.id, topics: ['groups'] });
  });
  return loadGroup(tx.db, viewer, groupId);
}

export async function joinGroup(tx: Tx, viewer: Viewer, groupId: string): Promise<Membership> {
  const roster = await Roster.lock(tx, viewer, groupId);
  const existing = await roster.find(viewer.id);
  if (existing && existing.state !== 'invited') return presentMembership(existing);

  const { name, membership, needsApproval } = roster.group;
  const state = needsApproval && membership?.state !== 'invited' ? 'requested' : 'active';
  const row = await roster.place(viewer.id, { state });
  if (state === 'requested') {
    const asker = await displayNameOf(tx.db, viewer.id);
    await roster.tell(await roster.adminIds(), 'Request to join', `${asker} asks to join ${name}.`);
  }
  return presentMembership(row);
}

export async function leaveGroup(tx: Tx, viewer: Viewer, groupId: string): Promise<void> {
  const roster = await Roster.lock(tx, viewer, groupId);
  const row = await roster.find(viewer.id);
  if (!row || row.withheld) return;
  if (isGroupAdmin(roster.group) && (await roster.adminIds()).length === 1) {
    throw conflict('last_admin', "You're the only admin. Make another member an admin before you leave.");
  }
  await roster.drop(row);
}
