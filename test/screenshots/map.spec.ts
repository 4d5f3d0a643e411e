import type { Page } from '@playwright/test';

import {
  panMap,
  submitSearchText,
  typeSearchText,
} from '~test/e2e/support/map';
import { openTab, setSimulator, tapButton } from '~test/e2e/support/preview';
import { recordTravelEast } from '~test/e2e/support/recording';
import { storeWaypoints } from '~test/e2e/support/waypoints';
import { TRACK_GPX } from '~test/support/mapTrack';
import {
  createBearingTarget,
  createWaypointTarget,
} from '~test/support/storedState';
import { createWaypoint } from '~test/support/waypoints';

import { captureStates, waitForText } from './captureStates';

const WAYPOINTS = [
  createWaypoint({ id: 'target', name: 'Car', lat: 51.5012, lon: -0.1205 }),
  createWaypoint({ id: 'mooring', name: 'Mooring', lat: 51.5006, lon: -0.118 }),
];

/** Opens the tab, runs `step`, and waits for `text`. */
function prepareMap(
  text: string | RegExp,
  step?: (page: Page) => Promise<unknown>,
) {
  return async (page: Page) => {
    await openTab(page, 'Map');
    await step?.(page);
    await waitForText(page, text);
  };
}

const submitText = (text: string) => (page: Page) =>
  submitSearchText(page, text);
const typeText = (text: string) => (page: Page) => typeSearchText(page, text);
const panAside = (page: Page) => panMap(page, 40, 30);
const openTypeMenu = (page: Page) => tapButton(page, /^Map type/);

async function showCoast(page: Page) {
  await submitSearchText(page, '50.7, -1.3');
  await page.mouse.move(160, 250);
  await page.mouse.wheel(0, 3600);
}

async function openTrack(page: Page) {
  await page.evaluate(
    text =>
      window.phone.services.incomingLinks.openFile(
        new TextEncoder().encode(text),
        'walk.gpx',
      ),
    TRACK_GPX,
  );
  await tapButton(page, /^River walk/);
}

captureStates('map', {
  followedTrack: {
    simulator: { headingDeg: 300 },
    async prepare(page) {
      await openTrack(page);
      await tapButton(page, 'Follow');
      await prepareMap('Westminster Bridge Road')(page);
    },
  },
  shownTrack: {
    async prepare(page) {
      await openTrack(page);
      await tapButton(page, 'Show on map');
      await waitForText(page, 'London Eye');
    },
    isMain: true,
  },
  recording: {
    async prepare(page) {
      await recordTravelEast(page);
      await prepareMap(/^You, /)(page);
    },
  },
  following: {
    target: createBearingTarget(40),
    simulator: { headingDeg: 300 },
    prepare: prepareMap('Westminster Bridge Road'),
    isMain: true,
  },
  staleFix: {
    prepare: prepareMap('Your last known position', page =>
      setSimulator(page, { hasGpsSignal: false, time: '2027-06-12T16:32:08Z' }),
    ),
    isMain: true,
  },
  coarseFix: {
    simulator: { accuracyM: 180 },
    prepare: prepareMap('Your approximate position'),
  },
  approximateLocation: {
    settings: { coordFormat: 'MGRS', units: 'nautical' },
    simulator: { accuracyM: 250 },
    prepare: prepareMap('from you', submitText('51.51, -0.13')),
  },
  named: {
    settings: { coordFormat: 'DMS', north: 'true' },
    prepare: prepareMap('Big Ben', async page => {
      await waitForText(page, 'Westminster Bridge Road');
      await panMap(page, -120, -110);
    }),
    isMain: true,
  },
  lookingUp: {
    simulator: { geocoderServer: 'timeout' },
    prepare: prepareMap(/from you/, panAside),
  },
  unnamed: {
    prepare: prepareMap('Nothing here has a name', submitText('45, -30')),
  },
  lookupFailed: {
    simulator: { geocoderServer: 'error' },
    prepare: prepareMap('Its name could not be looked up', panAside),
  },
  searchOpen: { prepare: prepareMap('Find a place', typeText('')) },
  suggestions: {
    prepare: prepareMap('Cambridge', typeText('ca')),
    isMain: true,
  },
  searching: {
    simulator: { geocoderServer: 'timeout' },
    async prepare(page) {
      await openTab(page, 'Map');
      await submitSearchText(page, 'london');
    },
  },
  results: { prepare: prepareMap('Tower Bridge', submitText('london')) },
  noResults: { prepare: prepareMap('No places found', submitText('xyzzy')) },
  searchUnavailable: {
    simulator: { geocoderServer: 'rateLimited' },
    prepare: prepareMap('Search unavailable', submitText('paris')),
    isMain: true,
  },
  coordinates: {
    prepare: prepareMap('Show on map', typeText('30UXC9988909362')),
  },
  ambiguous: {
    prepare: prepareMap(
      /more than one position/,
      typeText('19S 372361 4107915'),
    ),
  },
  unreadableLink: {
    prepare: prepareMap(
      /This link has no position/,
      typeText('https://maps.app.goo.gl/AbC123'),
    ),
  },
  outOfRange: { prepare: prepareMap(/Latitude must/, typeText('91, 10')) },
  typeSwitcher: { prepare: prepareMap('Satellite', openTypeMenu) },
  typeSwitcherApple: {
    simulator: { mapProvider: 'apple' },
    prepare: prepareMap('Satellite', openTypeMenu),
  },
  satellite: {
    settings: { mapType: 'satellite' },
    prepare: prepareMap(/from you/, showCoast),
  },
  hybrid: {
    settings: { mapType: 'hybrid' },
    prepare: prepareMap(/from you/, showCoast),
  },
  terrain: {
    settings: { mapType: 'terrain' },
    prepare: prepareMap(/from you/, showCoast),
  },
  markers: {
    target: createWaypointTarget('Car', 51.5012, -0.1205),
    async prepare(page) {
      await storeWaypoints(page, WAYPOINTS);
      await openTab(page, 'Map');
      await tapButton(page, 'Mooring');
      await waitForText(page, 'Saved in Places');
    },
  },
  offline: {
    simulator: { isOnline: false },
    prepare: prepareMap('Offline', panAside),
    isMain: true,
  },
  worldView: {
    simulator: { locationPermission: 'blocked' },
    prepare: prepareMap('Nothing here has a name'),
    isMain: true,
  },
  noMapKey: {
    simulator: { mapProvider: 'none' },
    prepare: prepareMap('Westminster Bridge Road'),
    isMain: true,
  },
  smsUnavailable: {
    simulator: { hasSms: false },
    prepare: prepareMap('This device cannot send SMS.', page =>
      tapButton(page, 'SMS'),
    ),
  },
});
