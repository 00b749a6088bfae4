import { topicSchema, type Topic } from '@social-commerce/domain/socket/topics';
import { AppState } from 'react-native';

import { api } from '@/api/cache';
import { connectionChanged, isOnline } from '@/api/connection';
import { meApi } from '@/api/me';
import type { AppDispatch } from '@/redux/store';

import { socket } from './socket';

/** A burst of changes within this time costs one refetch. */
const GATHER_MS = 150;

/** Keeps the socket open and the cache true while a member is signed in. Returns how to stop. */
export function keepFresh(dispatch: AppDispatch): () => void {
  const stale = new Set<Topic>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let missedAnswers = false;

  function refetch(topics: Topic[]): void {
    for (const topic of topics) stale.add(topic);
    timer ??= setTimeout(() => {
      timer = undefined;
      dispatch(api.util.invalidateTags([...stale]));
      stale.clear();
    }, GATHER_MS);
  }

  const me = dispatch(meApi.endpoints.me.initiate(undefined, { forceRefetch: true }));
  const foreground = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    socket.wake();
    // A link that died in the background takes seconds to show it, and a lot may not have them.
    refetch(['me', 'auctions']);
  });
  const listeners = [
    socket.onFrame('changed', (frame) => refetch(frame.topics)),
    socket.onFrame('notification.new', () => refetch(['notifications'])),
    // An open thread fetches only the messages that it missed.
    socket.onReady(() => refetch(topicSchema.exclude(['messages']).options)),
    // Here the link stayed up, so the missed ones may lie before a message that did arrive.
    socket.onFrame('resync', () => refetch(['messages'])),
    connectionChanged.listen(({ hasNetwork, server }) => {
      if (!hasNetwork || isOnline()) socket.wake();
      // A slow answer still arrives, and asking again would only slow the server further.
      if (server === 'unreachable') missedAnswers = true;
      if (!isOnline() || !missedAnswers) return;
      missedAnswers = false;
      refetch(topicSchema.options);
    }),
  ];
  socket.start();

  return () => {
    socket.stop();
    for (const stopListening of listeners) stopListening();
    foreground.remove();
    me.unsubscribe();
    clearTimeout(timer);
  };
}
