import { expect, type Page } from '@playwright/test';
import type { TestServer } from '@pouch/server/testing/test-server';
import { DAY_MS } from '@pouch/shared/days';
import { radio } from '../support/controls';
import { button, logPouch, openHome, signUpWithProduct, syncBadge } from '../support/home';
import { enterCode, textbox, welcome } from '../support/sign-in';
import { createFullAccount } from './full-account';
import { guide, type Stop } from './guide';

type Tour = (page: Page, server: TestServer, stop: Stop) => Promise<void>;

const wayIn: Tour = async (page, server, stop) => {
  const { screen } = guide(page, stop);
  const email = 'newcomer@example.com';
  await page.goto('/');
  await button(page, 'Continue with Google').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await stop('Welcome');
  await screen('Privacy policy', 'Privacy');
  await welcome(page).click();
  await screen('Password', 'Use a password instead', async () => {
    await screen('Create an account', 'Create an account');
    await button(page, 'Sign in').click();
    await stop('Password refused');
  });
  await textbox(page, 'Email').fill(email);
  await stop('Email');
  await button(page, 'Email me a code').click();
  await expect(textbox(page, 'Code')).toBeVisible();
  await stop('Code');
  await enterCode(page, server, email);

  await textbox(page, 'Display name').fill('Newcomer');
  await textbox(page, 'Handle').fill('newcomer');
  await stop('Name');
  await button(page, 'Continue').click();
  await button(page, 'ZYN').waitFor();
  await stop('Product');
  await button(page, 'ZYN').click();
  await radio(page, /^ZYN Cool Mint/)
    .first()
    .click();
  await stop('Price');
  await button(page, 'Continue').click();
  await button(page, 'Set goal').waitFor();
  await stop('Goal');
  await button(page, 'Skip for now').click();
  await button(page, 'Not now').click({ trial: true });
  await stop('Trial offer');
};

const empty: Tour = async (page, server, stop) => {
  const { screen, tabs } = guide(page, stop);
  await openHome(page, server, await server.signUp({ premium: true }));
  await stop('Home');
  await screen('Goals', /^Goal,/, () => screen('New goal', 'Set a goal'));
  await screen('Cost', /^Cost,/);
  await screen('Coach', /^Coach,/);
  await screen('My Pouches', /^My Pouches,/);
  await screen('Ratings', 'Search ratings', () => screen('Product', /No ratings yet/));
  await tabs('History', 'Calendar', 'Trends', 'Friends', 'Daily');
};

const fullTracking: Tour = async (page, server, stop) => {
  const { screen, sheet, tabs } = guide(page, stop);
  await openHome(page, server, await createFullAccount(server));
  await logPouch(page);
  await stop('Home');
  await sheet('Options', button(page, 'Choose product, strength and time'));
  await sheet('Edit entry', button(page, /^Edit the entry/));
  await sheet('Default product', button(page, /^Default product/));
  await screen('Goals', /^Goal,/, () => screen('Edit goal', 'Edit goal'));
  await screen('Cost', /^Cost,/);
  await screen('My Pouches', /^My Pouches,/, () => sheet('Price', button(page, 'Edit price')));
  await tabs('History', 'Day', 'Month', 'Calendar');
  await sheet('Months', button(page, /choose a month$/));
  await tabs('Trends');
};

const fullAround: Tour = async (page, server, stop) => {
  const { screen, sheet, tabs } = guide(page, stop);
  await openHome(page, server, await createFullAccount(server));
  await screen('Coach', /^Coach,/);
  await screen('Ratings', 'Search ratings', async () => {
    await screen('Product', /★/);
    await screen('Add product', 'Add product');
  });
  await screen('Settings', 'Settings', async () => {
    await screen('Profile', 'Edit profile');
    await screen('Subscription', 'Manage subscription');
    await screen('Change password', 'Change password');
    await sheet('Currency', button(page, /^Currency/));
    await sheet('Sign out', button(page, 'Sign out'));
    await screen('Delete account', 'Delete account');
  });
  await tabs('Friends');
  await sheet('Person', button(page, /^Jo/));
  await tabs('Weekly');
};

const locked: Tour = async (page, server, stop) => {
  const { screen, tabs } = guide(page, stop);
  const user = await signUpWithProduct(server);
  await user.addEntries([{ loggedAt: Date.now() - DAY_MS, unitCost: '0.3' }]);
  await openHome(page, server, user);
  await screen('Coach', /^Coach,/);
  await screen('Cost', /^Cost,/);
  await screen('Ratings', 'Search ratings');
  await screen('Settings', 'Settings', () => screen('Subscription', 'Manage subscription'));
  await tabs('History', 'Month', 'Friends');
};

/** The screens that ask the server, after `cutOff` has kept it from answering. */
const without =
  (cutOff: (page: Page, server: TestServer) => unknown): Tour =>
  async (page, server, stop) => {
    const { screen, sheet, tabs } = guide(page, stop);
    await openHome(page, server, await signUpWithProduct(server, { premium: true }));
    await cutOff(page, server);
    await logPouch(page);
    await stop('Home');
    await sheet('Sync', syncBadge(page));
    await sheet('Default product', button(page, /^Default product/));
    await screen('Coach', /^Coach,/);
    await screen('Ratings', 'Search ratings');
    await tabs('Friends');
  };

/** Between them, these reach every screen, and every state that a screen can be in. */
export const TOURS = {
  'way in': wayIn,
  empty,
  'full tracking': fullTracking,
  'full around': fullAround,
  locked,
  offline: without((page) => page.context().setOffline(true)),
  loading: without((_, server) => server.faults.set('timeout')),
  error: without((_, server) => server.faults.set('server-error')),
};
