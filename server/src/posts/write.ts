import { defaultVisibility, type NewPost } from '@social-commerce/domain/posts/schemas';

import type { Viewer } from '../access/viewer';
import { requireOwnUploads } from '../media/uploads';
import { createOnce } from '../platform/create-once';
import { forbidden } from '../platform/http/failure';
import { notify } from '../notifications/notify';
import type { Tx } from '../platform/transaction';
import { requireGroupWriter } from './groups';
import { loadPost } from './queries';

/** Returns the post's id. */
export function publishPost(tx: Tx, viewer: Viewer, post: NewPost): Promise<string> {
  return createOnce(tx, { userId: viewer.id, route: 'posts', clientId: post.clientId }, async (id) => {
    if (post.groupId) await requireGroupWriter(tx.db, viewer, post.groupId);
    await requireOwnUploads(tx.db, {
      ownerId: viewer.id,
      kind: 'image',
      field: 'mediaUrls',
      urls: post.mediaUrls,
    });
    await tx.db
      .insertInto('posts')
      .values({
        id,
        author_id: viewer.id,
        group_id: post.groupId,
        text: post.text,
        media_urls: post.mediaUrls,
        visibility: post.visibility ?? defaultVisibility(viewer.abilities),
        created_at: tx.now,
      })
      .execute();
    tx.emit({ type: 'data.changed', userId: viewer.id, topics: ['posts'] });
  });
}

export async function removePost(tx: Tx, viewer: Viewer, id: string): Promise<void> {
  const { authorId, group, viewer: may } = await loadPost(tx.db, viewer, id);
  if (!may.canDelete)
    throw forbidden('not_author', "Only its author or its group's admins can delete a post.");
  await tx.db.deleteFrom('posts').where('id', '=', id).execute();
  tx.emit({ type: 'data.changed', userId: authorId, topics: ['posts'] });
  if (!group || authorId === viewer.id) return;
  await notify(tx, [
    {
      userId: authorId,
      kind: 'group',
      title: 'Your post was removed',
      body: `An admin of ${group.name} removed it.`,
      target: { type: 'group', id: group.id },
    },
  ]);
}
