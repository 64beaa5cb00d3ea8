import type { Page } from '@playwright/test';
import { befriend } from '@pouch/server/friends/test-friends';
import { toggle } from './support/controls';
import { expect, test } from './support/fixtures';
import { button } from './support/home';
import { signIn } from './support/sign-in';

const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });
const search = (page: Page) => page.getByRole('searchbox', { name: 'Find by handle' });
const shown = (page: Page, text: string | RegExp) => page.getByText(text, { exact: true });

test('acceptance 9: a friend stays off the leaderboard until they opt in', async ({
  server,
  page: phoneA,
  otherPhone,
}) => {
  server.setTime(Date.now());
  const a = await server.signUp({ premium: true, displayName: 'Ada' });
  const b = await server.signUp({ premium: true, displayName: 'Bo' });
  await b.addEntries(Array(3).fill({ loggedAt: server.now() }));
  await b.call('POST', '/goals', { target: 12, startDate: '2020-01-01' });
  const phoneB = await otherPhone();
  await Promise.all([signIn(phoneA, server, a.email), signIn(phoneB, server, b.email)]);
  for (const phone of [phoneA, phoneB]) {
    await tab(phone, 'Friends').click();
    await expect(shown(phone, 'No friends yet')).toBeVisible();
  }

  await search(phoneA).fill(`@${b.handle.toUpperCase()} `);
  await button(phoneA, 'Send request').click();
  await expect(button(phoneA, /Bo.*Waiting/)).toBeVisible();
  await button(phoneB, 'Accept Ada').click();
  await expect(button(phoneA, /Bo.*Private/)).toBeVisible();

  const appear = toggle(phoneB, 'Appear on leaderboards');
  await expect(appear).not.toBeChecked();
  for (const [name, title] of [
    ['Weekly', 'Leaderboard · Last 7 days'],
    ['Daily', 'Leaderboard · Today'],
  ]) {
    await tab(phoneA, name).click();
    await expect(shown(phoneA, title)).toBeVisible();
    await expect(shown(phoneA, 'Ada (you)')).toBeVisible();
    await expect(shown(phoneA, 'Bo')).toBeHidden();
  }

  // From here on, nobody touches A's phone.
  await appear.click();
  await expect(shown(phoneA, 'Bo')).toBeVisible();
  await expect(shown(phoneA, 'Rank only')).toBeVisible();
  await toggle(phoneB, 'Share with friends').click();
  await expect(shown(phoneA, '75% under · 3 pouches')).toBeVisible();
  await appear.click();
  await expect(shown(phoneA, 'Bo')).toBeHidden();
});

test('friends can be declined, removed, blocked and unblocked, and stay readable offline', async ({
  server,
  page,
  context,
}) => {
  server.setTime(Date.now());
  const member = (displayName: string) =>
    server.signUp({ premium: true, displayName, shareWithFriends: displayName === 'Bo' });
  const [ada, bo, cy, di] = await Promise.all(['Ada', 'Bo', 'Cy', 'Di'].map(member));
  await befriend(ada, bo);
  await befriend(ada, cy);
  await di.call('PUT', `/friends/${ada.handle}/request`);
  await bo.addEntries(Array(2).fill({ loggedAt: server.now() }));
  await signIn(page, server, ada.email);
  await tab(page, 'Friends').click();

  await button(page, 'Done').click();
  await button(page, 'Decline Di').click();
  await expect(shown(page, 'Di')).toBeHidden();

  await context.setOffline(true);
  await expect(page.getByText('Offline · Showing what was last loaded')).toBeVisible();
  await expect(button(page, /Bo.*2 today/)).toBeVisible();
  await button(page, /Cy.*Private/).click();
  await button(page, 'Remove friend').click();
  await expect(page.getByText('This needs a connection.')).toBeVisible();
  await bo.addEntries([{ loggedAt: server.now() }]);
  await context.setOffline(false);
  await button(page, 'Remove friend').click();
  await expect(shown(page, 'Cy')).toHaveCount(0);

  await button(page, /Bo.*3 today/).click();
  await button(page, 'Block').click();
  await expect(shown(page, 'No friends yet')).toBeVisible();
  await search(page).fill(bo.handle);
  await button(page, 'Unblock Bo').click();
  await expect(button(page, 'Send request')).toBeVisible();

  await search(page).fill('ann@example.com');
  await expect(page.getByText('A handle can have only the letters')).toBeVisible();
  await search(page).fill('nobody');
  await expect(shown(page, 'Nobody is @nobody')).toBeVisible();
});
