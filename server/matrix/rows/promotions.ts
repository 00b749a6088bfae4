import {
  ADULTS,
  at,
  MEMBERS,
  members,
  MODERATORS,
  NOBODY_SEES,
  OK,
  OWNER_SEES,
  row,
  UNBLOCKED,
} from '../row';
import type { Belongings, World } from '../world';

const TARGETS = [
  ["the owner's listing", members(403, { owner: OK, blocked: 404 }), 'listing', (w: World) => w.sale],
  ["the teen's listing", members(403, { teen: OK }), 'listing', (w: World) => w.teensSale],
  ['their own store', members(OK, { teen: 403 }), 'store', (_: World, own: Belongings) => own.store],
] as const;

export const PROMOTION_ROWS = [
  ...TARGETS.flatMap(([about, verdicts, targetType, target]) => [
    row('GET /promotion-quote', about, verdicts, (w, own) => ({
      query: { targetType, targetId: target(w, own).id },
    })),
    row('POST /promotions', about, verdicts, (w, own) => ({
      body: { targetType, targetId: target(w, own).id, tier: 'small', days: 2 },
    })),
  ]),
  row('GET /promotions', 'their own', MEMBERS),
  row('GET /promotions/:id', "the owner's", OWNER_SEES, (w) => at(w.promotion)),
  row('GET /promotions/:id/results', "the owner's", OWNER_SEES, (w) => at(w.promotion)),
  row('POST /promotions/:id/stop', "the owner's", OWNER_SEES, (w) => at(w.promotion)),
  row('PUT /promotions/:id/hide', 'an ad that suits teens', UNBLOCKED, (w) => at(w.promotion)),
  row('PUT /promotions/:id/hide', 'an ad for alcohol', ADULTS, (w) => at(w.alcoholPromotion)),
  row('PUT /promotions/:id/hide', 'an ad for adults', members(OK, { teen: 404 }), (w) =>
    at(w.adultsPromotion),
  ),
  row('PUT /promotions/:id/hide', 'one not yet approved', { ...NOBODY_SEES, owner: OK }, (w) =>
    at(w.pendingPromotion),
  ),
  row('DELETE /promotions/:id/hide', 'their own hiding', MEMBERS, (w) => at(w.promotion)),
  row('POST /promotion-events', 'a card served to the owner', members(422, { owner: OK }), (w) => ({
    body: { viewToken: w.viewToken, type: 'view' },
  })),
  row('GET /moderation/promotions', 'the queue', MODERATORS),
  row('POST /moderation/promotions/:id/review', 'approving', MODERATORS, (w) =>
    at(w.pendingPromotion, { decision: 'approve' }),
  ),
  row('GET /moderation/billing', 'the list', MODERATORS),
  row('GET /moderation/billing.csv', 'the file', MODERATORS),
];
