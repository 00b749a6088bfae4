import type { Thread } from '@social-commerce/domain/chat/schemas';
import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';

function protectionNote({ order, peer }: Thread): string {
  if (!order) return `To keep you safe, ${peer.displayName} can reach you here only once you write.`;
  return order.status === 'placed'
    ? `To keep you safe, messages from ${peer.displayName} won't reach you until you accept the order.`
    : `This order is closed. To keep you safe, messages from ${peer.displayName} no longer reach you here.`;
}

/** Says when messages may not get through, in either direction. */
export function ReachNote({ thread }: { thread: Thread }): ReactElement | null {
  const notes = [
    thread.mayNotBeSeen && "They don't follow you, so your message may not be seen.",
    !thread.repliesReachYou && protectionNote(thread),
  ].filter(Boolean);
  if (notes.length === 0) return null;
  return (
    <Text variant="caption" tone="secondary" maxFontSizeMultiplier={1.4} className="text-center">
      {notes.join(' ')}
    </Text>
  );
}
