import { listGoods } from '../../server/testing/orders';
import { expect, expectAccessible, screenshot, test } from '../support/test';

test('accepting the only unit sells the listing out, and the order has its thread', async ({
  server,
  openAs,
}) => {
  const [seller, buyer] = await Promise.all([
    server.member({ displayName: 'Marcia' }),
    server.member({ displayName: 'Dwayne' }),
  ]);
  const { id } = await listGoods(seller, { quantity: 1 });
  const [sellerPage, buyerPage] = await Promise.all([
    openAs(seller, '/orders?role=seller'),
    openAs(buyer, `/listings/${id}`),
  ]);
  await expect(sellerPage.getByText('Nothing sold yet')).toBeVisible();

  await buyerPage.getByRole('button', { name: 'Order', exact: true }).click();
  await buyerPage.getByRole('button', { name: 'Place order' }).click();
  await expect(buyerPage.getByText('Waiting for the seller')).toBeVisible();
  await expect(buyerPage.getByText('settle by cash or transfer at handover')).toBeVisible();
  await expect(buyerPage.getByText('13.09751')).toHaveCount(0);

  await sellerPage.getByRole('button', { name: /Brass lamp/ }).click();
  await expectAccessible(sellerPage);
  await screenshot(sellerPage, 'order-placed');
  await sellerPage.getByRole('button', { name: 'Accept' }).click();
  await expect(buyerPage.getByText('Exact pin: Cheapside Market (13.09751, -59.61673)')).toBeVisible();

  await sellerPage.getByRole('button', { name: 'Message customer' }).click();
  await expect(sellerPage.getByRole('textbox', { name: /Message/ })).toBeVisible();
  await expect(sellerPage.getByText('Brass lamp').filter({ visible: true })).toBeVisible();

  await buyerPage.goto(`/listings/${id}`);
  await expect(buyerPage.getByText(/sold out/i).first()).toBeVisible();
});
