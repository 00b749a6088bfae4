import type { NewMessage } from '@social-commerce/domain/chat/schemas';
import { sql } from 'kysely';

import { reachesSide } from '../access/contact';
import { sideVisible } from '../access/messages';
import type { Viewer } from '../access/viewer';
import { requireOwnUploads } from '../media/uploads';
import { notify } from '../notifications/notify';
import { createOnce } from '../platform/create-once';
import { notFound } from '../platform/http/failure';
import type { Tx } from '../platform/transaction';
import { requireShareable } from './shared-cards';
import { summaryOf } from './summary';
import { threadNoticeKey } from './unread';

/**
 * Locks the thread and gives the next message a time after all others. Times then follow the order of
 * commits whatever each process's clock says, so fetching by `since` can't skip a message.
 */
async function takeTurn(tx: Tx, sender: Viewer, threadId: string): Promise<Date> {
  const { sentAt } = await tx.db
    .updateTable('threads')
    .from('thread_sides')
    .set({ last_sent_at: sql`greatest(${tx.now}::timestamptz, last_sent_at + interval '1 millisecond')` })
    .where('threads.id', '=', threadId)
    .where('thread_sides.thread_id', '=', threadId)
    .where(sideVisible(sender))
    .returning(sql<Date>`last_sent_at`.as('sentAt'))
    .executeTakeFirstOrThrow(() => notFound('chat'));
  return sentAt;
}

async function write(tx: Tx, sender: Viewer, threadId: string, id: string, body: NewMessage): Promise<void> {
  const sentAt = await takeTurn(tx, sender, threadId);
  await requireOwnUploads(tx.db, {
    ownerId: sender.id,
    kind: 'image',
    field: 'imageUrl',
    urls: [body.imageUrl],
  });
  if (body.shared) await requireShareable(tx.db, sender, body.shared);

  const recipient = await tx.db
    .updateTable('thread_sides')
    .from('threads')
    .set({ active_at: sentAt })
    .where('threads.id', '=', threadId)
    .where('thread_sides.thread_id', '=', threadId)
    .where('thread_sides.peer_id', '=', sender.id)
    .where(reachesSide(sender.adultsBornBy))
    .returning([
      'thread_sides.user_id',
      sql<string>`(select display_name from users where users.id = thread_sides.peer_id)`.as('sender_name'),
    ])
    .executeTakeFirst();
  await tx.db
    .updateTable('thread_sides')
    .set({ active_at: sentAt, has_written: true })
    .where('thread_id', '=', threadId)
    .where('user_id', '=', sender.id)
    .execute();
  const content = { text: body.text || null, shared_type: body.shared?.type ?? null };
  await tx.db
    .insertInto('messages')
    .values({
      ...content,
      id,
      thread_id: threadId,
      sender_id: sender.id,
      client_id: body.clientId,
      image_url: body.imageUrl,
      shared_id: body.shared?.id,
      withheld: !recipient,
      created_at: sentAt,
    })
    .execute();
  if (!recipient) return;

  const userId = recipient.user_id;
  tx.emit({ type: 'message.new', userId, messageId: id });
  tx.emit({ type: 'thread.unread', userId, threadId });
  tx.emit({ type: 'data.changed', userId, topics: ['threads'] });
  await notify(tx, [
    {
      userId,
      kind: 'message',
      title: recipient.sender_name,
      body: summaryOf(content),
      target: { type: 'thread', id: threadId },
      actorId: sender.id,
      collapseKey: threadNoticeKey(threadId),
    },
  ]);
}

/** Returns the message's id. To its sender, a message that is withheld from a teen is like any other. */
export async function sendMessage(
  tx: Tx,
  sender: Viewer,
  threadId: string,
  body: NewMessage,
): Promise<string> {
  const request = { userId: sender.id, route: `threads/${threadId}/messages`, clientId: body.clientId };
  const messageId = await createOnce(tx, request, (id) => write(tx, sender, threadId, id, body));
  // Also for a repeat, since the first acknowledgement may have been lost.
  tx.emit({ type: 'message.new', userId: sender.id, messageId });
  tx.emit({ type: 'data.changed', userId: sender.id, topics: ['threads'] });
  return messageId;
}
