import type { Page } from '@playwright/test';

import { THEME_NAMES, type ThemeName } from '~/lib/settings/schema';
import {
  countPixelsThatSpoilNightVision,
  findControlFaults,
} from '~test/e2e/support/audit';
import { expect, openApp, test } from '~test/e2e/support/preview';
import type { LaunchOptions } from '~test/support/storedState';

const SETTLE_TIME_MS = 600;

export interface ScreenState extends LaunchOptions {
  /** Brings the app from its first screen into the state, and waits until it shows. */
  prepare: (page: Page) => Promise<unknown>;
  /** A main screen is also captured on a small phone, with 200% text, and with both. */
  isMain?: boolean;
}

interface Variant {
  name: string;
  theme: ThemeName;
  viewport?: { width: number; height: number };
  fontScale?: number;
}

const THEME_VARIANTS: Variant[] = THEME_NAMES.map(theme => ({
  name: theme,
  theme,
}));

const SMALL_VIEWPORT = { width: 320, height: 568 };

const SIZE_VARIANTS: Variant[] = [
  { name: 'small', theme: 'classic', viewport: SMALL_VIEWPORT },
  { name: 'largeText', theme: 'classic', fontScale: 2 },
  {
    name: 'smallLargeText',
    theme: 'classic',
    viewport: SMALL_VIEWPORT,
    fontScale: 2,
  },
];

/** Saves build/screenshots/SCENE/STATE.VARIANT.png for every state, and audits it. */
export function captureStates(
  sceneName: string,
  states: Record<string, ScreenState>,
) {
  for (const [stateName, state] of Object.entries(states)) {
    const variants = [
      ...THEME_VARIANTS,
      ...(state.isMain ? SIZE_VARIANTS : []),
    ];

    for (const { name, theme, viewport, fontScale = 1 } of variants) {
      test(`${sceneName} ${stateName} ${name}`, async ({ page }) => {
        if (viewport) await page.setViewportSize(viewport);
        await openApp(page, {
          ...state,
          simulator: { fontScale, ...state.simulator },
          settings: { theme, ...state.settings },
        });
        await state.prepare(page);
        await page.waitForTimeout(SETTLE_TIME_MS);
        await page.screenshot({
          path: `build/screenshots/${sceneName}/${stateName}.${name}.png`,
        });

        expect(await findControlFaults(page)).toEqual([]);
        // With unreadable storage the app cannot know the theme.
        if (
          theme === 'nightRed' &&
          state.simulator?.isStorageReadable !== false
        ) {
          expect(await countPixelsThatSpoilNightVision(page)).toBe(0);
        }
      });
    }
  }
}

export function waitForText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}
