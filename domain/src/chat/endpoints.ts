import { z } from 'zod';

import type { Endpoint } from '../api/endpoint';
import { clientIdSchema, idParams, idSchema } from '../api/fields';
import { pageOf, pageQuerySchema } from '../api/page';
import { messageSchema, newMessageSchema, threadSchema } from './schemas';

export const chatEndpoints = {
  open: {
    method: 'POST',
    path: '/threads',
    summary: 'Your direct thread with a member, made if need be',
    body: z.object({ userId: idSchema, clientId: clientIdSchema }),
    response: threadSchema,
  },
  list: {
    method: 'GET',
    path: '/threads',
    summary: 'Your direct and order threads, latest first',
    query: pageQuerySchema,
    response: pageOf(threadSchema),
  },
  get: {
    method: 'GET',
    path: '/threads/:id',
    summary: 'One of your threads',
    params: idParams,
    response: threadSchema,
  },
  messages: {
    method: 'GET',
    path: '/threads/:id/messages',
    summary: 'Messages, newest first; with `since`, those after that message, oldest first',
    params: idParams,
    query: pageQuerySchema.extend({ since: idSchema.optional() }),
    response: pageOf(messageSchema),
  },
  send: {
    method: 'POST',
    path: '/threads/:id/messages',
    summary: 'Send text, a photo, or a post, reel or listing',
    params: idParams,
    body: newMessageSchema,
    response: messageSchema,
    status: 201,
  },
  read: {
    method: 'POST',
    path: '/threads/:id/read',
    summary: 'Mark a message and all before it as read',
    params: idParams,
    body: z.object({ messageId: idSchema }),
  },
  unread: {
    method: 'GET',
    path: '/me/unread-messages',
    summary: 'How many messages you have not read, in all threads',
    response: z.object({ count: z.int() }),
  },
} as const satisfies Record<string, Endpoint>;
