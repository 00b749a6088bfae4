import { useUnreadMessagesQuery } from '@/api/chat';
import { useUnreadNotificationsQuery } from '@/api/notifications';
import type { FeatureRoutes, TabRoute } from '@/navigation/types';

import { ChatScreen } from './ChatScreen';
import { InboxScreen } from './InboxScreen';
import { NewMessageScreen } from './NewMessageScreen';
import { NotificationChoicesScreen } from './NotificationChoicesScreen';
import { NotificationsScreen } from './NotificationsScreen';

function useUnreadCount(): number {
  const messages = useUnreadMessagesQuery().currentData?.count ?? 0;
  return messages + (useUnreadNotificationsQuery().currentData?.count ?? 0);
}

export const inboxRoutes: FeatureRoutes = {
  Chat: { component: ChatScreen, path: 'chats/:id' },
  NewMessage: { component: NewMessageScreen, path: 'new-message' },
  Notifications: { component: NotificationsScreen, path: 'notifications' },
  NotificationChoices: { component: NotificationChoicesScreen, path: 'settings/notifications' },
};

export const inboxTab: TabRoute = { component: InboxScreen, useUnreadCount };
