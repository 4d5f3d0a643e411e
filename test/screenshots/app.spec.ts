import { openApp, setSimulator, test } from '~test/e2e/support/preview';

import { captureStates, waitForText } from './captureStates';

captureStates('app', {
  storageFailure: {
    simulator: { isStorageReadable: false },
    prepare: page => waitForText(page, 'could not be opened'),
    isMain: true,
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
