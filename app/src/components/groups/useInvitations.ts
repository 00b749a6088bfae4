import type { Group } from '@social-commerce/domain/groups/schemas';

import { useOwnGroupsInfiniteQuery } from '@/api/groups';
import { itemsOf } from '@/components/lists/pages';

/** The first page of invitations. Answering them brings up the rest. */
export function useInvitations(): Group[] {
  return itemsOf(useOwnGroupsInfiniteQuery({ query: { state: 'invited' } }).currentData);
}

export function useInvitationCount(): number {
  return useInvitations().length;
}
