import type { Page } from '@playwright/test';

import {
  chooseMenuAction,
  setSimulator,
  tapButton,
} from '~test/e2e/support/preview';
import {
  chooseAddAction,
  getRow,
  openPlacesWith,
  tapRow,
} from '~test/e2e/support/waypoints';
import { createWaypoint } from '~test/support/waypoints';

import { captureStates, waitForText } from './captureStates';

const WAYPOINTS = [
  { name: 'Spring', lat: 51.501, lon: -0.123, note: 'Reliable until August' },
  {
    name: 'Camp',
    lat: 51.5124,
    lon: -0.1127,
    altM: 387,
    accuracyM: 2.4,
    note: 'Flat ground behind the wall.\nAsk at the farm for water.',
  },
  {
    name: 'Mark 3',
    lat: 51.4887,
    lon: -0.0991,
    altM: 8,
    accuracyM: 4,
    createdAt: '2027-06-12T12:05:00.000Z',
  },
  { name: 'Car', lat: 51.4647, lon: -0.1582, altM: 24 },
  {
    name: 'Boundary stone below the old shepherd’s hut on the north ridge',
    lat: 51.5133,
    lon: -0.0347,
    altM: 61,
    accuracyM: 2,
  },
  { name: 'Box Hill trig point', lat: 51.2553, lon: -0.3086, altM: 224 },
  { name: 'Ben Nevis', lat: 56.7969, lon: -5.0036, altM: 1345 },
  { name: 'Seattle', lat: 47.6, lon: -122.33 },
].map(values => createWaypoint({ id: values.name, ...values }));

const openList = (page: Page) => openPlacesWith(page, WAYPOINTS);

async function openRowMenu(page: Page) {
  await openList(page);
  await getRow(page, 'Spring').click({ delay: 800 });
}

async function openDetail(page: Page) {
  await openList(page);
  await tapRow(page, 'Camp');
}

async function startAdding(page: Page, actionName: string) {
  await tapButton(page, 'Places');
  await chooseAddAction(page, actionName);
}

const fillField = (page: Page, name: string, text: string) =>
  page.getByRole('textbox', { name, exact: true }).fill(text);

async function openAddForm(page: Page, coordinates: string) {
  await startAdding(page, 'Type coordinates');
  await fillField(page, 'Coordinates', coordinates);
}

async function ageFix(page: Page) {
  await waitForText(page, '±4 m');
  await setSimulator(page, {
    hasGpsSignal: false,
    time: '2027-06-12T13:37:00Z',
  });
  await waitForText(page, 'min ago');
}

async function collectFixes(page: Page) {
  await startAdding(page, 'Average position');
  for (let index = 0; index < 8; index++) {
    await setSimulator(page, {
      lat: 51.5 + Math.sin(index * 2.4) * 2e-5,
      lon: -0.12 + Math.cos(index * 1.7) * 4e-5,
    });
    await page.waitForTimeout(500);
  }
}

function breakQueries(page: Page, fault: 'hang' | 'reject') {
  return page.evaluate(async isHanging => {
    const database = await window.phone.services.openDatabase();
    database.query = () =>
      isHanging
        ? new Promise(() => undefined)
        : Promise.reject(new Error('disk I/O error'));
  }, fault === 'hang');
}

captureStates('waypoints', {
  list: { isMain: true, settings: { north: 'true' }, prepare: openList },
  guiding: {
    async prepare(page) {
      await openDetail(page);
      await tapButton(page, 'Go to');
      await tapButton(page, 'Places');
    },
  },
  empty: { isMain: true, prepare: page => tapButton(page, 'Places') },
  loading: {
    async prepare(page) {
      await breakQueries(page, 'hang');
      await tapButton(page, 'Places');
    },
  },
  loadFailed: {
    async prepare(page) {
      await breakQueries(page, 'reject');
      await tapButton(page, 'Places');
    },
  },
  refreshFailed: {
    async prepare(page) {
      await openList(page);
      await breakQueries(page, 'reject');
      await tapButton(page, 'Save here');
    },
  },
  noMatch: {
    async prepare(page) {
      await openList(page);
      await page.getByLabel('Filter by name').fill('harbour');
    },
  },
  locationDenied: {
    simulator: { locationPermission: 'blocked' },
    prepare: openList,
  },
  staleFix: {
    async prepare(page) {
      await openList(page);
      await ageFix(page);
    },
  },
  coarseFix: {
    simulator: { isLocationPrecise: false },
    async prepare(page) {
      await openList(page);
      await tapButton(page, 'Save here');
    },
  },
  rowMenu: { prepare: openRowMenu },
  deleted: {
    async prepare(page) {
      await openRowMenu(page);
      await chooseMenuAction(page, 'Delete');
    },
  },
  orderOutdated: {
    async prepare(page) {
      await openList(page);
      await page
        .getByTestId('waypointList')
        .evaluate(list => list.scrollBy(0, 50));
      await setSimulator(page, { lat: 51.4 });
      await waitForText(page, 'Sort again');
    },
  },
  selection: {
    isMain: true,
    async prepare(page) {
      await openRowMenu(page);
      await chooseMenuAction(page, 'Select');
      await tapRow(page, 'Camp');
    },
  },
  detail: { isMain: true, prepare: openDetail },
  mark: {
    isMain: true,
    prepare: page => tapButton(page, 'Mark this position'),
  },
  staleMark: {
    async prepare(page) {
      await ageFix(page);
      await tapButton(page, 'Mark this position');
    },
  },
  addMenu: {
    async prepare(page) {
      await openList(page);
      await tapButton(page, 'Add');
    },
  },
  average: { isMain: true, prepare: collectFixes },
  averageWaiting: {
    simulator: { hasGpsSignal: false },
    prepare: page => startAdding(page, 'Average position'),
  },
  offset: {
    isMain: true,
    async prepare(page) {
      await startAdding(page, 'Offset from here');
      await fillField(page, 'Degrees from magnetic north', '247');
      await fillField(page, 'Distance (m)', '120');
    },
  },
  offsetError: {
    async prepare(page) {
      await openDetail(page);
      await tapButton(page, 'Offset from this place');
      await tapButton(page, 'Save');
    },
  },
  addAmbiguous: { prepare: page => openAddForm(page, '19S 372361 4107915') },
  add: {
    isMain: true,
    prepare: page => openAddForm(page, '30U 699000 5709000'),
  },
  addError: {
    async prepare(page) {
      await openAddForm(page, '91, 10');
      await tapButton(page, 'Save');
    },
  },
  edit: {
    async prepare(page) {
      await openDetail(page);
      await tapButton(page, 'Edit');
      await fillField(page, 'Coordinates', '51.5125, -0.1127');
    },
  },
});
