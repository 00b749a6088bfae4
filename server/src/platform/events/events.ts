import type { FrameOf } from '@social-commerce/domain/socket/frames';
import type { Topic } from '@social-commerce/domain/socket/topics';

/** Events cross between processes as JSON of under 8,000 bytes, so they carry ids rather than text. */
export type BusEvent =
  /** Events may have been missed: drop caches and bring sockets up to date. */
  | { type: 'resync' }
  /** A member's status, role, birth date, blocks or sign-ins changed. */
  | { type: 'access.changed'; userId: string }
  /** Tells one member's open apps to fetch these kinds of data again. */
  | { type: 'data.changed'; userId: string; topics: Topic[] }
  /** A promotion began or stopped running. */
  | { type: 'promotions.changed' }
  | { type: 'message.new'; userId: string; messageId: string }
  | { type: 'thread.unread'; userId: string; threadId: string }
  | { type: 'notification.new'; userId: string; notificationId: string }
  /** Who may see this auction may have changed. */
  | { type: 'auction.edited'; listingId: string }
  | FrameOf<'auction.bid'>;

export type EventOf<Type extends BusEvent['type']> = Extract<BusEvent, { type: Type }>;
