import { useNavigation } from '@react-navigation/native';
import type { MemberNotification } from '@social-commerce/domain/notifications/schemas';
import type { ReactElement } from 'react';

import {
  useInboxNotificationsInfiniteQuery,
  useReadAllNotificationsMutation,
  useReadNotificationMutation,
  useUnreadNotificationsQuery,
} from '@/api/notifications';
import { PagedList } from '@/components/lists/PagedList';
import { DevicePermission } from '@/components/notifications/DevicePermission';
import { NotificationRow } from '@/components/notifications/NotificationRow';
import { openTarget } from '@/components/notifications/openTarget';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useAction } from '@/hooks/useAction';

export function NotificationsScreen(): ReactElement {
  const navigation = useNavigation();
  const query = useInboxNotificationsInfiniteQuery();
  const hasUnread = Boolean(useUnreadNotificationsQuery().currentData?.count);
  const [read] = useReadNotificationMutation();
  const [readAll] = useAction(useReadAllNotificationsMutation());
  const upTo = query.currentData?.pages[0]?.items[0]?.createdAt;

  function open(notification: MemberNotification): void {
    if (!notification.read) void read({ params: { id: notification.id } });
    openTarget(notification.target);
  }

  const actions = (
    <>
      {hasUnread && upTo && (
        <IconButton
          icon="done-all"
          label="Mark all as read"
          onPress={() => void readAll({ body: { upTo } })}
        />
      )}
      <IconButton
        icon="tune"
        label="Notification settings"
        onPress={() => navigation.navigate('NotificationChoices')}
      />
    </>
  );
  return (
    <Screen header={<Header title="Notifications" right={actions} />}>
      <PagedList
        query={query}
        header={<DevicePermission className="m-4" />}
        renderItem={(notification) => (
          <NotificationRow notification={notification} onPress={() => open(notification)} />
        )}
        empty={
          <EmptyState
            icon="notifications-none"
            title="Nothing yet"
            message="News of your bids, orders, followers and groups shows up here."
          />
        }
      />
    </Screen>
  );
}
