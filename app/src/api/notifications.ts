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
    // A block takes the other member's notifications away.
    inboxNotifications: paged(build, notificationEndpoints.list, ['notifications', 'people']),
    unreadNotifications: query(build, notificationEndpoints.unread, ['notifications', 'people']),
    readNotification: mutation(build, notificationEndpoints.read, ['notifications']),
    readAllNotifications: mutation(build, notificationEndpoints.readAll, ['notifications']),
    notificationChoices: query(build, notificationEndpoints.choices, ['notifications']),
    chooseNotification: mutation(build, notificationEndpoints.choose, ['notifications']),
  }),
});
