import type { MemberSummary } from '@social-commerce/domain/accounts/schemas';
import type { Published, Subject } from '@social-commerce/domain/posts/schemas';
import { sql, type RawBuilder } from 'kysely';

import { commentVisible, mayComment } from '../access/comments';
import { postVisible } from '../access/posts';
import { reelVisible } from '../access/reels';
import type { Viewer } from '../access/viewer';
import type { Db } from '../platform/database/tables';
import { notFound } from '../platform/http/failure';

/** How comments and likes find a post or a reel. Each table's name is also its topic. */
export const SUBJECTS = {
  post: { table: 'posts', column: 'post_id', visible: postVisible },
  reel: { table: 'reels', column: 'reel_id', visible: reelVisible },
} as const;

interface Engagement {
  likes: number;
  liked: boolean;
  comments: number;
  canComment: boolean;
}

export interface PublishedRow {
  id: string;
  author_id: string;
  author: MemberSummary;
  engagement: Engagement;
  hidden: boolean;
  created_at: Date;
}

/** Counted when read, so that blocks, hiding and purges can't leave a count wrong. */
export function engagement(viewer: Viewer, type: Subject['type']): RawBuilder<Engagement> {
  const { table, column } = SUBJECTS[type];
  const onIt = sql`${sql.ref(column)} = ${sql.ref(`${table}.id`)}`;
  return sql`json_build_object(
    'likes', (select count(*) from reactions where ${onIt}),
    'liked', (select count(*) > 0 from reactions where ${onIt} and user_id = ${viewer.id}),
    'comments', (select count(*) from comments where ${onIt} and ${commentVisible(viewer)}),
    'canComment', ${mayComment(viewer, table)}
  )`;
}

export function presentPublished(row: PublishedRow, canDelete: boolean): Published {
  const { liked, comments, canComment } = row.engagement;
  return {
    id: row.id,
    authorId: row.author_id,
    author: row.author,
    commentCount: comments,
    hidden: row.hidden,
    createdAt: row.created_at.toISOString(),
    viewer: { liked, canComment, canDelete },
  };
}

interface SubjectFacts {
  authorId: string;
  canComment: boolean;
}

/** Refuses what the viewer can't see. `hold` keeps it from being deleted until the transaction ends. */
export async function requireSubject(
  db: Db,
  viewer: Viewer,
  { type, id }: Subject,
  { hold = false } = {},
): Promise<SubjectFacts> {
  const { table, visible } = SUBJECTS[type];
  const { rows } = await sql<SubjectFacts>`
    select author_id as "authorId", ${mayComment(viewer, table)} as "canComment"
    from ${sql.table(table)} where id = ${id} and ${visible(viewer)} ${sql.raw(hold ? 'for key share' : '')}`.execute(
    db,
  );
  if (!rows[0]) throw notFound(type);
  return rows[0];
}
