import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** Returns the URI of a temporary copy. Saving as JPEG also converts HEIC, and drops where it was taken. */
export async function resizedJpeg(uri: string, longestSide: number, quality: number): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
  if (Math.max(image.width, image.height) > longestSide) {
    const size = image.width > image.height ? { width: longestSide } : { height: longestSide };
    image.release();
    image = await context.resize(size).renderAsync();
  }
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  image.release();
  context.release();
  return saved.uri;
}
