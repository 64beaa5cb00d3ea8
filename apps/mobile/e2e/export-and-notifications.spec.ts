import { readFile } from 'node:fs/promises';
import { DAY_MS, localDay } from '@pouch/shared/days';
import { expect, test } from './support/fixtures';
import { button, logPouch, openHome, signUpWithProduct } from './support/home';

const notificationSwitch = (page) => page.getByRole('switch', { name: 'Notifications' });

test.describe('on a Spanish phone that refuses notifications', () => {
  test.use({ locale: 'es-ES', permissions: [] });

  test('Settings says where to allow them, and exports offline', async ({ page, server }) => {
    await openHome(page, server, await signUpWithProduct(server));
    await page.context().setOffline(true);
    await logPouch(page);
    await button(page, /Settings/).click();

    await notificationSwitch(page).click();
    await expect(page.getByText('Enable in system settings')).toBeVisible();
    await expect(notificationSwitch(page)).not.toBeChecked();

    const download = page.waitForEvent('download');
    await button(page, /Export CSV/).click();
    const [header, ...rows] = (await readFile(await (await download).path(), 'utf8'))
      .trim()
      .split('\r\n')
      .map((line) => line.split(','));
    expect(rows.map((row) => row.length)).toEqual([header.length]);
    expect(rows[0][header.indexOf('cost')]).toBe('0.30');
  });
});

test('with notifications on, a test message and a milestone are shown', async ({
  page,
  server,
}) => {
  await page.context().grantPermissions(['notifications']);
  const user = await server.signUp();
  await openHome(page, server, user);
  await button(page, /Settings/).click();
  await notificationSwitch(page).click();
  await button(page, 'Send a test message').click();
  await expect(page.getByText('Notifications are working.')).toBeVisible();

  const startDate = localDay(server.now() - DAY_MS, 'UTC');
  await user.call('POST', '/goals', { target: 5, startDate });
  await page.reload();
  await expect(page.getByText('Milestone reached: First day within your limit')).toBeVisible();
});
