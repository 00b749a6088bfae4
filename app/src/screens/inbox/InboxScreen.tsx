import { useNavigation } from '@react-navigation/native';
import type { Thread } from '@social-commerce/domain/chat/schemas';
import type { ReactElement } from 'react';

import { useThreadsInfiniteQuery } from '@/api/chat';
import { useUnreadNotificationsQuery } from '@/api/notifications';
import { ThreadRow } from '@/components/chat/ThreadRow';
import { PagedList } from '@/components/lists/PagedList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Fab } from '@/components/ui/Fab';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/navigation/TabHeader';
import { useAppSelector } from '@/redux/hooks';

export function InboxScreen(): ReactElement {
  const navigation = useNavigation();
  const unread = useUnreadNotificationsQuery().currentData?.count;
  const { drafts, outbox } = useAppSelector((state) => state.chat);
  // A direct thread that was opened and left without a word would only be clutter.
  const hasContent = ({ id, order, lastMessage }: Thread): boolean =>
    Boolean(order ?? lastMessage ?? drafts[id]?.text) || outbox.some(({ threadId }) => threadId === id);

  const bell = (
    <IconButton
      icon="notifications-none"
      label="Notifications"
      unread={unread}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
  return (
    <Screen header={<TabHeader title="Inbox" right={bell} />}>
      <PagedList
        query={useThreadsInfiniteQuery()}
        filter={hasContent}
        renderItem={(thread) => <ThreadRow thread={thread} />}
        floatingButton
        empty={
          <EmptyState
            icon="forum"
            title="No messages yet"
            message="Chats with friends, buyers and sellers show up here."
            action={{ label: 'Write to someone', onPress: () => navigation.navigate('NewMessage') }}
          />
        }
      />
      <Fab label="New message" icon="edit" onPress={() => navigation.navigate('NewMessage')} />
    </Screen>
  );
}
