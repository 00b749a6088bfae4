import type { IncomingMessage } from 'node:http';

import { thumbnailUrl, type MediaKind, type UploadedMedia } from '@social-commerce/domain/media/schemas';
import type { Selectable } from 'kysely';

import type { Context } from '../platform/context';
import type { Db, Tables } from '../platform/database/tables';
import { invalid, notFound } from '../platform/http/failure';
import { transact } from '../platform/transaction';
import { receiveFile } from './receive';
import { urlOfKey } from './urls';

type UploadRow = Selectable<Tables['uploads']>;

function finished({ url, kind, width, height, duration_sec }: UploadRow): UploadedMedia | null {
  if (url === null || width === null || height === null) return null;
  return {
    url,
    thumbUrl: kind === 'image' ? thumbnailUrl(url) : null,
    width,
    height,
    durationSec: duration_sec,
  };
}

export async function finishUpload(
  context: Context,
  ownerId: string,
  id: string,
  request: IncomingMessage,
): Promise<UploadedMedia> {
  const find = (): Promise<UploadRow> =>
    context.db
      .selectFrom('uploads')
      .selectAll()
      .where('id', '=', id)
      .where('owner_id', '=', ownerId)
      .executeTakeFirstOrThrow(() => notFound('upload'));
  const upload = await find();
  const earlier = finished(upload);
  if (earlier) return earlier;

  const { key, width, height, durationSec } = await receiveFile(context, upload.kind, request);
  const url = urlOfKey(key);
  const saved = await transact(context, async ({ db }) => {
    const row = await db
      .updateTable('uploads')
      .set({ url, width, height, duration_sec: durationSec })
      .where('id', '=', id)
      .where('url', 'is', null)
      .returningAll()
      .executeTakeFirst();
    // Otherwise a retry overtook this request and answered with its own file, and the sweep takes this one.
    if (row) await db.deleteFrom('discarded_media').where('url', '=', url).execute();
    return row;
  });
  const media = finished(saved ?? (await find()));
  if (!media) throw notFound('upload');
  return media;
}

interface Attachment {
  ownerId: string;
  kind: MediaKind;
  /** The request field to name in a refusal. */
  field: string;
  urls: readonly (string | null | undefined)[];
}

/** A member can attach only their own finished uploads. Returns them, in no particular order. */
export async function requireOwnUploads(
  db: Db,
  { ownerId, kind, field, urls }: Attachment,
): Promise<UploadedMedia[]> {
  const wanted = [...new Set(urls.filter((url) => typeof url === 'string'))];
  if (wanted.length === 0) return [];
  const rows = await db
    .selectFrom('uploads')
    .selectAll()
    .where('url', 'in', wanted)
    .where('owner_id', '=', ownerId)
    .where('kind', '=', kind)
    // Holds off the sweep of unused uploads until the attaching transaction ends.
    .forShare()
    .execute();
  if (rows.length < wanted.length)
    throw invalid(field, `Use a ${kind === 'image' ? 'picture' : 'video'} that you uploaded.`);
  return rows.flatMap((row) => finished(row) ?? []);
}
