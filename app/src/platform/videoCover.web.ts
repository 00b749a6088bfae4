const PATIENCE_MS = 5000;

export async function firstFrameJpeg(uri: string, longestSide: number): Promise<string> {
  const video = Object.assign(document.createElement('video'), {
    muted: true,
    playsInline: true,
    preload: 'auto',
  });
  await new Promise((resolve, reject) => {
    video.onseeked = resolve;
    video.onerror = reject;
    // Only after a seek is a frame sure to be there to draw.
    video.onloadedmetadata = (): void => void (video.currentTime = 0.01);
    video.src = uri;
    setTimeout(reject, PATIENCE_MS, new Error('The video gave no frame.'));
  });
  const scale = Math.min(1, longestSide / Math.max(video.videoWidth, video.videoHeight));
  const canvas = new OffscreenCanvas(
    Math.ceil(video.videoWidth * scale),
    Math.ceil(video.videoHeight * scale),
  );
  canvas.getContext('2d')?.drawImage(video, 0, 0, canvas.width, canvas.height);
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg' }));
}
