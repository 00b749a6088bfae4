import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';

import { startTestServer } from '../../testing/harness';
import { TestSocket } from '../../testing/socket';
import { POSTGRES_URL } from '../../testing/storage';
import { notify } from '../notifications/notify';
import { transact } from './transaction';

const server = await startTestServer();
afterAll(() => server.stop());

test('the OpenAPI document describes every route', async () => {
  const { paths } = await (await server.anonymous.fetch('/api/v1/openapi.json')).json();
  for (const { endpoint } of server.routes) {
    const operation =
      paths[`/api/v1${endpoint.path.replace(/:(\w+)/g, '{$1}')}`]?.[endpoint.method.toLowerCase()];
    expect(operation?.summary).toBe(endpoint.summary);
  }
  expect(
    paths['/api/v1/auth/sign-up'].post.requestBody.content['application/json'].schema.required,
  ).toContain('birthDate');
});

test.each([
  ['broken JSON', '{"email":', 422],
  ['an oversize body', JSON.stringify({ email: 'a'.repeat(70_000) }), 413],
])('%s gets an error in the usual shape', async (_name, body, status) => {
  const headers = { 'content-type': 'application/json' };
  const response = await server.anonymous.fetch('/api/v1/auth/sign-in', { method: 'POST', headers, body });
  expect(response.status).toBe(status);
  expect((await response.json()).error).toMatchObject({
    code: expect.any(String),
    message: expect.any(String),
  });
});

test('a socket must sign in first, and survives a bad frame after that', async () => {
  const stranger = await TestSocket.open(server.url);
  stranger.send({ type: 'ping' });
  expect(await stranger.closed).toBe(4401);

  const socket = await (await server.member()).socket();
  socket.send({ type: 'nonsense', clientId: 'a' });
  expect(await socket.next('error')).toMatchObject({ clientId: 'a', error: { code: 'invalid' } });
  await socket.settle();
});

test('events leave only after a commit', async () => {
  const member = await server.member();
  const socket = await member.socket();
  const failing = transact(server.context, async (tx) => {
    tx.emit({ type: 'data.changed', userId: member.id, topics: ['orders'] });
    await sql`select 1 / 0`.execute(tx.db);
  });
  await expect(failing).rejects.toThrow('division by zero');
  await transact(server.context, async (tx) =>
    tx.emit({ type: 'data.changed', userId: member.id, topics: ['me'] }),
  );
  expect((await socket.next('changed')).topics).toEqual(['me']);
});

test('a notice with the same key replaces the earlier one', async () => {
  const { id } = await server.member();
  const notice = {
    userId: id,
    kind: 'outbid',
    title: 'Outbid',
    target: { type: 'listing', id },
    collapseKey: 'k',
  } as const;
  await transact(server.context, (tx) =>
    notify(tx, [
      { ...notice, body: '1' },
      { ...notice, body: '2' },
    ]),
  );
  await transact(server.context, (tx) => notify(tx, [{ ...notice, body: '3' }]));
  expect(
    await server.db.selectFrom('notifications').select('body').where('user_id', '=', id).execute(),
  ).toEqual([{ body: '3' }]);
});

test.runIf(!POSTGRES_URL)('the embedded database refuses a second server, and vacuums itself', async () => {
  await expect(startTestServer({ settings: server.storage })).rejects.toThrow(/in use/);

  await sql`create table churn as select generate_series(1, 20000) as n`.execute(server.db);
  await sql`delete from churn`.execute(server.db);
  await server.runJobs();
  const { rows } = await sql`select pg_relation_size('churn') as bytes`.execute(server.db);
  expect(rows).toEqual([{ bytes: 0 }]);
});

test.runIf(POSTGRES_URL)('events cross to a second server, also after its listener was cut', async () => {
  const DATABASE_URL = `${server.storage.DATABASE_URL}?application_name=market`;
  const second = await startTestServer({
    settings: { ...server.storage, DATABASE_URL },
    clock: server.clock,
  });
  const member = await second.member();
  const socket = await member.socket();
  const cut = await sql`select pg_terminate_backend(pid) from pg_stat_activity
    where application_name = 'social-commerce events' and datname = current_database()`.execute(server.db);
  expect(cut.rows).toHaveLength(2);
  await socket.next('resync');
  await expect
    .poll(
      () => {
        server.context.bus.publish({ type: 'data.changed', userId: member.id, topics: ['me'] });
        return socket.frames;
      },
      { timeout: 15_000 },
    )
    .toContainEqual({ type: 'changed', topics: ['me'] });
  await second.stop();
});
