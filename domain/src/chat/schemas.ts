import { z } from 'zod';

import { memberSummarySchema } from '../accounts/schemas';
import { clientIdSchema, idSchema, plainText, timestampSchema } from '../api/fields';
import { listingStatusSchema, listingTypeSchema } from '../listings/kinds';
import { mediaUrlSchema } from '../media/schemas';
import { amountSchema } from '../money/amount';
import { orderStatusSchema } from '../orders/steps';

const MAX_MESSAGE_CHARACTERS = 2000;

const sharedTypeSchema = z.enum(['post', 'reel', 'listing'], 'Choose post, reel or listing.');

const sharedItemSchema = z.object({ type: sharedTypeSchema, id: idSchema });
export type SharedItem = z.output<typeof sharedItemSchema>;

export const newMessageSchema = z
  .object({
    text: plainText(MAX_MESSAGE_CHARACTERS).nullish(),
    imageUrl: mediaUrlSchema.nullish(),
    shared: sharedItemSchema.nullish(),
    clientId: clientIdSchema,
  })
  .refine(({ text, imageUrl, shared }) => Boolean(text || imageUrl || shared), {
    path: ['text'],
    error: 'Write a message or add a photo.',
  });
export type NewMessage = z.output<typeof newMessageSchema>;

const sharedCardSchema = z.object({
  id: idSchema,
  /** The author's name, or the store's. */
  byline: z.string(),
  text: z.string(),
  imageUrl: z.string().nullable(),
  /** Listings only. */
  offer: z
    .object({
      type: listingTypeSchema,
      status: listingStatusSchema,
      amount: amountSchema.nullable(),
      currency: z.string(),
    })
    .nullable(),
});
export type SharedCard = z.output<typeof sharedCardSchema>;

export const messageSchema = z.object({
  id: idSchema,
  threadId: idSchema,
  senderId: idSchema,
  /** Only its sender is told. */
  clientId: z.string().nullable(),
  text: z.string().nullable(),
  imageUrl: z.string().nullable(),
  /** `card` is null when the reader may not see the item, or it is gone. */
  shared: z.object({ type: sharedTypeSchema, card: sharedCardSchema.nullable() }).nullable(),
  /** Hidden by a moderator, and so shown to its sender alone. */
  underReview: z.boolean(),
  /** No two messages of a thread have the same time, so it gives their order. */
  createdAt: timestampSchema,
});
export type Message = z.output<typeof messageSchema>;

const messagePreviewSchema = z.object({ senderId: idSchema, summary: z.string() });

const threadOrderSchema = z.object({
  id: idSchema,
  role: z.enum(['buyer', 'seller']),
  title: z.string(),
  photoUrl: z.string().nullable(),
  status: orderStatusSchema,
  total: amountSchema,
  currency: z.string(),
});
export type ThreadOrder = z.output<typeof threadOrderSchema>;

export const threadSchema = z.object({
  id: idSchema,
  memberIds: z.array(idSchema).length(2),
  peer: memberSummarySchema,
  orderId: idSchema.nullable(),
  order: threadOrderSchema.nullable(),
  lastMessage: messagePreviewSchema.nullable(),
  /** When the thread was opened, until it has a message. */
  lastMessageAt: timestampSchema,
  /** The reader's own count alone: the other's would show that a message was withheld from a teen. */
  unread: z.record(idSchema, z.int()),
  /** The other member doesn't follow the reader, whatever their age. */
  mayNotBeSeen: z.boolean(),
  /** False while the reader's own teen protections withhold what the other member writes here. */
  repliesReachYou: z.boolean(),
});
export type Thread = z.output<typeof threadSchema>;
