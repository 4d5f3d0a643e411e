import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Dimensions } from 'react-native';

import { logError } from '~/lib/diagnostics/logError';
import type { DisplayService } from '~/services/system';

const KEEP_AWAKE_TAG = 'northmark';

// On Android these calls reject while no activity exists, when there is no window to change.
export const displayService: DisplayService = {
  watchFontScale(onChange) {
    onChange(Dimensions.get('window').fontScale);
    const subscription = Dimensions.addEventListener('change', ({ window }) =>
      onChange(window.fontScale),
    );
    return () => subscription.remove();
  },

  hideSplash: () => SplashScreen.hide(),

  setWindowColor(color) {
    setBackgroundColorAsync(color).catch(error =>
      logError('setWindowColor', error),
    );
  },

  keepAwake() {
    activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(error =>
      logError('activateKeepAwake', error),
    );
    return () => {
      deactivateKeepAwake(KEEP_AWAKE_TAG).catch(error =>
        logError('deactivateKeepAwake', error),
      );
    };
  },
};
