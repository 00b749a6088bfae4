import { z } from 'zod';

import { memberSummarySchema } from '../accounts/schemas';
import { idSchema, timestampSchema } from '../api/fields';
import { notificationKindSchema, notificationTargetSchema } from './kinds';

export const notificationSchema = z.object({
  id: idSchema,
  kind: notificationKindSchema,
  title: z.string(),
  body: z.string(),
  target: notificationTargetSchema,
  actor: memberSummarySchema.nullable(),
  read: z.boolean(),
  createdAt: timestampSchema,
});
export type MemberNotification = z.output<typeof notificationSchema>;

/** What a moderator decided about a member's account always reaches them. */
export const optionalKindSchema = notificationKindSchema.exclude(['account']);
export type OptionalKind = z.output<typeof optionalKindSchema>;

export const notificationFrame = z.object({
  type: z.literal('notification.new'),
  notification: notificationSchema,
  /** It is a teen's night, so the device must stay silent. */
  quiet: z.boolean(),
});
