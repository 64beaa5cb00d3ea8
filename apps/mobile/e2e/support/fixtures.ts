import { test as base, type BrowserContext, expect, type Page } from '@playwright/test';
import { startTestServer, type TestServer } from '@pouch/server/testing/test-server';
import { PHONE, WEB_ROOT } from './browser';

interface Fixtures {
  /** Opens the app on another phone, with storage of its own. */
  otherPhone: () => Promise<Page>;
  /** Uncaught errors in any page. A test fails if it leaves one here. */
  pageErrors: Error[];
}

export const test = base.extend<Fixtures, { server: TestServer }>({
  server: [
    async ({ browserName: _ }, use) => {
      const server = await startTestServer({ webRoot: WEB_ROOT });
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  baseURL: async ({ server }, use) => {
    await use(server.url);
    server.faults.set(undefined);
    server.setTime(undefined);
  },

  pageErrors: [
    async ({ context }, use) => {
      const errors: Error[] = [];
      context.on('weberror', (report) => errors.push(report.error()));
      await use(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],

  otherPhone: async ({ browser, baseURL, pageErrors }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async () => {
      const context = await browser.newContext({ ...PHONE, baseURL });
      contexts.push(context);
      context.on('weberror', (report) => pageErrors.push(report.error()));
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
