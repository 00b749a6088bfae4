import type { Locator } from '@playwright/test';
import sharp from 'sharp';

const COLOURS = ['#0e7490', '#b45309', '#15803d', '#7e22ce', '#be123c'];

/** Presses a control that opens the photo library, and chooses `count` plain pictures in it. */
export async function choosePhotos(opener: Locator, count: number): Promise<void> {
  const files = await Promise.all(
    Array.from({ length: count }, async (_, index) => {
      const background = COLOURS[index % COLOURS.length] ?? 'grey';
      const picture = sharp({ create: { width: 2000, height: 1500, channels: 3, background } });
      return {
        name: `photo-${index + 1}.jpg`,
        mimeType: 'image/jpeg',
        buffer: await picture.jpeg().toBuffer(),
      };
    }),
  );
  const [chooser] = await Promise.all([opener.page().waitForEvent('filechooser'), opener.click()]);
  await chooser.setFiles(files);
}
