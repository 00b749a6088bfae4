import type { FeedItem } from '@social-commerce/domain/posts/schemas';
import { sql, type RawBuilder } from 'kysely';

import { followeesOf, type Condition } from '../access/members';
import { postVisible } from '../access/posts';
import type { Viewer } from '../access/viewer';
import { beyond, pageTemplate, type Position } from '../platform/paging';
import { NEWEST_POSTS, presentPost, selectPosts } from './queries';

type Place = Position & { limit: number };

/**
 * The newest visible posts of many authors, or of many groups. One index probe gives each source's latest post.
 * A page of N reaches back no further than the Nth of those that is visible, so only the sources that have
 * posted since are read, however many posts there are in all.
 */
function newestFrom(
  viewer: Viewer,
  column: 'posts.author_id' | 'posts.group_id',
  sources: RawBuilder<unknown>,
  { limit, ...position }: Place,
): RawBuilder<unknown> {
  const newest = (source: string, wanted: Condition, count: number): RawBuilder<unknown> => sql`
    select posts.created_at, posts.id from posts
    where ${sql.ref(column)} = ${sql.ref(source)} and ${beyond(NEWEST_POSTS, position)} and ${wanted}
    order by posts.created_at desc, posts.id desc limit ${sql.lit(count)}`;
  const since = sql`coalesce((select created_at from horizon), '-infinity')`;
  return sql`(
    with latest as materialized (
      select source.id as source_id, post.*
      from (${sources}) as source (id), lateral (${newest('source.id', sql`true`, 1)}) as post
    ), horizon as materialized (
      select created_at from (select * from latest order by created_at desc offset 0) as ordered
      where (select ${postVisible(viewer)} from posts where posts.id = ordered.id)
      order by created_at desc offset ${sql.lit(limit)} limit 1
    )
    select candidate.* from latest,
      lateral (${newest('latest.source_id', sql`posts.created_at >= ${since} and ${postVisible(viewer)}`, limit + 1)}) as candidate
    where latest.created_at >= ${since}
  )`;
}

function onPage(viewer: Viewer, page: Place): RawBuilder<boolean> {
  const authors = sql`${followeesOf(viewer.id)} union all select ${viewer.id}::uuid`;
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
