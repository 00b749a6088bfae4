import { groupEndpoints as endpoints } from '@social-commerce/domain/groups/endpoints';
import { MEMBERSHIP_TOPICS } from '@social-commerce/domain/people/topics';

import { addEndpoints, mutation, paged, query } from './resource';

export const {
  useOwnGroupsInfiniteQuery,
  useGroupSearchInfiniteQuery,
  useGroupQuery,
  useGroupMembersInfiniteQuery,
  useGroupInviteesInfiniteQuery,
  useCreateGroupMutation,
  useJoinGroupMutation,
  useLeaveGroupMutation,
  useCloseGroupMutation,
  useInviteToGroupMutation,
  useApproveGroupMemberMutation,
  usePromoteGroupMemberMutation,
  useRemoveGroupMemberMutation,
} = addEndpoints({
  endpoints: (build) => ({
    ownGroups: paged(build, endpoints.mine, ['groups']),
    groupSearch: paged(build, endpoints.search, ['groups']),
    group: query(build, endpoints.get, ['groups']),
    groupMembers: paged(build, endpoints.members, ['groups']),
    groupInvitees: paged(build, endpoints.invitees, ['groups', 'people']),
    createGroup: mutation(build, endpoints.create, ['groups']),
    joinGroup: mutation(build, endpoints.join, MEMBERSHIP_TOPICS),
    leaveGroup: mutation(build, endpoints.leave, MEMBERSHIP_TOPICS),
    closeGroup: mutation(build, endpoints.close, MEMBERSHIP_TOPICS),
    inviteToGroup: mutation(build, endpoints.invite, ['groups']),
    approveGroupMember: mutation(build, endpoints.approve, ['groups']),
    promoteGroupMember: mutation(build, endpoints.promote, ['groups']),
    removeGroupMember: mutation(build, endpoints.remove, ['groups']),
  }),
});
