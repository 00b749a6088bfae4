import type { ReactElement } from 'react';

import { useReelCommentsInfiniteQuery } from '@/api/comments';
import { useReelQuery } from '@/api/reels';
import { Discussion } from '@/components/comments/Discussion';
import { Picture } from '@/components/ui/Picture';
import { Row } from '@/components/ui/Row';
import type { ScreenProps } from '@/navigation/types';

export function ReelCommentsScreen({ route }: ScreenProps<'ReelComments'>): ReactElement {
  const { id } = route.params;
  const reel = useReelQuery({ params: { id } });
  const comments = useReelCommentsInfiniteQuery({ params: { id } });
  return (
    <Discussion key={id} title="Comments" subject={{ type: 'reel', id }} query={reel} comments={comments}>
      {({ author, caption, thumbUrl }) => (
        <Row
          title={`Reel by ${author.displayName}`}
          subtitle={caption}
          leading={<Picture uri={thumbUrl} fallbackIcon="movie" className="h-16 w-12 rounded-lg" />}
          className="border-b border-divider bg-card"
        />
      )}
    </Discussion>
  );
}
