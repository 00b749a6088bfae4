import { runAd } from '../../server/testing/promotions';
import { listItem } from '../../server/testing/selling';
import { adCard, fillHome } from '../support/ads';
import { expect, expectAccessible, test } from '../support/test';

test('with one active promotion, the sponsored card follows the 8th item', async ({ server, openAs }) => {
  const [ann, ben] = [await server.member({ displayName: 'Ann Clarke' }), await server.member()];
  await runAd(ann, await server.moderator(), 'listing', (await listItem(ann)).id);
  await fillHome(ben, 7);
  const page = await openAs(ben, '/', { viewport: { width: 390, height: 2400 } });

  /** The cards from top to bottom. A list recycles them, so the page's own order means nothing. */
  async function cards() {
    const drawn = await page
      .getByRole('article')
      .evaluateAll((all) =>
        all.map((card) => ({ top: card.getBoundingClientRect().top, text: card.textContent })),
      );
    return drawn.sort((a, b) => a.top - b.top).map(({ text }) => /Sponsored|Note \d/.exec(text)?.[0]);
  }
  const notes = (...numbers: number[]) => numbers.map((number) => `Note ${number}`);

  async function post(text: string) {
    await page.getByRole('button', { name: 'New post' }).click();
    await page.getByRole('textbox').fill(text);
    await page.getByRole('button', { name: 'Post', exact: true }).click();
  }

  await expect.poll(cards).toEqual(notes(7, 6, 5, 4, 3, 2, 1));
  await post('Note 8');
  await expect.poll(cards).toEqual([...notes(8, 7, 6, 5, 4, 3, 2, 1), 'Sponsored']);
  await expect(adCard(page)).toContainText('Ann Clarke');
  await expect(adCard(page)).toContainText('BBD 45.50');
  await expectAccessible(page);

  await post('Note 9');
  await expect.poll(cards).toEqual([...notes(9, 8, 7, 6, 5, 4, 3, 2), 'Sponsored', 'Note 1']);
});
