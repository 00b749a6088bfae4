import type { ReactElement } from 'react';

import { useThreadQuery } from '@/api/chat';
import { ChatBody } from '@/components/chat/ChatBody';
import { ChatComposer } from '@/components/chat/ChatComposer';
import { ChatHeader } from '@/components/chat/ChatHeader';
import { knownThreads } from '@/components/chat/directThread';
import { OrderStrip } from '@/components/chat/OrderStrip';
import { LoadFailure } from '@/components/lists/LoadFailure';
import { showableData } from '@/components/lists/queryState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import type { ScreenProps } from '@/navigation/types';

export function ChatScreen({ route }: ScreenProps<'Chat'>): ReactElement {
  const { id } = route.params;
  const query = useThreadQuery({ params: { id } });
  // The inbox's copy lets a thread open at once, and offline.
  const currentData = query.currentData ?? knownThreads().find((known) => known.id === id);
  const thread = showableData({ ...query, currentData });

  if (!thread) {
    return (
      <Screen header={<Header title="Chat" />}>
        {query.isError ? <LoadFailure error={query.error} onRetry={query.refetch} /> : <Skeleton />}
      </Screen>
    );
  }
  return (
    <Screen key={id} header={<ChatHeader peer={thread.peer} />} footer={<ChatComposer thread={thread} />}>
      {thread.order && <OrderStrip order={thread.order} />}
      <ChatBody thread={thread} />
    </Screen>
  );
}
