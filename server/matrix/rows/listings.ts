import {
  ADULTS,
  at,
  MEMBERS,
  members,
  NOBODY_SEES,
  OK,
  OWNER_ACTS,
  OWNER_SEES,
  row,
  UNBLOCKED,
} from '../row';
import { PLANTED } from '../secrets';

const NOT_TEENS = members(OK, { teen: 403 });
const TERMS = { title: 'Fan', category: 'home', deliveryOptions: ['pickup'] };
const SALE = { ...TERMS, type: 'sale', price: '20' };
const AUCTION = { ...TERMS, type: 'auction', startBid: '20', auctionDays: 1 };
const PLACE = { lat: 13.1, lng: -59.6 };
const NEARBY = { ...PLACE, radiusKm: 50 };
const TEEN_EDITS = members(403, { teen: OK });
const WHOLE = { limit: 50 };

export const LISTING_ROWS = [
  row('PUT /me/store', 'their own', MEMBERS, (_, own) => ({
    body: { name: 'Bay Finds', logoUrl: own.photoUrl },
  })),
  row('GET /me/store', 'their own', MEMBERS),
  row('GET /me/store/overview', 'their own', MEMBERS),
  row('GET /me/listings', 'their own', MEMBERS, () => ({ query: WHOLE })),
  ...['GET /stores/:id', 'GET /stores/:id/listings'].flatMap((route) => [
    row(route, "the owner's", UNBLOCKED, (w) => at(w.own.owner.store)),
    row(route, "a suspended member's", NOBODY_SEES, (w) => at(w.own.suspended.store)),
  ]),

  row('POST /listings', 'a sale for pickup', MEMBERS, (_, own) => ({
    body: { ...SALE, photoUrls: [own.photoUrl], location: PLACE },
  })),
  row('POST /listings', 'an auction', NOT_TEENS, () => ({ body: AUCTION })),
  row('POST /listings', 'with delivery', NOT_TEENS, () => ({
    body: { ...SALE, deliveryOptions: ['pickup', 'local_delivery'] },
  })),
  row('POST /listings', 'blades', NOT_TEENS, () => ({ body: { ...SALE, category: 'blades' } })),
  row('GET /listings/:id', 'a sale', UNBLOCKED, (w) => at(w.sale)),
  row('GET /listings/:id', 'a sale without pickup', UNBLOCKED, (w) => at(w.shippedSale)),
  row('GET /listings/:id', 'a sale that the owner is collecting', MEMBERS, (w) => at(w.partnersSale)),
  row('GET /listings/:id', 'an auction', UNBLOCKED, (w) => at(w.auction)),
  row('GET /listings/:id', 'an auction that the owner leads', MEMBERS, (w) => at(w.ledByOwner)),
  row('GET /listings/:id', 'an ended auction', UNBLOCKED, (w) => at(w.abandoned)),
  row('GET /listings/:id', 'alcohol', ADULTS, (w) => at(w.adultSale)),
  row('GET /listings/:id', 'rum listed as food', ADULTS, (w) => at(w.flaggedSale)),
  row('GET /listings/:id', 'under review', OWNER_SEES, (w) => at(w.hiddenSale)),
  row('GET /listings/:id', "a teen's", MEMBERS, (w) => at(w.youthsSale)),
  row('GET /listings/:id', "a suspended member's", NOBODY_SEES, (w) => at(w.suspendedSale)),
  row('PATCH /listings/:id', "the owner's", OWNER_ACTS, (w) => at(w.sale, { price: '30', location: PLACE })),
  row('PATCH /listings/:id', "the owner's auction", OWNER_ACTS, (w) => at(w.buyNow, { startBid: '30' })),
  row('PATCH /listings/:id', 'alcohol', { ...OWNER_ACTS, teen: 404 }, (w) =>
    at(w.adultSale, { price: '30' }),
  ),
  row('PATCH /listings/:id', "the teen's", TEEN_EDITS, (w) => at(w.teensSale, { price: '30' })),
  ...[AUCTION, { deliveryOptions: ['shipping'] }, { category: 'alcohol' }].map((changes) =>
    row('PATCH /listings/:id', `the teen's, to ${JSON.stringify(changes)}`, members(403), (w) =>
      at(w.teensSale, changes),
    ),
  ),
  row('DELETE /listings/:id', "the owner's", OWNER_ACTS, (w) => at(w.sale)),
  row('POST /listings/:id/restock', "the owner's", OWNER_ACTS, (w) => at(w.sale, { add: 2 })),
  row('POST /listings/:id/notes', "the owner's", OWNER_ACTS, (w) =>
    at(w.auction, { text: 'One leg is short' }),
  ),
  row('POST /listings/:id/relist', "the owner's", OWNER_ACTS, (w) => at(w.unsold, {})),

  ...[
    { ...NEARBY, q: 'chair', minPrice: '1' },
    {},
    { category: 'alcohol' },
    { q: PLANTED.alcohol },
    { q: 'cockspar' },
    { sort: 'ending' },
    { sort: 'price' },
    { sort: 'price_desc', type: 'auction' },
    { sort: 'nearest', ...PLACE },
  ].map((query) =>
    row('GET /listings', JSON.stringify(query), MEMBERS, () => ({ query: { ...query, ...WHOLE } })),
  ),
  row('GET /map/listings', 'nearby', MEMBERS, () => ({ query: NEARBY })),
  row('GET /map/listings', 'alcohol', MEMBERS, () => ({ query: { category: 'alcohol' } })),
  row('POST /saved-searches', 'a word nearby', MEMBERS, () => ({ body: { q: 'bicycle', ...NEARBY } })),
  row('POST /saved-searches', 'alcohol', NOT_TEENS, () => ({ body: { category: 'alcohol' } })),
  row('GET /saved-searches', 'their own', MEMBERS),
  row('DELETE /saved-searches/:id', "the owner's", OWNER_SEES, (w) => at(w.savedSearch)),

  row('POST /yard-sales', 'one lot', NOT_TEENS, () => ({
    body: {
      lots: [{ title: 'Fan', startBid: '5' }],
      auctionDays: 1,
      deliveryOptions: ['pickup'],
      location: PLACE,
    },
  })),
  row('GET /yard-sales/:id', 'with rum among its lots', UNBLOCKED, (w) => at(w.yardSale)),
  row('GET /yard-sales/:id', 'of rum alone', ADULTS, (w) => at(w.adultYardSale)),
];
