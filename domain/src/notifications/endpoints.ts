import { z } from 'zod';

import type { Endpoint } from '../api/endpoint';
import { exactText, idParams, timestampSchema } from '../api/fields';
import { pageOf, pageQuerySchema } from '../api/page';
import { notificationKindSchema } from './kinds';
import { notificationSchema, optionalKindSchema } from './schemas';

const choicesSchema = z.object({ mutedKinds: z.array(notificationKindSchema) });

export const notificationEndpoints = {
  list: {
    method: 'GET',
    path: '/notifications',
    summary: 'Your notifications, newest first. Messages are in their threads instead',
    query: pageQuerySchema,
    response: pageOf(notificationSchema),
  },
  unread: {
    method: 'GET',
    path: '/me/unread-notifications',
    summary: 'How many notifications you have not read',
    response: z.object({ count: z.int() }),
  },
  read: {
    method: 'POST',
    path: '/notifications/:id/read',
    summary: 'Mark a notification as read',
    params: idParams,
  },
  readAll: {
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark every notification up to a time as read',
    body: z.object({ upTo: timestampSchema }),
  },
  choices: {
    method: 'GET',
    path: '/me/notification-choices',
    summary: 'The kinds of notification that you turned off',
    response: choicesSchema,
  },
  choose: {
    method: 'PUT',
    path: '/me/notification-choices/:kind',
    summary: 'Turn one kind of notification on or off',
    params: z.object({ kind: optionalKindSchema }),
    body: z.object({ wanted: z.boolean('Choose true or false.') }),
    response: choicesSchema,
  },
  savePushToken: {
    method: 'PUT',
    path: '/me/push-token',
    summary: "Save or clear your device's push token",
    body: z.object({ pushToken: exactText(500).min(1, 'Send a token, or null.').nullable() }),
  },
} as const satisfies Record<string, Endpoint>;
