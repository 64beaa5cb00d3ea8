import { users } from '@pouch/server/accounts/tables';
import { purgeDeletedAccounts } from '@pouch/server/deletion/purge';
import { logEntries } from '@pouch/server/entries/tables';
import { expect, test } from './support/fixtures';
import {
  button,
  logPouch,
  openHome,
  signUpWithProduct,
  syncBadge,
  synced,
  todayCount,
} from './support/home';
import { signIn, textbox, welcome } from './support/sign-in';

test('acceptance 12: a deleted account starts afresh, also on a phone with pending entries', async ({
  server,
  page,
  context,
  otherPhone,
}) => {
  const user = await signUpWithProduct(server);
  await user.addEntries([{ loggedAt: server.now() }]);
  const second = await otherPhone();
  await openHome(second, server, user);
  await openHome(page, server, user);
  await second.context().setOffline(true);
  await logPouch(second);
  await expect(syncBadge(second)).toContainText('1 pending');

  await button(page, 'Settings').click();
  await button(page, 'Delete account').click();
  await expect(page.getByText('This does not cancel a subscription.')).toBeVisible();
  await button(page, 'Delete my account').click();
  await button(page, 'Keep my account').click();

  await context.setOffline(true);
  await button(page, 'Delete my account').click();
  await button(page, 'Delete everything').click();
  await expect(page.getByText('This needs a connection.')).toBeVisible();
  expect((await user.call('GET', '/me')).status).toBe(200);
  await context.setOffline(false);

  await button(page, 'Delete my account').click();
  await button(page, 'Delete everything').click();
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await purgeDeletedAccounts(server.context);

  await signIn(page, server, user.email);
  await textbox(page, 'Display name').fill('Sam');
  await textbox(page, 'Handle').fill(user.handle);
  await button(page, 'Continue').click();
  await expect(page.getByText('Step 2 of 3')).toBeVisible();

  // The second phone comes back only now, when the same address has a new account.
  await second.context().setOffline(false);
  await expect(second.getByText('Your account has been deleted.')).toBeVisible();
  await expect(welcome(second)).toBeVisible();
  await signIn(second, server, user.email);
  await synced(second);
  await expect(todayCount(second)).toHaveText('0');

  const { db } = server.context;
  const accounts = (await db.select().from(users)).filter(({ email }) => email === user.email);
  const owners = [user.id, ...accounts.map(({ id }) => id)];
  expect(new Set(owners).size).toBe(2);
  expect(
    (await db.select().from(logEntries)).filter(({ userId }) => owners.includes(userId)),
  ).toEqual([]);
});

test('the privacy policy opens without signing in', async ({ page }) => {
  await page.goto('/privacy');
  await expect(page.getByRole('heading', { name: 'Who sees it' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(welcome(page)).toBeVisible();
});
