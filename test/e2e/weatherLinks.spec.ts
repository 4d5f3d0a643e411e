import type { Page } from '@playwright/test';

import { createGpx } from '~test/support/gpx';
import { createWaypoint } from '~test/support/waypoints';

import { submitSearchText } from './support/map';
import { expect, openApp, openTab, tapButton, test } from './support/preview';
import { openFile } from './support/tracks';
import { openPlacesWith, tapRow } from './support/waypoints';

const HUT = createWaypoint({
  name: 'Eiger hut',
  lat: 46.58,
  lon: 8.01,
  altM: 2320,
});

const PASS_GPX = createGpx(`<trk><name>Pass</name><trkseg>
  <trkpt lat="46.50" lon="8"><ele>1000</ele></trkpt>
  <trkpt lat="46.52" lon="8"><ele>1850</ele></trkpt>
  <trkpt lat="46.54" lon="8"><ele>1200</ele></trkpt>
</trkseg></trk>`);

const getTitle = (page: Page) =>
  page.getByRole('button', { name: /choose a place$/ });

async function openHutWeather(page: Page) {
  await openPlacesWith(page, [HUT]);
  await tapRow(page, HUT.name);
  await tapButton(page, 'Weather');
}

test.beforeEach(({ page }) => openApp(page));

test('a place opens its weather for its height', async ({ page }) => {
  await openHutWeather(page);

  await expect(getTitle(page)).toContainText('Eiger hut');
  await expect(page.getByText(/^For 2320 m/)).toBeVisible();
});

test('a track opens the weather at its highest point', async ({ page }) => {
  await openFile(page, PASS_GPX);
  await tapButton(page, /^Pass/);

  await tapButton(page, 'Weather at the highest point');

  await expect(getTitle(page)).toContainText('Pass');
  await expect(page.getByText(/^For 1850 m/)).toBeVisible();
});

test('a point on the map opens its weather in its time zone', async ({
  page,
}) => {
  await openTab(page, 'Map');
  await submitSearchText(page, '35.68, 139.77');

  await tapButton(page, 'Weather here');

  await expect(page.getByText(/Times in GMT\+09:00/)).toBeVisible();
});

test('a point without a name is titled by its coordinates', async ({
  page,
}) => {
  await openTab(page, 'Map');
  await submitSearchText(page, '45, -30');

  await tapButton(page, 'Weather here');

  await expect(getTitle(page)).toContainText('45.000000, -30.000000');
});

test('the user’s card on the map replaces a place’s weather', async ({
  page,
}) => {
  await openHutWeather(page);
  await openTab(page, 'Map');
  await page.getByText('Westminster Bridge Road').waitFor();

  await tapButton(page, 'Weather here');

  await expect(getTitle(page)).toContainText('London');
});
