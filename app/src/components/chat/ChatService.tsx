import { useEffect } from 'react';

import { useThreadsInfiniteQuery } from '@/api/chat';
import { useMe } from '@/hooks/useSession';
import { useFrame } from '@/hooks/useSocket';
import { runOutbox } from '@/realtime/outbox';
import { addMessages, setUnreadCount } from '@/realtime/threadCache';

/** Sends and receives messages on whichever screen the member is. */
export function ChatService(): null {
  const me = useMe();
  // Kept loaded, so that the inbox and the share sheet have it when the connection goes.
  useThreadsInfiniteQuery();
  useFrame('message.new', ({ message }) => void addMessages(message.threadId, [message]));
  useFrame('thread.unread', ({ threadId, count }) => setUnreadCount(threadId, me.id, count));
  useEffect(() => runOutbox(), []);
  return null;
}
