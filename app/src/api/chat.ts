import { chatEndpoints } from '@social-commerce/domain/chat/endpoints';

import { addEndpoints, mutation, paged, query } from './resource';

export const chatApi = addEndpoints({
  endpoints: (build) => ({
    // A thread shows its order's status, and goes when its other member is blocked.
    threads: paged(build, chatEndpoints.list, ['threads', 'orders', 'people']),
    thread: query(build, chatEndpoints.get, ['threads', 'orders', 'people']),
    unreadMessages: query(build, chatEndpoints.unread, ['threads', 'people']),
    threadMessages: paged(build, chatEndpoints.messages, ['messages']),
    openThread: mutation(build, chatEndpoints.open, []),
    readThread: mutation(build, chatEndpoints.read, []),
  }),
});

export const {
  useThreadsInfiniteQuery,
  useThreadQuery,
  useUnreadMessagesQuery,
  useThreadMessagesInfiniteQuery,
  useReadThreadMutation,
} = chatApi;
