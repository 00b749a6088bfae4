import { chatEndpoints } from '@social-commerce/domain/chat/endpoints';
import { orderEndpoints } from '@social-commerce/domain/orders/endpoints';
import { peopleEndpoints } from '@social-commerce/domain/people/endpoints';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { inboxOf, openThread, orderFrom, say, textsIn } from '../../testing/chat';
import { startTestServer, type TestServer } from '../../testing/harness';
import { listAuction } from '../../testing/market';
import type { Member } from '../../testing/member';
import { DAY } from '../platform/clock';
import { personalFrames } from '../platform/socket/personal-frames';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

const teenAndAdult = () => Promise.all([server.teen(), server.member()]);
const threadOf = (member: Member, id: string) => member.call(chatEndpoints.get, { params: { id } });

test("a stranger's message leaves no thread, count, event or notification, and stays withheld", async () => {
  const [teen, stranger] = await teenAndAdult();
  const socket = await teen.socket();
  const id = await openThread(stranger, teen);
  const withheld = await say(stranger, id, 'Unasked');
  await personalFrames(server.context).drain();
  await socket.settle();
  expect(socket.frames).toEqual([]);
  expect(await inboxOf(teen)).toEqual([]);
  expect(await teen.call(chatEndpoints.unread)).toEqual({ count: 0 });
  expect(
    await server.db.selectFrom('notifications').selectAll().where('user_id', '=', teen.id).execute(),
  ).toEqual([]);

  await teen.call(peopleEndpoints.follow, { params: { id: stranger.id } });
  await say(stranger, id, 'Followed');
  expect(await textsIn(teen, id)).toEqual(['Followed']);
  expect(await inboxOf(teen)).toMatchObject([{ unread: { [teen.id]: 1 } }]);
  const reading = { params: { id }, body: { messageId: withheld.id } };
  expect((await teen.attempt(chatEndpoints.read, reading)).status).toBe(404);

  await teen.call(peopleEndpoints.unfollow, { params: { id: stranger.id } });
  await say(stranger, id, 'Unfollowed');
  expect(await inboxOf(teen)).toMatchObject([{ lastMessage: { summary: 'Followed' } }]);
  expect(await textsIn(stranger, id)).toEqual(['Unasked', 'Followed', 'Unfollowed']);
});

test('a sender gets the same answers and frames from a teen as from an adult', async () => {
  async function allThatASenderSees(recipient: Member) {
    const sender = await server.member();
    const socket = await sender.socket();
    const id = await openThread(sender, recipient);
    const answers = [await say(sender, id, 'Hello'), await threadOf(sender, id), await inboxOf(sender)];
    await personalFrames(server.context).drain();
    await socket.settle();
    return JSON.stringify([
      answers,
      socket.frames.toSorted((one, other) => one.type.localeCompare(other.type)),
    ])
      .replaceAll(/[\da-f-]{36}|\d{4}-[\d\-T:.]+Z/g, '_')
      .replaceAll(recipient.user.handle, '_');
  }
  const [teen, adult] = await teenAndAdult();
  const fromTeen = await allThatASenderSees(teen);
  expect(fromTeen).toContain('"mayNotBeSeen":true');
  expect(fromTeen).toBe(await allThatASenderSees(adult));
});

test('writing in a direct thread lets replies in, but opening it does not', async () => {
  const [teen, adult] = await teenAndAdult();
  const id = await openThread(teen, adult);
  await say(adult, id, 'Too early');
  expect(await threadOf(teen, id)).toMatchObject({ repliesReachYou: false, lastMessage: null });
  await say(teen, id, 'Is it still for sale?');
  await say(adult, id, 'Yes');
  expect(await textsIn(teen, id)).toEqual(['Is it still for sale?', 'Yes']);
});

test('a teen buyer hears about an open order, and only in its thread', async () => {
  const [teen, seller] = await teenAndAdult();
  const { id, threadId } = await orderFrom(teen, seller);
  await say(seller, threadId, 'Noon?');
  await say(teen, threadId, 'Fine');
  const direct = await openThread(seller, teen);
  await say(seller, direct, 'On the side');
  await teen.call(orderEndpoints.move, { params: { id }, body: { status: 'cancelled' } });
  await say(seller, threadId, 'After the end');
  expect(await textsIn(teen, threadId)).toEqual(['Noon?', 'Fine']);
  expect((await inboxOf(teen)).map((thread) => thread.id)).toEqual([threadId]);
});

test('placing an order is no way to reach a teen seller, until they accept it', async () => {
  const [teen, buyer] = await teenAndAdult();
  const { id, threadId } = await orderFrom(buyer, teen);
  await say(buyer, threadId, 'Before');
  expect(await threadOf(teen, threadId)).toMatchObject({ repliesReachYou: false, unread: { [teen.id]: 0 } });
  await teen.call(orderEndpoints.move, { params: { id }, body: { status: 'accepted' } });
  await say(buyer, threadId, 'After');
  expect(await textsIn(teen, threadId)).toEqual(['After']);
});

test('adult goods that a friend shares show a teen nothing, not even their id', async () => {
  const [teen, friend] = await teenAndAdult();
  await teen.call(peopleEndpoints.follow, { params: { id: friend.id } });
  const rum = await listAuction(friend, { title: 'Aged rum', category: 'alcohol' });
  const socket = await teen.socket();
  await say(friend, await openThread(friend, teen), { shared: { type: 'listing', id: rum.id } });
  const frames = [await socket.next('message.new'), await socket.next('notification.new')] as const;
  expect(frames[0].message.shared).toEqual({ type: 'listing', card: null });
  expect(JSON.stringify([frames, await inboxOf(teen)])).not.toMatch(new RegExp(`rum|${rum.id}`));
});

test('at 18 new messages arrive, and those withheld before do not', async () => {
  const [teen, stranger] = await teenAndAdult();
  const id = await openThread(stranger, teen);
  await say(stranger, id, 'At 15');
  server.clock.advance(3 * 366 * DAY);
  await say(await stranger.signInAgain(), id, 'At 18');
  expect(await textsIn(await teen.signInAgain(), id)).toEqual(['At 18']);
});
