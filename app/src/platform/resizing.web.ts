/** expo-image-manipulator resamples in JavaScript on the web, which freezes the page for seconds a photo. */
export async function resizedJpeg(uri: string, longestSide: number, quality: number): Promise<string> {
  const photo = await createImageBitmap(await (await fetch(uri)).blob());
  const scale = Math.min(1, longestSide / Math.max(photo.width, photo.height));
  const canvas = new OffscreenCanvas(Math.ceil(photo.width * scale), Math.ceil(photo.height * scale));
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser gave no canvas to draw on.');

  // JPEG has no transparency, and would show it as black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(photo, 0, 0, canvas.width, canvas.height);
  photo.close();
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality }));
}
