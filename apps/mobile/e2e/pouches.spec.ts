import { group } from './support/controls';
import { expect, test } from './support/fixtures';
import { button, openHome, signUpWithProduct } from './support/home';
import { signIn, textbox } from './support/sign-in';

test("a product of one's own is added, priced, logged and counted", async ({
  page,
  server,
  context,
}) => {
  await signIn(page, server, (await server.signUp()).email);
  await button(page, /^My Pouches,/).click();
  await button(page, 'Choose a product').click();
  await page.getByRole('searchbox').fill('göteborgs');
  await expect(page.getByText('Nothing matches')).toBeVisible();

  await button(page, 'Add a product').click();
  await textbox(page, 'Brand').fill('Göteborgs');
  await textbox(page, 'Name on the can').fill('<b>Rapé</b>');
  await textbox(page, 'Strength per pouch').fill('16 mg/g');
  await button(page, 'Add product').click();
  await expect(page.getByText(/That is mg per gram/)).toBeVisible();
  await textbox(page, 'Strength per pouch').fill('8,5');
  await button(page, 'Add product').click();

  await textbox(page, 'Price per can').fill('4,5');
  await textbox(page, 'Pouches per can').fill('20');
  await button(page, 'Save price').click();
  const card = group(page, 'Göteborgs <b>Rapé</b> · 8.5 mg');
  await expect(card).toContainText('$4.50 per can of 20');
  await expect(card).toContainText('Only you see it until it is approved');
  await button(page, 'Edit price').click();
  await textbox(page, 'Price per can').fill('4,6');
  await button(page, 'Save price').click();
  await expect(card).toContainText('$4.60 per can of 20');
  await expect(page.locator('[role=dialog]')).toHaveCount(0);
  await button(page, 'Edit price').click();
  await textbox(page, 'Price per can').fill('7');
  await page.keyboard.press('Escape');
  await button(page, 'Discard').click();
  await expect(card).toContainText('$4.60 per can of 20');

  await context.setOffline(true);
  await button(page, 'Back').click();
  await button(page, 'Log pouch').click();
  await button(page, 'My Pouches, 1 product, Mostly <b>Rapé</b>').click();
  await expect(card).toContainText('1 pouch');
  await expect(card).toContainText('Last used today');
});

test('a product that was never logged can be removed', async ({ page, server }) => {
  await openHome(page, server, await signUpWithProduct(server));
  await button(page, /^My Pouches,/).click();
  await button(page, 'Remove').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();
  await expect(page.getByText('No products yet')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Default product: Choose a product')).toBeVisible();
});
