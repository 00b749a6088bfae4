import type { InputOf } from '@social-commerce/domain/api/endpoint';
import type { groupEndpoints } from '@social-commerce/domain/groups/endpoints';
import type { Group } from '@social-commerce/domain/groups/schemas';

import { answerCreated } from '../access/created';
import type { Viewer } from '../access/viewer';
import { requireOwnUploads } from '../media/uploads';
import { createOnce } from '../platform/create-once';
import type { Tx } from '../platform/transaction';
import { loadGroup } from './queries';

export async function createGroup(
  tx: Tx,
  viewer: Viewer,
  { clientId, coverUrl, ...details }: InputOf<typeof groupEndpoints.create>['body'],
): Promise<Group> {
  const groupId = await createOnce(tx, { userId: viewer.id, route: 'groups', clientId }, async (id) => {
    await requireOwnUploads(tx.db, {
      ownerId: viewer.id,
      kind: 'image',
      field: 'coverUrl',
      urls: [coverUrl],
    });
    await tx.db
      .insertInto('groups')
      .values({ id, ...details, cover_url: coverUrl, owner_id: viewer.id, created_at: tx.now })
      .execute();
    await tx.db
      .insertInto('memberships')
      .values({ group_id: id, user_id: viewer.id, role: 'admin', state: 'active', created_at: tx.now })
      .execute();
    tx.emit({ type: 'data.changed', userId: viewer.id, topics: ['groups'] });
  });
  return answerCreated(loadGroup(tx.db, viewer, groupId));
}
