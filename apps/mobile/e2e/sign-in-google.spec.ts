import { startOpenIdProvider } from '@pouch/server/sign-in/google/testing';
import { startTestServer } from '@pouch/server/testing/test-server';
import { WEB_ROOT } from './support/browser';
import { test as base, expect } from './support/fixtures';
import { button, todayCount } from './support/home';
import { enterCode, welcome } from './support/sign-in';

const test = base.extend<object, { google: Awaited<ReturnType<typeof startOpenIdProvider>> }>({
  google: [
    async ({ browserName: _ }, use) => {
      const google = await startOpenIdProvider();
      await use(google);
      await google.close();
    },
    { scope: 'worker' },
  ],
  server: [
    async ({ google }, use) => {
      const server = await startTestServer({ webRoot: WEB_ROOT, env: google.env });
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
});

test('Google: down, cancelled, refused, confirmed once by code, and then direct', async ({
  page,
  server,
  google,
}) => {
  const { email } = await server.signUp();
  const person = { sub: '1001', email, email_verified: true };
  const addresses: string[] = [];
  page.on('request', (request) => addresses.push(request.url()));
  async function visitGoogle(answer) {
    google.answerWith(answer);
    const back = page.waitForEvent('load');
    await button(page, 'Continue with Google').click();
    await back;
  }

  await page.goto('/');
  await google.whileDown(async () => {
    await button(page, 'Continue with Google').click();
    await expect(page.getByRole('alert')).toContainText('Try again');
  });

  await visitGoogle('cancel');
  await expect(welcome(page)).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();

  await visitGoogle({ ...person, aud: 'another-app' });
  await expect(page.getByRole('alert')).toContainText('did not go through');

  await visitGoogle(person);
  await expect(page.getByText('Confirm your address once')).toBeVisible();
  await enterCode(page, server, email);
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  const revoked = page.waitForResponse('**/sessions/current');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  expect((await revoked).status()).toBe(204);

  await visitGoogle(person);
  await expect(todayCount(page)).toHaveText('0');
  const token = await page.evaluate(() => localStorage.getItem('session-token'));
  expect(token).toHaveLength(43);
  expect(addresses.filter((address) => address.includes(token))).toEqual([]);
  expect(page.url()).toBe(`${server.url}/`);
});
