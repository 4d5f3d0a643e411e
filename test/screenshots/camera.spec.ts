import type { Page } from '@playwright/test';

import {
  openCamera,
  setProject,
  takePhoto,
  tapZoomSlider,
} from '~test/e2e/support/camera';
import { openTab, setSimulator, tapButton } from '~test/e2e/support/preview';

import { captureStates, waitForText, type ScreenState } from './captureStates';

const UPRIGHT = { pitchDeg: 90, headingDeg: 214 };

const showText = (
  text: string,
  simulator: ScreenState['simulator'],
): ScreenState => ({
  simulator: { ...UPRIGHT, ...simulator },
  async prepare(page) {
    await openTab(page, 'Camera');
    await waitForText(page, text);
  },
});

const showStatus = (
  status: 'starting' | 'interrupted' | 'failed',
  text: string,
): ScreenState => ({
  simulator: UPRIGHT,
  async prepare(page) {
    await page.evaluate(forcedStatus => {
      window.phone.services.camera.forcedStatus = forcedStatus;
    }, status);
    await openTab(page, 'Camera');
    await waitForText(page, text);
  },
});

const actOnCamera = (runAction: (page: Page) => Promise<unknown>) => ({
  simulator: UPRIGHT,
  async prepare(page: Page) {
    await openCamera(page);
    await waitForText(page, '© OpenStreetMap');
    await runAction(page);
  },
});

captureStates('camera', {
  ready: { ...actOnCamera(takePhoto), isMain: true },
  permissionExplanation: showText('Photos that show where and when', {
    cameraPermission: 'prompt',
  }),
  denied: showText('Camera access is off', { cameraPermission: 'blocked' }),
  noCamera: showText('no rear camera', { hasCamera: false }),
  starting: showStatus('starting', 'Starting the camera'),
  paused: {
    ...showStatus('interrupted', 'The camera is paused'),
    isMain: true,
  },
  failed: showStatus('failed', 'The camera is not responding'),
  noFix: showText('Waiting for location', { hasGpsSignal: false }),
  warnings: {
    ...showText('Compass needs calibration', {
      hasGpsSignal: false,
      needsCalibration: true,
    }),
    isMain: true,
  },
  flat: showText('Aim nearer the horizon', { pitchDeg: 0 }),
  landscape: showText('© OpenStreetMap', { pitchDeg: 0, rollDeg: -90 }),
  nightMode: actOnCamera(async page => {
    await page.getByRole('switch', { name: 'Night mode' }).tap();
    await tapZoomSlider(page, 0.5);
  }),
  flashlight: actOnCamera(page =>
    page.getByRole('switch', { name: 'Flashlight' }).tap(),
  ),
  project: {
    ...actOnCamera(page => tapButton(page, 'Zoom to 30x')),
    settings: { projectName: 'Harbour wall survey', coordFormat: 'DMS' },
  },
  saving: actOnCamera(async page => {
    await page.evaluate(() => {
      window.phone.services.files.readBytes = () => new Promise(() => {});
    });
    for (let index = 0; index < 3; index++) await tapButton(page, 'Take photo');
  }),
  saveFailed: actOnCamera(async page => {
    await setSimulator(page, { isDiskFull: true });
    await tapButton(page, 'Take photo');
    await waitForText(page, 'The photo was not saved.');
  }),
  libraryRefused: actOnCamera(async page => {
    await setSimulator(page, { mediaLibraryPermission: 'blocked' });
    await takePhoto(page);
    await waitForText(page, 'Saved in Northmark only');
  }),
});

captureStates('projectEditor', {
  empty: actOnCamera(page => tapButton(page, 'Set project')),
  earlierProjects: {
    ...actOnCamera(async page => {
      for (const name of ['Mill Lane culvert', 'Harbour wall survey']) {
        await setProject(page, name);
        await takePhoto(page);
      }
      await tapButton(page, 'Change project');
    }),
    isMain: true,
  },
  stampOff: {
    ...actOnCamera(page => tapButton(page, 'Set project')),
    settings: { stampFields: ['placeName'] },
  },
});
