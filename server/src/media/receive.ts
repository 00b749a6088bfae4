import { randomBytes } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import { sizeProblem, type MediaKind } from '@social-commerce/domain/media/schemas';

import { after, DAY } from '../platform/clock';
import type { Context } from '../platform/context';
import { invalid, tooLarge } from '../platform/http/failure';
import { cleanImage } from './image';
import { incomingFolder } from './incoming';
import { keysOfUrl, urlOfKey } from './urls';
import { cleanVideo } from './video';

const CLEANERS = { image: cleanImage, video: cleanVideo };

/** A checked and rewritten file, left under its key in the same folder as the original. */
export interface CleanFile {
  key: string;
  width: number;
  height: number;
  durationSec: number | null;
}

export function checkSize(kind: MediaKind, bytes: number): void {
  const problem = sizeProblem(kind, bytes);
  if (problem) throw tooLarge(problem);
}

async function* limited(request: IncomingMessage, kind: MediaKind): AsyncGenerator<Buffer> {
  let bytes = 0;
  try {
    // The connection must outlive a refusal, or the client would never read it.
    for await (const chunk of request.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
      bytes += chunk.length;
      checkSize(kind, bytes);
      yield chunk;
    }
  } catch (error) {
    throw request.errored ? invalid('file', 'The upload was cut off. Send it again.') : error;
  } finally {
    request.resume();
  }
}

/** Streams a request's body to disk, cleans it, and stores it under a name that can't be guessed. */
export async function receiveFile(
  context: Context,
  kind: MediaKind,
  request: IncomingMessage,
): Promise<CleanFile> {
  checkSize(kind, Number(request.headers['content-length'] ?? 0));
  const folder = await mkdtemp((await incomingFolder(context)) + path.sep);
  try {
    const original = path.join(folder, 'original');
    await pipeline(limited(request, kind), createWriteStream(original));
    const clean = await CLEANERS[kind](original, randomBytes(16).toString('hex'));
    const url = urlOfKey(clean.key);
    // Listed as discarded until an upload claims it, so that a kill from here on leaves no stray file.
    await context.db
      .insertInto('discarded_media')
      .values({ url, keep_until: after(context.clock(), DAY) })
      .execute();
    for (const key of keysOfUrl(url)) await context.media.put(key, path.join(folder, key));
    return clean;
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
