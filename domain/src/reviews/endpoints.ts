import { z } from 'zod';

import type { Endpoint } from '../api/endpoint';
import { clientIdSchema, idParams, plainText } from '../api/fields';
import { pageOf, pageQuerySchema } from '../api/page';
import { MAX_REVIEW_LENGTH, orderReviewsSchema, reviewSchema } from './schemas';

const STARS_PROBLEM = 'Choose 1 to 5 stars.';

export const reviewEndpoints = {
  write: {
    method: 'POST',
    path: '/orders/:id/reviews',
    summary: 'Review the other side of a completed order',
    params: idParams,
    body: z.object({
      stars: z.int(STARS_PROBLEM).min(1, STARS_PROBLEM).max(5, STARS_PROBLEM),
      text: plainText(MAX_REVIEW_LENGTH).default(''),
      clientId: clientIdSchema,
    }),
    response: reviewSchema,
    status: 201,
  },
  ofOrder: {
    method: 'GET',
    path: '/orders/:id/reviews',
    summary: "An order's reviews, and each side's record",
    params: idParams,
    response: orderReviewsSchema,
  },
  ofSeller: {
    method: 'GET',
    path: '/users/:id/reviews',
    summary: 'What buyers wrote about a seller, newest first',
    params: idParams,
    query: pageQuerySchema,
    response: pageOf(reviewSchema),
  },
} as const satisfies Record<string, Endpoint>;
