import type { Thread } from '@social-commerce/domain/chat/schemas';

import { chatApi } from '@/api/chat';
import { itemsOf } from '@/components/lists/pages';
import { store } from '@/redux/store';

/** The inbox as it was last loaded, which is all there is to go by offline. */
export function knownThreads(): Thread[] {
  return itemsOf(chatApi.endpoints.threads.select(undefined)(store.getState()).data);
}

/** It needs no connection for a thread that the inbox already has. */
export async function directThreadId(userId: string): Promise<string> {
  const known = knownThreads().find((thread) => thread.peer.id === userId && !thread.order);
  const thread =
    known ?? (await store.dispatch(chatApi.endpoints.openThread.initiate({ body: { userId } })).unwrap());
  return thread.id;
}
