import { once } from 'node:events';
import { connect } from 'node:net';
import { setImmediate as nextTurn } from 'node:timers/promises';

import { topicSchema } from '@social-commerce/domain/socket/topics';
import { expect, onTestFinished, test } from 'vitest';

import { startTestServer } from '../testing/harness';
import { bid, listAuction } from '../testing/market';
import { Member } from '../testing/member';
import { spawnServer } from '../testing/process';
import { TestSocket } from '../testing/socket';
import { createStorage } from '../testing/storage';

const SOCKETS = 5000;

test('a socket that stops reading is dropped, and others go on', async () => {
  const server = await startTestServer();
  onTestFinished(server.stop);
  const [sleeper, other] = [await server.member(), await server.member()];
  const [stalled, healthy] = [await sleeper.socket(), await other.socket()];
  stalled.raw.pause();

  const { bus, connections } = server.context;
  expect(connections.of(sleeper.id)).toHaveLength(1);
  // Enough to fill the kernel's buffers many times over.
  for (let burst = 0; burst < 500 && connections.of(sleeper.id).length > 0; burst++) {
    for (let frame = 0; frame < 500; frame++)
      bus.publish({ type: 'data.changed', userId: sleeper.id, topics: topicSchema.options });
    await nextTurn();
  }
  expect(connections.of(sleeper.id)).toEqual([]);
  stalled.raw.terminate();
  await healthy.settle();
});

test(`${SOCKETS} sockets reconnect at once after a restart, and each sees the next bid`, async () => {
  const storage = await createStorage();
  onTestFinished(storage.remove);
  let server = await spawnServer(storage.settings);
  onTestFinished(async () => void (await server.kill()));
  const [seller, ...members] = await Promise.all([
    Member.signUp(server.url),
    ...Array.from({ length: 10 }, () => Member.signUp(server.url)),
  ]);
  const { id: listingId } = await listAuction(seller);

  async function watch(_: unknown, index: number) {
    const socket = await TestSocket.open(server.url, 90_000);
    socket.send({ type: 'auth', token: members[index % members.length]?.accessToken });
    socket.send({ type: 'auction.watch', listingId });
    await socket.next('auction.bid');
    return socket;
  }
  const before = await Promise.all(Array.from({ length: SOCKETS }, watch));
  expect(await server.stop()).toBe(0);
  await Promise.all(before.map(({ closed }) => closed));

  server = await spawnServer({ ...storage.settings, PORT: new URL(server.url).port });
  const after = await Promise.all(Array.from({ length: SOCKETS }, watch));
  expect((await bid(members[0] as Member, listingId, '75')).status).toBe(201);
  const frames = await Promise.all(after.map((socket) => socket.next('auction.bid')));
  expect(new Set(frames.map(({ highBid }) => highBid))).toEqual(new Set(['75.00']));
}, 180_000);

test('a request that is under way at shutdown is answered', async () => {
  const storage = await createStorage();
  onTestFinished(storage.remove);
  const server = await spawnServer(storage.settings);
  onTestFinished(async () => void (await server.kill()));
  const member = await Member.signUp(server.url);
  const socket = await member.socket();
  const body = JSON.stringify({ name: 'Late store' });
  const slow = connect(Number(new URL(server.url).port), '127.0.0.1');
  const headers = [
    'host: test',
    'connection: close',
    'expect: 100-continue',
    `authorization: Bearer ${member.accessToken}`,
    'content-type: application/json',
    `content-length: ${body.length}`,
  ];
  slow.write(['PUT /api/v1/me/store HTTP/1.1', ...headers, '', ''].join('\r\n'));
  await once(slow, 'data');

  const exitCode = server.stop();
  await socket.closed;
  slow.write(body);
  expect(String(await once(slow, 'data'))).toMatch(/^HTTP\/1.1 200/);
  expect(await exitCode).toBe(0);
});
