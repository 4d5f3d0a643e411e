import type { Page } from '@playwright/test';

const CONTROL_SELECTOR = [
  'button',
  'link',
  'tab',
  'radio',
  'switch',
  'checkbox',
]
  .map(role => `[role="${role}"]`)
  .join();
const MIN_TOUCH_SIZE = 44;

/** The brightest blue that Night-red's tint leaves of white, with a margin. */
const MAX_NIGHT_CHANNEL = 64;

/** Describes each visible control that has no name, has no state where it needs one, or is too small for a thumb. */
export function findControlFaults(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls, minSize) =>
      controls
        .filter(
          control =>
            control.checkVisibility() &&
            !control.closest('[aria-hidden="true"]'),
        )
        .flatMap(control => {
          const name =
            control.getAttribute('aria-label') ?? control.textContent;
          const { width, height } = control.getBoundingClientRect();
          const needsState = control.matches(
            '[role="radio"], [role="switch"], [role="checkbox"]',
          );

          if (!/[\p{L}\p{N}]/u.test(name ?? ''))
            return [`no name: ${control.outerHTML.slice(0, 80)}`];
          if (needsState && !control.hasAttribute('aria-checked'))
            return [`no state: ${name}`];
          return Math.round(Math.min(width, height)) < minSize
            ? [`${width} × ${height}: ${name}`]
            : [];
        }),
    MIN_TOUCH_SIZE,
  );
}

/** Counts the white, grey and blue pixels. Red and the on-bearing green have almost no blue. */
export async function countPixelsThatSpoilNightVision(
  page: Page,
): Promise<number> {
  const png = await page.screenshot({ scale: 'css' });

  return page.evaluate(
    async ({ dataUri, maxChannel }) => {
      const image = await createImageBitmap(
        await (await fetch(dataUri)).blob(),
      );
      const context = new OffscreenCanvas(image.width, image.height).getContext(
        '2d',
      );
      if (context === null)
        throw new Error('OffscreenCanvas has no 2d context');

      context.drawImage(image, 0, 0);
      const { data } = context.getImageData(0, 0, image.width, image.height);
      return data.filter(
        (value, index) => index % 4 === 2 && value > maxChannel,
      ).length;
    },
    {
      dataUri: `data:image/png;base64,${png.toString('base64')}`,
      maxChannel: MAX_NIGHT_CHANNEL,
    },
  );
}
