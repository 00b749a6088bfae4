import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { useMemberReelsInfiniteQuery } from '@/api/reels';
import { formatCountdown } from '@/components/auctions/countdown';
import { PagedList } from '@/components/lists/PagedList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Picture } from '@/components/ui/Picture';
import { Tag } from '@/components/ui/Tag';
import { useMe } from '@/hooks/useSession';
import { Tappable } from '@/platform/Tappable';

/** One member's reels, as covers. */
export function ReelGrid({ userId, header }: { userId: string; header?: ReactNode }): ReactElement {
  const navigation = useNavigation();
  const isOwn = useMe().id === userId;
  return (
    <PagedList
      query={useMemberReelsInfiniteQuery({ params: { id: userId } })}
      header={header}
      columns={3}
      renderItem={(reel) => (
        <Tappable
          role="button"
          aria-label={`Reel: ${reel.caption || 'no caption'}${reel.hidden ? ', hidden' : ''}`}
          onPress={() => navigation.dispatch(StackActions.push('Reel', { id: reel.id }))}
          className="p-px active:opacity-70"
        >
          <Picture uri={reel.thumbUrl} fallbackIcon="movie" className="aspect-[3/4] w-full">
            <Tag
              {...(reel.hidden
                ? { tone: 'warning', icon: 'visibility-off', label: 'Hidden' }
                : { tone: 'overlay', icon: 'play-arrow', label: formatCountdown(reel.durationSec) })}
              className="absolute bottom-1 left-1"
            />
          </Picture>
        </Tappable>
      )}
      empty={
        <EmptyState
          icon="movie"
          title="No reels yet"
          message={isOwn ? 'Share a video of up to a minute.' : 'Their reels will show here.'}
          action={
            isOwn ? { label: 'Make a reel', onPress: () => navigation.navigate('ReelEditor') } : undefined
          }
        />
      }
    />
  );
}
