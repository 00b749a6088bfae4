import type { ReactElement } from 'react';

import { usePostCommentsInfiniteQuery } from '@/api/comments';
import { usePostQuery } from '@/api/posts';
import { Discussion } from '@/components/comments/Discussion';
import { OpenPost } from '@/components/posts/OpenPost';
import type { ScreenProps } from '@/navigation/types';

export function PostScreen({ route }: ScreenProps<'Post'>): ReactElement {
  const { id } = route.params;
  const post = usePostQuery({ params: { id } });
  const comments = usePostCommentsInfiniteQuery({ params: { id } });
  return (
    <Discussion key={id} title="Post" subject={{ type: 'post', id }} query={post} comments={comments}>
      {(loaded, startComment) => <OpenPost post={loaded} onComment={startComment} />}
    </Discussion>
  );
}
