import type { Locator } from '@playwright/test';

/** The colours down a vertical line through an element, as the screen shows them. */
export async function pixelsDown(element: Locator, across = 0.5): Promise<number[][]> {
  const picture = [...(await element.screenshot())];
  return element.page().evaluate(
    async ({ picture, across }) => {
      const image = await createImageBitmap(new Blob([new Uint8Array(picture)]));
      const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
      context.drawImage(image, 0, 0);
      const { data } = context.getImageData(Math.floor(image.width * across), 0, 1, image.height);
      return Array.from({ length: image.height }, (_, y) => [...data.slice(y * 4, y * 4 + 3)]);
    },
    { picture, across },
  );
}
