import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { mediaEndpoints } from '@social-commerce/domain/media/endpoints';
import {
  ALL_FORMATS,
  BufferSource,
  Input,
  MovOutputFormat,
  Mp4OutputFormat,
  WebMOutputFormat,
} from 'mediabunny';
import { afterAll, expect, test } from 'vitest';

import { startTestServer } from '../../testing/harness';
import { makeVideo } from '../../testing/video';

const server = await startTestServer();
afterAll(() => server.stop());
const member = await server.member();

const PLACE = '+13.0975-059.6145/';

async function served(url: string, range?: string) {
  const response = await server.anonymous.fetch(url, { headers: range ? { range } : {} });
  return {
    status: response.status,
    headers: response.headers,
    bytes: Buffer.from(await response.arrayBuffer()),
  };
}

async function refusalOf(bytes: Uint8Array) {
  const response = await member.sendFile(bytes, 'video');
  return { status: response.status, ...((await response.json()) as { error: object }).error };
}

test.each([
  ['MP4', new Mp4OutputFormat({ metadataFormat: 'udta' }), '©xyz'],
  ['MOV', new MovOutputFormat({ metadataFormat: 'mdta' }), 'com.apple.quicktime.location.ISO6709'],
])(
  'a geotagged %s is served without its location, upright and with its sound',
  async (_name, format, tag) => {
    const original = await makeVideo({
      format,
      likeAPhone: true,
      rotation: 90,
      tags: { raw: { [tag]: PLACE } },
    });
    expect(original.includes(PLACE)).toBe(true);
    const video = await member.upload(original, 'video');
    expect(video).toMatchObject({ width: 320, height: 180, durationSec: expect.closeTo(3, 1) });

    const { bytes, headers } = await served(video.url);
    expect(headers.get('content-type')).toBe('video/mp4');
    expect(bytes.includes('13.0975')).toBe(false);
    expect(bytes.indexOf('moov')).toBeLessThan(bytes.indexOf('mdat'));
    const input = new Input({ source: new BufferSource(bytes), formats: ALL_FORMATS });
    expect((await input.getPrimaryVideoTrack())?.rotation).toBe(90);
    expect((await input.getPrimaryAudioTrack())?.codec).toBe('aac');
  },
);

test.each([
  ['MP4', () => ({ format: new Mp4OutputFormat(), likeAPhone: true })],
  ['fragmented MP4', () => ({ format: new Mp4OutputFormat({ fastStart: 'fragmented' }), likeAPhone: true })],
  ['live WebM, which states no length', () => ({ format: new WebMOutputFormat({ appendOnly: true }) })],
])('60 seconds are taken and 61 refused: %s', async (_name, kind) => {
  const { durationSec } = await member.upload(await makeVideo({ ...kind(), seconds: 60 }), 'video');
  expect(durationSec).toBeCloseTo(60, 1);
  expect(await refusalOf(await makeVideo({ ...kind(), seconds: 61 }))).toMatchObject({
    status: 422,
    code: 'video_too_long',
    message: expect.stringContaining('61 seconds'),
  });
});

test('what is not a whole video is refused, and leaves no file behind', async () => {
  const whole = await makeVideo({ format: new Mp4OutputFormat({ fastStart: false }), likeAPhone: true });
  for (const bytes of [Buffer.from('hello'), whole.subarray(0, 600), Buffer.from('#EXTM3U\n')])
    expect(await refusalOf(bytes)).toMatchObject({ status: 422, code: 'bad_video' });
  expect(await readdir(path.join(server.storage.DATA_DIR!, 'incoming'))).toEqual([]);
});

test('over 100 MB is refused, whether declared or streamed', async () => {
  const start = (bytes: number) => ({ body: { kind: 'video' as const, contentType: 'video/mp4', bytes } });
  expect((await member.attempt(mediaEndpoints.startUpload, start(100 * 2 ** 20 + 1))).status).toBe(413);
  const { uploadUrl } = await member.call(mediaEndpoints.startUpload, start(100));
  const body = new Blob(Array(101).fill(new Blob([new Uint8Array(2 ** 20)]))).stream();
  expect((await member.fetch(uploadUrl, { method: 'PUT', body, duplex: 'half' })).status).toBe(413);
});

test('byte ranges are served', async () => {
  const { url } = await member.upload(await makeVideo(), 'video');
  const whole = await served(url);
  const size = whole.bytes.length;
  expect(whole.headers.get('accept-ranges')).toBe('bytes');
  expect(whole.headers.get('content-type')).toBe('video/webm');

  for (const [range, start, end] of [
    ['bytes=0-1', 0, 1],
    ['bytes=10-', 10, size - 1],
    ['bytes=-20', size - 20, size - 1],
    [`bytes=5-${size * 2}`, 5, size - 1],
  ] as const) {
    const part = await served(url, range);
    expect([part.status, part.headers.get('content-range')]).toEqual([206, `bytes ${start}-${end}/${size}`]);
    expect(part.bytes).toEqual(whole.bytes.subarray(start, end + 1));
  }
  for (const range of ['bytes=9-2', 'bytes=0-1,5-6', 'lines=1-2'])
    expect((await served(url, range)).bytes).toEqual(whole.bytes);
  const beyond = await served(url, `bytes=${size}-`);
  expect([beyond.status, beyond.headers.get('content-range')]).toEqual([416, `bytes */${size}`]);
});
