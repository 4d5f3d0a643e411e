import {
  openApp,
  openTab,
  setSimulator,
  tapButton,
  test,
} from '~test/e2e/support/preview';
import { STORAGE_KEY } from '~test/support/storedState';

import { captureStates, waitForText } from './captureStates';

captureStates('app', {
  storageFailure: {
    simulator: { isStorageReadable: false },
    prepare: page => waitForText(page, 'could not be opened'),
    isMain: true,
  },
  unsavedChanges: {
    async prepare(page) {
      await openTab(page, 'Settings');
      await setSimulator(page, { isDiskFull: true });
      await page.getByRole('radio', { name: 'Nautical' }).tap();
      await waitForText(page, 'Your changes are not saved yet');
    },
  },
  errorBoundary: {
    async prepare(page) {
      await page.evaluate(() => {
        window.phone.services.clock.getUtcOffsetMinutes = () => {
          throw new Error('injected fault');
        };
      });
      await waitForText(page, 'Something went wrong');
    },
  },
});

test('app damaged settings', async ({ page }) => {
  await page.addInitScript(
    key => localStorage.setItem(key, '{"set'),
    STORAGE_KEY,
  );
  await page.goto('/');
  await waitForText(page, 'Your settings are damaged');
  await page.screenshot({ path: 'build/screenshots/app/damagedSettings.png' });
  await tapButton(page, 'Start afresh');
  await waitForText(page, 'Start afresh?');
  await page.screenshot({ path: 'build/screenshots/app/startAfresh.png' });
});

// The native splash cannot run here. The preview shows the same image on the same colour while storage opens.
test('app splash', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => {
    window.phone.services.openDatabase = () => new Promise(() => {});
  });
  await setSimulator(page, { launchCount: 2 });
  await page.getByRole('tablist').waitFor({ state: 'detached' });
  await page.screenshot({ path: 'build/screenshots/app/splash.png' });
});
