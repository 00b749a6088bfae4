import type { Page } from '@playwright/test';
import { reelEndpoints } from '@social-commerce/domain/reels/endpoints';

import { about } from '../../server/testing/people';
import { publishReel } from '../../server/testing/posts';
import { makeVideo } from '../../server/testing/video';
import { launchOptions } from '../support/chromium';
import { expect, expectAccessible, screenshot, test } from '../support/test';

test.use({
  launchOptions: launchOptions('--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream'),
});

async function chooseVideo(page: Page, seconds: number) {
  const buffer = await makeVideo({ seconds });
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: 'Choose a video' }).click(),
  ]);
  await chooser.setFiles({ name: 'clip.webm', mimeType: 'video/webm', buffer });
}

function playing(page: Page) {
  return page
    .locator('video')
    .evaluateAll((videos: { paused: boolean; currentTime: number; src: string }[]) =>
      videos
        .filter((video) => !video.paused && video.currentTime > 0)
        .map((video) => new URL(video.src).pathname),
    );
}

test('the editor blocks a 75-second video, and stops a recording at 60 seconds', async ({
  server,
  openAs,
}) => {
  const ann = await server.member({ displayName: 'Ann Clarke', handle: 'ann' });
  const page = await openAs(ann, '/reels');
  await page.clock.install();
  await page.getByRole('button', { name: 'Make a reel' }).click();

  await chooseVideo(page, 75);
  await expect(page.getByRole('alert')).toContainText(
    '75 seconds long, and a reel can be at most 60 seconds',
  );
  await expectAccessible(page);
  await screenshot(page, 'reel-camera');

  await page.getByRole('button', { name: 'Start recording' }).click();
  await expect(page.getByRole('timer')).toContainText(/0:0[2-9] \/ 1:00/);
  await page.clock.fastForward(40_000);
  await expect(page.getByRole('button', { name: 'Stop recording' })).toBeVisible();
  await page.clock.fastForward(18_000);
  await page.getByRole('textbox', { name: 'Caption' }).fill('Sunset at Miami Beach 🌅');

  await test.step('a failed upload is retried without recording again', async () => {
    await page.route('**/api/v1/uploads/*', (route) => route.abort(), { times: 1 });
    await page.getByRole('button', { name: 'Publish' }).click();
    await expect(page.getByText('Not published')).toBeVisible();
    await screenshot(page, 'reel-review');
    await page.getByRole('button', { name: 'Try again' }).click();
    await expect(page.getByRole('article', { name: 'Reel by Ann Clarke' })).toContainText(
      'Sunset at Miami Beach 🌅',
    );
  });

  const { items } = await ann.call(reelEndpoints.byMember, about(ann));
  expect(items).toMatchObject([{ thumbUrl: expect.any(String) }]);
  await expect.poll(() => playing(page)).toEqual([items[0]?.videoUrl]);
});

test('only the reel in view plays, and it can be liked and commented on', async ({ server, openAs }) => {
  const ben = await server.member({ displayName: 'Ben Holder', handle: 'ben' });
  const older = await publishReel(ben, 'Kite day at the Garrison', 'darkorange');
  const newer = await publishReel(ben, 'Calm water at Carlisle Bay this morning');
  const page = await openAs(await server.member());
  await page.getByRole('tab', { name: 'Reels' }).click();
  await expect.poll(() => playing(page)).toEqual([newer.videoUrl]);
  await expectAccessible(page);

  await page.mouse.move(150, 300);
  await page.mouse.wheel(0, 600);
  await expect.poll(() => playing(page)).toEqual([older.videoUrl]);
  const reel = page.getByRole('article').filter({ hasText: older.caption });
  await reel.getByRole('button', { name: 'Like, 0 likes' }).click();
  await expect(reel.getByRole('button', { name: 'Unlike, 1 like' })).toBeVisible();
  await screenshot(page, 'reels');

  await reel.getByRole('button', { name: 'Comment, 0 comments' }).click();
  await expect.poll(() => playing(page)).toEqual([]);
  await page.getByRole('textbox', { name: 'Your comment' }).fill('Look at that one go');
  await page.getByRole('button', { name: 'Send comment' }).click();
  await expect(page.getByRole('article', { name: /^Comment by/ })).toContainText('Look at that one go');
  await screenshot(page, 'reel-comments');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(reel.getByRole('button', { name: 'Comment, 1 comment' })).toBeInViewport();
  await expect.poll(() => playing(page)).toEqual([older.videoUrl]);

  await reel.getByRole('button', { name: 'Pause' }).click();
  await expect.poll(() => playing(page)).toEqual([]);
});
