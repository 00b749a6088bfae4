import { randomUUID } from 'node:crypto';

import { groupEndpoints } from '@social-commerce/domain/groups/endpoints';
import { listingEndpoints } from '@social-commerce/domain/listings/endpoints';
import { orderEndpoints } from '@social-commerce/domain/orders/endpoints';
import { peopleEndpoints as endpoints } from '@social-commerce/domain/people/endpoints';
import { storeEndpoints } from '@social-commerce/domain/stores/endpoints';
import { afterAll, expect, test } from 'vitest';

import { startTestServer } from '../../testing/harness';
import { about, idsOf, startGroup } from '../../testing/people';

const server = await startTestServer();
afterAll(() => server.stop());

test('a block hides each from the other, ends follows and invitations, and only its maker can lift it', async () => {
  const [ann, bob, cai] = await Promise.all([server.member(), server.member(), server.member()]);
  for (const [follower, followee] of [
    [ann, bob],
    [bob, ann],
    [ann, cai],
    [bob, cai],
  ] as const) {
    await follower.call(endpoints.follow, about(followee));
  }
  const group = await startGroup(bob);
  await bob.call(groupEndpoints.invite, { ...about(group), body: { userId: ann.id } });
  const socket = await bob.socket();

  await ann.call(endpoints.block, about(bob));
  await ann.call(endpoints.block, about(bob));
  await socket.next('changed', ({ topics }) => topics.includes('listings'));
  await bob.call(endpoints.unblock, about(ann));
  for (const [viewer, other] of [
    [ann, bob],
    [bob, ann],
  ] as const) {
    for (const endpoint of [endpoints.profile, endpoints.followers, endpoints.following, endpoints.follow]) {
      expect((await viewer.attempt(endpoint, about(other))).status, endpoint.path).toBe(404);
    }
    expect(idsOf(await viewer.call(endpoints.search, { query: { q: other.user.handle } }))).toEqual([]);
    expect(idsOf(await viewer.call(endpoints.suggestions))).not.toContain(other.id);
    expect(idsOf(await viewer.call(endpoints.followers, about(cai)))).toEqual([viewer.id]);
  }
  expect(
    (await bob.attempt(groupEndpoints.invite, { ...about(group), body: { userId: ann.id } })).status,
  ).toBe(404);
  expect(idsOf(await ann.call(endpoints.blocked, { query: {} }))).toEqual([bob.id]);
  expect(idsOf(await bob.call(endpoints.blocked, { query: {} }))).toEqual([]);

  await ann.call(endpoints.unblock, about(bob));
  expect(await ann.call(endpoints.profile, about(bob))).toMatchObject({
    follow: 'none',
    followsViewer: 'none',
    followingCount: 1,
  });
  expect((await ann.call(groupEndpoints.get, about(group))).membership).toBeNull();
  await socket.close();
});

test('a blocked member can block back, but nobody can block themselves or no one', async () => {
  const [ann, bob] = await Promise.all([server.member(), server.member()]);
  await ann.call(endpoints.block, about(bob));
  await bob.call(endpoints.block, about(ann));
  await ann.call(endpoints.unblock, about(bob));
  expect((await ann.attempt(endpoints.profile, about(bob))).status).toBe(404);
  expect((await ann.attempt(endpoints.block, about(ann))).status).toBe(422);
  expect((await ann.attempt(endpoints.block, about({ id: randomUUID() }))).status).toBe(404);
});

test('no follow survives a block made at the same moment', async () => {
  const [ann, bob] = await Promise.all([server.member(), server.member()]);
  for (let round = 0; round < 15; round++) {
    await Promise.all([bob.attempt(endpoints.follow, about(ann)), ann.call(endpoints.block, about(bob))]);
    await ann.call(endpoints.unblock, about(bob));
    expect((await ann.call(endpoints.profile, about(ann))).followerCount).toBe(0);
  }
});

test('a block cancels placed orders between the two, and leaves accepted ones', async () => {
  const [seller, buyer] = await Promise.all([server.member(), server.member()]);
  await seller.call(storeEndpoints.save, { body: { name: 'Bay Finds' } });
  const listing = await seller.call(listingEndpoints.create, {
    body: {
      title: 'Chair',
      category: 'furniture',
      type: 'sale',
      price: '20',
      quantity: 2,
      deliveryOptions: ['pickup'],
    },
  });
  const order = () =>
    buyer.call(orderEndpoints.place, { body: { listingId: listing.id, delivery: 'pickup' } });
  const accepted = await order();
  await seller.call(orderEndpoints.move, { ...about(accepted), body: { status: 'accepted' } });
  const placed = await order();

  await buyer.call(endpoints.block, about(seller));
  expect((await seller.call(orderEndpoints.get, about(placed))).status).toBe('cancelled');
  expect((await seller.call(orderEndpoints.get, about(accepted))).status).toBe('accepted');
  expect((await buyer.attempt(listingEndpoints.get, about(listing))).status).toBe(404);
});
