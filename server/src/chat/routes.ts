import { chatEndpoints as endpoints } from '@social-commerce/domain/chat/endpoints';

import type { Context } from '../platform/context';
import type { Feature } from '../platform/feature';
import { notFound } from '../platform/http/failure';
import { route } from '../platform/http/route';
import { personalFrames } from '../platform/socket/personal-frames';
import { transact } from '../platform/transaction';
import { findMessage, listMessages } from './messages';
import { sendMessage } from './send';
import { listThreads, loadThread, openDirectThread } from './threads';
import { countUnread, markRead } from './unread';

export function chatFeature(context: Context): Feature {
  const { db, bus } = context;
  const frames = personalFrames(context);
  bus.on('message.new', ({ userId, messageId }) =>
    frames.send(userId, async (viewer) => {
      const message = await findMessage(db, viewer, messageId);
      return message && { type: 'message.new', message };
    }),
  );
  bus.on('thread.unread', ({ userId, threadId }) =>
    frames.send(userId, async (viewer) => ({
      type: 'thread.unread',
      threadId,
      count: await countUnread(db, viewer, threadId),
    })),
  );

  return {
    routes: [
      route(
        endpoints.open,
        ({ viewer, body }) => transact(context, (tx) => openDirectThread(tx, viewer, body.userId)),
        { perMinute: 60 },
      ),
      route(endpoints.list, ({ viewer, query }) => listThreads(db, viewer, query)),
      route(endpoints.get, ({ viewer, params }) => loadThread(db, viewer, params.id)),
      route(endpoints.messages, ({ viewer, params, query }) => listMessages(db, viewer, params.id, query)),
      route(endpoints.send, async ({ viewer, params, body }) => {
        const id = await transact(context, (tx) => sendMessage(tx, viewer, params.id, body));
        const message = await findMessage(db, viewer, id);
        if (!message) throw notFound('chat');
        return message;
      }),
      route(endpoints.read, ({ viewer, params, body }) =>
        transact(context, (tx) => markRead(tx, viewer, params.id, body.messageId)),
      ),
      route(endpoints.unread, async ({ viewer }) => ({ count: await countUnread(db, viewer) })),
    ],
    frames: {
      'message.send': async (frame, _connection, viewer) => {
        await transact(context, (tx) => sendMessage(tx, viewer, frame.threadId, frame));
      },
    },
    stop: () => frames.drain(),
  };
}
