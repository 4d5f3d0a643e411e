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
