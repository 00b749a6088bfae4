import { ADULTS, at, MEMBERS, members, OK, OWNER_ACTS, OWNER_SEES, row, UNBLOCKED } from '../row';

const BIDDERS = { ...UNBLOCKED, owner: 403 };
const ADULT_BIDDERS = { ...ADULTS, owner: 403 };

export const AUCTION_ROWS = [
  row('POST /listings/:id/bids', 'a plain bid', BIDDERS, (w) => at(w.auction, { amount: '100' })),
  row('POST /listings/:id/bids', 'a maximum', BIDDERS, (w) => at(w.auction, { maxAmount: '100' })),
  row('POST /listings/:id/bids', 'too little', members(409, { owner: 403, blocked: 404 }), (w) =>
    at(w.auction, { amount: '51' }),
  ),
  row('POST /listings/:id/bids', 'without pickup', { ...BIDDERS, teen: 403 }, (w) =>
    at(w.shippedAuction, { amount: '100' }),
  ),
  row('POST /listings/:id/bids', 'alcohol', ADULT_BIDDERS, (w) => at(w.adultAuction, { amount: '100' })),
  ...[
    'GET /listings/:id/bids',
    'GET /listings/:id/bids/latest',
    'GET /listings/:id/involvement',
    'GET /listings/:id/second-chance',
  ].flatMap((route) => [
    row(route, 'a live auction', UNBLOCKED, (w) => at(w.auction)),
    row(route, 'an ended auction', UNBLOCKED, (w) => at(w.abandoned)),
    row(route, 'one that the owner leads', MEMBERS, (w) => at(w.ledByOwner)),
    row(route, 'alcohol', ADULTS, (w) => at(w.adultAuction)),
  ]),
  row('DELETE /listings/:id/bids/latest', "the owner's slip", members(409, { owner: OK }), (w) =>
    at(w.mistyped),
  ),
  row('POST /listings/:id/cancel', "the owner's", OWNER_ACTS, (w) => at(w.auction, { reason: 'It broke' })),
  row('POST /listings/:id/second-chance', "the owner's", OWNER_ACTS, (w) => at(w.abandoned, {})),
  row('GET /second-chances/:id', 'offered to the owner', OWNER_SEES, (w) => at(w.secondChance)),
  row('POST /second-chances/:id/accept', 'offered to the owner', OWNER_SEES, (w) => at(w.secondChance, {})),
  row('POST /second-chances/:id/decline', 'offered to the owner', OWNER_SEES, (w) => at(w.secondChance)),

  row('PUT /listings/:id/watch', 'a live auction', BIDDERS, (w) => at(w.buyNow)),
  row('PUT /listings/:id/watch', 'alcohol', ADULT_BIDDERS, (w) => at(w.adultAuction)),
  row('DELETE /listings/:id/watch', 'their own watch', MEMBERS, (w) => at(w.adultAuction)),
  row('GET /me/watchlist', 'their own', MEMBERS),
  ...['live', 'won', 'lost'].map((list) => row('GET /me/bids', list, MEMBERS, () => ({ query: { list } }))),
  row('GET /me/auction-reminders', 'their own', MEMBERS),

  row('FRAME auction.watch', 'a live auction', UNBLOCKED, (w) => ({ body: { listingId: w.auction.id } })),
  row('FRAME auction.watch', 'one that the owner leads', MEMBERS, (w) => ({
    body: { listingId: w.ledByOwner.id },
  })),
  row('FRAME auction.watch', 'alcohol', ADULTS, (w) => ({ body: { listingId: w.adultAuction.id } })),
  row('FRAME auction.unwatch', 'any auction', MEMBERS, (w) => ({ body: { listingId: w.adultAuction.id } })),
];
