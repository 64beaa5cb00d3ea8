import { expect, type Locator, type Page } from '@playwright/test';
import { button } from '../support/home';

/** Called at each screen of a tour, once it has settled. */
export type Stop = (name: string) => Promise<void>;

/** The moves of a tour. Each leaves the app where it found it, but for the chosen tab. */
export function guide(page: Page, stop: Stop) {
  const tab = (name: string) => page.getByRole('tab', { name, exact: true });
  const dialogs = page.locator('[role=dialog]');

  return {
    async tabs(...names: string[]) {
      for (const name of names) {
        await tab(name).click();
        await stop(name);
      }
    },

    async screen(name: string, opener: string | RegExp, inside?: () => Promise<void>) {
      await button(page, opener).first().click();
      await stop(name);
      await inside?.();
      await button(page, 'Back').click();
    },

    async sheet(name: string, opener: Locator, inside?: () => Promise<void>) {
      const beneath = await dialogs.count();
      await opener.first().click();
      await expect(dialogs).toHaveCount(beneath + 1);
      await button(page, 'Close').last().click({ trial: true });
      await stop(name);
      await inside?.();
      await page.keyboard.press('Escape');
      await expect(dialogs).toHaveCount(beneath);
    },
  };
}
