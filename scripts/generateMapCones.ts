import { chromium } from '@playwright/test';

import { CONE_HALF_ANGLE_DEG, CONE_RADIUS } from '~/lib/map/symbols';
import { THEME_COLORS } from '~/util/theme';

import { findChromium } from './findChromium';

const COLORS = {
  blue: THEME_COLORS.classic.userDot,
  red: THEME_COLORS.nightRed.userDot,
};

/** Google Maps takes the heading cone as an image. Its apex is the middle of the bottom edge. */
async function generateMapCones() {
  const browser = await chromium.launch({ executablePath: findChromium() });

  for (const deviceScaleFactor of [1, 2, 3]) {
    const viewport = { width: CONE_RADIUS, height: CONE_RADIUS };
    const page = await browser.newPage({ viewport, deviceScaleFactor });
    const suffix = deviceScaleFactor === 1 ? '' : `@${deviceScaleFactor}x`;

    for (const [name, color] of Object.entries(COLORS)) {
      await page.setContent(
        `<body style="margin:0"><div style="height:100vh;
          background:radial-gradient(${CONE_RADIUS}px at bottom, ${color}D9, ${color}00);
          mask:conic-gradient(from -${CONE_HALF_ANGLE_DEG}deg at bottom, #000 ${2 * CONE_HALF_ANGLE_DEG}deg, #0000 0)"></div></body>`,
      );
      await page.screenshot({
        path: `assets/images/map/cone-${name}${suffix}.png`,
        omitBackground: true,
      });
    }
  }
  await browser.close();
}

void generateMapCones();
