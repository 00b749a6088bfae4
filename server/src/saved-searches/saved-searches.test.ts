import { listingEndpoints } from '@social-commerce/domain/listings/endpoints';
import { latestBirthDate } from '@social-commerce/domain/age/calendar';
import { moderationEndpoints as desk } from '@social-commerce/domain/moderation/endpoints';
import { peopleEndpoints } from '@social-commerce/domain/people/endpoints';
import {
  MAX_SAVED_SEARCHES,
  savedSearchEndpoints as endpoints,
} from '@social-commerce/domain/saved-searches/endpoints';
import { afterAll, expect, test } from 'vitest';

import { lister } from '../../testing/finding';
import { startTestServer } from '../../testing/harness';
import type { Member } from '../../testing/member';
import { decide, report, target } from '../../testing/moderation';
import { orderAt, tryMove } from '../../testing/orders';
import { about } from '../../testing/people';

const server = await startTestServer();
afterAll(() => server.stop());

const seller = await lister(server.member());

async function waitingFor(searches: object[], joining = server.member()) {
  const member = await joining;
  for (const body of searches) await member.call(endpoints.save, { body });
  return member;
}

async function alerts(member: Member) {
  const rows = await server.db
    .selectFrom('notifications')
    .select('body')
    .where('user_id', '=', member.id)
    .where('kind', '=', 'saved_search')
    .orderBy('id')
    .execute();
  return rows.map((row) => row.body);
}

const edit = (id: string, body: object) => seller.call(listingEndpoints.edit, { params: { id }, body });

test('a new listing alerts only when every filter matches, and once for two searches', async () => {
  const location = { lat: 13.1, lng: -59.6 };
  const filters = {
    q: 'Kayaks',
    category: 'sports',
    type: 'sale',
    minPrice: '5',
    maxPrice: '100',
    ...location,
    radiusKm: 2,
  };
  const member = await waitingFor([filters, { q: 'red kayak' }]);
  const fitting = { category: 'sports', location };
  await seller.list('Red kayak', fitting);
  await seller.list('Paddle', fitting);
  for (const change of [
    { category: 'other' },
    { type: 'auction', startBid: '10', auctionDays: 1 },
    { price: '100.01' },
    { price: '4' },
    { location: { lat: 13.2, lng: -59.6 } },
    { location: null },
  ])
    await seller.list('Blue kayak', { ...fitting, ...change });
  await (await lister(server.member(), 'USD')).list('Green kayak', fitting);
  await seller.list('Yellow kayak', fitting);
  expect(await alerts(member)).toEqual(['Red kayak', 'Yellow kayak']);
});

test('an edit alerts when it makes a new match, and never twice', async () => {
  const [dear, cheap] = [await seller.list('Oak desk', { price: '90' }), await seller.list('Pine desk')];
  const member = await waitingFor([{ q: 'desk', maxPrice: '50' }]);
  await edit(cheap.id, { quantity: 2 });
  await edit(cheap.id, { price: '9' });
  for (const price of ['40', '90', '30']) await edit(dear.id, { price });
  expect(await alerts(member)).toEqual(['Oak desk']);
});

test('stock from a cancelled order alerts those who have not heard of it, but not its buyer', async () => {
  const search = [{ q: 'hammock' }];
  const early = await waitingFor(search);
  const { id } = await seller.list('Hammock');
  const buyer = await waitingFor(search);
  const order = await orderAt('accepted', buyer, seller, id);
  const late = await waitingFor(search);
  await tryMove(seller, order.id, 'cancelled', "Buyer didn't show");
  expect(await alerts(buyer)).toEqual([]);
  await tryMove(seller, (await orderAt('accepted', buyer, seller, id)).id, 'cancelled', 'Again');
  expect([await alerts(early), await alerts(late)]).toEqual([['Hammock'], ['Hammock']]);
});

test('goods that a moderator takes away are not announced as their stock returns', async () => {
  const [moderator, buyer, kid] = await Promise.all([
    server.moderator(),
    server.member(),
    lister(server.member()),
  ]);
  const vape = await seller.list('Silver vape');
  await orderAt('accepted', buyer, seller, vape.id);
  await orderAt('accepted', buyer, kid, (await kid.list('Silver knife', { category: 'blades' })).id);
  const member = await waitingFor([{ q: 'silver' }]);
  await moderator.call(desk.decideFlag, { ...about(vape), body: { decision: 'remove', reason: 'Banned' } });
  const birthDate = latestBirthDate(15, server.context.localTime(server.clock.now()).date);
  await moderator.call(desk.correctBirthDate, { ...about(kid), body: { birthDate, reason: 'Checked' } });
  expect(await alerts(member)).toEqual([]);
});

test('an alert that a flag or a report held back goes out when a moderator clears the listing', async () => {
  const moderator = await server.moderator();
  const teen = await waitingFor([{ q: 'history', maxPrice: '20' }], server.teen());
  const book = await seller.list('The history of rum');
  const atlas = await seller.list('History atlas', { price: '90' });
  await report(teen, target('listing', atlas));
  await decide(moderator, target('listing', atlas), 'hide');
  await edit(atlas.id, { price: '15' });
  expect(await alerts(teen)).toEqual([]);
  await moderator.call(desk.decideFlag, { ...about(book), body: { decision: 'clear', reason: 'A book' } });
  await decide(moderator, target('listing', atlas), 'restore');
  expect(await alerts(teen)).toEqual(['The history of rum', 'History atlas']);
});

test('a long misspelt word is mended, and a short word is taken as meant', async () => {
  await seller.list('Bicycle and coat');
  const member = await waitingFor([{ q: 'bicylce' }, { q: 'boat' }]);
  for (const title of ['Bicycle', 'Coat', 'Boat']) await seller.list(title);
  expect(await alerts(member)).toEqual(['Bicycle', 'Boat']);
});

test.each([
  [{ q: 'zy' }, 'Zydeco records'],
  [{ q: 'wheelbarr' }, 'Wheelbarrow'],
  [{ q: 'x-ray lamps' }, 'Lamp for X ray film'],
  [{ q: 'Самовар' }, 'самовар'],
  [{ type: 'sale' }, 'Anything for sale'],
  [{ minPrice: '1' }, 'Anything with a price'],
])('the index of saved searches finds %o for "%s"', async (search, title) => {
  const member = await waitingFor([search]);
  await seller.list(title);
  expect(await alerts(member)).toEqual([title]);
});

test('no alert carries adult goods to a teen, crosses a block or goes to the seller', async () => {
  const search = [{ q: 'crate' }];
  const [teen, blocker, adult] = await Promise.all([
    waitingFor(search, server.teen()),
    waitingFor(search),
    waitingFor(search),
  ]);
  await waitingFor(search, Promise.resolve(seller));
  await blocker.call(peopleEndpoints.block, { params: { id: seller.id } });
  await seller.list('Crate of limes');
  await seller.list('Crate of bottles', { category: 'alcohol' });
  await seller.list('Crate of rum');
  expect(await alerts(adult)).toHaveLength(3);
  expect(await alerts(teen)).toEqual(['Crate of limes']);
  expect([await alerts(blocker), await alerts(seller)]).toEqual([[], []]);
  expect((await teen.attempt(endpoints.save, { body: { category: 'blades' } })).status).toBe(403);
});

test('a search is saved once, with a rounded centre, and only its owner removes it', async () => {
  const member = await server.member();
  const place = { lat: 13.097_64, lng: -59.614_21, radiusKm: 5, placeLabel: 'Bridgetown' };
  const [first, again] = await Promise.all(
    ['Desk  fan', ' desk fan'].map((q) => member.call(endpoints.save, { body: { q, ...place } })),
  );
  expect(again).toEqual(first);
  expect((await member.call(endpoints.list, { query: {} })).items).toMatchObject([
    { filters: { lat: 13.098, lng: -59.614, radiusKm: 5 }, placeLabel: 'Bridgetown' },
  ]);
  const params = { id: first?.id as string };
  expect((await seller.attempt(endpoints.remove, { params })).status).toBe(404);
  await member.call(endpoints.remove, { params });
  await seller.list('Desk fan', { location: place });
  expect(await alerts(member)).toEqual([]);
});

test('a search for everything, or one too many, is refused', async () => {
  const member = await waitingFor(
    Array.from({ length: MAX_SAVED_SEARCHES - 1 }, (_, n) => ({ q: `part ${n}` })),
  );
  const save = async (body: object) => (await member.attempt(endpoints.save, { body })).status;
  expect([await save({ q: ' ' }), await save({ q: '???' })]).toEqual([422, 422]);
  expect((await Promise.all([save({ q: 'one' }), save({ q: 'two' })])).sort()).toEqual([201, 409]);
});
