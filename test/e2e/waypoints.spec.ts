import type { Page } from '@playwright/test';

import { createWaypoint, createWaypoints } from '~test/support/waypoints';

import {
  expect,
  openApp,
  restartApp,
  tapButton,
  test,
} from './support/preview';
import { openPlacesWith, tapRow } from './support/waypoints';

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

async function openOfflineApp(page: Page) {
  await openApp(page, {
    simulator: { ...CAR_POSITION, isOnline: false },
    settings: { north: 'true' },
  });
  await expect(page.getByText('±4 m')).toBeVisible();
}

async function goToCar(page: Page) {
  await openOfflineApp(page);
  // 50 m north of the user.
  await openPlacesWith(page, [createWaypoint({ lat: 51.50045, lon: -0.12 })]);
  await tapRow(page, 'Car');
  await tapButton(page, 'Go to');
}

test('names a position that was just saved', async ({ page }) => {
  await openOfflineApp(page);
  await tapButton(page, 'Places');

  await tapButton(page, 'Save here');
  await tapButton(page, 'Rename');
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Car');
  await tapButton(page, 'Save');

  await expect(page.getByTestId('waypointName')).toHaveText('Car');
});

test('shows the way back to a saved position after a walk', async ({
  page,
}) => {
  await openOfflineApp(page);
  await tapButton(page, 'Places');
  await tapButton(page, 'Save here');
  await expect(page.getByTestId('waypoint')).toContainText('Here');

  await walkLeg(page, 0, 30);
  await walkLeg(page, 90, 40);

  await expect(page.getByTestId('waypoint')).toContainText('50 m233° T');
});

test('keeps guiding to a place after a restart, offline', async ({ page }) => {
  await goToCar(page);

  await restartApp(page);

  await expect(page.getByTestId('guidance')).toContainText('Car50 m0° T');
});

test('announces the arrival at a place', async ({ page }) => {
  await goToCar(page);

  await walkLeg(page, 0, 50);

  await expect(page.getByTestId('guidance')).toContainText('Arrived');
});

// The fixture fails a test in which the page throws.
test('survives quick typing and deleting in the filter', async ({ page }) => {
  await openApp(page);
  await openPlacesWith(page, createWaypoints(50));
  await page.getByLabel('Filter by name').focus();

  for (let round = 0; round < 20; round++) {
    await page.keyboard.press('x', { delay: round });
    await page.keyboard.press('Backspace', { delay: round });
  }

  await expect(page.getByTestId('waypoint').first()).toBeVisible();
});
