import { mediaEndpoints } from '@social-commerce/domain/media/endpoints';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';

import { startTestServer } from '../../testing/harness';
import { picture } from '../../testing/member';

const server = await startTestServer();
afterAll(() => server.stop());
const member = await server.member();

const start = (bytes: number) => ({ body: { kind: 'image' as const, contentType: 'image/jpeg', bytes } });

async function served(url: string) {
  return sharp(Buffer.from(await (await server.anonymous.fetch(url)).arrayBuffer())).metadata();
}

test('a photo is served upright, with a thumbnail and without its location', async () => {
  const photo = await picture('red', 1200, 800)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '13/1 5/1 51/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  expect((await sharp(photo).metadata()).exif).toBeDefined();
  const { url, thumbUrl } = await member.upload(photo);
  const full = await served(url);
  expect(full).toMatchObject({ width: 800, height: 1200 });
  expect(full.exif).toBeUndefined();
  expect(await served(thumbUrl!)).toMatchObject({ width: 320, height: 480 });
});

test.each([
  ['text', Buffer.from('hello')],
  ['a drawing with markup', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
])('%s is refused whatever its content type says', async (_name, bytes) => {
  const response = await member.sendFile(bytes);
  expect(response.status).toBe(422);
  expect(await response.json()).toMatchObject({ error: { code: 'bad_image' } });
});

test.each(['heic\0\0\0\0mif1heic', 'mif1\0\0\0\0mif1heix'])(
  'HEIC sent as a JPEG is refused by name: %j',
  async (brands) => {
    const response = await member.sendFile(Buffer.from(`\0\0\0\x18ftyp${brands}`));
    expect(await response.json()).toMatchObject({ error: { message: expect.stringContaining('HEIC') } });
  },
);

test('over 10 MB is refused, whether declared or streamed', async () => {
  expect((await member.attempt(mediaEndpoints.startUpload, start(11 * 2 ** 20))).status).toBe(413);
  const { uploadUrl } = await member.call(mediaEndpoints.startUpload, start(100));
  const body = new Blob([new Uint8Array(11 * 2 ** 20)]).stream();
  expect((await member.fetch(uploadUrl, { method: 'PUT', body, duplex: 'half' })).status).toBe(413);
});

test("a repeated upload gets the first answer, and another member can't use the URL", async () => {
  const body = await picture().png().toBuffer();
  const { uploadUrl } = await member.call(mediaEndpoints.startUpload, start(body.length));
  expect((await (await server.member()).fetch(uploadUrl, { method: 'PUT', body })).status).toBe(404);
  const send = async () => (await member.fetch(uploadUrl, { method: 'PUT', body })).json();
  const [first, second] = await Promise.all([send(), send()]);
  expect(first).toMatchObject({ width: 64 });
  expect(second).toEqual(first);
});

test("a picture can't borrow a video's size limit", async () => {
  const response = await member.sendFile(await picture().jpeg().toBuffer(), 'video');
  expect(await response.json()).toMatchObject({ error: { code: 'bad_video' } });
});
