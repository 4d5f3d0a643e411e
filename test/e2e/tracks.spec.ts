import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { createGpx, formatTrackXml } from '~test/support/gpx';
import {
  createPoint,
  ORIGIN,
  RIDGE_CORNERS,
  type Offset,
} from '~test/support/tracks';

import {
  chooseMenuAction,
  expect,
  getEventDetails,
  openApp,
  restartApp,
  setSimulator,
  tapButton,
  test,
} from './support/preview';
import { openFile, openTrackList } from './support/tracks';

const RIDGE_GPX = createGpx(formatTrackXml('Ridge', [RIDGE_CORNERS]));

const TRIP_GPX = createGpx(
  `<wpt lat="46.5" lon="8"><ele>1000.5</ele><time>2026-06-21T12:00:00Z</time><name>Hütte &amp; ⛺</name><desc>Key under the mat</desc></wpt>
  <trk><name>Walk</name>
  <trkseg><trkpt lat="46.5" lon="8"><ele>1000</ele></trkpt><trkpt lat="46.51" lon="8"><ele>1300</ele></trkpt></trkseg>
  <trkseg><trkpt lat="46.52" lon="8.01"/></trkseg></trk>`,
);

async function moveUser(page: Page, offset: Offset) {
  const { lat, lon } = createPoint(offset);
  await setSimulator(page, { lat, lon });
}

async function followRidge(page: Page) {
  await openFile(page, RIDGE_GPX);
  await tapButton(page, /^Ridge/);
  await tapButton(page, 'Follow');
  await expect(page.getByTestId('guidance')).toContainText('2.00 km');
}

/** Imports `content`, and returns the path of the backup. */
async function exportBackup(page: Page, content: string) {
  await openFile(page, content);
  await tapButton(page, 'Done');
  await openTrackList(page);

  const download = page.waitForEvent('download');
  await tapButton(page, /^(More|Import and export)$/);
  await chooseMenuAction(page, 'Export all as GPX');
  return (await download).path();
}

test.beforeEach(({ page }) =>
  openApp(page, { simulator: { ...ORIGIN, isOnline: false } }),
);

test('imports a picked track and follows it to its end offline', async ({
  page,
}) => {
  const guidance = page.getByTestId('guidance');
  await openTrackList(page);
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Import GPX');
  await (
    await fileChooser
  ).setFiles({
    name: 'ridge.gpx',
    mimeType: 'application/gpx+xml',
    buffer: Buffer.from(RIDGE_GPX),
  });
  await tapButton(page, 'Done');
  await tapButton(page, /^Ridge/);

  await tapButton(page, 'Follow');
  await expect(guidance).toContainText('2.00 km↑ 300 m');

  await moveUser(page, [0, 500]);
  await expect(guidance).toContainText('1.50 km↑ 150 m');

  await moveUser(page, [1000, 1000]);
  await expect(guidance).toContainText('Finished');
});

test('pulses once when the user leaves the track', async ({ page }) => {
  await followRidge(page);

  await moveUser(page, [-60, 100]);
  await expect(page.getByTestId('guidance')).toContainText('60 mOff track');
  await moveUser(page, [-90, 100]);
  await expect(page.getByTestId('guidance')).toContainText('90 mOff track');

  expect(await getEventDetails(page, 'haptic')).toHaveLength(1);
});

test('keeps following after a restart', async ({ page }) => {
  await followRidge(page);
  await moveUser(page, [0, 500]);

  await restartApp(page);

  await expect(page.getByTestId('guidance')).toContainText('Ridge1.50 km');
});

test('exports the same backup from a restored one', async ({ page }) => {
  const backup = readFileSync(await exportBackup(page, TRIP_GPX), 'utf8');

  await page.evaluate(() => localStorage.clear());
  await page.reload();
  await page.getByRole('heading').first().waitFor();
  await openFile(page, backup);
  await expect(page.getByText('1 track and 1 place added')).toBeVisible();
  await tapButton(page, 'Done');

  expect(readFileSync(await exportBackup(page, backup), 'utf8')).toBe(backup);
});

test('writes a backup that GPSBabel reads', async ({ page }) => {
  const path = await exportBackup(page, TRIP_GPX);

  const output = execFileSync(
    'gpsbabel',
    ['-w', '-t', '-i', 'gpx', '-f', path, '-o', 'geojson', '-F', '-'],
    { encoding: 'utf8' },
  );

  expect(JSON.parse(output).features).toMatchObject([
    {
      properties: { name: 'Hütte & ⛺', description: 'Key under the mat' },
      geometry: { coordinates: [8, 46.5, 1000.5] },
    },
    {
      properties: { name: 'Walk' },
      geometry: {
        coordinates: [
          [8, 46.5, 1000],
          [8, 46.51, 1300],
          [8.01, 46.52],
        ],
      },
    },
  ]);
});
