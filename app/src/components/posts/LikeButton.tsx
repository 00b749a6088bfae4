import type { Post, Subject } from '@social-commerce/domain/posts/schemas';
import type { Reel } from '@social-commerce/domain/reels/schemas';
import { useState, type ReactElement } from 'react';

import { setLike } from '@/api/likes';
import { useTask } from '@/hooks/useAction';
import { afterPaint } from '@/lib/afterPaint';
import { plural, shortCount } from '@/lib/plural';
import { useAppDispatch } from '@/redux/hooks';

import { CountButton } from './CountButton';

export function LikeButton({ item, subject }: { item: Post | Reel; subject: Subject }): ReactElement {
  const dispatch = useAppDispatch();
  const isReel = 'videoUrl' in item;
  // The heart turns at once. Marking the cached copies draws their lists again, so it waits for that frame.
  const [wish, setWish] = useState<boolean>();
  const [like] = useTask(async (next: boolean) => {
    setWish(next);
    await new Promise<void>(afterPaint);
    await dispatch(setLike(subject, next)).finally(() => setWish(undefined));
  });
  const liked = wish ?? item.viewer.liked;
  const likes = (isReel ? item.likeCount : item.reactionCount) + Number(liked) - Number(item.viewer.liked);
  return (
    <CountButton
      icon={liked ? 'favorite' : 'favorite-border'}
      color={liked ? 'danger' : undefined}
      label={`${liked ? 'Unlike' : 'Like'}, ${plural(likes, 'like')}`}
      caption={likes > 0 ? shortCount(likes) : undefined}
      overVideo={isReel}
      // One request at a time, so that two can't arrive out of order.
      onPress={() => wish === undefined && void like(!liked)}
    />
  );
}
