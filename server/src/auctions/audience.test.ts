import type { FrameOf } from '@social-commerce/domain/socket/frames';
import { expect, test } from 'vitest';

import type { Connection } from '../platform/socket/connections';
import { Audience } from './audience';

const frame = (version: number) => ({ type: 'auction.bid', version }) as FrameOf<'auction.bid'>;

test('a burst costs a large audience two frames each at most, and an older state is never sent', async () => {
  const audience = new Audience();
  const heard = Array.from({ length: 1000 }, () => {
    const versions: number[] = [];
    const sendJson = (json: Buffer) =>
      versions.push((JSON.parse(json.toString()) as { version: number }).version);
    audience.sent.set({ sendJson } as unknown as Connection, 0);
    return versions;
  });
  for (const version of [1, 2, 3, 20, 19]) audience.offer(frame(version));
  await expect.poll(() => heard.every((versions) => versions.at(-1) === 20)).toBe(true);
  expect(new Set(heard.map(String))).toEqual(new Set(['1,20', '20']));
});
