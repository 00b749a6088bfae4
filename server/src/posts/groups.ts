import { inGroup } from '../access/posts';
import type { Viewer } from '../access/viewer';
import type { Db } from '../platform/database/tables';
import { forbidden, notFound } from '../platform/http/failure';

function findGroup(db: Db, viewer: Viewer, id: string): Promise<{ privacy: string; joined: boolean }> {
  return db
    .selectFrom('groups')
    .select(['privacy', inGroup(viewer.id, 'groups.id').as('joined')])
    .where('id', '=', id)
    .where('hidden', '=', false)
    .executeTakeFirstOrThrow(() => notFound('group'));
}

export async function requireGroupReader(db: Db, viewer: Viewer, id: string): Promise<void> {
  const { privacy, joined } = await findGroup(db, viewer, id);
  if (privacy === 'private' && !joined) throw notFound("group's feed");
}

export async function requireGroupWriter(db: Db, viewer: Viewer, id: string): Promise<void> {
  const { joined } = await findGroup(db, viewer, id);
  if (!joined) throw forbidden('not_member', 'Join this group before you post in it.');
}
