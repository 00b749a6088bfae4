import type { IncomingMessage } from 'node:http';

import type { UploadedMedia } from '@social-commerce/domain/media/schemas';

import type { Context } from '../platform/context';
import { notFound } from '../platform/http/failure';
import { transact } from '../platform/transaction';
import { receiveFile } from './receive';
import { finished, type UploadRow } from './uploads';
import { urlOfKey } from './urls';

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
