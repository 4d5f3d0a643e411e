import type { Page } from '@playwright/test';

import type { SimulatorState } from '~dev/simulator/state';
import { seedFollowedTrack } from '~test/e2e/support/compass';
import { restartApp, setSimulator, tapButton } from '~test/e2e/support/preview';
import {
  createBearingTarget,
  createTrackTarget,
  createWaypointTarget,
  type LaunchOptions,
} from '~test/support/storedState';

import { captureStates, waitForText, type ScreenState } from './captureStates';

const WALKING: LaunchOptions = {
  simulator: { speedMs: 1.33, headingDeg: 245.7, courseDeg: 251 },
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

function followTrack(
  text: string,
  simulator: Partial<SimulatorState>,
): ScreenState {
  return {
    ...WALKING,
    simulator: { headingDeg: 12, ...simulator },
    target: createTrackTarget('ridge', 'Eiger Trail'),
    async prepare(page) {
      await seedFollowedTrack(page, 'ridge');
      await waitForText(page, text);
    },
  };
}

/** After the next start, the query for a track's points never settles. */
function stallTrackQuery(page: Page) {
  return page.evaluate(async () => {
    const { services } = window.phone;
    const database = await services.openDatabase();
    services.openDatabase = async () => ({
      ...database,
      query: (sql, parameters) =>
        sql.includes('trackChunk')
          ? new Promise(() => {})
          : database.query(sql, parameters),
    });
  });
}

function scrollToLastRow(page: Page) {
  return page.getByText('Reset stats').evaluate(text => text.scrollIntoView());
}

async function openBearingEditor(page: Page) {
  await waitForText(page, '±4 m');
  await tapButton(page, 'Set bearing');
}

captureStates('compass', {
  noBearing: showText('±4 m', {}),
  offBearing: showText('Turn right', {
    ...WALKING,
    target: createBearingTarget(277, 'true'),
    isMain: true,
  }),
  onBearing: showText('On bearing', {
    ...WALKING,
    target: createBearingTarget(247, 'true'),
  }),
  bearingAtSun: showText('Turn left', {
    ...WALKING,
    target: createBearingTarget(222, 'true'),
  }),
  upright: showText('Camera direction', {
    simulator: { headingDeg: 312, pitchDeg: 85 },
    isMain: true,
  }),
  waypoint: showText(/° T · \d+ min/, {
    ...WALKING,
    target: createWaypointTarget(
      'Car park at the north trailhead',
      51.497,
      -0.14,
    ),
    isMain: true,
  }),
  arrived: showText('Arrived', {
    target: createWaypointTarget('Camp', 51.5, -0.12),
  }),
  nearby: showText('Within 50 m', {
    simulator: { accuracyM: 50 },
    target: createWaypointTarget('Camp', 51.5004, -0.12),
  }),
  onTrack: { ...followTrack('left', {}), isMain: true },
  offTrack: followTrack('Off track', { lat: 51.505, lon: -0.117 }),
  trackFinished: followTrack('Finished', { lat: 51.5286 }),
  trackLoading: {
    target: createTrackTarget('ridge', 'Eiger Trail'),
    async prepare(page) {
      await stallTrackQuery(page);
      await seedFollowedTrack(page, 'ridge');
      await waitForText(page, 'Loading track…');
    },
  },
  trackFailed: showText('could not be loaded', {
    target: createTrackTarget('missing', 'Eiger Trail'),
  }),
  markBesideWarning: {
    simulator: { needsCalibration: true, speedMs: 3 },
    async prepare(page) {
      await tapButton(page, 'Mark this position');
      await tapButton(page, 'Go to');
      await waitForText(page, /\d s ago/);
    },
  },
  recording: {
    ...WALKING,
    isMain: true,
    async prepare(page) {
      await tapButton(page, 'Record');
      await waitForText(page, 'Stop');
      await scrollToLastRow(page);
    },
  },
  oldDeclination: {
    ...WALKING,
    target: createBearingTarget(277, 'true'),
    isMain: true,
    async prepare(page) {
      await waitForText(page, '±4 m');
      await setSimulator(page, {
        hasGpsSignal: false,
        time: '2027-06-15T09:00:00Z',
      });
      await restartApp(page);
      await waitForText(page, 'Declination of');
    },
  },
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
    target: createWaypointTarget('Camp', 51.53, -0.11),
    isMain: true,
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
    target: createWaypointTarget('Camp', 51.51, -0.11),
    isMain: true,
  }),
  interference: {
    simulator: { headingDeg: 41 },
    isMain: true,
    async prepare(page) {
      await waitForText(page, '41°');
      await setSimulator(page, { interferenceUt: 40 });
      await waitForText(page, 'Magnetic interference');
    },
  },
  magneticPole: showText('unreliable', { simulator: { lat: 86, lon: 140 } }),
  noCompassSensor: showText('GPS course', {
    simulator: { hasMagnetometer: false, speedMs: 1.3 },
  }),
  sensorStopped: {
    ...WALKING,
    target: createBearingTarget(277, 'true'),
    async prepare(page) {
      await waitForText(page, 'Turn right');
      await setSimulator(page, { hasMagnetometer: false });
      await waitForText(page, 'Compass stopped');
    },
  },
  noBarometer: showText('±14 ft', {
    simulator: { hasBarometer: false, headingDeg: 247 },
    settings: { units: 'imperial', tempUnit: 'F', coordFormat: 'UTM' },
  }),
  shareMenu: { prepare: page => tapButton(page, 'Share position') },
  resetConfirmation: {
    ...WALKING,
    prepare: page => tapButton(page, 'Reset stats'),
  },
  tapConfirmation: {
    target: createWaypointTarget('Camp', 51.51, -0.11),
    async prepare(page) {
      await waitForText(page, '1.31 km');
      await page.getByTestId('dial').tap({ position: { x: 260, y: 80 } });
      await waitForText(page, 'Stop guiding to Camp?');
    },
  },
  undoToast: {
    target: createBearingTarget(247.5),
    async prepare(page) {
      await waitForText(page, 'Turn');
      await page.getByTestId('dial').tap({ position: { x: 260, y: 80 } });
      await waitForText(page, 'Undo');
    },
  },
  bearingEditor: {
    ...WALKING,
    target: createBearingTarget(247.5, 'true'),
    prepare: openBearingEditor,
    isMain: true,
  },
  bearingEditorWarning: {
    simulator: { needsCalibration: true },
    async prepare(page) {
      await waitForText(page, 'needs calibration');
      await openBearingEditor(page);
    },
  },
  bearingEditorError: {
    async prepare(page) {
      await openBearingEditor(page);
      await page.getByRole('textbox').fill('400');
      await tapButton(page, 'Follow this bearing');
    },
  },
});
