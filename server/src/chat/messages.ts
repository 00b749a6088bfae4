import type { Page, PageQuery } from '@social-commerce/domain/api/page';
import type { Message } from '@social-commerce/domain/chat/schemas';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';

import { messageVisible, shownInThread, sideVisible } from '../access/messages';
import type { Viewer } from '../access/viewer';
import { PREPARED } from '../platform/database/prepared';
import type { Db, Tables } from '../platform/database/tables';
import { invalid, notFound } from '../platform/http/failure';
import { pageByTime } from '../platform/paging';
import { presentCard, sharedCard, type CardRow } from './shared-cards';

interface MessageRow extends Selectable<Tables['messages']> {
  card: CardRow | null;
}

function selectMessages(db: Db, reader: Viewer): SelectQueryBuilder<Tables, 'messages', MessageRow> {
  return db
    .selectFrom('messages')
    .selectAll('messages')
    .select(sharedCard(reader, sql.ref('messages.shared_type'), sql.ref('messages.shared_id')).as('card'));
}

function presentMessage(row: MessageRow, reader: Viewer): Message {
  return {
    id: row.id,
    threadId: row.thread_id,
    senderId: row.sender_id,
    clientId: row.sender_id === reader.id ? row.client_id : null,
    text: row.text,
    imageUrl: row.image_url,
    shared: row.shared_type && { type: row.shared_type, card: row.card && presentCard(row.card) },
    underReview: row.hidden,
    createdAt: row.created_at.toISOString(),
  };
}

/** A sender always finds their own, so a repeated send is acknowledged even after a block. */
export async function findMessage(db: Db, reader: Viewer, id: string): Promise<Message | undefined> {
  const row = await selectMessages(db, reader)
    .where('messages.id', '=', id)
    .where((where) => where.or([where('messages.sender_id', '=', reader.id), messageVisible(reader)]))
    .modifyEnd(PREPARED)
    .executeTakeFirst();
  return row && presentMessage(row, reader);
}

export async function listMessages(
  db: Db,
  reader: Viewer,
  threadId: string,
  { since, ...page }: PageQuery & { since?: string },
): Promise<Page<Message>> {
  await db
    .selectFrom('thread_sides')
    .select('thread_id')
    .where('thread_id', '=', threadId)
    .where(sideVisible(reader))
    .executeTakeFirstOrThrow(() => notFound('chat'));

  let messages = selectMessages(db, reader)
    .where('messages.thread_id', '=', threadId)
    .where(shownInThread(reader));
  if (since) {
    const last = await db
      .selectFrom('messages')
      .select('created_at')
      .where('id', '=', since)
      .where('thread_id', '=', threadId)
      .executeTakeFirstOrThrow(() => invalid('since', 'This is not a message of this chat.'));
    messages = messages.where('messages.created_at', '>', last.created_at);
  }
  const order = {
    time: 'messages.created_at',
    id: 'messages.id',
    direction: since ? 'asc' : 'desc',
  } as const;
  return pageByTime(messages, order, page, (row) => presentMessage(row, reader));
}
