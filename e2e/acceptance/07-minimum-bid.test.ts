import { bid, listAuction } from '../../server/testing/market';
import { picture } from '../../server/testing/member';
import { openBidSheet } from '../support/bidding';
import { expect, expectAccessible, screenshot, test } from '../support/test';

test('at a high bid of 100, 104 is refused with the minimum 105, and 105 is accepted', async ({
  server,
  openAs,
}) => {
  const [seller, ann, ben] = await Promise.all([server.member(), server.member(), server.member()]);
  const photos = [await seller.upload(), await seller.upload(await picture('peru').jpeg().toBuffer())];
  const { id } = await listAuction(seller, { photoUrls: photos.map((photo) => photo.url) });
  await listAuction(seller, { title: 'Road tennis paddles' });
  await bid(ann, id, '100');
  const [annPage, benPage] = await Promise.all([openAs(ann, `/listings/${id}`), openAs(ben, '/market')]);
  await expect(annPage.getByText("You're the highest bidder.")).toBeVisible();

  await test.step('the grid leads to the listing and its photos', async () => {
    const card = benPage.getByRole('button', { name: /BBD 100\.00.*Mahogany chair/ });
    await expect(card).toContainText('1 bid');
    await screenshot(benPage, 'market');
    await expectAccessible(benPage);
    await card.click();
    await benPage.getByRole('button', { name: 'Next photo' }).click();
    await expect(benPage.getByText('2 / 2')).toBeVisible();
  });

  const sheet = await openBidSheet(benPage);
  await test.step('104 is refused', async () => {
    const amount = sheet.getByRole('textbox', { name: 'Your bid' });
    await expect(amount).toHaveValue('105.00');
    await amount.fill('104');
    await sheet.getByRole('button', { name: 'Place bid' }).click();
    await expect(sheet.getByText('Outbid, the new minimum is BBD 105.00')).toBeVisible();
    await expect(annPage.getByTestId('high-bid')).toHaveText('BBD 100.00');
    await expect(sheet.getByRole('button', { name: 'Place bid' })).toBeDisabled();
    await screenshot(benPage, 'bid-sheet');
  });

  await test.step('105 is accepted, and both people see it', async () => {
    await sheet.getByRole('button', { name: 'Bid BBD 105.00' }).click();
    await expect(benPage.getByText("You're the highest bidder.")).toBeVisible();
    await expect(annPage.getByText("You've been outbid.")).toBeVisible();
    for (const page of [annPage, benPage])
      await expect(page.getByTestId('high-bid')).toHaveText('BBD 105.00');
    await annPage.reload();
    await expect(annPage.getByText("You've been outbid.")).toBeVisible();
    await expectAccessible(annPage);
    await screenshot(annPage, 'auction');
  });

  await test.step('the leader is warned, and nobody bids offline', async () => {
    await expect(sheet).toBeHidden();
    await openBidSheet(benPage);
    await expect(sheet.getByText("You're already the highest bidder.")).toBeVisible();
    await annPage.context().setOffline(true);
    await expect(annPage.getByRole('button', { name: 'Bid', exact: true })).toBeDisabled();
  });
});
