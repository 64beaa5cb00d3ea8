import type { Page } from '@playwright/test';

/** react-native-web reports a fixed font scale. Call this before the app loads. */
export const allowTextScaling = (page: Page) =>
  page.route('**/entry-*.js', async (route) => {
    const response = await route.fetch({ headers: { 'accept-encoding': 'identity' } });
    const script = await response.text();
    const body = script.replace('.window={fontScale:1,', '.window={fontScale:self.fontScale??1,');
    if (body === script) throw new Error('The bundle no longer sets its font scale this way.');
    await route.fulfill({ response, body });
  });

/** Runs in the page. Sizes text as React Native does on a phone, within each Text's own cap. */
function resizeText(scale: number) {
  function largestScale(element: Element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber')) ?? '';
    let fiber = element[fiberKey]?.return;
    for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return Infinity;
  }

  const texts = [...document.querySelectorAll<HTMLElement>('[dir=auto], span, input, textarea')];
  for (const text of texts) {
    text.ownSize ??= { fontSize: text.style.fontSize, lineHeight: text.style.lineHeight };
    Object.assign(text.style, text.ownSize);
  }
  if (scale === 1) return;
  const sizes = texts.map((text) => {
    const { fontSize, lineHeight } = getComputedStyle(text);
    const scaled = (size: string) => `${parseFloat(size) * Math.min(scale, largestScale(text))}px`;
    return { fontSize: scaled(fontSize), lineHeight: scaled(lineHeight) };
  });
  texts.forEach((text, index) => Object.assign(text.style, sizes[index]));
}

const twoFrames = (page: Page) =>
  page.evaluate(
    () => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))),
  );

/** Stands in for the phone's text size setting. */
export async function setTextScale(page: Page, scale: number) {
  await page.evaluate((fontScale) => {
    Object.assign(self, { fontScale });
    visualViewport?.dispatchEvent(new Event('resize'));
  }, scale);
  // The second pass reaches text that the first one's new layout brought in.
  for (let pass = 0; pass < 2; pass++) {
    await twoFrames(page);
    await page.evaluate(resizeText, scale);
  }
}
