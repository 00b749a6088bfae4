import { COMMENTS_LIMITED_MESSAGE, type NewComment } from '@social-commerce/domain/comments/schemas';
import type { Subject } from '@social-commerce/domain/posts/schemas';
import { sql } from 'kysely';

import { commentVisible } from '../access/comments';
import { reaches } from '../access/contact';
import type { Viewer } from '../access/viewer';
import { notify, type Notice } from '../notifications/notify';
import { displayNameOf } from '../people/queries';
import { createOnce } from '../platform/create-once';
import { forbidden, invalid, notFound } from '../platform/http/failure';
import type { Tx } from '../platform/transaction';
import { requireSubject, SUBJECTS } from '../posts/subjects';

interface Answered {
  thread_id: string;
  author_id: string;
  /** False for a teen who hasn't chosen to hear from the viewer. */
  reachable: boolean;
}

function findAnswered(tx: Tx, viewer: Viewer, subject: Subject, id: string): Promise<Answered> {
  return tx.db
    .selectFrom('comments')
    .select([
      'thread_id',
      'author_id',
      reaches(viewer.id, sql.ref('comments.author_id'), viewer.adultsBornBy).as('reachable'),
    ])
    .where('id', '=', id)
    .where(SUBJECTS[subject.type].column, '=', subject.id)
    .where(commentVisible(viewer))
    .forKeyShare()
    .executeTakeFirstOrThrow(() =>
      invalid('parentId', "The comment that you are answering isn't available."),
    );
}

/** A notice never quotes the comment, which may be deleted or hidden before it is read. */
async function tell(tx: Tx, viewer: Viewer, subject: Subject, deeds: Map<string, string>): Promise<void> {
  const name = await displayNameOf(tx.db, viewer.id);
  const notices = [...deeds]
    .filter(([userId]) => userId !== viewer.id)
    .map(([userId, deed]): Notice => ({
      userId,
      kind: 'comment',
      title: 'New comment',
      body: `${name} ${deed}.`,
      target: subject,
      actorId: viewer.id,
      collapseKey: `comment:${subject.id}`,
    }));
  await notify(tx, notices);
  for (const userId of new Set([viewer.id, ...deeds.keys()]))
    tx.emit({ type: 'data.changed', userId, topics: ['comments', SUBJECTS[subject.type].table] });
}

/** Returns the comment's id. */
export function addComment(tx: Tx, viewer: Viewer, subject: Subject, comment: NewComment): Promise<string> {
  const { table, column } = SUBJECTS[subject.type];
  const request = { userId: viewer.id, route: `${table}/${subject.id}/comments`, clientId: comment.clientId };
  return createOnce(tx, request, async (id) => {
    const { authorId, canComment } = await requireSubject(tx.db, viewer, subject, { hold: true });
    if (!canComment) throw forbidden('followers_only', COMMENTS_LIMITED_MESSAGE);
    const answered = comment.parentId ? await findAnswered(tx, viewer, subject, comment.parentId) : undefined;
    await tx.db
      .insertInto('comments')
      .values({
        id,
        [column]: subject.id,
        author_id: viewer.id,
        parent_id: answered?.thread_id,
        text: comment.text,
        created_at: tx.now,
      })
      .execute();
    const deeds = new Map([[authorId, `commented on your ${subject.type}`]]);
    if (answered?.reachable) deeds.set(answered.author_id, 'replied to your comment');
    await tell(tx, viewer, subject, deeds);
  });
}

/** Authors can delete their words even where they can no longer read them. */
export async function removeComment(tx: Tx, viewer: Viewer, id: string): Promise<void> {
  const { post_id } = await tx.db
    .deleteFrom('comments')
    .where('id', '=', id)
    .where('author_id', '=', viewer.id)
    .returning('post_id')
    .executeTakeFirstOrThrow(() => notFound('comment'));
  tx.emit({ type: 'data.changed', userId: viewer.id, topics: ['comments', post_id ? 'posts' : 'reels'] });
}
