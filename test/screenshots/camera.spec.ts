import type { Page } from '@playwright/test';

import {
  openCamera,
  setProject,
  takePhoto,
  tapZoomSlider,
} from '~test/e2e/support/camera';
import { openTab, setSimulator, tapButton } from '~test/e2e/support/preview';
import { START_TIME } from '~test/support/storedState';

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

const showSight = (
  simulator: ScreenState['simulator'],
  runAction?: (page: Page) => Promise<unknown>,
): ScreenState => ({
  simulator: { ...UPRIGHT, ...simulator },
  settings: { projectName: 'Mill Lane', north: 'true' },
  target: {
    kind: 'bearing',
    bearingDeg: 199,
    reference: 'true',
    setAt: START_TIME,
  },
  async prepare(page) {
    await openCamera(page);
    await page.getByRole('switch', { name: 'Sight' }).tap();
    await runAction?.(page);
  },
});

captureStates('camera', {
  ready: { ...actOnCamera(takePhoto), isMain: true },
  sight: { ...showSight({ pitchDeg: 102.4 }, takePhoto), isMain: true },
  sightLandscape: showSight({ pitchDeg: 8, rollDeg: -90, headingDeg: 120 }),
  sightOtherLandscape: showSight({ pitchDeg: 8, rollDeg: 90, headingDeg: 300 }),
  sightZoomed: showSight({}, page => tapZoomSlider(page, 0.95)),
  sightInaccurate: {
    ...showSight({ interferenceUt: 60 }, page =>
      waitForText(page, 'Magnetic interference'),
    ),
    isMain: true,
  },
  sightSteep: showSight({ pitchDeg: 10 }),
  inaccurateHeading: showText('Heading too rough', { interferenceUt: 60 }),
  coarseFix: showText('too rough for a place name', { accuracyM: 2000 }),
  otherSite: {
    ...actOnCamera(async page => {
      await takePhoto(page);
      await setSimulator(page, { lat: 51.53 });
      await waitForText(page, 'Still at');
    }),
    settings: { projectName: 'Mill Lane' },
    isMain: true,
  },
  waitingForRoom: actOnCamera(async page => {
    await page.evaluate(() => {
      window.phone.services.files.writeFile = () =>
        Promise.reject(new Error('ENOSPC'));
    });
    await takePhoto(page);
    await waitForText(page, 'waiting to be saved');
  }),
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
    await tapZoomSlider(page, 0.39);
  }),
  flashlight: actOnCamera(page =>
    page.getByRole('switch', { name: 'Flashlight' }).tap(),
  ),
  project: {
    ...actOnCamera(page => tapZoomSlider(page, 0.95)),
    settings: {
      projectName: 'Harbour wall survey, north quay and approaches',
      coordFormat: 'DMS',
    },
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
