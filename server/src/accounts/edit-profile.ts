import type { accountEndpoints } from '@social-commerce/domain/accounts/endpoints';
import type { Me } from '@social-commerce/domain/accounts/schemas';
import type { InputOf } from '@social-commerce/domain/api/endpoint';

import type { Viewer } from '../access/viewer';
import { requireOwnUploads } from '../media/uploads';
import { forbidden } from '../platform/http/failure';
import type { Tx } from '../platform/transaction';
import { explainTaken } from './join';
import { loadMe } from './queries';

export async function editProfile(
  tx: Tx,
  viewer: Viewer,
  body: InputOf<typeof accountEndpoints.editMe>['body'],
): Promise<Me> {
  if (body.approveFollowers === false && !viewer.abilities.reachStrangers) {
    throw forbidden('adults_only', 'Until you turn 18, you always approve who follows you.');
  }
  await requireOwnUploads(tx.db, {
    ownerId: viewer.id,
    kind: 'image',
    field: 'avatarUrl',
    urls: [body.avatarUrl],
  });
  if (Object.keys(body).length > 0) {
    await tx.db
      .updateTable('users')
      .set({
        display_name: body.displayName,
        handle: body.handle,
        age_note_read: body.ageNoteRead,
        bio: body.bio,
        avatar_url: body.avatarUrl,
        approve_followers: body.approveFollowers,
      })
      .where('id', '=', viewer.id)
      .execute()
      .catch(explainTaken);
    tx.emit({ type: 'data.changed', userId: viewer.id, topics: ['me', 'people'] });
  }
  return loadMe(tx.db, viewer.id, tx.today);
}
