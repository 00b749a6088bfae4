import { listingEndpoints } from '@social-commerce/domain/listings/endpoints';
import type { Listing } from '@social-commerce/domain/listings/schemas';
import { peopleEndpoints } from '@social-commerce/domain/people/endpoints';
import { distanceKm } from '@social-commerce/domain/search/distance';
import { searchEndpoints } from '@social-commerce/domain/search/endpoints';
import { sortSchema } from '@social-commerce/domain/search/filters';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';

import { lister, scroll, titlesFound } from '../../testing/finding';
import { startTestServer } from '../../testing/harness';
import { bid } from '../../testing/market';
import { DAY, SECOND } from '../platform/clock';
import { encodeCursor } from '../platform/paging';

const server = await startTestServer();
afterAll(() => server.stop());

const [seller, abroad, buyer, teen] = await Promise.all([
  lister(server.member()),
  lister(server.member(), 'USD'),
  server.member(),
  server.teen(),
]);

const HERE = { lat: 13.1, lng: -59.6 };
const auction = (startBid: string, auctionDays = 1) => ({ type: 'auction', startBid, auctionDays });
const ids = (listings: { id: string }[]) => listings.map((listing) => listing.id);

const priceOf = (listing: Listing) => Number(listing.type === 'auction' ? listing.startBid : listing.price);
const kmTo = ({ location }: Listing) => (location ? distanceKm(HERE, location) : Infinity);
const KEYS = {
  newest: (listing: Listing) => -Date.parse(listing.createdAt),
  ending: (listing: Listing) => (listing.type === 'auction' ? Date.parse(listing.auctionEndsAt) : Infinity),
  nearest: kmTo,
  price: (listing: Listing) => (listing.currency === 'BBD' ? priceOf(listing) : Infinity),
  price_desc: (listing: Listing) => (listing.currency === 'BBD' ? -priceOf(listing) : Infinity),
};

test('each filter under each sort gives every match once, in order, across ties', async () => {
  for (let n = 0; n < 36; n++) {
    const amount = String(10 * (1 + (n % 5)));
    await (n % 7 ? seller : abroad).list(n % 2 ? 'Red kettle' : 'Blue kettle', {
      category: n % 3 ? 'home' : 'tools',
      location: n % 9 ? { lat: (13_100 + (n % 6) * 10) / 1000, lng: -59.6 } : null,
      ...[{ price: amount }, auction(amount, n % 3 ? 3 : 1), { type: 'free' }, { price: amount }][n % 4],
    });
  }
  const all = await scroll(buyer, {});
  expect(all).toHaveLength(36);
  const between = (listing: Listing) => priceOf(listing) >= 20 && priceOf(listing) <= 40;
  const cases: [object, (listing: Listing) => boolean][] = [
    [{}, () => true],
    [{ q: 'red' }, (listing) => listing.title === 'Red kettle'],
    [{ category: 'tools' }, (listing) => listing.category === 'tools'],
    [{ type: 'auction' }, (listing) => listing.type === 'auction'],
    [{ minPrice: '20', maxPrice: '40.00' }, (listing) => listing.currency === 'BBD' && between(listing)],
    [{ maxPrice: '0' }, (listing) => listing.currency === 'BBD' && listing.type === 'free'],
    [{ radiusKm: 2.5 }, (listing) => kmTo(listing) <= 2.5],
    [
      { q: 'red ket', category: 'home', radiusKm: 5 },
      (listing) => listing.title === 'Red kettle' && listing.category === 'home' && kmTo(listing) <= 5,
    ],
    [
      { q: 'red ket', category: 'home', minPrice: '20', maxPrice: '40', radiusKm: 5 },
      (listing) =>
        listing.title === 'Red kettle' &&
        listing.category === 'home' &&
        listing.currency === 'BBD' &&
        between(listing) &&
        kmTo(listing) <= 5,
    ],
  ];
  for (const [filters, matches] of cases) {
    for (const sort of sortSchema.options) {
      const expected = all.filter((listing) => matches(listing) && KEYS[sort](listing) !== Infinity);
      const got = await scroll(buyer, { ...HERE, ...filters, sort, limit: 4 });
      const name = `${sort} ${JSON.stringify(filters)}`;
      expect(ids(got).sort(), name).toEqual(ids(expected).sort());
      expect(got.map(KEYS[sort]), name).toEqual(expected.map(KEYS[sort]).sort((one, other) => one - other));
    }
  }
  const dollars = await scroll(buyer, { sort: 'price', currency: 'usd' });
  expect(ids(dollars).sort()).toEqual(ids(all.filter((listing) => listing.currency === 'USD')).sort());
});

test.each(['price', 'price_desc'])(
  'bids, edits and removals while scrolling by %s move nothing',
  async (sort) => {
    const q = `lot${sort.length}`;
    const lots = [];
    for (const amount of ['10', '20', '30', '40', '50', '60'])
      lots.push(await seller.list(q, auction(amount)));
    const [cheapest, second, , , fifth, dearest] = ids(lots) as [
      string,
      string,
      string,
      string,
      string,
      string,
    ];
    const inOrder = sort === 'price' ? ids(lots) : ids(lots).reverse();

    const seen = await scroll(buyer, { q, sort, limit: 2 }, async (page) => {
      if (page > 0) return seller.call(listingEndpoints.remove, { params: { id: inOrder[2] as string } });
      expect((await bid(buyer, cheapest, '500')).status).toBe(201);
      await seller.call(listingEndpoints.edit, { params: { id: fifth }, body: { startBid: '1' } });
      await seller.list(q, { price: '35' });
      await server.runJobs();
    });
    expect(ids(seen)).toEqual(inOrder);

    await bid(buyer, second, '400');
    const afresh = ids(await scroll(buyer, { q, sort: 'price' }));
    expect([afresh[0], ...afresh.slice(-3)]).toEqual([fifth, dearest, second, cheapest]);
  },
);

test('a late bid moves an auction in the ending sort, and replaced entries are swept', async () => {
  const [first, second] = [
    await seller.list('Clock', auction('5')),
    await seller.list('Clock', auction('5')),
  ];
  server.clock.advance(DAY - 60_000);
  await bid(buyer, first.id, '5');
  expect(ids(await scroll(buyer, { q: 'clock', sort: 'ending' }))).toEqual([second.id, first.id]);
  for (const wait of [0, DAY]) {
    server.clock.advance(wait);
    await server.runJobs();
  }
  expect(await titlesFound(buyer, { q: 'clock' })).toEqual([]);
  const replaced = server.db.selectFrom('search_entries').select('id').where('replaced_by', 'is not', null);
  expect(await replaced.execute()).toEqual([]);
});

test('matches behind thousands of newer listings are found, page after page', async () => {
  for (const title of ['Gramophone 1', 'Gramophone 2']) await seller.list(title);
  const { id } = await seller.list('Gramophone 3');
  for (let hundreds = 0; hundreds < 101; hundreds++) {
    await sql`
    insert into listings (id, store_id, seller_id, title, category, type, currency, quantity, delivery_options, created_at)
    select gen_random_uuid(), store_id, seller_id, 'Pebble', category, 'free', currency, 1, delivery_options,
      created_at + n * interval '1 millisecond'
    from listings, generate_series(1, 100) as n where id = ${id}`.execute(server.db);
  }
  const titles = (...numbers: number[]) => numbers.map((n) => `Gramophone ${n}`);
  expect(await titlesFound(buyer, { q: 'gramophone', limit: 1 })).toEqual(titles(3, 2, 1));

  // The walk now fills half a page, goes on, and finds no more.
  server.clock.advance(SECOND);
  for (const title of titles(4, 5)) await seller.list(title);
  expect(await titlesFound(buyer, { q: 'gramophone', limit: 3 })).toEqual(titles(5, 4, 3, 2, 1));
});

test('radius, order and map reveal only the public pin', async () => {
  const exact = { lat: 40.000_49, lng: 20.000_49 };
  const shown = { lat: 40, lng: 20 };
  const pinned = await seller.list('Ladder', { location: exact });
  const next = await seller.list('Ladder', { location: { lat: 40.000_51, lng: 20.000_49 } });
  expect(await scroll(buyer, { ...exact, radiusKm: 0.02 })).toEqual([]);
  expect(await scroll(buyer, { ...shown, radiusKm: 0.001 })).toMatchObject([
    { id: pinned.id, location: shown },
  ]);
  // From just south of the midpoint, the second exact pin is the nearer one, but its public pin is not.
  const from = { lat: 40.000_495, lng: 20, radiusKm: 1 };
  expect(ids(await scroll(buyer, { ...from, sort: 'nearest' }))).toEqual([pinned.id, next.id]);
  expect(await seller.call(searchEndpoints.map, { query: from })).toMatchObject({
    listings: [
      { lat: 40.001, lng: 20 },
      { ...shown, title: 'Ladder', price: '10.00' },
    ],
    more: false,
  });
});

test('a radius reaches across the date line', async () => {
  await seller.list('Canoe', { location: { lat: -16.8, lng: 179.99 } });
  expect(await titlesFound(buyer, { lat: -16.8, lng: -179.99, radiusKm: 3 })).toEqual(['Canoe']);
});

test('every way in keeps to age, blocks and reports', async () => {
  const location = { lat: 50, lng: 50 };
  const rival = await lister(server.member());
  await seller.list('Crate of limes', { location });
  await seller.list('Crate of bottles', { location, category: 'alcohol' });
  await seller.list('Crate of rum', { location });
  const hidden = await seller.list('Crate under review', { location });
  await rival.list('Crate of nails', { location });
  await server.db.updateTable('listings').set({ hidden: true }).where('id', '=', hidden.id).execute();
  await rival.call(peopleEndpoints.block, { params: { id: teen.id } });

  const around = { ...location, radiusKm: 1 };
  for (const [member, count] of [
    [teen, 1],
    [buyer, 4],
  ] as const) {
    for (const query of [
      { q: 'crate' },
      around,
      { ...around, sort: 'nearest' },
      { q: 'crate', sort: 'price' },
    ])
      expect(await titlesFound(member, query)).toHaveLength(count);
    expect((await member.call(searchEndpoints.map, { query: around })).listings).toHaveLength(count);
  }
  expect(await titlesFound(teen, { category: 'alcohol' })).toEqual([]);
});

test.each([
  ['lat', { radiusKm: 5 }],
  ['lat', { sort: 'nearest' }],
  ['lng', { lat: 13 }],
  ['lat', { lat: '', lng: 1 }],
  ['lat', { lat: 'north', lng: 1 }],
  ['lng', { lat: 1, lng: 181 }],
  ['radiusKm', { ...HERE, radiusKm: 501 }],
  ['radiusKm', { ...HERE, radiusKm: 0 }],
  ['maxPrice', { minPrice: '50', maxPrice: '9' }],
  ['minPrice', { minPrice: '1,5' }],
  ['sort', { sort: 'best' }],
  [
    'cursor',
    { sort: 'price', cursor: encodeCursor([encodeCursor(['ending', 5, buyer.id, 1, false, []]), 0, null]) },
  ],
  [
    'cursor',
    { sort: 'price', cursor: encodeCursor([encodeCursor(['price', 1e12, buyer.id, 1, false, []]), 0, null]) },
  ],
])('a bad %s is named in the refusal: %j', async (field, query) => {
  const { status, error } = await buyer.attempt(searchEndpoints.browse, { query });
  expect(status).toBe(422);
  expect(error.fields).toHaveProperty(field);
});

test.each([
  { lat: 90, lng: 180, radiusKm: 500 },
  { lat: 1e-300, lng: -1e-300, radiusKm: 1e-300 },
  { lat: 13.1 + 1e-14, lng: 5e-324, radiusKm: 500 },
])('an extreme place is no error: %j', async (place) => {
  await abroad.list('Buoy', { location: { lat: 0, lng: 0 } });
  expect((await buyer.attempt(searchEndpoints.browse, { query: { ...place, sort: 'nearest' } })).status).toBe(
    200,
  );
});
