import { postEndpoints } from '@social-commerce/domain/posts/endpoints';

import { addEndpoints, mutation, paged, query } from './resource';

// Follows, blocks and memberships decide which posts a member sees, and who may comment.
const TOPICS = ['posts', 'people', 'groups'] as const;

export const postsApi = addEndpoints({
  endpoints: (build) => ({
    homeFeed: paged(build, postEndpoints.feed, [...TOPICS]),
    memberPosts: paged(build, postEndpoints.byMember, [...TOPICS]),
    groupPosts: paged(build, postEndpoints.inGroup, [...TOPICS]),
    post: query(build, postEndpoints.get, [...TOPICS]),
    removePost: mutation(build, postEndpoints.remove, ['posts']),
  }),
});

export const {
  useHomeFeedInfiniteQuery,
  useMemberPostsInfiniteQuery,
  useGroupPostsInfiniteQuery,
  usePostQuery,
  useRemovePostMutation,
} = postsApi;
