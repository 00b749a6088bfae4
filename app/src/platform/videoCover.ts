import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer, type VideoPlayer, type VideoThumbnail } from 'expo-video';

const TRIES = 20;
const PAUSE_MS = 100;

/** On iOS `replaceAsync` resolves before the main thread has taken the video, and until then there are no frames. */
async function firstFrame(player: VideoPlayer, side: number): Promise<VideoThumbnail> {
  for (let tried = 0; tried < TRIES; tried++) {
    const [frame] = await player.generateThumbnailsAsync([0], { maxWidth: side, maxHeight: side });
    if (frame) return frame;
    await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
  }
  throw new Error('The video gave no frame.');
}

/** The first frame, as the URI of a temporary JPEG. */
export async function firstFrameJpeg(uri: string, longestSide: number): Promise<string> {
  const player = createVideoPlayer(null);
  try {
    await player.replaceAsync(uri);
    const image = await ImageManipulator.manipulate(await firstFrame(player, longestSide)).renderAsync();
    return (await image.saveAsync({ format: SaveFormat.JPEG })).uri;
  } finally {
    player.release();
  }
}
