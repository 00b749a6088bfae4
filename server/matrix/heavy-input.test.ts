import { API_PREFIX } from '@social-commerce/domain/api/endpoint';
import { mediaEndpoints } from '@social-commerce/domain/media/endpoints';
import { once } from 'node:events';
import { request } from 'node:http';
import { crc32, deflateSync } from 'node:zlib';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { Member, picture } from '../testing/member';
import { freePort } from '../testing/ports';
import { type ServerProcess, spawnServer } from '../testing/process';
import { TestSocket } from '../testing/socket';
import { createStorage } from '../testing/storage';

const MEGABYTE = 2 ** 20;
const SIDE = 10_000;
const FLOOD_MEGABYTES = 300;

let storage: Awaited<ReturnType<typeof createStorage>>;
let server: ServerProcess;
let metricsPort: number;

// A process of its own, so that the memory measured is the server's alone.
beforeAll(async () => {
  storage = await createStorage();
  metricsPort = await freePort();
  server = await spawnServer({ ...storage.settings, METRICS_PORT: String(metricsPort) });
});
afterAll(() => server.stop().then(storage.remove));

async function residentMegabytes() {
  const metrics = await (await fetch(`http://127.0.0.1:${metricsPort}/metrics`)).text();
  return Number(/^process_resident_memory_bytes (\d+)/m.exec(metrics)![1]) / MEGABYTE;
}

/** A whole, valid PNG of 100 megapixels in 12 kB. */
function hugePng() {
  const word = (value: number) => Buffer.from(Uint32Array.of(value).buffer).reverse();
  const chunk = (type: string, data: Buffer) => {
    const named = Buffer.concat([Buffer.from(type), data]);
    return Buffer.concat([word(data.length), named, word(crc32(named))]);
  };
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    chunk('IHDR', Buffer.concat([word(SIDE), word(SIDE), Buffer.of(1, 0, 0, 0, 0)])),
    chunk('IDAT', deflateSync(Buffer.alloc(SIDE * (1 + SIDE / 8)))),
    chunk('IEND', Buffer.alloc(0)),
  ]);
}

/** A progressive JPEG can't be decoded a strip at a time, so this one would need 600 MB at once. */
async function hugeJpeg() {
  const jpeg = await picture().jpeg({ progressive: true }).toBuffer();
  const frame = jpeg.indexOf(Buffer.of(0xff, 0xc2));
  jpeg.writeUInt16BE(SIDE, frame + 5);
  jpeg.writeUInt16BE(SIDE, frame + 7);
  return jpeg;
}

/** Streams a body of no declared length until the server answers. */
async function flood(member: Member, method: string, path: string, onProgress: () => Promise<void>) {
  const headers = { authorization: `Bearer ${member.accessToken}`, 'content-type': 'application/json' };
  const sending = request(server.url + path, { method, headers });
  let status: number | 'hung up' | undefined;
  const answered = once(sending, 'response').then(
    ([response]) => (status = response.statusCode),
    () => (status = 'hung up'),
  );
  const spaces = Buffer.alloc(MEGABYTE / 16, ' ');
  let sent = 0;
  for (; status === undefined && sent < FLOOD_MEGABYTES * MEGABYTE; sent += spaces.length) {
    await Promise.race([
      answered,
      new Promise((resolve) => sending.write(spaces, () => setImmediate(resolve))),
    ]);
    if (sent % (10 * MEGABYTE) === 0) await onProgress();
  }
  sending.on('error', () => {}).end();
  await answered;
  sending.destroy();
  return { status, early: sent < FLOOD_MEGABYTES * MEGABYTE };
}

test('huge pictures, endless bodies and giant frames are refused without being held in memory', async () => {
  const member = await Member.signUp(server.url);
  await member.upload();
  const before = await residentMegabytes();
  let peak = before;
  const measure = async () => void (peak = Math.max(peak, await residentMegabytes()));

  for (const file of [hugePng(), await hugeJpeg()]) {
    const answers = await Promise.all(Array.from({ length: 8 }, () => member.sendFile(file)));
    await measure();
    for (const answer of answers)
      expect([answer.status, await answer.text()]).toEqual([413, expect.stringContaining('50 megapixels')]);
  }

  const floods = (['image', 'video', 'video', 'video'] as const).map(async (kind) => {
    const { uploadUrl } = await member.call(mediaEndpoints.startUpload, {
      body: { kind, contentType: 'any', bytes: 1 },
    });
    expect(await flood(member, 'PUT', uploadUrl, measure)).toEqual({ status: 413, early: true });
  });
  await Promise.all(floods);
  // After its 413 to a JSON body the server closes the connection, which a busy sender may notice first.
  expect(await flood(member, 'POST', `${API_PREFIX}/posts`, measure)).toEqual({
    status: expect.toBeOneOf([413, 'hung up']),
    early: true,
  });

  const socket = await TestSocket.open(server.url);
  socket.raw.send(Buffer.alloc(20 * MEGABYTE, ' '), { binary: false });
  // The code for a frame that is too large, or for a connection that was dropped while it was still arriving.
  expect(await socket.closed).toBeOneOf([1009, 1006]);
  await measure();

  // Holding the three videos would take 300 MB. Chunks that await collection can take over 100 on Node 24.
  expect(peak - before).toBeLessThan(220);
  expect((await member.upload()).width).toBe(64);
});

test('a socket that has not signed in, and reads none of its refusals, is dropped', async () => {
  const socket = await TestSocket.open(server.url);
  socket.raw.pause();
  // A refusal repeats the clientId, so each of these queues as much again.
  const frame = JSON.stringify({ type: 'unknown', clientId: 'x'.repeat(15_000) });
  let refused: unknown;
  for (let sent = 0; !refused && sent < 50 * MEGABYTE; sent += frame.length)
    refused = await new Promise((resolve) => socket.raw.send(frame, (error) => setImmediate(resolve, error)));
  socket.raw.terminate();
  expect(refused).toBeInstanceOf(Error);
});
