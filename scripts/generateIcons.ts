import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { findChromium } from './findChromium';

const SIZE = 1024;
const mark = readFileSync('assets/images/mark.svg', 'utf8');

const IMAGES = [
  {
    name: 'icon',
    markScale: 0.82,
    background: 'linear-gradient(#0E6488, #093F57)',
    svg: mark,
  },
  // Android crops an adaptive icon to the central 61%.
  { name: 'adaptive-icon', markScale: 0.58, background: 'none', svg: mark },
  // The splash shows before the theme is known, so it has no white that would spoil night vision.
  {
    name: 'splash',
    markScale: 0.9,
    background: 'none',
    svg: mark.replaceAll('#FFFFFF', '#7A1A12').replaceAll('#FF5A4D', '#D92D20'),
  },
];

async function generateIcons() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({
    viewport: { width: SIZE, height: SIZE },
  });

  for (const { name, markScale, background, svg } of IMAGES) {
    await page.setContent(
      `<body style="margin:0;height:100vh;display:grid;place-items:center;background:${background}">
        <div style="width:${SIZE * markScale}px;display:flex">${svg}</div>
      </body>`,
    );
    await page.screenshot({
      path: `assets/images/${name}.png`,
      omitBackground: background === 'none',
    });
  }
  await browser.close();
}

void generateIcons();
