import { DISCLAIMER } from '@pouch/shared/disclaimer';
import { radio, toggle } from './support/controls';
import { expect, test } from './support/fixtures';
import { button } from './support/home';
import { signIn, textbox } from './support/sign-in';

test('settings reach the server, and one that cannot goes back', async ({
  page,
  server,
  context,
}) => {
  const user = await server.signUp();
  const stored = (profile: object) =>
    expect.poll(async () => (await user.call('GET', '/me')).body).toMatchObject({ profile });
  await signIn(page, server, user.email);
  await button(page, 'Settings').click();
  await expect(page.getByText(DISCLAIMER).last()).toBeVisible();

  await button(page, 'Edit profile').click();
  await textbox(page, 'Display name').fill('Samira');
  await button(page, 'Save').click();
  await expect(page.getByText('Samira', { exact: true })).toBeVisible();

  await toggle(page, 'Share with friends').click();
  await toggle(page, 'Appear on leaderboards').click();
  await button(page, /^Currency/).click();
  await page.getByRole('searchbox').fill('swed');
  await radio(page, /SEK/).click();
  await button(page, /^Time zone/).click();
  await page.getByRole('searchbox').fill('são paulo');
  await radio(page, /Sao Paulo/).click();
  await stored({
    displayName: 'Samira',
    shareWithFriends: true,
    showOnLeaderboard: true,
    currency: 'SEK',
    timezone: 'America/Sao_Paulo',
    timezonePinned: true,
  });
  await toggle(page, "Follow the phone's zone").click();
  await stored({ timezone: 'UTC', timezonePinned: false });

  await context.setOffline(true);
  await toggle(page, 'Share with friends').click();
  await expect(page.getByText(/This needs a connection/)).toBeVisible();
  await expect(toggle(page, 'Share with friends')).toBeChecked();
});
