import { peopleEndpoints as endpoints } from '@social-commerce/domain/people/endpoints';
import { BLOCK_TOPICS, FOLLOW_TOPICS } from '@social-commerce/domain/people/topics';

import { addEndpoints, mutation, paged, query } from './resource';

export const {
  usePeopleSearchInfiniteQuery,
  useSuggestedPeopleQuery,
  useProfileQuery,
  useFollowersInfiniteQuery,
  useFollowingInfiniteQuery,
  useWaitingFollowersInfiniteQuery,
  useBlockedPeopleInfiniteQuery,
  useFollowMutation,
  useUnfollowMutation,
  useApproveFollowerMutation,
  useRemoveFollowerMutation,
  useBlockMutation,
  useUnblockMutation,
} = addEndpoints({
  endpoints: (build) => ({
    peopleSearch: paged(build, endpoints.search, ['people']),
    suggestedPeople: query(build, endpoints.suggestions, ['people']),
    profile: query(build, endpoints.profile, ['people', 'stores']),
    followers: paged(build, endpoints.followers, ['people']),
    following: paged(build, endpoints.following, ['people']),
    waitingFollowers: paged(build, endpoints.requests, ['people']),
    blockedPeople: paged(build, endpoints.blocked, ['people']),
    follow: mutation(build, endpoints.follow, FOLLOW_TOPICS),
    unfollow: mutation(build, endpoints.unfollow, FOLLOW_TOPICS),
    approveFollower: mutation(build, endpoints.approveFollower, FOLLOW_TOPICS),
    removeFollower: mutation(build, endpoints.removeFollower, FOLLOW_TOPICS),
    block: mutation(build, endpoints.block, BLOCK_TOPICS),
    unblock: mutation(build, endpoints.unblock, BLOCK_TOPICS),
  }),
});
