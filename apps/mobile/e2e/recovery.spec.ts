import { expect, test } from './support/fixtures';
import { button, logPouch, openHome, todayCount } from './support/home';

test('a screen that breaks offers a new start, with the entries intact', async ({
  page,
  server,
}) => {
  await openHome(page, server, await server.signUp({ premium: true }));
  await logPouch(page);
  const cache = 'cache\\queries';
  await expect
    .poll(() => page.evaluate((key) => localStorage[key], cache))
    .toContain('daysMissing');
  await page.addInitScript((key) => {
    localStorage[key] = localStorage[key].replace(/"daysMissing":\d,"insights":\[\]/, '"other":1');
  }, cache);
  server.faults.set('timeout');
  await page.reload();

  await expect(page.getByText('Everything you logged is safe on this phone.')).toBeVisible();
  await button(page, 'Try again').click();
  await expect(todayCount(page)).toHaveText('1');
});
