import { promotionEndpoints as endpoints } from '@social-commerce/domain/promotions/endpoints';

import { SECOND } from '../platform/clock';
import type { Context } from '../platform/context';
import type { Feature } from '../platform/feature';
import { route, type Route } from '../platform/http/route';
import { transact } from '../platform/transaction';
import { billsAsCsv, listBills } from './billing';
import { listOwnPromotions, listQueue, loadPromotion } from './queries';
import { hideAd, recordEvent, unhideAd } from './reader-actions';
import { loadResults } from './results';
import { reviewPromotion } from './review';
import { settlePromotions } from './settle';
import { quote, stopOwn, submit } from './submit';

const SUBMISSIONS_A_MINUTE = 30;
const MODERATORS = { audience: 'moderator' } as const;

function advertiserRoutes(context: Context): Route[] {
  const { settings } = context;
  return [
    route(endpoints.quote, ({ viewer, query }) =>
      transact(context, (tx) => quote(tx, settings, viewer, query)),
    ),
    route(
      endpoints.create,
      async ({ viewer, body }) =>
        loadPromotion(context, viewer, await transact(context, (tx) => submit(tx, settings, viewer, body))),
      { perMinute: SUBMISSIONS_A_MINUTE },
    ),
    route(endpoints.mine, ({ viewer, query }) => listOwnPromotions(context, viewer, query)),
    route(endpoints.get, ({ viewer, params }) => loadPromotion(context, viewer, params.id)),
    route(endpoints.results, ({ viewer, params }) => loadResults(context, viewer, params.id)),
    route(endpoints.stop, async ({ viewer, params }) => {
      await transact(context, (tx) => stopOwn(tx, viewer, params.id));
      return loadPromotion(context, viewer, params.id);
    }),
  ];
}

function deskRoutes(context: Context): Route[] {
  return [
    route(endpoints.queue, ({ viewer, query }) => listQueue(context, viewer, query), MODERATORS),
    route(
      endpoints.review,
      async ({ viewer, params, body }) => {
        await transact(context, (tx) => reviewPromotion(tx, viewer, params.id, body));
        return loadPromotion(context, viewer, params.id, { asModerator: true });
      },
      MODERATORS,
    ),
    route(endpoints.billing, ({ viewer, query }) => listBills(context, viewer, query), MODERATORS),
    route(
      endpoints.billingCsv,
      async ({ viewer, reply }) => {
        const csv = await billsAsCsv(context, viewer);
        reply
          .type('text/csv; charset=utf-8')
          .header('content-disposition', 'attachment; filename="billing.csv"');
        return csv;
      },
      MODERATORS,
    ),
  ];
}

export function promotionsFeature(context: Context): Feature {
  /** These routes show a promotion's status, so they don't wait for the job to bring it up to date. */
  const settledFirst = (plain: Route): Route => ({
    ...plain,
    handle: (call) => settlePromotions(context).then(() => plain.handle(call)),
  });
  return {
    routes: [
      ...[...advertiserRoutes(context), ...deskRoutes(context)].map(settledFirst),
      route(endpoints.hide, ({ viewer, params }) => hideAd(context, viewer, params.id)),
      route(endpoints.unhide, ({ viewer, params }) => unhideAd(context, viewer, params.id)),
      route(endpoints.recordEvent, ({ viewer, body }) => recordEvent(context, viewer, body)),
    ],
    jobs: [{ name: 'settle-promotions', everyMs: SECOND, run: () => settlePromotions(context) }],
  };
}
