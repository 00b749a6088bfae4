import { promotionEndpoints } from '@social-commerce/domain/promotions/endpoints';

import { addEndpoints, mutation, paged, query } from './resource';

export const {
  usePromotionQuoteQuery,
  useOwnPromotionsInfiniteQuery,
  usePromotionQuery,
  usePromotionResultsQuery,
  useCreatePromotionMutation,
  useStopPromotionMutation,
  usePromotionQueueInfiniteQuery,
  useReviewPromotionMutation,
  usePromotionBillsInfiniteQuery,
} = addEndpoints({
  endpoints: (build) => ({
    promotionQuote: query(build, promotionEndpoints.quote, ['promotions', 'listings']),
    ownPromotions: paged(build, promotionEndpoints.mine, ['promotions']),
    promotion: query(build, promotionEndpoints.get, ['promotions']),
    promotionResults: query(build, promotionEndpoints.results, ['promotions']),
    createPromotion: mutation(build, promotionEndpoints.create, ['promotions']),
    stopPromotion: mutation(build, promotionEndpoints.stop, ['promotions']),
    promotionQueue: paged(build, promotionEndpoints.queue, ['moderation']),
    reviewPromotion: mutation(build, promotionEndpoints.review, ['moderation']),
    promotionBills: paged(build, promotionEndpoints.billing, ['moderation']),
  }),
});
