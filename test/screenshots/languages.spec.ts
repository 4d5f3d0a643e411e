import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createI18n } from '~/lib/i18n';
import { HOUR_MS } from '~/util/time';
import { findControlFaults } from '~test/e2e/support/audit';
import { seedPhotos } from '~test/e2e/support/gallery';
import { panMap } from '~test/e2e/support/map';
import {
  expect,
  openApp,
  openTab,
  tapButton,
  test,
} from '~test/e2e/support/preview';
import { storeWaypoints } from '~test/e2e/support/waypoints';
import { createWaypointTarget } from '~test/support/storedState';
import { buildPhotoSeries } from '~test/support/storePhotos';
import { createWaypoint } from '~test/support/waypoints';

import { waitForText } from './captureStates';

const SETTLE_TIME_MS = 600;

const VARIANTS = [
  { name: 'de', language: 'de' },
  { name: 'fr', language: 'fr' },
  { name: 'es', language: 'es' },
  { name: 'deSmall', language: 'de', viewport: { width: 320, height: 568 } },
] as const;

const WAYPOINT = createWaypoint({
  id: 'target',
  name: 'Camping',
  lat: 51.51,
  lon: -0.11,
});

/** Each step starts on the screen of the step before it. */
type Steps = Record<string, (page: Page, t: TFunction) => Promise<unknown>>;

const TAB_STEPS: Steps = {
  compass: page => waitForText(page, '±4 m'),
  async weather(page, t) {
    await openTab(page, t('Weather'));
    await waitForText(page, t('Gusts'));
  },
  weatherBottom: (page, t) =>
    page
      .getByText(t('Weather data by Open-Meteo.com'))
      .scrollIntoViewIfNeeded(),
  async map(page, t) {
    await openTab(page, t('Map'));
    await waitForText(page, 'Westminster Bridge Road');
    await panMap(page, -120, -110);
    await waitForText(page, 'Big Ben');
  },
  async camera(page, t) {
    await openTab(page, t('Camera'));
    await waitForText(page, '© OpenStreetMap');
  },
  settings: (page, t) => openTab(page, t('Settings')),
  settingsBottom: (page, t) =>
    page.getByRole('button', { name: t('About') }).scrollIntoViewIfNeeded(),
};

const WAYPOINT_STEPS: Steps = {
  async waypoints(page, t) {
    await storeWaypoints(page, [WAYPOINT]);
    await tapButton(page, t('Places'));
  },
  async bearingEditor(page, t) {
    await tapButton(page, t('Back'));
    await tapButton(page, t('Set bearing'));
  },
};

const PHOTO_STEPS: Steps = {
  async gallery(page, t) {
    await seedPhotos(page, buildPhotoSeries(9, {}, 3 * HOUR_MS));
    await openTab(page, t('Camera'));
    await tapButton(page, t('Open gallery'));
    await waitForText(page, t('Yesterday'));
  },
  async gallerySelection(page, t) {
    await tapButton(page, t('Select'));
    await tapButton(page, t('Select all'));
  },
  async photo(page, t) {
    await tapButton(page, t('Stop selecting'));
    const labelPrefix = t('Photo, {{description}}', { description: '' });
    await page.getByLabel(labelPrefix).first().tap();
  },
  async photoExport(page, t) {
    await tapButton(page, t('Back'));
    await tapButton(page, t('Export day: {{day}}', { day: t('Today') }));
    await waitForText(page, t('Original files'));
  },
};

/** Saves build/screenshots/languages/STEP.VARIANT.png for every step, in Classic. */
function captureSteps(groupName: string, steps: Steps) {
  for (const variant of VARIANTS) {
    test(`languages ${groupName} ${variant.name}`, async ({ page }) => {
      if ('viewport' in variant) await page.setViewportSize(variant.viewport);
      await openApp(page, {
        simulator: { deviceLanguage: variant.language, speedMs: 1.33 },
        settings: { north: 'true' },
        target: createWaypointTarget(WAYPOINT.name, WAYPOINT.lat, WAYPOINT.lon),
      });
      const { t } = createI18n(variant.language);

      for (const [stepName, runStep] of Object.entries(steps)) {
        await runStep(page, t);
        await page.waitForTimeout(SETTLE_TIME_MS);
        await page.screenshot({
          path: `build/screenshots/languages/${stepName}.${variant.name}.png`,
        });
        expect.soft(await findControlFaults(page), stepName).toEqual([]);
      }
    });
  }
}

captureSteps('tabs', TAB_STEPS);
captureSteps('waypoints', WAYPOINT_STEPS);
captureSteps('photos', PHOTO_STEPS);
