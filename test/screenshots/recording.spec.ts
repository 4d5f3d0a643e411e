import {
  openTab,
  restartApp,
  setSimulator,
  tapButton,
} from '~test/e2e/support/preview';
import { recordTravelEast } from '~test/e2e/support/recording';

import { captureStates, waitForText } from './captureStates';

captureStates('recording', {
  running: { prepare: recordTravelEast },
  weakGps: {
    async prepare(page) {
      await recordTravelEast(page);
      await setSimulator(page, { accuracyM: 80 });
      await waitForText(page, 'Paused: weak GPS');
    },
    isMain: true,
  },
  noGps: {
    simulator: { hasGpsSignal: false },
    async prepare(page) {
      await tapButton(page, 'Record');
      await openTab(page, 'Settings');
      await waitForText(page, 'Recording · Paused: no GPS');
    },
  },
  menu: {
    async prepare(page) {
      await recordTravelEast(page);
      await tapButton(page, 'Stop');
      await waitForText(page, 'Stop and save');
    },
  },
  onMap: {
    async prepare(page) {
      await recordTravelEast(page);
      await openTab(page, 'Map');
      await waitForText(page, /^Recording · /);
    },
  },
  onCamera: {
    async prepare(page) {
      await recordTravelEast(page);
      await openTab(page, 'Camera');
      await waitForText(page, /^Recording · /);
    },
  },
  interrupted: {
    async prepare(page) {
      await recordTravelEast(page);
      await restartApp(page);
      await waitForText(page, 'Recording interrupted');
    },
    isMain: true,
  },
  diskFull: {
    async prepare(page) {
      await setSimulator(page, { isDiskFull: true });
      await recordTravelEast(page);
      await waitForText(page, 'Your recording is not saved yet');
    },
  },
});
