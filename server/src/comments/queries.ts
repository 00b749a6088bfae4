import type { MemberSummary } from '@social-commerce/domain/accounts/schemas';
import { idSchema } from '@social-commerce/domain/api/fields';
import type { Page, PageQuery } from '@social-commerce/domain/api/page';
import type { Comment } from '@social-commerce/domain/comments/schemas';
import type { Subject } from '@social-commerce/domain/posts/schemas';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';

import { commentVisible } from '../access/comments';
import type { Viewer } from '../access/viewer';
import { memberSummary } from '../accounts/queries';
import type { Db, Tables } from '../platform/database/tables';
import { notFound } from '../platform/http/failure';
import { decodeCursor, encodeCursor } from '../platform/paging';
import { requireSubject, SUBJECTS } from '../posts/subjects';

type CommentRow = Selectable<Tables['comments']> & { author: MemberSummary };

const positionSchema = z.tuple([idSchema, idSchema]);
const IS_REPLY = sql`(comments.parent_id is not null)`;

function selectComments(db: Db, viewer: Viewer): SelectQueryBuilder<Tables, 'comments', CommentRow> {
  return db
    .selectFrom('comments')
    .selectAll('comments')
    .select(memberSummary('comments.author_id').as('author'))
    .where(commentVisible(viewer));
}

function presentComment(row: CommentRow): Comment {
  return {
    id: row.id,
    postId: row.post_id,
    reelId: row.reel_id,
    authorId: row.author_id,
    author: row.author,
    parentId: row.parent_id,
    text: row.text,
    hidden: row.hidden,
    createdAt: row.created_at.toISOString(),
  };
}

export async function loadComment(db: Db, viewer: Viewer, id: string): Promise<Comment> {
  const row = await selectComments(db, viewer)
    .where('comments.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('comment'));
  return presentComment(row);
}

/** One flat list in reading order, so that a thread of any length pages like the rest. Ids rise with time. */
export async function listComments(
  db: Db,
  viewer: Viewer,
  subject: Subject,
  { limit, cursor }: PageQuery,
): Promise<Page<Comment>> {
  await requireSubject(db, viewer, subject);
  let page = selectComments(db, viewer)
    .where(SUBJECTS[subject.type].column, '=', subject.id)
    .orderBy('thread_id', 'desc')
    .orderBy(IS_REPLY)
    .orderBy('id')
    .limit(limit + 1);
  if (cursor) {
    const [threadId, id] = decodeCursor(cursor, positionSchema);
    page = page
      .where('thread_id', '<=', threadId)
      .where(sql<boolean>`(thread_id < ${threadId} or (${IS_REPLY}, id) > (${id !== threadId}, ${id}))`);
  }
  const rows = await page.execute();
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(presentComment),
    nextCursor: last ? encodeCursor([last.thread_id, last.id]) : null,
  };
}
