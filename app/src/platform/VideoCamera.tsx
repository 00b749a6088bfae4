import { MAX_VIDEO_SECONDS } from '@social-commerce/domain/media/schemas';
import { Camera, CameraView } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { PickedVideo } from './picking';
import { RECORDING_BITS_A_SECOND, type VideoCameraProps } from './recorder';

async function askForAccess(): Promise<{ sound: boolean } | null> {
  if (!(await Camera.requestCameraPermissionsAsync()).granted) return null;
  return { sound: (await Camera.requestMicrophonePermissionsAsync()).granted };
}

/** The viewfinder, filling its parent. Without the microphone it records in silence. */
export function VideoCamera({ facing, onReady, onUnavailable }: VideoCameraProps): ReactElement | null {
  const camera = useRef<CameraView>(null);
  const [access, setAccess] = useState<{ sound: boolean }>();
  const giveUp = useEffectEvent(onUnavailable);
  // A phone may lock after 30 seconds without a touch, which would end the recording.
  useKeepAwake();

  useEffect(() => {
    askForAccess().then(
      (granted) => (granted ? setAccess(granted) : giveUp()),
      () => giveUp(),
    );
  }, []);

  async function record(): Promise<PickedVideo> {
    // H.264 plays on every phone and in every browser, which an iPhone's own HEVC doesn't.
    const video = await camera.current?.recordAsync({ maxDuration: MAX_VIDEO_SECONDS, codec: 'avc1' });
    if (!video) throw new Error('The camera saved no video.');
    return { uri: video.uri, contentType: 'video/mp4', bytes: undefined, durationSec: undefined };
  }

  if (!access) return null;
  return (
    <CameraView
      ref={camera}
      mode="video"
      facing={facing}
      mute={!access.sound}
      videoQuality="720p"
      videoBitrate={RECORDING_BITS_A_SECOND}
      onCameraReady={() => onReady({ record, stop: () => camera.current?.stopRecording() })}
      onMountError={onUnavailable}
      style={StyleSheet.absoluteFill}
    />
  );
}
