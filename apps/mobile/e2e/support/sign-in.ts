import { expect, type Page } from '@playwright/test';
import type { TestServer } from '@pouch/server/testing/test-server';

export const welcome = (page: Page) => page.getByRole('button', { name: 'Continue with email' });

export const textbox = (page: Page, name: string) =>
  page.getByRole('textbox', { name, exact: true });

/** Waits for the code field, by which time the mail has arrived, and fills it. */
export async function enterCode(page: Page, server: TestServer, email: string) {
  await expect(textbox(page, 'Code')).toBeVisible();
  await textbox(page, 'Code').fill(server.inbox.codeFor(email) ?? '');
}

/** Signs in from Welcome by emailed code, opening the app first if the page is still blank. */
export async function signIn(page: Page, server: TestServer, email: string) {
  if (page.url() === 'about:blank') await page.goto('/');
  await welcome(page).click();
  await textbox(page, 'Email').fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await enterCode(page, server, email);
  await expect(textbox(page, 'Code')).toBeHidden();
}
