import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { setTextScale } from './text-size';

const LOOKS = [
  { width: 390, height: 844, textScale: 1 },
  { width: 320, height: 568, textScale: 1 },
  { width: 320, height: 568, textScale: 2 },
];

const TALLEST = 2400;

/** Runs in the page. */
const hiddenByScrolling = () =>
  Math.max(
    0,
    ...[...document.querySelectorAll('div')]
      .filter((box) => getComputedStyle(box).overflowY === 'auto' && !box.closest('[inert]'))
      .map((box) => box.scrollHeight - box.clientHeight),
  );

/** Saves the screen at each size, made tall enough to show what would need scrolling. */
export async function takePictures(page: Page, folder: string, name: string) {
  const before = page.viewportSize();
  for (const { width, height, textScale } of LOOKS) {
    await page.setViewportSize({ width, height });
    await setTextScale(page, textScale);
    await page.waitForTimeout(200);
    const whole = Math.min(TALLEST, height + (await page.evaluate(hiddenByScrolling)));
    await page.setViewportSize({ width, height: whole });
    await page.waitForTimeout(300);
    await setTextScale(page, textScale);
    await page.screenshot({ path: join(folder, `${width}x${textScale}`, `${name}.png`) });
  }
  await page.setViewportSize(before);
  await setTextScale(page, 1);
}
