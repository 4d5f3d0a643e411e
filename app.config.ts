import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';

import permissionPrompts from './assets/permissionPrompts.json';
import { version } from './package.json';

const APP_ID = 'app.northmark';
const SPLASH_COLOR = '#070C10';

const ENGLISH_PROMPTS = permissionPrompts.en;

function readMapKey(variableName: string): string | undefined {
  const key = process.env[variableName]?.trim() || undefined;
  if (key === undefined && process.env.APP_VARIANT === 'release') {
    throw new Error(
      `${variableName} must be set when APP_VARIANT is "release"`,
    );
  }
  return key;
}

/**
 * Android 16 ignores the portrait lock on an unfolded phone, where a turned display puts the heading 90° off.
 * The opt-out ends with target SDK 37.
 */
function withLargeScreenPortraitLock(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, mod => {
    const attributes = {
      'android:name':
        'android.window.PROPERTY_COMPAT_ALLOW_RESTRICTED_RESIZABILITY',
      'android:value': 'true',
    };
    Object.assign(
      AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults),
      { property: [{ $: attributes }] },
    );
    return mod;
  });
}

export default function createConfig(): ExpoConfig {
  const iosGoogleMapsApiKey = readMapKey('GOOGLE_MAPS_IOS_API_KEY');
  const androidGoogleMapsApiKey = readMapKey('GOOGLE_MAPS_ANDROID_API_KEY');

  return withLargeScreenPortraitLock({
    name: 'Northmark',
    slug: 'northmark',
    scheme: 'northmark',
    version,
    orientation: 'portrait',
    icon: './assets/images/icon.png',
    // The app draws its own themes. This keeps the system's parts, such as the share sheet, from dazzling at night.
    userInterfaceStyle: 'dark',
    backgroundColor: SPLASH_COLOR,
    // Android words its own permission prompts.
    locales: Object.fromEntries(
      Object.entries(permissionPrompts).map(([language, ios]) => [
        language,
        { ios },
      ]),
    ),
    ios: {
      bundleIdentifier: APP_ID,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        NSCameraUsageDescription: ENGLISH_PROMPTS.NSCameraUsageDescription,
      },
    },
    android: {
      package: APP_ID,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/images/adaptive-icon.png',
        monochromeImage: './assets/images/adaptive-icon.png',
        backgroundColor: '#0B4F6C',
      },
      permissions: [
        'android.permission.CAMERA',
        // Without it, Android 12 and later deliver about 5 motion samples a second.
        'android.permission.HIGH_SAMPLING_RATE_SENSORS',
      ],
      blockedPermissions: [
        'android.permission.ACCESS_WIFI_STATE',
        'android.permission.ACTIVITY_RECOGNITION',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
      [
        'expo-build-properties',
        {
          // Below Android 10 React Native has no blend modes, so Night-red would hide the map and the camera.
          android: { minSdkVersion: 29 },
          // iOS 27 stops an app that was built with Xcode 27 at launch unless it uses scenes.
          ios: { enableSceneSupport: true },
        },
      ],
      [
        'expo-localization',
        {
          supportedLocales: Object.keys(permissionPrompts),
          supportsRTL: false,
        },
      ],
      [
        'expo-splash-screen',
        {
          image: './assets/images/splash.png',
          imageWidth: 160,
          backgroundColor: SPLASH_COLOR,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            ENGLISH_PROMPTS.NSLocationWhenInUseUsageDescription,
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: ENGLISH_PROMPTS.NSMotionUsageDescription,
        },
      ],
      [
        'expo-sensors',
        { motionPermission: ENGLISH_PROMPTS.NSMotionUsageDescription },
      ],
      [
        'expo-media-library',
        {
          // Never shown. App Store Connect rejects a binary that links the library's read calls without it.
          photosPermission: ENGLISH_PROMPTS.NSPhotoLibraryAddUsageDescription,
          savePhotosPermission:
            ENGLISH_PROMPTS.NSPhotoLibraryAddUsageDescription,
          granularPermissions: [],
        },
      ],
      ['react-native-maps', { iosGoogleMapsApiKey, androidGoogleMapsApiKey }],
    ],
    extra: {
      hasGoogleMapsKey: {
        ios: iosGoogleMapsApiKey !== undefined,
        android: androidGoogleMapsApiKey !== undefined,
      },
    },
  });
}
