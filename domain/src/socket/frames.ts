import { z } from 'zod';

import { errorDetailSchema } from '../api/errors';
import { exactText } from '../api/fields';
import { auctionClientFrames, auctionServerFrames } from '../auctions/frames';
import { chatClientFrames, chatServerFrames } from '../chat/frames';
import { notificationFrame } from '../notifications/schemas';
import { topicSchema } from './topics';

export const SOCKET_PATH = '/socket';
export const MAX_FRAME_BYTES = 16 * 1024;

/** The server closes a socket with this code when its token is refused, has expired or was revoked. */
export const SIGNED_OUT_CLOSE_CODE = 4401;

export const clientFrameSchema = z.discriminatedUnion(
  'type',
  [
    z.object({ type: z.literal('auth'), token: exactText(2000) }),
    z.object({ type: z.literal('ping') }),
    ...auctionClientFrames,
    ...chatClientFrames,
  ],
  'This is not a known frame type.',
);
export type ClientFrame = z.output<typeof clientFrameSchema>;

export const serverFrameSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready'), serverTime: z.number() }),
  z.object({ type: z.literal('pong'), serverTime: z.number() }),
  z.object({ type: z.literal('error'), error: errorDetailSchema, clientId: z.string().optional() }),
  z.object({ type: z.literal('changed'), topics: z.array(topicSchema) }),
  /** The server may have missed events: fetch again, as after a reconnect. */
  z.object({ type: z.literal('resync') }),
  ...auctionServerFrames,
  ...chatServerFrames,
  notificationFrame,
]);
export type ServerFrame = z.output<typeof serverFrameSchema>;

export type FrameOf<Type extends (ClientFrame | ServerFrame)['type']> = Extract<
  ClientFrame | ServerFrame,
  { type: Type }
>;
