import { readdirSync } from 'node:fs';
import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { DAY_MS, HOUR_MS, localDay } from '@pouch/shared/days';
import { touchTarget } from '@pouch/shared/design/tokens';
import { expect, test } from './support/fixtures';
import { button, openHome, signUpWithProduct, syncBadge } from './support/home';
import { enterCode, textbox, welcome } from './support/sign-in';

test.use({ viewport: { width: 320, height: 568 } });

/** Read from the folder, so that a new screen is checked without being listed. */
const routes = readdirSync(new URL('../app/(main)', import.meta.url))
  .filter((name) => !/^(_|index)/.test(name))
  .map((name) => `/${name.replace('.tsx', '')}`);

/** Runs in the page. Names each control that is too small to tap or sticks out of the screen. */
function misfits(smallest: number) {
  const controls = document.querySelectorAll('[role=button], [role=tab], [role=radio]');
  return Array.from(controls).flatMap((control) => {
    const { width, height, right } = control.getBoundingClientRect();
    // Seven days across a narrow phone, or a month of bars, cannot each be that wide.
    const isInRun = (control.parentElement?.childElementCount ?? 0) >= 7;
    const fits =
      height >= smallest - 1 && (isInRun || width >= smallest - 1) && right <= innerWidth + 1;
    if (fits || width === 0 || control.closest('[inert]')) return [];
    return `${control.ariaLabel ?? control.textContent}: ${width} × ${height}, to ${right}`;
  });
}

async function check(page: Page, name: string) {
  await expect(page.getByRole('progressbar', { name: /^Loading/ })).toHaveCount(0);
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .analyze();
  const faults = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft([...faults, ...(await page.evaluate(misfits, touchTarget))], name).toEqual([]);
}

test('every screen passes axe, and its controls fit a thumb and a 320 pt phone', async ({
  page,
  server,
}) => {
  test.slow();
  const user = await signUpWithProduct(server, { premium: true });
  const now = Date.now();
  await user.call('POST', '/goals', { target: 6, startDate: localDay(now - 9 * DAY_MS, 'UTC') });
  const pouch = { productId: user.product.id, strengthMg: 6, unitCost: '0.3' };
  await user.addEntries(
    Array.from({ length: 70 }, (_, n) => ({ ...pouch, loggedAt: now - n * 3 * HOUR_MS })),
  );
  await openHome(page, server, user);
  await check(page, 'Home');

  for (const opener of [
    syncBadge(page),
    button(page, /^Edit the entry/).first(),
    button(page, /^Default product/),
  ]) {
    await opener.click();
    await button(page, 'Close').click({ trial: true });
    await check(page, `The sheet ${await page.getByRole('dialog').getAttribute('aria-label')}`);
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  for (const name of ['History', 'Day', 'Month', 'Calendar', 'Trends', 'Friends']) {
    await page.getByRole('tab', { name, exact: true }).click();
    await check(page, name);
  }

  for (const route of [...routes, `/ratings/${user.product.id}`, '/privacy']) {
    await page.goto(route);
    await expect(page.getByRole('heading').first()).toBeVisible();
    await check(page, route);
  }
});

test('so does the way in, and what a free user sees first', async ({ page, server }) => {
  await page.goto('/');
  await expect(welcome(page)).toBeVisible();
  await check(page, 'Welcome');
  await welcome(page).click();
  await textbox(page, 'Email').fill('newcomer@example.com');
  await check(page, 'Email');
  await button(page, 'Email me a code').click();
  await expect(textbox(page, 'Code')).toBeVisible();
  await check(page, 'Code');
  await enterCode(page, server, 'newcomer@example.com');

  await textbox(page, 'Display name').fill('Newcomer');
  await textbox(page, 'Handle').fill('newcomer');
  await check(page, 'Step 1');
  for (const [step, leave] of [
    [2, 'Continue'],
    [3, 'Skip for now'],
  ]) {
    await button(page, leave).click();
    await expect(page.getByText(`Step ${step} of 3`)).toBeVisible();
    await check(page, `Step ${step}`);
  }
  await button(page, 'Skip for now').click();
  await button(page, 'Not now').click({ trial: true });
  await check(page, 'The trial offer');
  await button(page, 'Not now').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await check(page, 'An empty Home');
  await page.getByRole('tab', { name: 'Friends' }).click();
  await check(page, 'The Paywall');
});
