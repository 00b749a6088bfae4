import type { Post } from '@social-commerce/domain/posts/schemas';
import type { Reel } from '@social-commerce/domain/reels/schemas';
import { useState, type ReactElement } from 'react';

import { setLike } from '@/api/likes';
import { ShareSheet } from '@/components/chat/ShareSheet';
import { useTask } from '@/hooks/useAction';
import { plural, shortCount } from '@/lib/plural';
import { useAppDispatch } from '@/redux/hooks';

import { CountButton } from './CountButton';

/** Like, comment and share, for the parent to lay out. */
export function Reactions({ item, onComment }: { item: Post | Reel; onComment: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const [sharing, setSharing] = useState(false);
  const isReel = 'videoUrl' in item;
  const subject = { type: isReel ? 'reel' : 'post', id: item.id } as const;
  const likes = isReel ? item.likeCount : item.reactionCount;
  const { liked } = item.viewer;
  const [like, liking] = useTask((next: boolean) => dispatch(setLike(subject, next)));
  return (
    <>
      <CountButton
        icon={liked ? 'favorite' : 'favorite-border'}
        color={liked ? 'danger' : undefined}
        label={`${liked ? 'Unlike' : 'Like'}, ${plural(likes, 'like')}`}
        caption={likes > 0 ? shortCount(likes) : undefined}
        overVideo={isReel}
        // One request at a time, so that two can't arrive out of order.
        onPress={() => liking || void like(!liked)}
      />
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
