import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Dimensions } from 'react-native';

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
    setBackgroundColorAsync(color).catch(console.warn);
  },

  keepAwake() {
    activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(console.warn);
    return () => {
      deactivateKeepAwake(KEEP_AWAKE_TAG).catch(console.warn);
    };
  },
};
