import type { Post, Subject } from '@social-commerce/domain/posts/schemas';
import type { Reel } from '@social-commerce/domain/reels/schemas';
import type { ReactElement } from 'react';

import { setLike } from '@/api/likes';
import { useTask } from '@/hooks/useAction';
import { plural, shortCount } from '@/lib/plural';
import { useAppDispatch } from '@/redux/hooks';

import { CountButton } from './CountButton';

export function LikeButton({ item, subject }: { item: Post | Reel; subject: Subject }): ReactElement {
  const dispatch = useAppDispatch();
  const isReel = 'videoUrl' in item;
  const likes = isReel ? item.likeCount : item.reactionCount;
  const { liked } = item.viewer;
  const [like, liking] = useTask((next: boolean) => dispatch(setLike(subject, next)));
  return (
    <CountButton
      icon={liked ? 'favorite' : 'favorite-border'}
      color={liked ? 'danger' : undefined}
      label={`${liked ? 'Unlike' : 'Like'}, ${plural(likes, 'like')}`}
      caption={likes > 0 ? shortCount(likes) : undefined}
      overVideo={isReel}
      // One request at a time, so that two can't arrive out of order.
      onPress={() => liking || void like(!liked)}
    />
  );
}
