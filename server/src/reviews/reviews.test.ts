import { peopleEndpoints } from '@social-commerce/domain/people/endpoints';
import { reviewEndpoints as endpoints } from '@social-commerce/domain/reviews/endpoints';
import { afterAll, expect, test } from 'vitest';

import { startTestServer } from '../../testing/harness';
import type { Member } from '../../testing/member';
import { listGoods, orderAt, reload } from '../../testing/orders';
import { DAY, MINUTE } from '../platform/clock';

const server = await startTestServer();
afterAll(() => server.stop());
const visitor = await server.member();

async function shop() {
  const [seller, buyer] = await Promise.all([server.member(), server.member()]);
  const { id } = await listGoods(seller, { quantity: 10 });
  return { seller, buyer, id, complete: () => orderAt('completed', buyer, seller, id) };
}

function review(member: Member, { id }: { id: string }, stars: number, more: object = {}) {
  return member.attempt(endpoints.write, { params: { id }, body: { stars, ...more } });
}

const ofOrder = (member: Member, { id }: { id: string }) =>
  member.call(endpoints.ofOrder, { params: { id } });

async function publicReviews(seller: Member, reader = visitor) {
  return (await reader.call(endpoints.ofSeller, { params: { id: seller.id }, query: {} })).items;
}

test('a review stays sealed, in every figure too, until both sides have written', async () => {
  const { seller, buyer, complete } = await shop();
  const order = await complete();
  expect(order.reviewBy).not.toBeNull();
  expect((await review(buyer, order, 4, { text: ' On time ' })).body).toMatchObject({
    stars: 4,
    text: 'On time',
  });
  expect((await reload(buyer, order)).reviewBy).toBeNull();
  expect(await ofOrder(seller, order)).toMatchObject({
    theirs: null,
    sellerRecord: { rating: null, reviewCount: 0, completedSales: 1 },
  });
  expect(await publicReviews(seller)).toEqual([]);

  await review(seller, order, 2);
  expect(await ofOrder(seller, order)).toMatchObject({
    mine: { stars: 2 },
    theirs: { stars: 4 },
    sellerRecord: { rating: 4, reviewCount: 1 },
    buyerRecord: { rating: 2, reviewCount: 1, completedOrders: 1 },
  });
  expect(await publicReviews(seller)).toMatchObject([{ stars: 4, author: { id: buyer.id } }]);
  expect(await publicReviews(buyer)).toEqual([]);
  expect((await visitor.attempt(endpoints.ofOrder, { params: { id: order.id } })).status).toBe(404);
});

test('reviews written at the same moment both show, and the rating is their mean', async () => {
  const { seller, buyer, complete } = await shop();
  const orders = await Promise.all([complete(), complete(), complete()]);
  await Promise.all(
    orders.flatMap((order, turn) => [review(buyer, order, turn ? 5 : 4), review(seller, order, 5)]),
  );
  expect((await ofOrder(buyer, orders[0])).sellerRecord).toMatchObject({ rating: 4.7, reviewCount: 3 });
});

test('only a party to a completed order can review it, once', async () => {
  const { seller, buyer, id, complete } = await shop();
  expect((await review(buyer, await orderAt('delivered', buyer, seller, id), 5)).error.code).toBe(
    'wrong_state',
  );
  const order = await complete();
  expect((await review(visitor, order, 1)).status).toBe(404);
  for (const stars of [0, 6, 4.5]) expect((await review(buyer, order, stars)).status).toBe(422);
  const { body: first } = await review(buyer, order, 5, { clientId: 'a' });
  expect((await review(buyer, order, 5, { clientId: 'a' })).body).toEqual(first);
  expect((await review(buyer, order, 1)).error.code).toBe('already_reviewed');
});

test('after 14 days a lone review shows and no more are taken; a block cannot take it off the store', async () => {
  const { seller, buyer, complete } = await shop();
  const order = await complete();
  await review(buyer, order, 1, { text: 'Broken. Ask me on 246-555-0134' });
  await seller.call(peopleEndpoints.block, { params: { id: buyer.id } });
  server.clock.advance(14 * DAY - MINUTE);
  await server.runJobs();
  expect(await publicReviews(seller)).toEqual([]);

  server.clock.advance(MINUTE);
  await server.runJobs();
  expect((await review(seller, order, 1)).error.code).toBe('too_late');
  expect(await reload(seller, order)).toMatchObject({ reviewBy: null });
  expect(await publicReviews(seller)).toMatchObject([{ text: 'Broken. Ask me on 246-555-0134' }]);
  expect(await publicReviews(seller, await server.teen())).toMatchObject([
    { text: 'Broken. Ask me on [hidden]' },
  ]);
  expect(await ofOrder(seller, order)).toMatchObject({ theirs: null, sellerRecord: { rating: 1 } });
  expect((await buyer.attempt(endpoints.ofSeller, { params: { id: seller.id } })).status).toBe(404);
});
