import type { ErrorDetail } from '@social-commerce/domain/api/errors';

import { newClientId } from '@/api/clientId';
import { isTemporary, toApiError } from '@/api/errors';
import { discardPhotos, uploadPhoto } from '@/components/media/photos';
import {
  messageDequeued,
  messageQueued,
  messageRefused,
  type ChatDraft,
  type QueuedMessage,
} from '@/redux/chatSlice';
import { store } from '@/redux/store';

import { socket } from './socket';

const TRY_AGAIN_AFTER_MS = 10_000;
const PASSING_CODES = ['server_error', 'unavailable', 'storage_full', 'too_often', 'not_signed_in'];

function outbox(): QueuedMessage[] {
  return store.getState().chat.outbox;
}

/** Returns the message's `clientId`. */
export function queueMessage(threadId: string, content: ChatDraft): string {
  const clientId = newClientId();
  store.dispatch(messageQueued({ ...content, threadId, clientId }));
  return clientId;
}

export function dequeueMessage(clientId: string | null): void {
  const queued = outbox().find((message) => message.clientId === clientId);
  if (!queued) return;
  store.dispatch(messageDequeued(queued.clientId));
  discardPhotos([queued.photo ?? null]);
}

/** The oldest waiting message of each thread. The next goes only after its acknowledgement, which keeps the order. */
function nextInLine(): QueuedMessage[] {
  const waiting = outbox().filter(({ problem }) => !problem);
  return [...new Map(waiting.reverse().map((message) => [message.threadId, message])).values()];
}

/** Sends queued messages until each is acknowledged or refused. The server drops repeats. Returns how to stop. */
export function runOutbox(): () => void {
  const underWay = new Map<string, ReturnType<typeof setTimeout>>();
  let running = true;

  function release(clientId: string): void {
    clearTimeout(underWay.get(clientId));
    underWay.delete(clientId);
  }

  function refuse(clientId: string, problem: string): void {
    release(clientId);
    store.dispatch(messageRefused({ clientId, problem }));
  }

  async function send({ clientId, threadId, text, photo, shared }: QueuedMessage): Promise<void> {
    const attempt = setTimeout(() => {
      release(clientId);
      sendNext();
    }, TRY_AGAIN_AFTER_MS);
    underWay.set(clientId, attempt);
    try {
      const imageUrl = photo && (await uploadPhoto(photo));
      // During a long upload it may have been deleted, or tried again.
      const isCurrent =
        underWay.get(clientId) === attempt && outbox().some((queued) => queued.clientId === clientId);
      if (isCurrent) socket.send({ type: 'message.send', threadId, clientId, text, imageUrl, shared });
    } catch (thrown) {
      const error = toApiError(thrown);
      if (running && !isTemporary(error)) refuse(clientId, error.message);
    }
  }

  function sendNext(): void {
    for (const message of nextInLine()) if (!underWay.has(message.clientId)) void send(message);
  }

  function releaseAll(): void {
    [...underWay.keys()].forEach(release);
  }

  function hearRefusal({ code, message }: ErrorDetail, clientId?: string): void {
    if (clientId && underWay.has(clientId) && !PASSING_CODES.includes(code)) refuse(clientId, message);
  }

  const listeners = [
    store.subscribe(sendNext),
    socket.onFrame('message.new', ({ message }) => dequeueMessage(message.clientId)),
    socket.onFrame('error', ({ error, clientId }) => hearRefusal(error, clientId)),
    socket.onReady(() => {
      releaseAll();
      sendNext();
    }),
  ];
  return () => {
    running = false;
    for (const stopListening of listeners) stopListening();
    releaseAll();
  };
}
