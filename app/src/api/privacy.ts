import { deletionEndpoints } from '@social-commerce/domain/deletion/endpoints';
import { privacyEndpoints } from '@social-commerce/domain/privacy/endpoints';

import { addEndpoints, mutation, paged, query } from './resource';

const privacyApi = addEndpoints({
  endpoints: (build) => ({
    deletionObstacles: query(build, deletionEndpoints.obstacles, ['orders', 'auctions', 'listings']),
    pendingDeletions: paged(build, deletionEndpoints.pending, ['moderation']),
    purgeAccount: mutation(build, deletionEndpoints.purge, ['moderation']),
    safetyContact: query(build, privacyEndpoints.safetyContact, []),
  }),
});

export const {
  useDeletionObstaclesQuery,
  usePendingDeletionsInfiniteQuery,
  usePurgeAccountMutation,
  useSafetyContactQuery,
} = privacyApi;
