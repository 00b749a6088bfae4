import type { FeedItem } from '@social-commerce/domain/posts/schemas';
import { sql, type RawBuilder } from 'kysely';

import { postVisible } from '../access/posts';
import type { Viewer } from '../access/viewer';
import { beyond, pageTemplate, type Position } from '../platform/paging';
import { NEWEST_POSTS, presentPost, selectPosts } from './queries';

type Place = Position & { limit: number };

/**
 * The newest visible posts of many authors, or of many groups. A page of N can only come from the N sources
 * that posted last, so each source costs one index probe, however many posts there are in all.
 */
function newestFrom(
  viewer: Viewer,
  column: 'posts.author_id' | 'posts.group_id',
  sources: RawBuilder<unknown>,
  { limit, ...position }: Place,
): RawBuilder<unknown> {
  const newest = (source: string, count: number): RawBuilder<unknown> => sql`
    select posts.created_at, posts.id from posts
    where ${sql.ref(column)} = ${sql.ref(source)} and ${beyond(NEWEST_POSTS, position)} and ${postVisible(viewer)}
    order by posts.created_at desc, posts.id desc limit ${sql.lit(count)}`;
  return sql`
    select candidate.* from (
      select source.id from (${sources}) as source (id), lateral (${newest('source.id', 1)}) as latest
      order by latest.created_at desc, latest.id desc limit ${sql.lit(limit + 1)}
    ) as recent, lateral (${newest('recent.id', limit + 1)}) as candidate`;
}

function onPage(viewer: Viewer, page: Place): RawBuilder<boolean> {
  const authors = sql`
    select followee_id from follows where follower_id = ${viewer.id} and approved
    union all select ${viewer.id}::uuid`;
  const groups = sql`select group_id from memberships where user_id = ${viewer.id} and state = 'active'`;
  return sql`posts.id = any (array(
    select id from (
      ${newestFrom(viewer, 'posts.author_id', authors, page)} union ${newestFrom(viewer, 'posts.group_id', groups, page)}
    ) as candidates
    order by created_at desc, id desc limit ${sql.lit(page.limit + 1)}
  ))`;
}

export const readFeed = pageTemplate(
  NEWEST_POSTS,
  (db, viewer, _values, page) => selectPosts(db, viewer).where(onPage(viewer, page)),
  (row, viewer): FeedItem => ({ kind: 'post', post: presentPost(row, viewer) }),
);
