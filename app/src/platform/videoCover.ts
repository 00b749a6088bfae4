import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer } from 'expo-video';

/** The first frame, as the URI of a temporary JPEG. */
export async function firstFrameJpeg(uri: string, longestSide: number): Promise<string> {
  const player = createVideoPlayer(null);
  try {
    await player.replaceAsync(uri);
    const [frame] = await player.generateThumbnailsAsync([0], {
      maxWidth: longestSide,
      maxHeight: longestSide,
    });
    if (!frame) throw new Error('The video gave no frame.');
    const image = await ImageManipulator.manipulate(frame).renderAsync();
    return (await image.saveAsync({ format: SaveFormat.JPEG })).uri;
  } finally {
    player.release();
  }
}
