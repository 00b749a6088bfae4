import { z } from 'zod';

import { idSchema } from '../api/fields';
import { messageSchema, newMessageSchema } from './schemas';

export const chatClientFrames = [
  newMessageSchema.safeExtend({ type: z.literal('message.send'), threadId: idSchema }),
] as const;

export const chatServerFrames = [
  z.object({ type: z.literal('message.new'), message: messageSchema }),
  z.object({ type: z.literal('thread.unread'), threadId: idSchema, count: z.int() }),
] as const;
