import type { DisplayService, SystemService } from '~/services/system';
import type { EventLog } from '~dev/simulator/eventLog';
import { watchField, type Simulator } from '~dev/simulator/state';

import { version } from '../../package.json';

export function createSimulatedSystem(
  simulator: Simulator,
  eventLog: EventLog,
): SystemService {
  let uuidCount = 0;

  return {
    appVersion: version,
    systemVersion: 'simulator',
    getRegionCode: () => simulator.getState().deviceRegion,
    getLanguageCodes: () => [simulator.getState().deviceLanguage],
    watchForeground: onChange =>
      watchField(simulator, 'isForeground', onChange),
    // The browser's console and Jest report them.
    interceptUncaughtErrors: () => {},
    openAppSettings: async () => eventLog.record('openSettings', 'app'),
    openLocationSettings: async () =>
      eventLog.record('openSettings', 'location'),
    openUrl: async url => eventLog.record('openUrl', url),
    createUuid: () =>
      `00000000-0000-4000-8000-${String(++uuidCount).padStart(12, '0')}`,
  };
}

export interface SimulatedDisplay extends DisplayService {
  isKeptAwake: boolean;
  isSplashVisible: boolean;
  windowColor: string | null;
}

export function createSimulatedDisplay(simulator: Simulator): SimulatedDisplay {
  const display: SimulatedDisplay = {
    isKeptAwake: false,
    isSplashVisible: true,
    windowColor: null,

    watchFontScale: onChange => watchField(simulator, 'fontScale', onChange),

    hideSplash() {
      display.isSplashVisible = false;
    },

    setWindowColor(color) {
      display.windowColor = color;
    },

    keepAwake() {
      display.isKeptAwake = true;
      return () => {
        display.isKeptAwake = false;
      };
    },
  };
  return display;
}
