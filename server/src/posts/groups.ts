import { isGroupMember, seesInside } from '@social-commerce/domain/groups/standing';

import type { Viewer } from '../access/viewer';
import { loadGroup } from '../groups/queries';
import type { Db } from '../platform/database/tables';
import { forbidden, notFound } from '../platform/http/failure';

export async function requireGroupReader(db: Db, viewer: Viewer, id: string): Promise<void> {
  if (!seesInside(await loadGroup(db, viewer, id))) throw notFound("group's feed");
}

export async function requireGroupWriter(db: Db, viewer: Viewer, id: string): Promise<void> {
  if (!isGroupMember(await loadGroup(db, viewer, id)))
    throw forbidden('not_member', 'Join this group before you post in it.');
}
