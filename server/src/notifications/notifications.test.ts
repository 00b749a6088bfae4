import { accountEndpoints } from '@social-commerce/domain/accounts/endpoints';
import { notificationEndpoints as endpoints } from '@social-commerce/domain/notifications/endpoints';
import { peopleEndpoints } from '@social-commerce/domain/people/endpoints';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { withdraw } from '../../testing/bidding';
import { openThread, orderFrom, say, textsIn } from '../../testing/chat';
import { startTestServer, type TestServer } from '../../testing/harness';
import { bid, listAuction } from '../../testing/market';
import type { Member } from '../../testing/member';
import { DAY, HOUR, MINUTE } from '../platform/clock';
import { personalFrames } from '../platform/socket/personal-frames';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

const listOf = async (member: Member) => (await member.call(endpoints.list, { query: {} })).items;
const unreadOf = async (member: Member) => (await member.call(endpoints.unread)).count;

test('a notification arrives live, is listed, and is read by its owner alone', async () => {
  const [seller, buyer] = await Promise.all([server.member(), server.member()]);
  const socket = await seller.socket();
  const order = await orderFrom(buyer, seller);
  const { notification, quiet } = await socket.next('notification.new');
  expect(notification).toMatchObject({ kind: 'order', target: { type: 'order', id: order.id }, read: false });
  expect(quiet).toBe(false);
  expect(await listOf(seller)).toEqual([notification]);

  const params = { id: notification.id };
  expect((await buyer.attempt(endpoints.read, { params })).status).toBe(404);
  await seller.call(endpoints.read, { params });
  expect(await unreadOf(seller)).toBe(0);

  await orderFrom(buyer, seller);
  const [seen] = await listOf(seller);
  await orderFrom(buyer, seller);
  await seller.call(endpoints.readAll, { body: { upTo: seen!.createdAt } });
  expect((await listOf(seller)).map(({ read }) => read)).toEqual([false, true, true]);
});

test('a notice of who leads stands only while it is true, even if its successor is turned off', async () => {
  const [seller, ann, ben] = await Promise.all([server.member(), server.member(), server.member()]);
  const annHas = async () => [await unreadOf(ann), ...(await listOf(ann)).map(({ kind }) => kind)];
  const mute = (kind: string) => ann.attempt(endpoints.choose, { params: { kind }, body: { wanted: false } });
  const { id } = await listAuction(seller);
  await bid(ann, id, '50');
  await bid(ben, id, '60');
  expect(await annHas()).toEqual([1, 'outbid']);
  await bid(ann, id, '70');
  expect(await annHas()).toEqual([0]);
  await bid(ben, id, '7000');
  expect(await annHas()).toEqual([1, 'outbid']);
  await withdraw(ben, id);
  expect(await annHas()).toEqual([1, 'auction_lead']);
  await mute('outbid');
  await bid(ben, id, '80');
  expect(await annHas()).toEqual([0]);

  await Promise.all([mute('auction_won'), mute('order')]);
  await ann.attempt(endpoints.choose, { params: { kind: 'outbid' }, body: { wanted: true } });
  await bid(ann, id, '90');
  await bid(ben, id, '100');
  await bid(ann, id, '110');
  server.clock.advance(DAY + HOUR);
  await server.runJobs();
  expect(await annHas()).toEqual([0]);
});

test('a kind that is turned off stops, while the message itself still arrives', async () => {
  const [ann, ben] = await Promise.all([server.member(), server.member()]);
  const choose = (kind: string, wanted: boolean) =>
    ben.attempt(endpoints.choose, { params: { kind }, body: { wanted } });
  await Promise.all([choose('message', false), choose('order', false), choose('message', false)]);
  expect((await ben.call(endpoints.choices)).mutedKinds.toSorted()).toEqual(['message', 'order']);
  expect((await choose('account', false)).status).toBe(404);

  const socket = await ben.socket();
  const { threadId } = await orderFrom(ann, ben);
  await say(ann, threadId, 'Muted');
  await personalFrames(server.context).drain();
  await choose('message', true);
  await say(ann, threadId, 'Heard');
  expect((await socket.next('notification.new')).notification).toMatchObject({
    kind: 'message',
    body: 'Heard',
  });
  expect(await textsIn(ben, threadId)).toEqual(['Muted', 'Heard']);
  expect(await listOf(ben)).toEqual([]);
});

test("a block takes the other member's notifications out of the list and the count", async () => {
  const [ann, ben] = await Promise.all([server.member(), server.member()]);
  await ann.call(peopleEndpoints.follow, { params: { id: ben.id } });
  expect(await listOf(ben)).toMatchObject([{ kind: 'follow', actor: { id: ann.id } }]);
  await ben.call(peopleEndpoints.block, { params: { id: ann.id } });
  expect([await listOf(ben), await unreadOf(ben)]).toEqual([[], 0]);
});

test('the push token is saved on the member, and can be cleared', async () => {
  const ann = await server.member();
  for (const pushToken of ['local:abc', null]) {
    await ann.call(endpoints.savePushToken, { body: { pushToken } });
    expect((await ann.call(accountEndpoints.me)).pushToken).toBe(pushToken);
  }
});

test("from 22:00 to 07:00 a teen's device stays quiet, and an adult's does not", async () => {
  const [teen, adult] = await Promise.all([server.teen(), server.member()]);
  const id = await openThread(teen, adult);
  // Barbados is four hours behind UTC all year.
  const midnight = Math.ceil(server.clock.now().getTime() / DAY) * DAY + 4 * HOUR;
  const quietAt = async (sinceMidnight: number) => {
    server.clock.set(midnight + sinceMidnight);
    const sockets = await Promise.all([teen.socket(), adult.socket()]);
    await say(teen, id, 'Hello');
    await say(adult, id, 'Hello');
    const frames = await Promise.all(sockets.map((socket) => socket.next('notification.new')));
    await Promise.all(sockets.map((socket) => socket.close()));
    return frames.map(({ quiet }) => quiet);
  };
  expect(await quietAt(7 * HOUR - MINUTE)).toEqual([true, false]);
  expect(await quietAt(7 * HOUR)).toEqual([false, false]);
  expect(await quietAt(22 * HOUR - MINUTE)).toEqual([false, false]);
  expect(await quietAt(22 * HOUR)).toEqual([true, false]);
});
