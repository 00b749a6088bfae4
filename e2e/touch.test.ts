import { postEndpoints } from '@social-commerce/domain/posts/endpoints';

import { lister } from '../server/testing/finding';
import { expect, test } from './support/test';

test('a finger works tabs, cards and sheets', async ({ server, openAs }) => {
  const seller = await lister(server.member());
  for (let n = 1; n <= 12; n++) await seller.list(`Plant pot ${n}`);
  const page = await openAs(await server.member());
  const warnings: string[] = [];
  page.on('console', (message) => /touch/i.test(message.text()) && warnings.push(message.text()));
  const button = (name: string) => page.getByRole('button', { name });
  const card = button('Plant pot 12');

  await test.step('a tab, a card and Back each lead where they say', async () => {
    await page.getByRole('tab', { name: 'Market' }).tap();
    await card.tap();
    await expect(page.getByRole('heading', { name: 'Plant pot 12' })).toBeVisible();
    await button('Back').tap();
    await expect(page).toHaveURL('/market');
  });

  const corner = (await card.boundingBox())!;
  const [x, y] = [corner.x + 40, corner.y + 40];

  await test.step('a tap beside a sheet closes it, and presses nothing beneath', async () => {
    await button('Price').tap();
    await expect(button('Show listings')).toBeInViewport();
    const shownAtClick = await button('Show listings').evaluateHandle((inSheet) => {
      const shown: boolean[] = [];
      addEventListener('click', () => shown.push(inSheet.checkVisibility()), true);
      return shown;
    });
    await page.touchscreen.tap(x, y);
    await expect(page.getByRole('dialog')).toHaveCount(0);
    expect(await shownAtClick.jsonValue(), 'the sheet is there to take the click').toEqual([true]);
    await button('Price').tap();
    await button('Close').tap();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(page).toHaveURL('/market');
  });

  await test.step('a drag that starts on a card scrolls, and opens nothing', async () => {
    const devtools = await page.context().newCDPSession(page);
    await devtools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y: y + 400 }] });
    for (let below = 380; below >= 0; below -= 20)
      await devtools.send('Input.dispatchTouchEvent', {
        type: 'touchMove',
        touchPoints: [{ x, y: y + below }],
      });
    await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await expect(card).not.toBeInViewport();
    await expect(page).toHaveURL('/market');
    expect(warnings).toEqual([]);
  });

  await test.step('its own tab takes a list back to the top', async () => {
    // A tap during the drag's momentum only stops that.
    await expect(async () => {
      await page.getByRole('tab', { name: 'Market' }).tap();
      await expect(card).toBeInViewport({ timeout: 2000 });
    }).toPass({ timeout: 15_000 });
  });
});

test('Back never takes unsaved words out of sight before it asks', async ({ server, openAs }) => {
  const ann = await server.member();
  const post = await ann.call(postEndpoints.create, { body: { text: 'Mangoes are in' } });
  const page = await openAs(ann);
  await page.getByText(post.text).tap();
  const box = page.getByRole('textbox', { name: 'Your comment' });
  await box.fill('Save me two');
  await box.evaluate((field) => {
    const scene = field.closest('[aria-hidden]')!;
    new MutationObserver(() => field.setAttribute('data-was-covered', '')).observe(scene, {
      attributes: true,
    });
  });

  await page.getByRole('button', { name: 'Back' }).tap();
  await page.getByRole('button', { name: 'Keep editing' }).tap();
  await expect(box).toHaveValue('Save me two');
  await expect(box).not.toHaveAttribute('data-was-covered');

  await page.getByRole('button', { name: 'Back' }).tap();
  await page.getByRole('button', { name: 'Discard' }).tap();
  await expect(page).toHaveURL('/');
});
