import type { Post } from '@social-commerce/domain/posts/schemas';
import type { Reel } from '@social-commerce/domain/reels/schemas';
import { useState, type ReactElement } from 'react';

import { ShareSheet } from '@/components/chat/ShareSheet';
import { plural, shortCount } from '@/lib/plural';

import { CountButton } from './CountButton';
import { LikeButton } from './LikeButton';

/** Like, comment and share, for the parent to lay out. */
export function Reactions({ item, onComment }: { item: Post | Reel; onComment: () => void }): ReactElement {
  const [sharing, setSharing] = useState(false);
  const isReel = 'videoUrl' in item;
  const subject = { type: isReel ? 'reel' : 'post', id: item.id } as const;
  return (
    <>
      <LikeButton item={item} subject={subject} />
      <CountButton
        icon="chat-bubble-outline"
        label={`Comment, ${plural(item.commentCount, 'comment')}`}
        caption={item.commentCount > 0 ? shortCount(item.commentCount) : undefined}
        overVideo={isReel}
        onPress={onComment}
      />
      <CountButton icon="send" label="Share" overVideo={isReel} onPress={() => setSharing(true)} />
      <ShareSheet item={subject} open={sharing} onClose={() => setSharing(false)} />
    </>
  );
}
