import { isVideoTooLong, sizeProblem, videoTooLongMessage } from '@social-commerce/domain/media/schemas';

import { refusal } from '@/api/errors';
import type { KeptFile } from '@/api/keptFile';
import { discardPhotos } from '@/components/media/photos';
import { discardFile, keepFile } from '@/platform/keptFiles';
import type { PickedVideo } from '@/platform/picking';
import { firstFrameJpeg } from '@/platform/videoCover';

const COVER_SIDE = 960;

/** A video on its way to being a reel. Its files stay on the device, so a failed upload needs no new pick. */
export interface Clip {
  video: KeptFile;
  /** Null where this device can't decode the video. */
  cover: KeptFile | null;
}

/** Refuses what is known to be past the limits before anything is copied or sent. */
export async function keepClip({ uri, contentType, bytes = 0, durationSec = 0 }: PickedVideo): Promise<Clip> {
  const problem = isVideoTooLong(durationSec)
    ? videoTooLongMessage(durationSec)
    : sizeProblem('video', bytes);
  if (problem) throw refusal('past_limit', problem);
  const [video, cover] = await Promise.all([
    keepFile(uri, contentType),
    firstFrameJpeg(uri, COVER_SIDE)
      .then((frame) => keepFile(frame, 'image/jpeg'))
      .catch(() => null),
  ]);
  return { video, cover };
}

export function discardClip({ video, cover }: Clip): void {
  void discardFile(video);
  discardPhotos([cover]);
}
