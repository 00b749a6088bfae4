import { reelEndpoints } from '@social-commerce/domain/reels/endpoints';

import { addEndpoints, mutation, paged, query } from './resource';

export const reelsApi = addEndpoints({
  endpoints: (build) => ({
    reels: paged(build, reelEndpoints.browse, ['reels', 'people']),
    memberReels: paged(build, reelEndpoints.byMember, ['reels', 'people']),
    reel: query(build, reelEndpoints.get, ['reels', 'people']),
    publishReel: mutation(build, reelEndpoints.create, ['reels']),
    removeReel: mutation(build, reelEndpoints.remove, ['reels']),
  }),
});

export const {
  useReelsInfiniteQuery,
  useMemberReelsInfiniteQuery,
  useReelQuery,
  usePublishReelMutation,
  useRemoveReelMutation,
} = reelsApi;
