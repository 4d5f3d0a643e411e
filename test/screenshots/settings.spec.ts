import type { Page } from '@playwright/test';

import {
  openTab,
  restartApp,
  setSimulator,
  tapButton,
} from '~test/e2e/support/preview';

import { captureStates, waitForText } from './captureStates';

async function openRow(page: Page, name: RegExp) {
  await openTab(page, 'Settings');
  await tapButton(page, name);
}

captureStates('settings', {
  top: {
    settings: { north: 'true', coordFormat: 'DMS' },
    prepare: page => openTab(page, 'Settings'),
    isMain: true,
  },
  bottom: {
    isMain: true,
    async prepare(page) {
      await openTab(page, 'Settings');
      await page.getByRole('switch', { name: 'Heading', exact: true }).tap();
      await page
        .getByRole('button', { name: 'About' })
        .scrollIntoViewIfNeeded();
    },
  },
  trueNorthRefused: {
    simulator: { locationPermission: 'blocked', hasGyroscope: false },
    async prepare(page) {
      await openTab(page, 'Settings');
      await page.getByRole('radio', { name: 'True' }).tap();
      await waitForText(page, 'True north needs location');
    },
  },
  coordinateFormat: {
    prepare: page => openRow(page, /^Coordinates/),
    isMain: true,
  },
  oldDeclination: {
    async prepare(page) {
      await openTab(page, 'Settings');
      await waitForText(page, /^\d\.\d° E$/);
      await setSimulator(page, {
        locationPermission: 'blocked',
        time: '2027-06-14T13:32:08Z',
      });
      await restartApp(page);
      await openTab(page, 'Settings');
      await waitForText(page, /^At your position on/);
    },
  },
  invalidSearchServer: {
    async prepare(page) {
      await openRow(page, /^Search server/);
      await page.getByLabel('Server address').fill('https:/geo.test');
      await tapButton(page, 'Save');
      await waitForText(page, /^Type an address like/);
    },
  },
  language: { prepare: page => openRow(page, /^Language/) },
  searchServer: { prepare: page => openRow(page, /^Search server/) },
  about: { prepare: page => openRow(page, /^About/), isMain: true },
});
