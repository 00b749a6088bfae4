import { notificationEndpoints } from '@social-commerce/domain/notifications/endpoints';

import { addEndpoints, mutation, paged, query } from './resource';

export const {
  useInboxNotificationsInfiniteQuery,
  useUnreadNotificationsQuery,
  useReadNotificationMutation,
  useReadAllNotificationsMutation,
  useNotificationChoicesQuery,
  useChooseNotificationMutation,
} = addEndpoints({
  endpoints: (build) => ({
    // A block takes the other member's notifications away, and a bid may do so with an "outbid".
    inboxNotifications: paged(build, notificationEndpoints.list, ['notifications', 'people', 'auctions']),
    unreadNotifications: query(build, notificationEndpoints.unread, ['notifications', 'people', 'auctions']),
    readNotification: mutation(build, notificationEndpoints.read, ['notifications']),
    readAllNotifications: mutation(build, notificationEndpoints.readAll, ['notifications']),
    notificationChoices: query(build, notificationEndpoints.choices, ['notifications']),
    chooseNotification: mutation(build, notificationEndpoints.choose, ['notifications']),
  }),
});
