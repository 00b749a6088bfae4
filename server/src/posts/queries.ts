import type { Post } from '@social-commerce/domain/posts/schemas';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';

import { adminOfGroup } from '../access/groups';
import { postVisible } from '../access/posts';
import type { Viewer } from '../access/viewer';
import { memberSummary } from '../accounts/queries';
import type { Db, Tables } from '../platform/database/tables';
import { notFound } from '../platform/http/failure';
import { engagement, presentPublished, type PublishedRow } from './subjects';

interface PostRow extends Selectable<Tables['posts']>, PublishedRow {
  group: Post['group'];
  viewer_is_admin: boolean;
}

export const NEWEST_POSTS = { time: 'posts.created_at', id: 'posts.id' };

/** The posts that the viewer may see, with all that `presentPost` needs. */
export function selectPosts(db: Db, viewer: Viewer): SelectQueryBuilder<Tables, 'posts', PostRow> {
  return db
    .selectFrom('posts')
    .selectAll('posts')
    .select([
      memberSummary('posts.author_id').as('author'),
      engagement(viewer, 'post').as('engagement'),
      sql<Post['group']>`(
        select json_build_object('id', id, 'name', name, 'privacy', privacy) from groups where id = posts.group_id
      )`.as('group'),
      adminOfGroup(viewer.id, 'posts.group_id').as('viewer_is_admin'),
    ])
    .where(postVisible(viewer));
}

export function presentPost(row: PostRow, viewer: Viewer): Post {
  return {
    ...presentPublished(row, row.author_id === viewer.id || row.viewer_is_admin),
    groupId: row.group_id,
    group: row.group,
    text: row.text,
    mediaUrls: row.media_urls,
    visibility: row.visibility,
    reactionCount: row.engagement.likes,
  };
}

export async function loadPost(db: Db, viewer: Viewer, id: string): Promise<Post> {
  const row = await selectPosts(db, viewer)
    .where('posts.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('post'));
  return presentPost(row, viewer);
}
