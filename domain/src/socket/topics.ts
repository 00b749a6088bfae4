import { z } from 'zod';

/** Kinds of data. A `changed` frame names those that went stale, and the app's cache uses them as tags. */
export const topicSchema = z.enum([
  'me',
  'people',
  'stores',
  'listings',
  'savedSearches',
  'auctions',
  'orders',
  'threads',
  'messages',
  'notifications',
  'posts',
  'comments',
  'groups',
  'reels',
  'promotions',
  'moderation',
]);
export type Topic = z.output<typeof topicSchema>;
