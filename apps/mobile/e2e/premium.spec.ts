import type { Page } from '@playwright/test';
import type { TestUser } from '@pouch/server/testing/test-server';
import { DAY_MS } from '@pouch/shared/days';
import { DISCLAIMER } from '@pouch/shared/disclaimer';
import { expect, test } from './support/fixtures';
import { button, openHome, signUpWithProduct } from './support/home';

const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });
const paywall = (page: Page) => page.getByRole('heading', { name: 'See more with Premium' });
const coachTile = (page: Page) => button(page, /^Coach, /);

/** Four pouches at 13:00 on each of the days before today. */
function logDays(user: TestUser, days: number) {
  const today = new Date().setUTCHours(13, 0, 0, 0);
  const times = Array.from({ length: days * 4 }, (_, at) => today - ((at % days) + 1) * DAY_MS);
  return user.addEntries(times.map((loggedAt) => ({ loggedAt })));
}

test('acceptance 8: Coach shows the Paywall, and opens after a sandbox purchase', async ({
  page,
  server,
  context,
}) => {
  const user = await server.signUp();
  await logDays(user, 14);
  await openHome(page, server, user);
  await coachTile(page).click();
  await expect(paywall(page)).toBeVisible();
  await expect(shown(page, /^Sandbox/)).toBeVisible();
  await button(page, 'Restore purchases').click();
  await expect(shown(page, 'no subscription to restore').first()).toBeVisible();

  await button(page, /^Start a free trial/).click();
  const cards = page.getByRole('article');
  await expect(cards).toContainText(['No clear trend', /Busiest at 1\sPM/, 'Try setting a goal']);
  await expect(cards.filter({ hasText: DISCLAIMER })).toHaveCount(3);

  await test.step('the fourth refresh shows the limit', async () => {
    for (const left of ['2 refreshes', '1 refresh', '0 refreshes']) {
      await button(page, 'Refresh').click();
      await expect(shown(page, `${left} left today`)).toBeVisible();
    }
    await button(page, 'Refresh').click();
    await expect(shown(page, "You have used today's 3 refreshes")).toBeVisible();
  });

  await test.step('offline, the insights stay under a banner', async () => {
    await button(page, 'Back').click();
    await context.setOffline(true);
    await expect(coachTile(page)).toContainText('3 insights');
    await coachTile(page).click();
    await expect(shown(page, 'Offline · Showing what was last loaded')).toBeVisible();
    await expect(cards).toHaveCount(3);
    await button(page, 'Back').click();
    await context.setOffline(false);
  });

  await test.step('once access ends, the Paywall is back without the trial', async () => {
    await expect(button(page, /^Sync: /)).toHaveText('Synced');
    await user.call('PUT', '/billing/sandbox/state', { state: 'expired' });
    await coachTile(page).click();
    await expect(button(page, /^Monthly/)).toBeVisible();
    await expect(button(page, /^Start a free trial/)).toHaveCount(0);
    await user.call('POST', '/billing/sandbox/purchase', { offerId: 'yearly' });
    await button(page, 'Restore purchases').click();
    await expect(cards).toHaveCount(3);
  });
});

test('acceptance 10: rating a product 4 and then 2 leaves one rating, of 2', async ({
  page,
  server,
  context,
}) => {
  const user = await signUpWithProduct(server, { premium: true });
  const url = `/ratings/${user.product.id}`;
  const note = page.getByRole('textbox', { name: 'Note (optional)' });
  const search = page.getByRole('searchbox');
  const row = button(page, /^ZYN Cool Mint 6 mg/);
  async function rate(stars: number) {
    await page.getByRole('radio', { name: `${stars} stars` }).click();
    await button(page, 'Save rating').click();
  }
  await openHome(page, server, user);
  await button(page, 'Search ratings').click();
  await search.fill('zyn mint 6mg');
  await row.click();
  await button(page, 'Save rating').click();
  await expect(shown(page, 'Choose from 1 to 5 stars.')).toBeVisible();

  await rate(4);
  await expect(page.getByRole('img', { name: '4 of 5 stars' })).toBeVisible();
  await rate(2);
  await expect(page.getByRole('img', { name: '2 of 5 stars' })).toBeVisible();
  await expect(shown(page, /^1 rating$/)).toBeVisible();
  expect((await user.call('GET', url)).body).toMatchObject({ count: 1, own: { stars: 2 } });

  await test.step("a profane note is held, and another's can be reported", async () => {
    const other = await server.signUp({ premium: true });
    await other.call('PUT', url, { stars: 5, note: '<b>Best</b> ever' });
    await note.fill('Tastes like shit');
    await button(page, 'Save rating').click();
    await expect(shown(page, 'hidden until it has been reviewed')).toBeVisible();
    await expect(page.getByRole('article')).toContainText('<b>Best</b> everAnonymous');
    await button(page, 'Report this note').click();
    await button(page, 'Report').click();
    await expect(shown(page, 'No notes yet')).toBeVisible();
  });

  await test.step('offline, what was loaded can be searched, and typing is kept', async () => {
    await context.setOffline(true);
    await button(page, 'Back').click();
    await search.fill('cool');
    await expect(row).toContainText('2 ratings');
    await row.click();
    await expect(shown(page, 'Offline · Showing what was last loaded')).toBeVisible();
    await note.fill('Too sweet');
    await button(page, 'Save rating').click();
    await expect(shown(page, 'This needs a connection')).toBeVisible();
    await expect(note).toHaveValue('Too sweet');
  });
});

test('acceptance 11: with 3 days of logs, Coach asks for a week', async ({ page, server }) => {
  const user = await server.signUp({ premium: true });
  await logDays(user, 3);
  await openHome(page, server, user);
  await coachTile(page).click();
  await expect(shown(page, 'Log a week to get insights')).toBeVisible();
  await expect(shown(page, '3 of the 7 days')).toBeVisible();
  await expect(button(page, 'Refresh')).toHaveCount(0);
});

test('the trial sheet closes on a purchase, and Subscription can end the plan', async ({
  page,
  server,
}) => {
  await openHome(page, server, await server.signUp());
  await page.goto('/paywall');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Start a free trial/ })
    .click();
  await expect(page).toHaveURL('/');
  await button(page, 'Settings').click();
  await button(page, /subscription/i).click();
  await expect(page.getByRole('group', { name: /^Your plan, Free trial, Until/ })).toBeVisible();
  await button(page, 'End the sandbox plan').click();
  await button(page, 'End Premium').click();
  await expect(paywall(page)).toBeVisible();
});
