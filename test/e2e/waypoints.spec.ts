import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { createWaypoint, createWaypoints } from '~test/support/waypoints';

import {
  chooseMenuAction,
  expect,
  openApp,
  restartApp,
  setSimulator,
  tapButton,
  test,
} from './support/preview';
import { importFile, openPlacesWith } from './support/waypoints';

const CAR_POSITION = { lat: 51.5, lon: -0.12 };
const LEG_SPEED_MS = 10;

/** The simulator takes one step at each fix, so counting its steps gives an exact distance. */
function walkLeg(page: Page, courseDeg: number, distanceM: number) {
  return page.evaluate(
    ({ stepCount, ...motion }) =>
      new Promise<void>(resolve => {
        const { simulator } = window.phone;
        let remainingStepCount = stepCount;
        simulator.setState(motion);

        const unsubscribe = simulator.subscribe(() => {
          if (--remainingStepCount > 0) return;
          unsubscribe();
          simulator.setState({ speedMs: 0 });
          resolve();
        });
      }),
    { courseDeg, speedMs: LEG_SPEED_MS, stepCount: distanceM / LEG_SPEED_MS },
  );
}

async function exportFile(page: Page, actionName: string): Promise<Buffer> {
  const download = page.waitForEvent('download');
  await tapButton(page, 'Import and export');
  await chooseMenuAction(page, actionName);
  return readFile(await (await download).path());
}

/** The preview's database is in memory, so a page load empties it. */
async function openEmptyPlaces(page: Page) {
  await page.reload();
  await tapButton(page, 'Places');
  await expect(page.getByText('No places yet')).toBeVisible();
}

test('guides back to a saved position offline and after a restart', async ({
  page,
}) => {
  await openApp(page, {
    simulator: { ...CAR_POSITION, isOnline: false },
    settings: { north: 'true' },
  });
  await expect(page.getByText('±4 m')).toBeVisible();
  await tapButton(page, 'Places');
  await tapButton(page, 'Save here');
  await tapButton(page, 'Rename');
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Car');
  await tapButton(page, 'Save');
  const card = page.getByTestId('waypoint');
  await expect(card).toContainText('Here');

  // 30 m north, then 40 m east.
  await walkLeg(page, 0, 30);
  await walkLeg(page, 90, 40);
  await expect(card).toContainText('50 mSW 233° T');

  await card.tap();
  await chooseMenuAction(page, 'Go to');
  const guidance = page.getByTestId('guidance');
  await expect(guidance).toContainText('Car');

  await restartApp(page);
  await expect(guidance).toContainText('Car50 m · 233° T');
  await expect(guidance).toContainText('Turn right');

  await setSimulator(page, { headingDeg: 232 });
  await expect(guidance).toContainText('On bearing');
  await walkLeg(page, 233, 50);
  await expect(guidance).toContainText('Arrived');
});

test('imports its own export unchanged on another phone', async ({ page }) => {
  await openApp(page);
  await openPlacesWith(page, [
    createWaypoint({ name: '<Tom & Ann> ⛺', altM: 56.2 }),
  ]);
  const exported = await exportFile(page, 'Export GPX');

  await openEmptyPlaces(page);
  await importFile(page, exported);
  await tapButton(page, 'Done');

  await expect(page.getByTestId('waypoint')).toContainText(
    '<Tom & Ann> ⛺47.600000, -122.330000',
  );
  expect(await exportFile(page, 'Export GPX')).toEqual(exported);
});

test('restores more than 10,000 places from the files of one export', async ({
  page,
}) => {
  await openApp(page);
  await openPlacesWith(page, createWaypoints(10_000));
  await tapButton(page, 'Save here');
  await expect(page.getByText('10001 places')).toBeVisible();
  const files = [
    await exportFile(page, 'Export file 1 of 2'),
    await exportFile(page, 'Export file 2 of 2'),
  ];

  await openEmptyPlaces(page);
  for (const file of files) {
    await importFile(page, file);
    await tapButton(page, 'Done');
  }

  await expect(page.getByText('10001 places')).toBeVisible();
});
