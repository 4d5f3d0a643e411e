import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import * as Linking from 'expo-linking';
import { getLocales } from 'expo-localization';
import { AppState, Platform, type AppStateStatus } from 'react-native';

import type { SystemService } from '~/services/system';

export const systemService: SystemService = {
  appVersion: Constants.expoConfig?.version ?? '',
  systemVersion: `${Platform.OS} ${Platform.Version}`,

  getLanguageCodes: () =>
    getLocales().flatMap(locale => locale.languageCode ?? []),

  getRegionCode: () => getLocales()[0].regionCode,

  watchForeground(onChange) {
    // iOS is 'inactive' under a permission prompt or the control centre, while the app is still visible.
    const reportState = (state: AppStateStatus) =>
      onChange(state !== 'background');

    reportState(AppState.currentState);
    const subscription = AppState.addEventListener('change', reportState);
    return () => subscription.remove();
  },

  interceptUncaughtErrors(onError) {
    const handleError = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => {
      void onError(error).finally(() => handleError(error, isFatal));
    });
  },

  openAppSettings: () => Linking.openSettings(),

  // iOS has no public link to the system-wide location switch.
  openLocationSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),

  async openUrl(url) {
    await Linking.openURL(url);
  },

  createUuid: () => randomUUID(),
};
