import { reviewEndpoints as endpoints } from '@social-commerce/domain/reviews/endpoints';

import { MINUTE } from '../platform/clock';
import type { Context } from '../platform/context';
import type { Feature } from '../platform/feature';
import { route } from '../platform/http/route';
import { transact } from '../platform/transaction';
import { loadReview, reviewsOfOrder, reviewsOfSeller } from './queries';
import { showReviews, writeReview } from './write';

export function reviewsFeature(context: Context): Feature {
  return {
    routes: [
      route(endpoints.write, async ({ viewer, params, body }) => {
        const id = await transact(context, (tx) => writeReview(tx, viewer, params.id, body));
        return loadReview(context.db, viewer, id);
      }),
      route(endpoints.ofOrder, ({ viewer, params }) => reviewsOfOrder(context.db, viewer, params.id)),
      route(endpoints.ofSeller, ({ viewer, params, query }) =>
        reviewsOfSeller(context.db, viewer, params.id, query),
      ),
    ],
    jobs: [{ name: 'show reviews', everyMs: MINUTE, run: () => transact(context, (tx) => showReviews(tx)) }],
  };
}
