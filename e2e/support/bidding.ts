import { expect, type Locator, type Page } from '@playwright/test';

export async function openBidSheet(page: Page): Promise<Locator> {
  await page.getByRole('button', { name: 'Bid', exact: true }).click();
  return page.getByRole('dialog', { name: 'Place a bid' });
}

/** The two taps that bid the minimum. */
export async function bidMinimum(page: Page): Promise<void> {
  const sheet = await openBidSheet(page);
  await sheet.getByRole('button', { name: 'Place bid' }).click();
  await expect(page.getByText("You're the highest bidder.")).toBeVisible();
  await expect(sheet).toBeHidden();
}
