import type { NewReel } from '@social-commerce/domain/reels/schemas';

import type { Viewer } from '../access/viewer';
import { requireOwnUploads } from '../media/uploads';
import { createOnce } from '../platform/create-once';
import { forbidden } from '../platform/http/failure';
import type { Tx } from '../platform/transaction';
import { requireSubject } from '../posts/subjects';

/** Returns the reel's id. */
export function publishReel(tx: Tx, viewer: Viewer, reel: NewReel): Promise<string> {
  const ownerId = viewer.id;
  return createOnce(tx, { userId: ownerId, route: 'reels', clientId: reel.clientId }, async (id) => {
    const [video] = await requireOwnUploads(tx.db, {
      ownerId,
      kind: 'video',
      field: 'videoUrl',
      urls: [reel.videoUrl],
    });
    await requireOwnUploads(tx.db, { ownerId, kind: 'image', field: 'thumbUrl', urls: [reel.thumbUrl] });
    await tx.db
      .insertInto('reels')
      .values({
        id,
        author_id: ownerId,
        video_url: reel.videoUrl,
        thumb_url: reel.thumbUrl,
        duration_sec: Math.max(1, Math.round(video?.durationSec ?? 0)),
        caption: reel.caption,
        created_at: tx.now,
      })
      .execute();
    tx.emit({ type: 'data.changed', userId: ownerId, topics: ['reels'] });
  });
}

export async function removeReel(tx: Tx, viewer: Viewer, id: string): Promise<void> {
  const { authorId } = await requireSubject(tx.db, viewer, { type: 'reel', id });
  if (authorId !== viewer.id) throw forbidden('not_author', 'Only its author can delete a reel.');
  await tx.db.deleteFrom('reels').where('id', '=', id).execute();
  tx.emit({ type: 'data.changed', userId: authorId, topics: ['reels'] });
}
