import type { Thread } from '@social-commerce/domain/chat/schemas';

import { plural } from '@/lib/plural';
import type { RootState } from '@/redux/rootReducer';

/** The inbox's line for a thread. What needs the member's eye comes before the latest message. */
export function threadPreview(
  { id, lastMessage, peer }: Thread,
  { outbox, drafts }: RootState['chat'],
): string {
  const queued = outbox.filter(({ threadId }) => threadId === id);
  if (queued.some(({ problem }) => problem)) return 'A message was not sent';
  if (queued.length > 0) return `${plural(queued.length, 'message')} queued`;
  if (lastMessage?.senderId === peer.id) return lastMessage.summary;
  const draft = drafts[id]?.text;
  if (draft) return `Draft: ${draft}`;
  return lastMessage ? `You: ${lastMessage.summary}` : 'No messages yet';
}
