import type { Page } from '@playwright/test';

import {
  chooseMenuAction,
  setSimulator,
  tapButton,
} from '~test/e2e/support/preview';
import { importFile, openPlacesWith } from '~test/e2e/support/waypoints';
import {
  createGpx,
  createTrackXml,
  createWaypointXml,
} from '~test/support/gpx';
import { createWaypoint } from '~test/support/waypoints';

import { captureStates, waitForText } from './captureStates';

const WAYPOINTS = [
  { name: 'Car', lat: 51.50001, lon: -0.12 },
  { name: 'Camp', lat: 51.5031, lon: -0.1265 },
  {
    name: 'Spring below the old shepherd’s hut on the north ridge',
    lat: 51.4912,
    lon: -0.1043,
  },
  { name: 'Mooring 14', lat: 51.5069, lon: -0.0712 },
  { name: 'Place 11 Jun 18:05', lat: 51.4421, lon: -0.2744 },
  { name: 'Box Hill trig point', lat: 51.2553, lon: -0.3086 },
  { name: 'Dover Marina', lat: 51.1183, lon: 1.3117 },
  { name: 'Ben Nevis', lat: 56.7969, lon: -5.0036 },
  { name: 'Seattle', lat: 47.6, lon: -122.33 },
].map(createWaypoint);

const openList = (page: Page) => openPlacesWith(page, WAYPOINTS);

async function openRowMenu(page: Page) {
  await openList(page);
  await page.getByText('Camp').tap();
}

async function openAddForm(page: Page, coordinates: string) {
  await tapButton(page, 'Places');
  await tapButton(page, 'Type coordinates');
  await page.getByLabel('Coordinates', { exact: true }).fill(coordinates);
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
  list: {
    isMain: true,
    settings: { coordFormat: 'DMS' },
    async prepare(page) {
      await openRowMenu(page);
      await chooseMenuAction(page, 'Go to');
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
      await setSimulator(page, {
        hasGpsSignal: false,
        isForeground: false,
        time: '2027-06-12T13:37:00Z',
      });
      await setSimulator(page, { isForeground: true });
      await waitForText(page, 'min ago');
      await tapButton(page, 'Save here');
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
  transferMenu: {
    async prepare(page) {
      await openList(page);
      await tapButton(page, 'Import and export');
    },
  },
  importing: {
    async prepare(page) {
      await tapButton(page, 'Places');
      await waitForText(page, 'No places yet');
      await breakQueries(page, 'hang');
      await importFile(page, createGpx(''));
    },
  },
  importReport: {
    isMain: true,
    async prepare(page) {
      const huts = ['Upper hut', 'Lower hut', 'Ford']
        .map(name => createWaypointXml(name))
        .join('');
      await tapButton(page, 'Places');
      await importFile(
        page,
        createGpx(
          huts + huts + createWaypointXml('Summit', '147') + createTrackXml(2),
        ),
      );
    },
  },
  importFailed: {
    async prepare(page) {
      await tapButton(page, 'Places');
      await importFile(
        page,
        createGpx(createWaypointXml('Car').repeat(10_001)),
      );
      await waitForText(page, '10,000');
    },
  },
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
  rename: {
    async prepare(page) {
      await openRowMenu(page);
      await chooseMenuAction(page, 'Rename');
    },
  },
});
