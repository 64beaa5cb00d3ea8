import { group, toggle } from './support/controls';
import { expect, test } from './support/fixtures';
import { button, logPouch } from './support/home';
import { signIn, textbox } from './support/sign-in';

const NOW = '2026-09-15T12:00:00Z';

test.beforeEach(async ({ page, server }) => {
  server.setTime(NOW);
  await page.clock.setFixedTime(NOW);
});

test("acceptance 6: 10, less 1 every 7 days from 14 days ago, makes today's limit 8", async ({
  page,
  server,
  context,
}) => {
  const user = await server.signUp();
  await user.addEntries(Array(9).fill({ loggedAt: '2026-09-14T12:00:00Z' }));
  await signIn(page, server, user.email);
  await button(page, /^Goal,/).click();
  await button(page, 'Set a goal').click();
  await textbox(page, 'Daily limit').fill('10');
  await page.getByLabel('Start date').fill('2026-09-01');
  await toggle(page, 'Step down').click();
  await textbox(page, 'Lower by').fill('1');
  await textbox(page, 'Every').fill('7');
  await button(page, 'Save goal').click();

  await expect(group(page, /^Today's limit, 8,/)).toBeVisible();
  await expect(page.getByText('Nov 10, 2026', { exact: true })).toBeVisible();
  await expect(page.getByText('Reached Sep 7, 2026')).toBeVisible();

  await test.step('an edit needs a connection, keeps what was typed, and spares yesterday', async () => {
    await button(page, 'Edit goal').click();
    await expect(textbox(page, 'Daily limit')).toHaveValue('8');
    await textbox(page, 'Daily limit').fill('6');
    await context.setOffline(true);
    await button(page, 'Save goal').click();
    await expect(page.getByText(/needs a connection/)).toBeVisible();
    await button(page, 'Back').click();
    await button(page, 'Keep editing').click();
    await context.setOffline(false);
    await button(page, 'Save goal').click();
    await expect(group(page, /^Today's limit, 6,/)).toBeVisible();
    await expect(group(page, 'Monday, 9 of 9, met')).toBeVisible();
    await expect(group(page, /^Streak, 15 days/)).toBeVisible();
  });

  await button(page, 'End goal').click();
  await page.getByRole('dialog').getByRole('button', { name: 'End goal' }).click();
  await expect(page.getByText('No goal yet')).toBeVisible();
});

test('acceptance 7: 9 on a day whose limit is 8 is not met, and the streak is 0', async ({
  page,
  server,
  context,
}) => {
  const user = await server.signUp();
  await user.call('POST', '/goals', { target: 8, startDate: '2026-09-12' });
  await signIn(page, server, user.email);
  const goalCard = button(page, /^Goal,/);
  await expect(goalCard).toContainText('4-day streak');

  await context.setOffline(true);
  for (let count = 1; count <= 9; count++) {
    await expect(goalCard).toContainText('4-day streak');
    await logPouch(page);
  }
  await expect(goalCard).toContainText('0-day streak');

  await goalCard.click();
  await expect(group(page, 'Today, 9 of 8, not met')).toBeVisible();
  await expect(group(page, /^Streak, 0 days/)).toBeVisible();
  await expect(group(page, 'Days met, 100%, 3 of 3 finished days')).toBeVisible();
});
