import type { Membership } from '@social-commerce/domain/groups/schemas';
import { isGroupAdmin } from '@social-commerce/domain/groups/standing';

import type { Viewer } from '../access/viewer';
import { displayNameOf } from '../people/queries';
import { conflict } from '../platform/http/failure';
import type { Tx } from '../platform/transaction';
import { presentMembership } from './queries';
import { Roster } from './roster';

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
