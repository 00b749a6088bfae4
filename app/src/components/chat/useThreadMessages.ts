import type { Message } from '@social-commerce/domain/chat/schemas';
import { useEffect, useMemo } from 'react';

import { useReadThreadMutation, useThreadMessagesInfiniteQuery } from '@/api/chat';
import { itemsOf } from '@/components/lists/pages';
import { showableData, type PagedQueryState } from '@/components/lists/queryState';
import { useIsSeen } from '@/hooks/useIsSeen';
import { useOnline } from '@/hooks/useOnline';
import { useMe } from '@/hooks/useSession';
import { useSocketReady } from '@/hooks/useSocket';
import { fetchMissedMessages, messagesOf } from '@/realtime/threadCache';
import type { QueuedMessage } from '@/redux/chatSlice';
import { useAppSelector } from '@/redux/hooks';

interface ThreadMessages {
  query: PagedQueryState<Message>;
  /** Newest first, as is `queued`. */
  messages: Message[];
  queued: QueuedMessage[];
}

/** A message counts as read only while its thread is really in front of the member. */
function useMarkAsRead(threadId: string, messageId: string | undefined): void {
  const [read] = useReadThreadMutation();
  const isSeen = useIsSeen();
  const online = useOnline();
  useEffect(() => {
    if (messageId && isSeen && online) void read({ params: { id: threadId }, body: { messageId } });
  }, [read, threadId, messageId, isSeen, online]);
}

/** A thread's messages, kept whole across reconnects, and those that still wait to be sent. */
export function useThreadMessages(threadId: string): ThreadMessages {
  const me = useMe();
  const query = useThreadMessagesInfiniteQuery(messagesOf(threadId));
  const data = showableData(query);
  const messages = useMemo(() => itemsOf(data), [data]);
  const outbox = useAppSelector((state) => state.chat.outbox);

  useSocketReady(() => void fetchMissedMessages(threadId), threadId);
  useMarkAsRead(threadId, messages.find(({ senderId }) => senderId !== me.id)?.id);

  // One whose acknowledgement was lost can come back in a fetch while it is still queued.
  const queued = outbox.filter(
    (waiting) =>
      waiting.threadId === threadId && !messages.some(({ clientId }) => clientId === waiting.clientId),
  );
  return { query, messages, queued: queued.reverse() };
}
