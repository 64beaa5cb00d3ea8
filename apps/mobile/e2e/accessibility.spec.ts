import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { touchTarget } from '@pouch/shared/design/tokens';
import { expect, test } from './support/fixtures';
import { misfitControls, misfitWords } from './tour/misfits';
import { takePictures } from './tour/pictures';
import { allowTextScaling, setTextScale } from './tour/text-size';
import { TOURS } from './tour/tours';

test.use({ viewport: { width: 320, height: 568 } });
test.describe.configure({ mode: 'parallel' });

async function axeFaults(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

const layoutFaults = async (page: Page) => [
  ...(await page.evaluate(misfitControls, touchTarget)),
  ...(await page.evaluate(misfitWords)),
];

for (const [state, tour] of Object.entries(TOURS)) {
  test(`screens pass axe and fit 320 pt, also at 200% text: ${state}`, async ({ page, server }) => {
    test.slow();
    let stops = 0;
    await allowTextScaling(page);
    await tour(page, server, async (name) => {
      const spinners = page.getByRole('progressbar', { name: /^Loading/ });
      if (state !== 'loading') await expect(spinners).toHaveCount(0);
      expect.soft([...(await axeFaults(page)), ...(await layoutFaults(page))], name).toEqual([]);
      await setTextScale(page, 2);
      expect.soft(await layoutFaults(page), `${name} at 200% text`).toEqual([]);
      await setTextScale(page, 1);

      const { SCREENSHOTS } = process.env;
      if (SCREENSHOTS) await takePictures(page, SCREENSHOTS, `${state} ${++stops + 10} ${name}`);
    });
  });
}
