import { reviewEndpoints } from '@social-commerce/domain/reviews/endpoints';

import { addEndpoints, mutation, paged, query } from './resource';

export const { useOrderReviewsQuery, useSellerReviewsInfiniteQuery, useWriteReviewMutation } = addEndpoints({
  endpoints: (build) => ({
    orderReviews: query(build, reviewEndpoints.ofOrder, ['orders']),
    sellerReviews: paged(build, reviewEndpoints.ofSeller, ['stores']),
    writeReview: mutation(build, reviewEndpoints.write, ['orders', 'stores']),
  }),
});
