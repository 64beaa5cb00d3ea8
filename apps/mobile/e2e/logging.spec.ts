import { expect, test } from './support/fixtures';
import {
  button,
  entriesOnServer,
  logPouch,
  openHome,
  signUpWithProduct,
  syncBadge,
  synced,
  todayCount,
} from './support/home';
import { signIn, textbox, welcome } from './support/sign-in';

const NOON = Date.parse('2026-09-16T12:00:00Z');
const HOUR = 3_600_000;

test('acceptance 3: entries logged offline wait, and reach the server once', async ({
  page,
  context,
  server,
}) => {
  const user = await server.signUp();
  await openHome(page, server, user);
  await context.setOffline(true);
  for (let n = 0; n < 3; n++) await logPouch(page);
  await expect(syncBadge(page)).toHaveText('Offline · 3 pending');
  await syncBadge(page).click();
  await expect(page.getByRole('dialog').getByText('pending', { exact: true })).toHaveCount(3);
  await button(page, 'Close').click();
  expect(await entriesOnServer(user)).toEqual([]);

  await context.setOffline(false);
  await synced(page);
  expect(await entriesOnServer(user)).toHaveLength(3);
});

test('a tap can be undone, a double tap asks, and an entry can be edited and deleted', async ({
  page,
  server,
}) => {
  server.setTime(NOON);
  await page.clock.setFixedTime(NOON);
  const user = await signUpWithProduct(server);
  await user.call('POST', '/goals', {
    target: 10,
    startDate: '2026-09-02',
    stepDown: 1,
    stepEveryDays: 7,
  });
  await openHome(page, server, user);

  await logPouch(page);
  await expect(page.getByRole('group', { name: '1 pouch today, limit 8' })).toBeVisible();
  await expect(page.getByText('6 mg · $0.30')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(todayCount(page)).toHaveText('0');
  await button(page, 'Log pouch').click();
  await expect(page.getByRole('dialog', { name: 'Log another?' })).toBeVisible();
  await button(page, 'Cancel').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(todayCount(page)).toHaveText('0');

  await button(page, 'Log pouch').click({ delay: 900 });
  await page.getByRole('radio', { name: '15 min ago' }).click();
  await textbox(page, 'Strength').fill(' 4,5 ');
  await button(page, 'Log it').click();
  await expect(page.getByTestId('entry')).toContainText(/11:45\sAM.*ZYN Cool Mint · 4.5 mg/);
  await expect(page.getByText('15 min', { exact: true })).toBeVisible();

  await button(page, /^Edit the entry/).click();
  await page.getByLabel('Time', { exact: true }).fill('12:01');
  await button(page, 'Save entry').click();
  await expect(page.getByText('That time is in the future.')).toBeVisible();
  await page.getByLabel('Time', { exact: true }).fill('09:30');
  await button(page, 'Find a product').click();
  await page.getByLabel('Search brand, flavour or mg').fill('white fox');
  await page.getByRole('radio', { name: /White Fox Double Mint/ }).click();
  await button(page, 'Save entry').click();
  await expect(page.getByTestId('entry')).toContainText(/9:30\sAM.*White Fox Double Mint · 12 mg/);
  await expect(page.getByText('12 mg · price not set')).toBeVisible();

  await button(page, /^Delete the entry/).click();
  await expect(todayCount(page)).toHaveText('0');
  await page.getByRole('status').filter({ hasText: 'Entry deleted' }).getByText('Undo').click();
  await expect(todayCount(page)).toHaveText('1');
  await expect
    .poll(() => entriesOnServer(user))
    .toMatchObject([{ loggedAt: '2026-09-16T09:30:00.000Z', source: 'manual', strengthMg: 12 }]);
});

test('entries survive a reload, and a bad server keeps nobody from Home', async ({
  page,
  context,
  server,
}) => {
  const user = await server.signUp();
  await openHome(page, server, user);
  for (const [index, fault] of ['timeout', 'captive-portal', 'server-error'].entries()) {
    server.faults.set(fault);
    await logPouch(page);
    await page.reload();
    await expect(todayCount(page)).toHaveText(String(index + 1));
    await expect(syncBadge(page)).toContainText(`${index + 1} pending`);
  }

  const secondTab = await context.newPage();
  await secondTab.goto('/');
  await expect(secondTab.getByText('open in another tab')).toBeVisible();
  await secondTab.close();

  server.faults.set('unauthorized');
  await page.reload();
  await expect(welcome(page)).toBeVisible();
  server.faults.set(undefined);
  server.setTime(Date.now() + 120_000);
  await openHome(page, server, user);
  expect(await entriesOnServer(user)).toHaveLength(3);
});

test('today starts over at midnight, and one tap mends what a wrong clock logged', async ({
  page,
  server,
}) => {
  const lateEvening = Date.parse('2026-09-15T23:59:00Z');
  server.setTime(lateEvening);
  await page.clock.install({ time: lateEvening - 60_000 });
  const user = await server.signUp();
  await user.addEntries([{ loggedAt: lateEvening - 60_000 }]);
  await openHome(page, server, user);
  await expect(todayCount(page)).toHaveText('1');
  await page.clock.setSystemTime(lateEvening);
  await page.clock.fastForward('01:00');
  await expect(todayCount(page)).toHaveText('0');
  await expect(page.getByText('2 min', { exact: true })).toBeVisible();

  server.setTime(NOON);
  await page.clock.setFixedTime(NOON + 3 * HOUR);
  await logPouch(page);
  await expect(syncBadge(page)).toHaveText('1 failed');
  await syncBadge(page).click();
  await expect(page.getByText('That time is in the future.')).toBeVisible();
  await button(page, 'Correct the time').click();
  await expect(page.getByText('Nothing is waiting to be sent.')).toBeVisible();
  expect((await entriesOnServer(user))[1].loggedAt).toBe('2026-09-16T12:00:00.000Z');
});

test('a new phone shows its first download, and logs during it', async ({ page, server }) => {
  server.setTime(NOON);
  await page.clock.setFixedTime(NOON);
  const user = await signUpWithProduct(server);
  // Three of these are today's. They have no price, and come down last.
  await user.addEntries(
    Array.from({ length: 600 }, (_, n) => ({ loggedAt: NOON - (599 - n) * 5 * HOUR - HOUR })),
  );
  let resume = () => {};
  const resumed = new Promise<void>((resolve) => (resume = resolve));
  await page.route(/changes\?cursor=/, (route) => resumed.then(() => route.continue()));

  await signIn(page, server, user.email);
  await expect(page.getByText('Downloading your history, 83%')).toBeVisible();
  await expect(page.getByText('since the last pouch')).toBeHidden();
  await expect(button(page, /^Cost/)).toBeHidden();
  await logPouch(page);
  resume();
  await synced(page);
  await expect(page.getByText('Downloading your history')).toBeHidden();
  await expect(button(page, /^Cost/)).toBeVisible();
  await expect(page.getByText('at least 6 mg · $0.30 · price not set for 3')).toBeVisible();
  await expect(page.getByTestId('entry')).toHaveCount(3);
  await button(page, 'Show all 4').click();
  await expect(page.getByTestId('entry')).toHaveCount(4);
});
