import { chatEndpoints } from '@social-commerce/domain/chat/endpoints';
import { listingEndpoints } from '@social-commerce/domain/listings/endpoints';
import { peopleEndpoints } from '@social-commerce/domain/people/endpoints';
import { postEndpoints } from '@social-commerce/domain/posts/endpoints';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { inboxOf, openThread, orderFrom, say, textsIn } from '../../testing/chat';
import { startTestServer, type TestServer } from '../../testing/harness';
import { listAuction } from '../../testing/market';
import { POSTGRES_URL } from '../../testing/storage';
import { MINUTE } from '../platform/clock';
import { migrations } from '../platform/migrations';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

async function pair() {
  const [ann, ben] = await Promise.all([server.member({ displayName: 'Ann' }), server.member()]);
  const id = await openThread(ann, ben);
  return { ann, ben, id, params: { id } };
}

test('two members have one direct thread, which the other sees from its first message', async () => {
  const [ann, ben] = await Promise.all([server.member(), server.member()]);
  const ids = await Promise.all([openThread(ann, ben), openThread(ben, ann), openThread(ann, ben)]);
  expect(new Set(ids).size).toBe(1);
  expect((await ann.attempt(chatEndpoints.open, { body: { userId: ann.id } })).status).toBe(422);
  expect((await ann.attempt(chatEndpoints.open, { body: { userId: ids[0] } })).status).toBe(404);

  const cal = await server.member();
  const id = await openThread(ann, cal);
  expect(await inboxOf(cal)).toEqual([]);
  await say(ann, id, 'Hello');
  expect(await inboxOf(cal)).toMatchObject([
    { id, orderId: null, peer: { id: ann.id }, lastMessage: { summary: 'Hello' }, unread: { [cal.id]: 1 } },
  ]);
  await say(ben, ids[0], 'Later');
  expect((await inboxOf(ann)).map((thread) => thread.id)).toEqual([ids[0], id]);
});

test('an order opens a thread with its product for both sides, and for nobody else', async () => {
  const [buyer, seller, stranger] = await Promise.all([server.member(), server.member(), server.member()]);
  const order = await orderFrom(buyer, seller);
  const banner = { id: order.id, title: 'Mahogany chair', status: 'placed', total: '45.00' };
  expect(await inboxOf(buyer)).toMatchObject([{ id: order.threadId, order: { ...banner, role: 'buyer' } }]);
  expect(await inboxOf(seller)).toMatchObject([{ orderId: order.id, order: { role: 'seller' } }]);
  expect(await openThread(buyer, seller)).not.toBe(order.threadId);

  const params = { id: order.threadId };
  const { id: messageId } = await say(seller, order.threadId, 'Ready at noon');
  const outcomes = await Promise.all([
    stranger.attempt(chatEndpoints.get, { params }),
    stranger.attempt(chatEndpoints.messages, { params }),
    stranger.attempt(chatEndpoints.send, { params, body: { text: 'Me too' } }),
    stranger.attempt(chatEndpoints.read, { params, body: { messageId } }),
  ]);
  expect(outcomes.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
});

test('a socket send reaches both members, with the unread count and the client id for the sender alone', async () => {
  const { ann, ben, id, params } = await pair();
  const [annSocket, benSocket] = await Promise.all([ann.socket(), ben.socket()]);
  const text = '<b>Wuh gine on</b> 👩🏽‍🌾 你好 مرحبا';
  annSocket.send({ type: 'message.send', threadId: id, clientId: 'a', text: ` ${text} ` });
  expect((await annSocket.next('message.new')).message).toMatchObject({ text, clientId: 'a' });
  const { message } = await benSocket.next('message.new');
  expect(message).toMatchObject({ text, clientId: null, senderId: ann.id });
  expect(await benSocket.next('thread.unread')).toMatchObject({ threadId: id, count: 1 });

  await say(ann, id, 'Sent while Ben was reading');
  await benSocket.next('thread.unread', ({ count }) => count === 2);
  await ben.call(chatEndpoints.read, { params, body: { messageId: message.id } });
  expect((await benSocket.next('thread.unread')).count).toBe(1);
  expect(await ben.call(chatEndpoints.unread)).toEqual({ count: 1 });
  expect(await ann.call(chatEndpoints.unread)).toEqual({ count: 0 });
});

test('after a lost acknowledgement, A and B arrive in order and once each', async () => {
  const { ann, ben, id } = await pair();
  const [first, benSocket] = await Promise.all([ann.socket(), ben.socket()]);
  const frame = (text: string) => ({ type: 'message.send', threadId: id, clientId: text, text });
  first.send(frame('A'));
  await benSocket.next('message.new');
  first.raw.terminate();

  const second = await ann.socket();
  second.send(frame('A'));
  second.send(frame('B'));
  await second.next('message.new', ({ message }) => message.clientId === 'A');
  await second.next('message.new', ({ message }) => message.clientId === 'B');
  expect((await benSocket.next('message.new')).message.text).toBe('B');
  await Promise.all([1, 2, 3].map(() => say(ann, id, { text: 'B', clientId: 'B' })));
  expect(await textsIn(ben, id)).toEqual(['A', 'B']);
});

test('since gives every later message, oldest first, despite races and a clock that went back', async () => {
  const { ann, ben, id, params } = await pair();
  const { id: since } = await say(ann, id, 'Seen');
  server.clock.advance(-MINUTE);
  const sent = await Promise.all(Array.from({ length: 7 }, (_, n) => say(n % 2 ? ann : ben, id, `${n}`)));
  server.clock.advance(MINUTE);
  expect(new Set(sent.map(({ createdAt }) => createdAt)).size).toBe(7);

  const first = await ben.call(chatEndpoints.messages, { params, query: { since, limit: 4 } });
  const rest = await ben.call(chatEndpoints.messages, {
    params,
    query: { since, cursor: first.nextCursor! },
  });
  const inOrder = sent.toSorted((one, other) => one.createdAt.localeCompare(other.createdAt));
  expect([...first.items, ...rest.items].map((message) => message.id)).toEqual(
    inOrder.map((message) => message.id),
  );
  expect((await ben.attempt(chatEndpoints.messages, { params, query: { since: id } })).status).toBe(422);
});

test("a message needs content, fits 2,000 characters and carries only its sender's photo", async () => {
  const { ann, ben, id, params } = await pair();
  const [own, others] = await Promise.all([ann.upload(), ben.upload()]);
  for (const body of [{}, { text: ' \n ' }, { text: '😀'.repeat(2001) }, { imageUrl: others.url }]) {
    expect((await ann.attempt(chatEndpoints.send, { params, body })).status).toBe(422);
  }
  const socket = await ann.socket();
  socket.send({ type: 'message.send', threadId: id, clientId: 'empty' });
  expect(await socket.next('error')).toMatchObject({ clientId: 'empty', error: { code: 'invalid' } });
  socket.send({ type: 'message.send', threadId: id, clientId: 'long', text: '😀'.repeat(2000) });
  await socket.next('message.new');
  expect(await say(ann, id, { imageUrl: own.url })).toMatchObject({ text: null, imageUrl: own.url });
  expect(await inboxOf(ben)).toMatchObject([
    { lastMessage: { summary: 'Sent a photo' }, unread: { [ben.id]: 2 } },
  ]);
});

test("a shared card follows its reader's own access, as that changes", async () => {
  const { ann, ben, id, params } = await pair();
  const cardOfBen = async () =>
    (await ben.call(chatEndpoints.messages, { params, query: {} })).items[0]?.shared;
  const post = await ann.call(postEndpoints.create, {
    body: { text: 'Friends only', visibility: 'followers' },
  });
  const shared = { type: 'post', id: post.id } as const;
  expect((await ben.attempt(chatEndpoints.send, { params, body: { shared } })).status).toBe(404);

  await say(ann, id, { shared });
  expect(await cardOfBen()).toEqual({ type: 'post', card: null });
  expect(JSON.stringify(await inboxOf(ben))).not.toContain('Friends only');
  await ben.call(peopleEndpoints.follow, { params: { id: ann.id } });
  expect(await cardOfBen()).toMatchObject({ card: { id: post.id, byline: 'Ann', text: 'Friends only' } });

  const listing = await listAuction(ann);
  await say(ann, id, { shared: { type: 'listing', id: listing.id } });
  expect(await cardOfBen()).toMatchObject({ card: { text: 'Mahogany chair', offer: { amount: '50.00' } } });
  await ann.call(listingEndpoints.remove, { params: { id: listing.id } });
  expect(await cardOfBen()).toEqual({ type: 'listing', card: null });
});

test('a block closes direct and order threads both ways, until it is lifted', async () => {
  const { ann, ben, id } = await pair();
  const order = await orderFrom(ann, ben);
  const before = await say(ann, id, { text: 'Before', clientId: 'before' });
  await ben.call(peopleEndpoints.block, { params: { id: ann.id } });
  for (const [member, peer] of [
    [ann, ben],
    [ben, ann],
  ] as const) {
    expect(await inboxOf(member)).toEqual([]);
    expect(await member.call(chatEndpoints.unread)).toEqual({ count: 0 });
    expect((await member.attempt(chatEndpoints.open, { body: { userId: peer.id } })).status).toBe(404);
    for (const params of [{ id }, { id: order.threadId }]) {
      expect((await member.attempt(chatEndpoints.send, { params, body: { text: 'Hi' } })).status).toBe(404);
      expect((await member.attempt(chatEndpoints.messages, { params })).status).toBe(404);
    }
  }
  expect(await say(ann, id, { text: 'Before', clientId: 'before' })).toEqual(before);
  await ben.call(peopleEndpoints.unblock, { params: { id: ann.id } });
  expect(await textsIn(ben, id)).toEqual(['Before']);
});

test('a hidden message stays with its sender alone, and a purge takes the whole thread', async () => {
  const { ann, ben, id, params } = await pair();
  const message = await say(ann, id, 'Rude');
  await server.db.updateTable('messages').set({ hidden: true }).where('id', '=', message.id).execute();
  expect((await ann.call(chatEndpoints.messages, { params, query: {} })).items).toMatchObject([
    { underReview: true },
  ]);
  expect(await textsIn(ben, id)).toEqual([]);
  expect(await inboxOf(ben)).toMatchObject([{ lastMessage: null, unread: { [ben.id]: 0 } }]);

  await server.db.deleteFrom('users').where('id', '=', ann.id).execute();
  expect(await inboxOf(ben)).toEqual([]);
  expect(await server.db.selectFrom('messages').selectAll().where('thread_id', '=', id).execute()).toEqual(
    [],
  );
});

test('the migration puts a thread that an order already had into both inboxes', async () => {
  const [buyer, seller, order] = [1, 2, 3].map((n) => `00000000-0000-7000-8000-00000000000${n}`);
  const released = Object.entries(migrations).flatMap(([name, statements]) =>
    name < '012' ? statements : [],
  );
  const sides = await server.db.transaction().execute(async (db) => {
    await sql
      .raw(
        `
      create schema earlier;
      set local search_path = earlier;
      ${released.join('')}
      insert into users (id, email, handle, password_hash, display_name, birth_date, created_at)
      select id::uuid, id, id, '', '', '1990-01-01', 'epoch' from unnest(array['${buyer}', '${seller}']) as id;
      insert into orders (id, buyer_id, seller_id, thread_id, origin, title, qty, unit_price, currency, delivery, status, created_at, updated_at)
      values ('${order}', '${buyer}', '${seller}', '${order}', 'win', '', 1, 1, 'BBD', 'pickup', 'placed', 'epoch', 'epoch');
      insert into threads values ('${order}', '${order}', 'epoch');
      ${migrations['012-messages']}`,
      )
      .execute(db);
    return db.selectFrom('thread_sides').selectAll().orderBy('user_id').execute();
  });
  expect(sides).toMatchObject([
    { thread_id: order, user_id: buyer, peer_id: seller, active_at: new Date(0) },
    { thread_id: order, user_id: seller, peer_id: buyer, active_at: new Date(0) },
  ]);
});

test.runIf(POSTGRES_URL)('a message reaches a socket on another process', async () => {
  const { ann, ben, id } = await pair();
  const other = await startTestServer({ settings: server.storage, clock: server.clock });
  try {
    const socket = await (await ben.signInAgain(other.url)).socket();
    await say(ann, id, '😀'.repeat(2000));
    expect((await socket.next('message.new')).message.text).toBe('😀'.repeat(2000));
    expect((await socket.next('notification.new')).notification.title).toBe('Ann');
  } finally {
    await other.stop();
  }
});
