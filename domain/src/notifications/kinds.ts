import { z } from 'zod';

import { idSchema } from '../api/fields';

export const notificationKindSchema = z.enum([
  'outbid',
  'auction_lead',
  'auction_ending',
  'auction_won',
  'auction_lost',
  'auction_sold',
  'auction_unsold',
  'auction_cancelled',
  'second_chance',
  'order',
  'review',
  'saved_search',
  'message',
  'follow',
  'comment',
  'group',
  'promotion',
  'account',
]);
export type NotificationKind = z.output<typeof notificationKindSchema>;

/** What a tap on a notification opens. */
export const notificationTargetSchema = z.object({
  type: z.enum([
    'listing',
    'order',
    'secondChance',
    'store',
    'thread',
    'user',
    'followRequests',
    'post',
    'reel',
    'group',
    'promotion',
    'protections',
  ]),
  id: idSchema,
});
export type NotificationTarget = z.output<typeof notificationTargetSchema>;
