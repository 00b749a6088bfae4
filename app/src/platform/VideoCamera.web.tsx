import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';

import { RECORDING_BITS_A_SECOND, type Recorder, type VideoCameraProps } from './recorder';

// H.264 first, since an iPhone can't play WebM.
const FORMATS = ['video/mp4;codecs=avc1,mp4a.40.2', 'video/mp4;codecs=avc1', 'video/webm', 'video/mp4'];

async function openCamera(facing: VideoCameraProps['facing']): Promise<MediaStream> {
  const video = { facingMode: facing === 'front' ? 'user' : 'environment', width: 1280, height: 720 };
  return navigator.mediaDevices
    .getUserMedia({ video, audio: true })
    .catch(() => navigator.mediaDevices.getUserMedia({ video }));
}

function closeCamera(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

function recorderOf(stream: MediaStream): Recorder {
  const recorder = new MediaRecorder(stream, {
    mimeType: FORMATS.find((format) => MediaRecorder.isTypeSupported(format)),
    videoBitsPerSecond: RECORDING_BITS_A_SECOND,
  });
  return {
    stop: () => recorder.stop(),
    record: () =>
      new Promise((resolve, reject) => {
        recorder.onerror = reject;
        recorder.ondataavailable = ({ data }): void => {
          if (data.size === 0) reject(new Error('The camera saved no video.'));
          else
            resolve({
              uri: URL.createObjectURL(data),
              // Without the list of codecs, which isn't valid in a header.
              contentType: data.type.replace(/;.*/, ''),
              bytes: data.size,
              durationSec: undefined,
            });
        };
        recorder.start();
      }),
  };
}

/** expo-camera can't record in a browser, so this one uses MediaRecorder. */
export function VideoCamera({ facing, onReady, onUnavailable }: VideoCameraProps): ReactElement {
  const viewfinder = useRef<HTMLVideoElement>(null);
  const giveUp = useEffectEvent(onUnavailable);
  const show = useEffectEvent((stream: MediaStream) => {
    if (viewfinder.current) viewfinder.current.srcObject = stream;
    onReady(recorderOf(stream));
  });

  useEffect(() => {
    let wanted = true;
    const opening = openCamera(facing);
    opening.then((stream) => wanted && show(stream)).catch(() => wanted && giveUp());
    return () => {
      wanted = false;
      opening.then(closeCamera, () => undefined);
    };
  }, [facing]);

  return (
    <video
      ref={viewfinder}
      aria-label="Camera"
      autoPlay
      muted
      playsInline
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}
