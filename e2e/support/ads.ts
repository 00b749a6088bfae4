import type { Locator, Page } from '@playwright/test';

import type { Member } from '../../server/testing/member';
import { publish } from '../../server/testing/posts';

export function adCard(page: Page): Locator {
  return page.getByRole('article', { name: /^Sponsored by/ });
}

/** Posts "Note 1" to "Note `count`", so the last is at the top of Home. */
export async function fillHome(member: Member, count: number): Promise<void> {
  for (let number = 1; number <= count; number++) await publish(member, `Note ${number}`);
}

/** A list draws only what is near the screen, so it is wheeled down until the card exists. */
export async function scrollToAd(page: Page): Promise<Locator> {
  const card = adCard(page).first();
  await page
    .getByRole('button', { name: /Note \d|Lamp \d/ })
    .first()
    .waitFor();
  await page.mouse.move(160, 400);
  while ((await card.count()) === 0) await page.mouse.wheel(0, 200);
  await card.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  return card;
}
