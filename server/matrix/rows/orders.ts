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

const BUYERS = { ...UNBLOCKED, owner: 403 };
const ADULT_BUYERS = { ...ADULTS, owner: 403 };
const PICKUP_ONLY_FOR_TEENS = { ...BUYERS, teen: 403 };
const SHIPPED = { delivery: 'shipping', shippingAddress: '1 Bay Street' };
const order = ({ id }: { id: string }, more: object = {}) => ({
  body: { listingId: id, delivery: 'pickup', ...more },
});

export const ORDER_ROWS = [
  row('POST /orders', 'for pickup', BUYERS, (w) => order(w.sale)),
  row('POST /orders', 'shipped', PICKUP_ONLY_FOR_TEENS, (w) => order(w.sale, SHIPPED)),
  row('POST /orders', 'for pickup, with an address', PICKUP_ONLY_FOR_TEENS, (w) =>
    order(w.sale, { ...SHIPPED, delivery: 'pickup' }),
  ),
  row('POST /orders', 'buy now', BUYERS, (w) => order(w.buyNow)),
  row('POST /orders', 'buy now, shipped', PICKUP_ONLY_FOR_TEENS, (w) => order(w.shippedAuction, SHIPPED)),
  row('POST /orders', 'buy now of alcohol', ADULT_BUYERS, (w) => order(w.adultAuction)),
  row('POST /orders', 'alcohol', ADULT_BUYERS, (w) => order(w.adultSale)),
  row('POST /orders', 'rum listed as food', ADULT_BUYERS, (w) => order(w.flaggedSale)),
  row('POST /orders', 'under review', members(404, { owner: 403 }), (w) => order(w.hiddenSale)),
  row('POST /orders', 'from a teen', MEMBERS, (w) => order(w.youthsSale)),
  row('POST /orders', 'from a suspended member', NOBODY_SEES, (w) => order(w.suspendedSale)),
  ...['GET /orders', 'GET /order-bundles'].flatMap((route) =>
    ['seller', 'buyer'].map((role) => row(route, `as ${role}`, MEMBERS, () => ({ query: { role } }))),
  ),
  ...['GET /orders/:id', 'GET /orders/:id/reviews'].flatMap((route) => [
    row(route, 'a placed order', OWNER_SEES, (w) => at(w.placedOrder)),
    row(route, 'one that a moderator was asked about', { ...OWNER_SEES, moderator: OK }, (w) =>
      at(w.disputedOrder),
    ),
    row(route, 'one across a block', { ...OWNER_SEES, blocked: OK }, (w) => at(w.orderAcrossBlock)),
  ]),
  row('POST /orders/:id/status', 'accepting', OWNER_SEES, (w) => at(w.placedOrder, { status: 'accepted' })),
  row('POST /orders/:id/status', 'accepting as the buyer', members(404, { owner: 403 }), (w) =>
    at(w.boughtLot, { status: 'accepted' }),
  ),
  row(
    'POST /orders/:id/status',
    'completing a ready order',
    members(404, { owner: 403, moderator: OK }),
    (w) => at(w.disputedOrder, { status: 'completed' }),
  ),
  row('POST /orders/:id/status', 'marking it delivered', members(404, { owner: OK, moderator: 403 }), (w) =>
    at(w.disputedOrder, { status: 'delivered' }),
  ),
  row('POST /order-bundles/status', 'accepting', OWNER_SEES, (w) => ({
    body: { orderIds: [w.placedOrder.id], status: 'accepted' },
  })),
  row('PUT /orders/:id/delivery', "the owner's lot", OWNER_SEES, (w) => at(w.boughtLot, SHIPPED)),
  row('POST /orders/:id/help', 'a ready order', OWNER_SEES, (w) =>
    at(w.disputedOrder, { message: 'Never collected' }),
  ),
  row('POST /orders/:id/reviews', 'a completed order', OWNER_SEES, (w) => at(w.completedOrder, { stars: 5 })),
  row('GET /users/:id/reviews', "the owner's", UNBLOCKED, (w) => at(w.owner)),
  row('GET /moderation/order-help', 'the queue', MODERATORS),
  row('POST /moderation/order-help/:id/settle', 'a request', MODERATORS, (w) =>
    at(w.helpRequest, { reason: 'Wait a day' }),
  ),
];
