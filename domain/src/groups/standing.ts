import type { Group } from './schemas';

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
