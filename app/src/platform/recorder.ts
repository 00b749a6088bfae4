import type { PickedVideo } from './picking';

/** A minute at this rate is 30 MB. */
export const RECORDING_BITS_A_SECOND = 4_000_000;

export interface Recorder {
  /** Resolves once `stop` is called, or the device ends the recording. */
  record(): Promise<PickedVideo>;
  stop(): void;
}

export interface VideoCameraProps {
  facing: 'front' | 'back';
  onReady: (recorder: Recorder) => void;
  /** There is no camera, or the member didn't allow it. */
  onUnavailable: () => void;
}
