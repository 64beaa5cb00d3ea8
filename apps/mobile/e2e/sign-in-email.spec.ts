import { newAddress, otherThan, signInSteps, withConfig } from '@pouch/server/sign-in/testing';
import { freePort } from '@pouch/server/testing/free-port';
import { expect, test } from './support/fixtures';
import { button, entriesOnServer, logPouch, openHome, synced, todayCount } from './support/home';
import { enterCode, signIn, textbox, welcome } from './support/sign-in';

const PASSWORD = 'plum kettle orbit';
const alert = (page, text) =>
  expect(page.getByRole('alert').filter({ hasText: text })).toBeVisible();
const confirm = (page, name) => page.getByRole('dialog').getByRole('button', { name }).click();

test('a code gets through typing slips, outages, a wrong try and a resend', async ({
  page,
  server,
}) => {
  const { email } = await server.signUp();
  await page.goto('/code');
  await expect(textbox(page, 'Email')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByText('Not a medical service')).toBeVisible();
  await button(page, 'Privacy').click();
  await expect(page).toHaveURL('/privacy');
  await button(page, 'Back').click();
  await button(page, 'Continue with Google').click();
  await alert(page, 'not set up on this server');

  await welcome(page).click();
  await textbox(page, 'Email').fill('ann@example');
  await page.keyboard.press('Enter');
  await alert(page, 'like name@example.com');
  await textbox(page, 'Email').fill(` ${email.toUpperCase()} `);
  await withConfig(server, { smtpUrl: `smtp://127.0.0.1:${await freePort()}` }, async () => {
    await button(page, 'Email me a code').click();
    await alert(page, 'could not be sent');
  });
  server.faults.set('captive-portal');
  await button(page, 'Email me a code').click();
  await alert(page, 'needs a connection');
  server.faults.set(undefined);
  await button(page, 'Email me a code').click();

  await expect(page.getByText(/new code in \d+ s/)).toBeVisible();
  await expect(textbox(page, 'Code')).toHaveAttribute('autocomplete', 'one-time-code');
  await textbox(page, 'Code').fill(otherThan(server.inbox.codeFor(email)));
  await alert(page, 'wrong or has expired');
  await page.clock.setSystemTime(Date.now() + 30_000);
  await button(page, 'Send a new code').click();
  await expect(textbox(page, 'Code')).toBeEmpty();
  await textbox(page, 'Code').fill(server.inbox.codeFor(email).replace(/.../, ' $& '));
  await expect(todayCount(page)).toHaveText('0');
});

test('a password is chosen at sign-up, signs in, and is replaced when forgotten', async ({
  page,
  server,
}) => {
  const email = newAddress();
  const onboarding = page.getByRole('heading', { name: 'What should we call you?' });
  async function openPasswordForm() {
    await welcome(page).click();
    await button(page, 'Use a password instead').click();
    await expect(textbox(page, 'Email')).toBeEmpty();
    await textbox(page, 'Email').fill(email);
  }
  async function askForCode(purpose) {
    await button(page, purpose).click();
    await button(page, 'Email me a code').click();
    await enterCode(page, server, email);
  }

  await page.goto('/');
  await openPasswordForm();
  await askForCode('Create an account');
  await expect(textbox(page, 'New password')).toHaveAttribute('autocomplete', 'new-password');
  await textbox(page, 'New password').fill('password123');
  await button(page, 'Create account').click();
  await alert(page, 'too easy to guess');
  await textbox(page, 'New password').fill(PASSWORD);
  await button(page, 'Create account').click();
  await expect(onboarding).toBeVisible();

  await button(page, 'Sign out').click();
  await openPasswordForm();
  await expect(textbox(page, 'Password')).toHaveAttribute('type', 'password');
  await textbox(page, 'Password').fill('not the one');
  await page.keyboard.press('Enter');
  await alert(page, 'do not match');
  await askForCode('Forgot password');
  await textbox(page, 'New password').fill(`${PASSWORD} 2`);
  await button(page, 'Save and sign in').click();
  await expect(onboarding).toBeVisible();

  await button(page, 'Sign out').click();
  await openPasswordForm();
  await textbox(page, 'Password').fill(`${PASSWORD} 2`);
  await button(page, 'Sign in').click();
  await expect(onboarding).toBeVisible();
});

test('Settings sets a password and signs out everywhere', async ({ page, server }) => {
  const user = await server.signUp({ premium: true });
  const steps = signInSteps(server);
  await openHome(page, server, user);
  await button(page, 'Settings').click();
  await button(page, 'Set a password').click();
  await button(page, 'Email me a code').click();
  await enterCode(page, server, user.email);
  await textbox(page, 'New password').fill(PASSWORD);
  await button(page, 'Save password').click();
  await expect(button(page, 'Change password')).toBeVisible();
  expect((await steps.me(user.token)).status).toBe(401);

  const { token } = (await steps.tryPassword(user.email, PASSWORD)).body;
  server.faults.set('server-error');
  await button(page, 'Sign out everywhere').click();
  await confirm(page, 'Sign out everywhere');
  await expect(page.getByText('Try again soon.').first()).toBeVisible();
  server.faults.set(undefined);
  await button(page, 'Sign out everywhere').click();
  await confirm(page, 'Sign out everywhere');
  await expect(welcome(page)).toBeVisible();
  await expect(page.getByText('Your session has ended')).toBeHidden();
  expect((await steps.me(token)).status).toBe(401);
});

test('only a refusal signs out, and unsynced entries wait for their own account', async ({
  page,
  context,
  server,
}) => {
  const [ann, bob] = [await server.signUp(), await server.signUp()];
  await openHome(page, server, ann);
  server.faults.set('captive-portal');
  await logPouch(page);
  for (const fault of ['captive-portal', 'server-error']) {
    server.faults.set(fault);
    await Promise.all([page.waitForResponse(/log-entries/), page.reload()]);
    await expect(todayCount(page)).toHaveText('1');
  }
  server.faults.set('unauthorized');
  await page.reload();
  await expect(page.getByText('Please sign in again')).toBeVisible();
  server.faults.set(undefined);

  await openHome(page, server, bob);
  await expect(todayCount(page)).toHaveText('0');
  await context.setOffline(true);
  await logPouch(page);
  await logPouch(page);
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('2 entries have not synced');
  await confirm(page, 'Sign out');
  await expect(welcome(page)).toBeVisible();
  await context.setOffline(false);

  await signIn(page, server, ann.email);
  await synced(page);
  await expect(todayCount(page)).toHaveText('1');
  expect([(await entriesOnServer(ann)).length, (await entriesOnServer(bob)).length]).toEqual([
    1, 0,
  ]);
});
