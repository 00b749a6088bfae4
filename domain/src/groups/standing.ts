import type { Group, Membership } from './schemas';

export function isGroupMember({ membership }: Group): boolean {
  return membership?.state === 'active';
}

export function isGroupAdmin(group: Group): boolean {
  return isGroupMember(group) && group.membership?.role === 'admin';
}

/** Whether the viewer may see the group's posts and members. */
export function seesInside(group: Group): boolean {
  return group.privacy === 'public' || isGroupMember(group);
}

/** No admin can remove the one who made the group. */
export function isRemovable(group: Group, { userId, role }: Membership): boolean {
  return role !== 'admin' || userId !== group.ownerId;
}

/** The last admin can't leave, so with nobody to hand over to they close the group instead. */
export function isClosable(group: Group): boolean {
  return isGroupAdmin(group) && group.memberCount === 1;
}
