import { chatEndpoints } from '@social-commerce/domain/chat/endpoints';
import type { Message } from '@social-commerce/domain/chat/schemas';

import { chatApi } from '@/api/chat';
import { call } from '@/api/client';
import { store } from '@/redux/store';

const { threadMessages } = chatApi.endpoints;
const PAGE = { limit: 50 };

export function messagesOf(threadId: string): { params: { id: string }; query: typeof PAGE } {
  return { params: { id: threadId }, query: PAGE };
}

function runningFetch(threadId: string): PromiseLike<unknown> | undefined {
  return store.dispatch(chatApi.util.getRunningQueryThunk('threadMessages', messagesOf(threadId)));
}

function insert(threadId: string, arrived: Message[]): void {
  store.dispatch(
    chatApi.util.updateQueryData('threadMessages', messagesOf(threadId), ({ pages }) => {
      const known = new Set(pages.flatMap((page) => page.items.map(({ id }) => id)));
      const newest = pages[0]?.items;
      newest?.push(...arrived.filter(({ id }) => !known.has(id)));
      newest?.sort((one, other) => other.createdAt.localeCompare(one.createdAt));
    }),
  );
}

export async function addMessages(threadId: string, arrived: Message[]): Promise<void> {
  insert(threadId, arrived);
  // A fetch that is under way may have been answered before these were sent, and will replace them.
  const fetching = runningFetch(threadId);
  if (!fetching) return;
  await fetching;
  insert(threadId, arrived);
}

async function fetchSince(threadId: string, since: string): Promise<void> {
  let cursor: string | undefined;
  do {
    const page = await call(chatEndpoints.messages, {
      params: { id: threadId },
      query: { ...PAGE, since, cursor },
    });
    await addMessages(threadId, page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}

/** Fetches what was sent after the newest message in the cache, or else the whole thread again. */
export async function fetchMissedMessages(threadId: string): Promise<void> {
  const fetching = runningFetch(threadId);
  if (fetching) await fetching;
  const { data, isError } = threadMessages.select(messagesOf(threadId))(store.getState());
  const since = data?.pages[0]?.items[0]?.id;
  const fetchAll = (): unknown =>
    store.dispatch(threadMessages.initiate(messagesOf(threadId), { subscribe: false, forceRefetch: true }));
  // After a failed fetch the cache is from an earlier visit, and may have gaps before its newest message.
  await (since && !isError ? fetchSince(threadId, since).catch(fetchAll) : fetchAll());
}

export function setUnreadCount(threadId: string, memberId: string, count: number): void {
  store.dispatch(
    chatApi.util.updateQueryData('threads', undefined, ({ pages }) => {
      const thread = pages.flatMap((page) => page.items).find(({ id }) => id === threadId);
      if (thread) thread.unread[memberId] = count;
    }),
  );
}
