import { MAX_VIDEO_SECONDS } from '@social-commerce/domain/media/schemas';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { refusal } from '@/api/errors';
import type { PickedVideo } from '@/platform/picking';
import type { Recorder } from '@/platform/recorder';

/** A camera takes a moment to stop, and the file must still be within the limit. */
const STOP_AFTER_MS = MAX_VIDEO_SECONDS * 1000 - 500;
const TICK_MS = 250;

interface Recording {
  /** Undefined while nothing is being recorded. */
  seconds: number | undefined;
  record: () => Promise<PickedVideo | null>;
}

/** Times a recording, and ends it at the limit or when the app is left. */
export function useRecording(recorder: Recorder | undefined): Recording {
  const [startedAt, setStartedAt] = useState<number>();
  const [seconds, setSeconds] = useState(0);

  useEffect(() => {
    if (startedAt === undefined || !recorder) return;
    const tick = setInterval(() => setSeconds(Math.floor((performance.now() - startedAt) / 1000)), TICK_MS);
    const limit = setTimeout(() => recorder.stop(), startedAt + STOP_AFTER_MS - performance.now());
    // Timers are held back in the background, so the limit could be missed there.
    const leaving = AppState.addEventListener('change', (state) => state === 'background' && recorder.stop());
    return () => {
      clearInterval(tick);
      clearTimeout(limit);
      leaving.remove();
    };
  }, [startedAt, recorder]);

  async function record(): Promise<PickedVideo | null> {
    if (!recorder) return null;
    setSeconds(0);
    setStartedAt(performance.now());
    return recorder
      .record()
      .catch(() => Promise.reject(refusal('no_recording', "That didn't record. Try again.")))
      .finally(() => setStartedAt(undefined));
  }

  return { seconds: startedAt === undefined ? undefined : seconds, record };
}
