import { expect, type Page } from '@playwright/test';
import type { TestServer, TestUser } from '@pouch/server/testing/test-server';
import type { UserFields } from '@pouch/server/testing/test-user';
import { signIn } from './sign-in';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const todayCount = (page: Page) => page.getByTestId('today-count');

export const syncBadge = (page: Page) => button(page, /^Sync: /);

export const synced = (page: Page) => expect(syncBadge(page)).toHaveText('Synced');

export async function openHome(page: Page, server: TestServer, user: TestUser) {
  await signIn(page, server, user.email);
  await synced(page);
}

/** A user whose default product is ZYN Cool Mint, 6 mg, at 6.00 a can of 20. */
export async function signUpWithProduct(server: TestServer, fields?: UserFields) {
  const user = await server.signUp(fields);
  const [product] = (await user.call('GET', '/products?q=zyn cool mint 6')).body.products;
  await user.call('PUT', `/products/${product.id}/price`, { pricePerCan: '6', pouchesPerCan: 20 });
  await user.call('PATCH', '/me', { defaultProductId: product.id });
  return { ...user, product };
}

/** Taps "Log pouch", says yes if it asks "Log another?", and waits for the commit. */
export async function logPouch(page: Page) {
  const next = String(Number(await todayCount(page).textContent()) + 1);
  const counted = todayCount(page).filter({ hasText: new RegExp(`^${next}$`) });
  await button(page, 'Log pouch').click();
  await counted.or(button(page, 'Log another')).waitFor();
  if (!(await counted.isVisible())) await button(page, 'Log another').click();
  await expect(counted).toBeVisible();
  await expect(page.getByText('Pouch logged').first()).toBeVisible();
}

export const entriesOnServer = async (user: TestUser) =>
  (await user.call('GET', '/log-entries?from=2000-01-01&to=2100-01-01')).body.entries;
