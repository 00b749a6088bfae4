import { API_PREFIX, pathOf, successStatus } from '@social-commerce/domain/api/endpoint';
import { errorBodySchema } from '@social-commerce/domain/api/errors';
import { sql } from 'kysely';
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { Pool } from 'undici';
import { vi } from 'vitest';

import { startTestServer } from '../testing/harness';
import { TestSocket } from '../testing/socket';
import { type Actor, type Call, OK, type Row, type Verdict } from './row';
import { takeSnapshot } from './snapshot';
import { seedWorld } from './world';

export interface Answer {
  verdict: Verdict;
  text: string;
}

/** A call as it travels. Tests of bad input give what no `Call` could spell. */
export interface Wire {
  path?: string;
  search?: string;
  text?: string | Buffer;
  headers?: Record<string, string>;
}

const STATUS_OF_FRAME_ERROR: Record<string, number> = {
  not_signed_in: 401,
  suspended: 403,
  not_found: 404,
  invalid: 422,
};

export function searchOf(query: Call['query'] = {}) {
  return new URLSearchParams(query as Record<string, string>).toString();
}

export function frameTypeOf({ route }: Row) {
  return /^FRAME (.+)/.exec(route)?.[1];
}

/** Jobs run only when asked, so that every write can be laid at the door of one call. */
async function startWithoutTimers() {
  vi.useFakeTimers({ toFake: ['setInterval'] });
  return startTestServer().finally(() => vi.useRealTimers());
}

/** A server that holds the world, and the means to play any row on it as any actor. */
export async function openStage() {
  const server = await startWithoutTimers();
  // Nothing here outlives the test, so nothing need wait for the disk.
  await sql`set synchronous_commit = off`.execute(server.db);
  const world = await seedWorld(server);
  const restore = await takeSnapshot(server);
  const pool = new Pool(server.url);
  const endpoints = new Map(
    server.routes.map(({ endpoint }) => [`${endpoint.method} ${endpoint.path}`, endpoint]),
  );
  const tokenOf = (actor: Actor) => (actor === 'signedOut' ? undefined : world.own[actor].member.accessToken);
  const endpointOf = ({ route }: Row) => endpoints.get(route) ?? assert.fail(`The server has no ${route}`);

  async function request(row: Row, actor: Actor, call: Call, wire: Wire): Promise<Answer> {
    const endpoint = endpointOf(row);
    const token = tokenOf(actor);
    const body = wire.text ?? call.file ?? (call.body && JSON.stringify(call.body));
    const response = await pool.request({
      method: endpoint.method,
      path: `${wire.path ? API_PREFIX + wire.path : pathOf(endpoint, call.params)}?${wire.search ?? searchOf(call.query)}`,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': call.file ? 'image/jpeg' : 'application/json' }),
        ...wire.headers,
      },
      body,
    });
    const text = await response.body.text();
    const isJson = response.headers['content-type']?.includes('json');
    const answer: unknown = isJson ? JSON.parse(text) : text || undefined;
    if (response.statusCode !== successStatus(endpoint)) {
      errorBodySchema.parse(answer);
      return { verdict: response.statusCode, text };
    }
    // A field that the schema doesn't name is a leak, whatever it holds.
    assert.deepEqual(answer, endpoint.response?.parse(answer));
    return { verdict: OK, text };
  }

  /** Signs in, sends the frame, and reads until a ping comes back or the socket closes. */
  async function converse(type: string, actor: Actor, call: Call, wire: Wire): Promise<Answer> {
    const socket = await TestSocket.open(server.url);
    const token = tokenOf(actor);
    if (token) socket.send({ type: 'auth', token });
    socket.raw.send(wire.text ?? JSON.stringify({ type, ...call.body }), { binary: false });
    socket.send({ type: 'ping' });
    const pongs = () => socket.frames.filter((frame) => frame.type === 'pong').length;
    const refusal = () => socket.frames.find((frame) => frame.type === 'error');
    let closeCode: number | undefined;
    const closed = socket.closed.then((code) => (closeCode = code));
    while (closeCode === undefined && pongs() < (type === 'ping' && !refusal() ? 2 : 1))
      await Promise.race([once(socket.raw, 'message'), closed]);
    const code = refusal()?.error.code;
    const verdict = code ? (STATUS_OF_FRAME_ERROR[code] ?? 500) : (closeCode ?? OK);
    await socket.close();
    return { verdict, text: JSON.stringify(socket.frames) };
  }

  return {
    server,
    world,
    endpoints,
    endpointOf,
    restore,
    /** Signed out, one tries the stranger's call. */
    callOf: (row: Row, actor: Actor) =>
      row.call(world, world.own[actor === 'signedOut' ? 'stranger' : actor]),
    play(row: Row, actor: Actor, call: Call, wire: Wire = {}) {
      const type = frameTypeOf(row);
      return type ? converse(type, actor, call, wire) : request(row, actor, call, wire);
    },
    async close() {
      await pool.destroy();
      await server.stop();
    },
  };
}

export type Stage = Awaited<ReturnType<typeof openStage>>;
