import { readdir } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';

import { expect, onTestFinished, test } from 'vitest';

import { startTestServer } from '../../../testing/harness';
import { picture } from '../../../testing/member';
import { startSeaweed, WEED } from '../../../testing/seaweed';
import { DAY } from '../clock';

test.runIf(WEED)(
  'media is stored in, served from and swept out of an S3 bucket',
  async () => {
    const store = await startSeaweed();
    onTestFinished(store.stop);
    const server = await startTestServer({ settings: { ...store.settings, LOG_LEVEL: 'silent' } });
    onTestFinished(server.stop);
    const member = await server.member();

    const { url } = await member.upload();
    const key = String(url.split('/').at(-1));
    expect((await store.keys()).sort()).toEqual([key, key.replace('.jpg', '.thumb.jpg')]);
    expect(await readdir(String(server.storage.DATA_DIR))).not.toContain('media');
    const whole = Buffer.from(await (await member.fetch(url)).arrayBuffer());
    expect(whole.subarray(0, 2).toString('hex')).toBe('ffd8');
    const part = await buffer(await server.context.media.read(key, { start: 5, end: 20 }));
    expect(part).toEqual(whole.subarray(5, 21));

    server.clock.advance(8 * DAY);
    await server.runJobs();
    expect(await store.keys()).toEqual([]);
    expect((await member.fetch(url)).status).toBe(404);

    await store.stop();
    const refused = await member.sendFile(await picture().jpeg().toBuffer());
    expect(refused.status).toBe(503);
    expect((await refused.json()).error.code).toBe('unavailable');
  },
  120_000,
);
