import path from 'node:path';

import { z } from 'zod';

import type { Context } from '../platform/context';
import { Failure, notFound } from '../platform/http/failure';
import { openRoute, type Route } from '../platform/http/route';
import type { ByteRange } from '../platform/media-store/media-store';

const CONTENT_TYPES: Record<string, string> = {
  '.jpg': 'image/jpeg',
  '.mp4': 'video/mp4',
  '.webm': 'video/webm',
};

const endpoint = {
  method: 'GET',
  path: '/media/:key',
  summary: 'A stored picture or video, whole or as one byte range',
  params: z.object({ key: z.string().regex(/^[0-9a-f]{32}((\.thumb)?\.jpg|\.mp4|\.webm)$/) }),
  response: z.unknown(),
} as const;

/** Undefined for anything but one well-formed range, which HTTP lets a server answer with the whole file. */
function askedRange(header: string | undefined, size: number): ByteRange | undefined {
  const [, first, last] = /^bytes=(\d*)-(\d*)$/i.exec(header ?? '') ?? [];
  if (!first) return last ? { start: Math.max(0, size - Number(last)), end: size - 1 } : undefined;
  if (last && Number(last) < Number(first)) return undefined;
  return { start: Number(first), end: last ? Math.min(Number(last), size - 1) : size - 1 };
}

export function downloadRoute({ media }: Context): Route {
  return openRoute(
    endpoint,
    async ({ params: { key }, request, reply }) => {
      const size = await media.size(key);
      if (size === null) throw notFound('file');
      const range = askedRange(request.headers.range, size);
      if (range && range.start >= size) {
        reply.header('content-range', `bytes */${size}`);
        throw new Failure(416, { code: 'bad_range', message: `This file has only ${size} bytes.` });
      }
      const bytes = await media.read(key, range);
      if (range) reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${size}`);
      reply.headers({
        'content-type': CONTENT_TYPES[path.extname(key)],
        'content-length': range ? range.end - range.start + 1 : size,
        'accept-ranges': 'bytes',
        'cache-control': 'private, max-age=86400, immutable',
      });
      return bytes;
    },
    { perMinute: 60_000 },
  );
}
