import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { MapProvider } from '~/services/map';

export function getMapProvider(): MapProvider {
  // app.config.ts sets this from the build's environment.
  if (Constants.expoConfig?.extra?.hasGoogleMapsKey?.[Platform.OS]) {
    return 'google';
  }
  return Platform.OS === 'ios' ? 'apple' : 'none';
}
