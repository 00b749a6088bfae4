import { commentEndpoints } from '@social-commerce/domain/comments/endpoints';

import { addEndpoints, mutation, paged } from './resource';

export const commentsApi = addEndpoints({
  endpoints: (build) => ({
    postComments: paged(build, commentEndpoints.listForPost, ['comments', 'people']),
    reelComments: paged(build, commentEndpoints.listForReel, ['comments', 'people']),
    commentOnPost: mutation(build, commentEndpoints.addToPost, ['comments', 'posts']),
    commentOnReel: mutation(build, commentEndpoints.addToReel, ['comments', 'reels']),
    removeComment: mutation(build, commentEndpoints.remove, ['comments', 'posts', 'reels']),
  }),
});

export const { usePostCommentsInfiniteQuery, useReelCommentsInfiniteQuery, useRemoveCommentMutation } =
  commentsApi;
