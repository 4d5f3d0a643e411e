import type { Page } from '@playwright/test';

import { setSimulator, tapButton } from '~test/e2e/support/preview';
import {
  createBearingTarget,
  createWaypointTarget,
  type LaunchOptions,
} from '~test/support/storedState';

import { captureStates, waitForText, type ScreenState } from './captureStates';

const WALKING: LaunchOptions = {
  simulator: { speedMs: 1.33, headingDeg: 88.7 },
  settings: { north: 'true', coordFormat: 'DMS' },
  stats: {
    startedAt: '2027-06-12T12:41:00Z',
    totalDistanceM: 3400,
    countedSeconds: 3060,
    distanceM: 3400,
    movingSeconds: 2900,
    maxSpeedMs: 1.7,
    minAltM: 96,
    maxAltM: 141,
  },
};

function showText(
  text: string | RegExp,
  options: LaunchOptions & { isMain?: boolean },
): ScreenState {
  return { ...options, prepare: page => waitForText(page, text) };
}

async function openBearingEditor(page: Page) {
  await waitForText(page, '±4 m');
  await tapButton(page, 'Set bearing');
}

captureStates('compass', {
  noBearing: showText('±4 m', {}),
  offBearing: showText('Turn right', {
    ...WALKING,
    target: createBearingTarget(120, 'true'),
    isMain: true,
  }),
  onBearing: showText('On bearing', {
    ...WALKING,
    target: createBearingTarget(90, 'true'),
  }),
  waypoint: showText(' min', {
    ...WALKING,
    target: createWaypointTarget(
      'Car park at the north trailhead',
      51.51,
      -0.11,
    ),
    isMain: true,
  }),
  arrived: showText('Arrived', {
    target: createWaypointTarget('Camp', 51.5, -0.12),
  }),
  waitingForFix: showText('True north needs location', {
    simulator: { hasGpsSignal: false },
    settings: { north: 'true' },
    target: createBearingTarget(120, 'true'),
  }),
  staleFix: {
    ...WALKING,
    target: createWaypointTarget('Camp', 51.51, -0.11),
    async prepare(page) {
      await waitForText(page, '±4 m');
      await setSimulator(page, {
        hasGpsSignal: false,
        isForeground: false,
        time: '2027-06-12T13:37:00Z',
      });
      await setSimulator(page, { isForeground: true });
      await waitForText(page, 'min ago');
    },
  },
  approximate: showText('Approximate', {
    simulator: { isLocationPrecise: false },
    settings: { coordFormat: 'DMS' },
  }),
  locationDenied: showText('Grant', {
    simulator: { locationPermission: 'blocked' },
    isMain: true,
  }),
  locationServicesOff: showText('Turn on', {
    simulator: { isLocationEnabled: false },
  }),
  calibration: showText('needs calibration', {
    simulator: { needsCalibration: true },
  }),
  interference: showText('Magnetic interference', {
    simulator: { interferenceUt: 70 },
    isMain: true,
  }),
  magneticPole: showText('unreliable', { simulator: { lat: 86, lon: 140 } }),
  noCompassSensor: showText('Your course', {
    simulator: { hasMagnetometer: false, speedMs: 1.3 },
  }),
  noBarometer: showText('±14 ft', {
    simulator: { hasBarometer: false, headingDeg: 247 },
    settings: { units: 'imperial', tempUnit: 'F', coordFormat: 'UTM' },
  }),
  shareMenu: { prepare: page => tapButton(page, 'Share position') },
  resetConfirmation: {
    ...WALKING,
    prepare: page => tapButton(page, 'Reset stats'),
  },
  undoToast: {
    target: createWaypointTarget('Camp', 51.51, -0.11),
    async prepare(page) {
      await waitForText(page, 'Turn');
      await page.getByTestId('dial').tap({ position: { x: 250, y: 100 } });
      await waitForText(page, 'Undo');
    },
  },
  bearingEditor: {
    ...WALKING,
    target: createBearingTarget(247.5, 'true'),
    prepare: openBearingEditor,
    isMain: true,
  },
  bearingEditorError: {
    async prepare(page) {
      await openBearingEditor(page);
      await page.getByRole('textbox').fill('400');
      await tapButton(page, 'Follow this bearing');
    },
  },
});
