import { MAX_VIDEO_SECONDS } from '@social-commerce/domain/media/schemas';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { toApiError } from '@/api/errors';
import { formatCountdown } from '@/components/auctions/countdown';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Tag } from '@/components/ui/Tag';
import { useGoBack } from '@/hooks/useGoBack';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { pickVideo, type PickedVideo } from '@/platform/picking';
import type { Recorder } from '@/platform/recorder';
import { VideoCamera } from '@/platform/VideoCamera';

import { keepClip, type Clip } from './clip';
import { DarkScreen } from './DarkScreen';
import { Shutter } from './Shutter';
import { useRecording } from './useRecording';

/** The editor's first step: record a video, or choose one. */
export function ClipCapture({ onClip }: { onClip: (clip: Clip) => void }): ReactElement {
  const goBack = useGoBack();
  const [facing, setFacing] = useState<'front' | 'back'>('back');
  const [recorder, setRecorder] = useState<Recorder>();
  const [hasCamera, setHasCamera] = useState(true);
  const [preparing, setPreparing] = useState(false);
  const [problem, setProblem] = useState<string>();
  const { seconds, record } = useRecording(recorder);
  const recording = seconds !== undefined;
  useLeaveGuard(recording);

  async function take(source: () => Promise<PickedVideo | null>): Promise<void> {
    setProblem(undefined);
    try {
      const video = await source();
      setPreparing(true);
      if (video) onClip(await keepClip(video));
    } catch (thrown) {
      setProblem(toApiError(thrown).message);
    } finally {
      setPreparing(false);
    }
  }

  const timer = `${formatCountdown(seconds ?? 0)} / ${formatCountdown(MAX_VIDEO_SECONDS)}`;
  return (
    <DarkScreen className="justify-between">
      {hasCamera && (
        <VideoCamera facing={facing} onReady={setRecorder} onUnavailable={() => setHasCamera(false)} />
      )}
      <View className="gap-3 p-3">
        <View className="flex-row items-center justify-between pr-11">
          <IconButton icon="close" label="Close" variant="overlay" onPress={goBack} />
          <View role="timer">
            <Tag
              tone="overlay"
              icon={recording ? 'fiber-manual-record' : undefined}
              label={preparing ? 'Preparing…' : timer}
            />
          </View>
          <View />
        </View>
        {problem ? <Notice tone="danger" message={problem} /> : null}
      </View>
      {!hasCamera && (
        <EmptyState
          icon="videocam-off"
          title="The camera isn't available"
          message="Allow the camera in your settings to record, or use a video that you already have."
          action={{ label: 'Choose a video', loading: preparing, onPress: () => void take(pickVideo) }}
        />
      )}
      <View className="flex-row items-center justify-evenly pb-8">
        {hasCamera && (
          <>
            <IconButton
              icon="video-library"
              label="Choose a video"
              variant="overlay"
              disabled={recording || preparing}
              onPress={() => void take(pickVideo)}
            />
            <Shutter
              recording={recording}
              disabled={!recorder || preparing}
              onPress={() => (recording ? recorder?.stop() : void take(record))}
            />
            <IconButton
              icon="flip-camera-android"
              label="Flip camera"
              variant="overlay"
              disabled={recording || preparing}
              onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
            />
          </>
        )}
      </View>
    </DarkScreen>
  );
}
