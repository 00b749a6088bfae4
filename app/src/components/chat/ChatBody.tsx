import type { Thread } from '@social-commerce/domain/chat/schemas';
import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { LoadFailure } from '@/components/lists/LoadFailure';
import { NextPageFooter } from '@/components/lists/NextPageFooter';
import { StaleBanner } from '@/components/lists/StaleBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton } from '@/components/ui/Skeleton';

import { QueuedBubble } from './QueuedBubble';
import { SentBubble } from './SentBubble';
import { useThreadMessages } from './useThreadMessages';

export function ChatBody({ thread }: { thread: Thread }): ReactElement {
  const { query, messages, queued } = useThreadMessages(thread.id);
  const failure = !query.currentData && query.isError && (
    <LoadFailure error={query.error} onRetry={query.refetch} />
  );

  function placeholder(): ReactElement {
    if (!query.currentData) return failure || <Skeleton />;
    const message = thread.order
      ? 'Agree on when and where to hand it over.'
      : `Say hello to ${thread.peer.displayName}.`;
    return <EmptyState icon="chat-bubble-outline" title="No messages yet" message={message} />;
  }

  return (
    <View className="flex-1">
      <StaleBanner
        failed={query.isError && !failure && !query.isFetchNextPageError}
        onRetry={query.refetch}
        offlineMessage="Messages will be queued."
      />
      {messages.length + queued.length === 0 ? (
        placeholder()
      ) : (
        // Inverted, so it opens at the newest message and stays there when the keyboard rises.
        <FlatList
          inverted
          role="log"
          aria-label="Messages"
          tabIndex={0}
          data={messages}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => (
            <SentBubble
              message={item}
              earlier={messages[index + 1]}
              later={messages[index - 1]}
              peer={thread.peer}
            />
          )}
          ListHeaderComponent={
            <View className="flex-col-reverse pb-3">
              {queued.map((message) => (
                <QueuedBubble key={message.clientId} message={message} />
              ))}
            </View>
          }
          ListFooterComponent={failure || <NextPageFooter query={query} />}
          onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
          keyboardShouldPersistTaps="handled"
        />
      )}
    </View>
  );
}
