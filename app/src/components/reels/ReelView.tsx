import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { Reel } from '@social-commerce/domain/reels/schemas';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { mediaUri } from '@/api/address';
import { useRemoveReelMutation } from '@/api/reels';
import { ContentMenu } from '@/components/posts/ContentMenu';
import { Reactions } from '@/components/posts/Reactions';
import { IconButton } from '@/components/ui/IconButton';
import { Picture } from '@/components/ui/Picture';
import { useAction } from '@/hooks/useAction';

import { LoopingVideo } from './LoopingVideo';
import { ReelCaption } from './ReelCaption';

/** An upright video fills the screen. A wider one would lose too much, so it is shown whole. */
const FILLS_A_PHONE = 0.6;

interface Props {
  reel: Reel;
  /** Only the reel in view has a player. The others show their cover and load nothing. */
  inView: boolean;
  muted: boolean;
  onMute: (muted: boolean) => void;
  onRemoved?: () => void;
}

export function ReelView({ reel, inView, muted, onMute, onRemoved }: Props): ReactElement {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const [tries, setTries] = useState(0);
  const [remove] = useAction(useRemoveReelMutation(), { success: 'Reel deleted' });
  const fit = reel.aspectRatio <= FILLS_A_PHONE ? 'cover' : 'contain';

  async function removeReel(): Promise<void> {
    if (await remove({ params: { id: reel.id } })) onRemoved?.();
  }

  return (
    <View
      role="article"
      aria-label={`Reel by ${reel.author.displayName}`}
      className="flex-1 justify-end bg-black"
    >
      <Picture uri={reel.thumbUrl} fit={fit} fallbackIcon="movie" className="absolute inset-0 bg-black" />
      {inView && focused && (
        <LoopingVideo
          key={tries}
          uri={mediaUri(reel.videoUrl)}
          fit={fit}
          muted={muted}
          onRetry={() => setTries(tries + 1)}
        />
      )}
      <View pointerEvents="box-none" className="flex-row items-end gap-3 p-3">
        <ReelCaption reel={reel} />
        <View className="gap-3">
          <Reactions item={reel} onComment={() => navigation.navigate('ReelComments', { id: reel.id })} />
          <IconButton
            icon={muted ? 'volume-off' : 'volume-up'}
            label={muted ? 'Turn sound on' : 'Turn sound off'}
            variant="overlay"
            onPress={() => onMute(!muted)}
          />
          <ContentMenu
            type="reel"
            id={reel.id}
            author={reel.author}
            onDelete={reel.viewer.canDelete ? removeReel : undefined}
          />
        </View>
      </View>
    </View>
  );
}
