import { z } from 'zod';

import type { Context } from '../platform/context';
import { notFound } from '../platform/http/failure';
import { openRoute, type Route } from '../platform/http/route';

const endpoint = {
  method: 'GET',
  path: '/media/:key',
  summary: 'A stored picture or video',
  params: z.object({ key: z.string().regex(/^[0-9a-f]{32}(\.thumb)?\.jpg$/) }),
  response: z.unknown(),
} as const;

export function downloadRoute({ media }: Context): Route {
  return openRoute(
    endpoint,
    async ({ params: { key }, reply }) => {
      const size = await media.size(key);
      if (size === null) throw notFound('file');
      const bytes = await media.read(key);
      reply
        .type('image/jpeg')
        .headers({ 'content-length': size, 'cache-control': 'private, max-age=86400, immutable' });
      return bytes;
    },
    { perMinute: 60_000 },
  );
}
