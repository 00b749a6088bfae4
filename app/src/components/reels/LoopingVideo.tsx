import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { startPlaying } from '@/platform/playback';
import { Tappable } from '@/platform/Tappable';

const FILL = { position: 'absolute', width: '100%', height: '100%' } as const;

interface Props {
  uri: string;
  fit?: 'cover' | 'contain';
  muted?: boolean;
  /** Offered when the video fails to load. */
  onRetry?: () => void;
}

/** Fills its parent and plays for as long as it is mounted. A tap pauses it. */
export function LoopingVideo({ uri, fit = 'contain', muted = false, onRetry }: Props): ReactElement {
  const view = useRef<VideoView>(null);
  const player = useVideoPlayer(uri, (created) => {
    created.loop = true;
    // On iOS even a muted player would otherwise stop the member's own music.
    created.audioMixingMode = 'auto';
  });
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: false });
  const status = useEvent(player, 'statusChange')?.status ?? 'loading';
  const [started, setStarted] = useState(false);
  // A browser reports loading for a moment at each loop.
  const waiting = status === 'loading' && !(started && isPlaying);

  useEffect(() => void Object.assign(player, { muted }), [player, muted]);
  useEffect(() => startPlaying(player, view.current), [player]);

  if (status === 'error')
    return (
      <Tappable
        role="button"
        disabled={!onRetry}
        onPress={() => onRetry?.()}
        className="absolute inset-0 items-center justify-center gap-2 bg-black/75 px-16"
      >
        <Icon name="videocam-off" size={32} color="white" />
        <Text variant="small" tone="white" className="text-center">
          {onRetry ? "This video didn't load. Tap to try again." : "This video can't be shown here."}
        </Text>
      </Tappable>
    );
  return (
    <>
      <VideoView
        ref={view}
        player={player}
        nativeControls={false}
        contentFit={fit}
        playsInline
        onFirstFrameRender={() => setStarted(true)}
        surfaceType="textureView"
        style={FILL}
      />
      <Tappable
        role="button"
        aria-label={isPlaying ? 'Pause' : 'Play'}
        onPress={() => (isPlaying ? player.pause() : startPlaying(player, view.current))}
        className="absolute inset-0 items-center justify-center"
      >
        {waiting && <ActivityIndicator aria-label="Loading the video" size="large" color="white" />}
        {!waiting && !isPlaying && (
          <View className="h-16 w-16 items-center justify-center rounded-full bg-black/60">
            <Icon name="play-arrow" size={40} color="white" />
          </View>
        )}
      </Tappable>
    </>
  );
}
