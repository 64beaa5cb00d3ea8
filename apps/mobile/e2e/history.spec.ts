import { radio } from './support/controls';
import { expect, test } from './support/fixtures';
import {
  button,
  entriesOnServer,
  logPouch,
  openHome,
  signUpWithProduct,
  todayCount,
} from './support/home';
import { pixelsDown } from './support/pixels';
import { textbox } from './support/sign-in';

const NOW = Date.parse('2026-09-16T20:00:00Z');
const tab = (page, name) => page.getByRole('tab', { name, exact: true });
const onDay = (day, count, fields = {}) =>
  Array.from({ length: count }, (_, n) => ({
    loggedAt: Date.parse(`${day}T08:00:00Z`) + n * 1_800_000,
    ...fields,
  }));

/** How many pixels of a bar are drawn in grey or white, and how many in the over-limit amber. */
async function drawn(page, name) {
  // The plot is 196 px high, and the day's name lies below it.
  const pixels = (await pixelsDown(button(page, name), 0.4)).slice(0, 196);
  const within = pixels.filter(([r, , b]) => r > 70 && Math.abs(r - b) < 12).length;
  return { within, over: pixels.filter(([r, , b]) => r > 100 && r - b > 60).length };
}
const near = (pixels) => ({ asymmetricMatch: (actual) => Math.abs(actual - pixels) <= 5 });

async function stopClocks(page, server) {
  server.setTime(NOW);
  await page.clock.setFixedTime(NOW);
}

test('bars are drawn to scale, follow every change, and lead to their entries', async ({
  page,
  context,
  server,
}) => {
  await stopClocks(page, server);
  const user = await signUpWithProduct(server, { premium: true });
  await user.call('POST', '/goals', { target: 8, startDate: '2026-09-01' });
  await user.addEntries([
    ...onDay('2026-09-05', 5),
    ...onDay('2026-09-12', 12, { strengthMg: 3 }),
    ...onDay('2026-09-14', 6, { strengthMg: 9 }),
    ...onDay('2026-09-16', 2),
  ]);
  const engineRequests = [];
  page.on('request', (request) => /canvaskit/.test(request.url()) && engineRequests.push(request));
  await openHome(page, server, user);
  expect(engineRequests).toEqual([]);

  const perPouch = 184 / 12;
  await tab(page, 'History').click();
  await expect
    .poll(() => drawn(page, 'Sat, Sep 12 · 12 pouches · 4 over'))
    .toEqual({ within: near(8 * perPouch), over: near(4 * perPouch) });
  expect(await drawn(page, /^Mon, Sep 14/)).toEqual({ within: near(6 * perPouch), over: 0 });
  expect(await drawn(page, /^Tue, Sep 15/)).toEqual({ within: 0, over: 0 });

  await tab(page, 'Home').click();
  await logPouch(page);
  await tab(page, 'History').click();
  await expect(button(page, 'Wed, Sep 16 · 3 pouches')).toBeVisible();
  await context.setOffline(true);
  await user.addEntries(onDay('2026-09-15', 4));
  await context.setOffline(false);
  await expect
    .poll(() => drawn(page, /^Tue, Sep 15/))
    .toEqual({ within: near(4 * perPouch), over: 0 });

  await context.setOffline(true);
  await page.getByRole('radio', { name: 'Nicotine, mg' }).click();
  await expect(button(page, 'Mon, Sep 14 · 54 mg')).toBeVisible();
  await expect(page.getByText('6 pouches without a strength are not in the mg.')).toBeVisible();
  await page.getByRole('radio', { name: 'Pouches' }).click();

  const from = await button(page, /^Fri, Sep 11/).boundingBox();
  await page.mouse.move(from.x + from.width / 2, from.y + 100);
  await page.mouse.down();
  await page.mouse.move(from.x + from.width * 3.5, from.y + 100, { steps: 8 });
  await page.mouse.up();
  await expect(page.getByText('Mon, Sep 14 · 6 pouches')).toBeVisible();
  await button(page, 'Entries of Mon, Sep 14').click();
  await expect(button(page, /September 14.*6 pouches · selected/)).toBeVisible();
  const shade = async (name) => (await pixelsDown(button(page, name), 0.2))[25][0];
  await expect
    .poll(async () => (await shade(/September 14/)) - (await shade(/September 13/)))
    .toBeGreaterThan(30);

  await button(page, /September 13/).click();
  await button(page, 'Add a pouch on Sun, Sep 13').click();
  await button(page, 'Log it').click();
  await expect(button(page, /September 13.*1 pouch/)).toBeVisible();

  await tab(page, 'Week').click();
  await button(page, 'Previous week').click();
  await expect(button(page, 'Sat, Sep 5 · 5 pouches')).toBeVisible();
  await expect(button(page, 'Previous week')).toBeDisabled();
  await button(page, 'Today').click();
  await tab(page, 'Day').click();
  await expect(button(page, /^8\sAM · 2 pouches/)).toBeVisible();
  await tab(page, 'Month').click();
  await expect(page.getByRole('group', { name: 'Pouches by day' }).getByRole('button')).toHaveCount(
    30,
  );
  await tab(page, 'Trends').click();
  await expect(page.getByRole('radio', { name: 'All time' })).toBeVisible();
});

test('acceptance 2: a pouch from a can of 20 at 6.00 costs 0.30', async ({ page, server }) => {
  await stopClocks(page, server);
  const user = await server.signUp();
  await openHome(page, server, user);
  await button(page, /^Default product/).click();
  await page.getByLabel('Search brand, flavour or mg').fill('white fox');
  await page.getByRole('radio', { name: /White Fox Double Mint/ }).click();
  await button(page, /^My Pouches,/).click();
  await button(page, /price/i).click();
  await textbox(page, 'Price per can').fill('6,00');
  await textbox(page, 'Pouches per can').fill('20');
  await button(page, 'Save price').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await button(page, 'Back').click();

  await logPouch(page);
  await expect(todayCount(page)).toHaveText('1');
  await button(page, 'Cost, $0.30, Last 7 days').click();
  for (const span of ['Last 7 days', 'This month', 'All time']) {
    await expect(page.getByRole('group', { name: `${span}, $0.30, 1 pouch` })).toBeVisible();
  }
});

test('acceptance 5: deleting from a calendar day lowers its count and the spend', async ({
  page,
  server,
}) => {
  await stopClocks(page, server);
  const user = await signUpWithProduct(server);
  await user.addEntries(onDay('2026-09-14', 3, { productId: user.product.id, unitCost: '0.3' }));
  await openHome(page, server, user);
  await tab(page, 'History').click();
  await tab(page, 'Calendar').click();
  await expect(page.getByRole('group', { name: 'Calendar' })).toContainText(/^SunMon/);
  await button(page, /September 14.*3 pouches/).click();
  await expect(page.getByText('Mon, Sep 14 · 3 pouches · $0.90')).toBeVisible();

  await button(page, /^Delete the entry at 8:30/).click();
  await expect(page.getByText('Mon, Sep 14 · 2 pouches · $0.60')).toBeVisible();
  await expect(button(page, /September 14.*2 pouches/)).toBeVisible();
  await tab(page, 'Home').click();
  await expect(button(page, 'Cost, $0.60, Last 7 days')).toBeVisible();
});

test('an entry edited from the calendar moves to its new day, and asks before an edit is dropped', async ({
  page,
  server,
}) => {
  await stopClocks(page, server);
  const user = await signUpWithProduct(server);
  await user.addEntries(onDay('2026-09-14', 2, { productId: user.product.id, strengthMg: 6 }));
  await openHome(page, server, user);
  await tab(page, 'History').click();
  await tab(page, 'Calendar').click();
  await button(page, /September 14.*2 pouches/).click();
  await button(page, /^Edit the entry at 8:30/).click();
  await textbox(page, 'Strength').fill('4,5');
  await page.getByLabel('Day', { exact: true }).fill('2026-09-12');

  for (const close of [
    () => button(page, 'Close').click(),
    () => page.keyboard.press('Escape'),
    () => page.touchscreen.tap(200, 100),
  ]) {
    await close();
    await button(page, 'Keep editing').click();
    await expect(page.getByText('Discard your changes?')).toBeHidden();
    await expect(textbox(page, 'Strength')).toHaveValue('4,5');
  }
  await button(page, 'Save entry').click();
  await expect(button(page, /September 14.*1 pouch/)).toBeVisible();
  await button(page, /September 12.*1 pouch/).click();
  await expect(page.getByText('ZYN Cool Mint · 4.5 mg')).toBeVisible();
  await expect
    .poll(() => entriesOnServer(user))
    .toMatchObject([{ loggedAt: '2026-09-12T08:30:00.000Z', strengthMg: 4.5 }, { strengthMg: 6 }]);

  await button(page, /^Edit the entry at 8:30/).click();
  await textbox(page, 'Strength').fill('9');
  await button(page, 'Close').click();
  await button(page, 'Discard').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('ZYN Cool Mint · 4.5 mg')).toBeVisible();
});

test('an entry in a zone that this phone does not know shows at its own time', async ({
  page,
  server,
}) => {
  await stopClocks(page, server);
  const user = await server.signUp();
  await user.addEntries([{ loggedAt: '2026-09-16T15:10Z', timezone: 'America/Santiago' }]);
  await server.context.db.execute(
    `update log_entries set timezone = 'America/Not_Yet' where user_id = '${user.id}'`,
  );
  await openHome(page, server, user);
  await button(page, /^Edit the entry at 12:10/).click();
  await page.getByLabel('Time', { exact: true }).fill('11:40');
  await button(page, 'Save entry').click();
  await tab(page, 'History').click();
  await tab(page, 'Day').click();
  await expect(button(page, /^Edit the entry at 11:40/)).toBeVisible();
});

// On the real clock: the zoned dates of date-fns extend Date, which Playwright's clock replaces.
test('a chart that could not load says so and recovers, here on a day of 25 hours and one of 200 pouches', async ({
  page,
  context,
  server,
}) => {
  const timezone = 'America/Santiago';
  const user = await server.signUp({ timezone, timezonePinned: true });
  await user.addEntries([{ loggedAt: '2026-04-05T02:30Z' }, { loggedAt: '2026-04-05T03:30Z' }]);
  await user.addEntries(Array(200).fill({ loggedAt: '2026-04-05T15:00Z' }));
  await openHome(page, server, user);
  await context.setOffline(true);
  await tab(page, 'History').click();
  await expect(page.getByText(/needs a connection to load the charts/)).toBeVisible();
  await context.setOffline(false);

  await tab(page, 'Calendar').click();
  await button(page, /choose a month/).click();
  await radio(page, '2026').click();
  await radio(page, 'Apr').click();
  await button(page, /April 4.*2 pouches/).click();
  await tab(page, 'Day').click();
  await expect(page.getByText('so it has 25 hours')).toBeVisible();
  await expect
    .poll(async () => (await drawn(page, /^11\sPM · 2 pouches/)).within)
    .toEqual(near(123));

  const deleteButtons = button(page, /^Delete the entry/);
  await button(page, 'Next day').click();
  await expect(button(page, /^11\sAM · 200 pouches/)).toBeVisible();
  await button(page, 'Previous day').click();
  await deleteButtons.first().scrollIntoViewIfNeeded();
  await expect(deleteButtons).toHaveCount(2);
});
