import fastifyWebsocket from '@fastify/websocket';
import { API_PREFIX } from '@social-commerce/domain/api/endpoint';
import { MAX_FRAME_BYTES, SIGNED_OUT_CLOSE_CODE, SOCKET_PATH } from '@social-commerce/domain/socket/frames';
import type { FastifyInstance } from 'fastify';
import type { WebSocket } from 'ws';

import { signInCache } from '../../accounts/sign-in-cache';
import { SECOND } from '../clock';
import type { Context } from '../context';
import type { FrameHandlers } from '../feature';
import type { Connection } from './connections';
import { Conversation } from './conversation';

const HEARTBEAT_MS = 30 * SECOND;

/** A phone that loses its signal never says goodbye, so sockets that miss a ping are dropped. */
function dropSilentSockets(app: FastifyInstance): void {
  const awaited = new WeakSet<WebSocket>();
  const timer = setInterval(() => {
    for (const socket of app.websocketServer.clients) {
      if (awaited.has(socket)) {
        socket.terminate();
      } else {
        awaited.add(socket);
        socket.once('pong', () => awaited.delete(socket)).ping();
      }
    }
  }, HEARTBEAT_MS).unref();
  app.addHook('onClose', () => clearInterval(timer));
}

function followEvents(context: Context): void {
  const { bus, connections } = context;
  // Made first, so that it has forgotten a changed member before the listeners below ask about them.
  const signIns = signInCache(context);
  const closeEnded = async (candidates: Connection[]): Promise<void> => {
    for (const connection of candidates) {
      const viewer = await signIns.viewerOf(connection);
      if (viewer?.status !== 'active') connection.socket.close(SIGNED_OUT_CLOSE_CODE);
    }
  };
  bus.on('access.changed', ({ userId }) => closeEnded(connections.of(userId)));
  bus.on('data.changed', ({ userId, topics }) => connections.sendTo(userId, { type: 'changed', topics }));
  bus.on('resync', () => {
    const open = connections.all();
    for (const connection of open) connection.send({ type: 'resync' });
    return closeEnded(open);
  });
}

export async function serveSocket(
  app: FastifyInstance,
  context: Context,
  handlers: FrameHandlers = {},
): Promise<void> {
  await app.register(fastifyWebsocket, { options: { maxPayload: MAX_FRAME_BYTES } });
  dropSilentSockets(app);
  followEvents(context);
  app.get(
    API_PREFIX + SOCKET_PATH,
    { websocket: true, schema: { hide: true }, config: { rateLimit: false } },
    (socket) => {
      const conversation = new Conversation(context, handlers, socket);
      socket.on('message', (data: Buffer) => conversation.receive(data.toString()));
    },
  );
}
