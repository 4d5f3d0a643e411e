import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidManifest,
  withInfoPlist,
} from 'expo/config-plugins';

import permissionPrompts from './assets/permissionPrompts.json';
import { version } from './package.json';

const APP_ID = 'app.northmark';
const SPLASH_COLOR = '#070C10';

const ENGLISH_PROMPTS = permissionPrompts.en;

// Mail clients and file apps label a GPX file with any of these. The import checks the content.
const GPX_MIME_TYPES = [
  'application/gpx+xml',
  'application/gpx',
  'application/octet-stream',
  'application/xml',
  'text/xml',
];

const ANDROID_INTENT_FILTERS = [
  [{ scheme: 'geo' }],
  GPX_MIME_TYPES.map(mimeType => ({ scheme: 'content', mimeType })),
].map(data => ({ action: 'VIEW', category: ['DEFAULT', 'BROWSABLE'], data }));

const IOS_GPX_DOCUMENTS = {
  // The app receives a copy, and deletes it after the import.
  LSSupportsOpeningDocumentsInPlace: false,
  CFBundleDocumentTypes: [
    {
      CFBundleTypeName: 'GPX',
      CFBundleTypeRole: 'Viewer',
      LSHandlerRank: 'Alternate',
      LSItemContentTypes: ['com.topografix.gpx'],
    },
  ],
  UTImportedTypeDeclarations: [
    {
      UTTypeIdentifier: 'com.topografix.gpx',
      UTTypeDescription: 'GPS Exchange Format',
      UTTypeConformsTo: ['public.xml'],
      UTTypeTagSpecification: {
        'public.filename-extension': ['gpx'],
        'public.mime-type': ['application/gpx+xml'],
      },
    },
  ],
};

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

/** expo-task-manager adds the "fetch" mode, which the app does not use and App Review would question. */
function withLocationAsOnlyBackgroundMode(config: ExpoConfig): ExpoConfig {
  return withInfoPlist(config, mod => {
    mod.modResults.UIBackgroundModes = ['location'];
    return mod;
  });
}

export default function createConfig(): ExpoConfig {
  const iosGoogleMapsApiKey = readMapKey('GOOGLE_MAPS_IOS_API_KEY');
  const androidGoogleMapsApiKey = readMapKey('GOOGLE_MAPS_ANDROID_API_KEY');

  const config: ExpoConfig = {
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
      scheme: 'geo',
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        NSCameraUsageDescription: ENGLISH_PROMPTS.NSCameraUsageDescription,
        ...IOS_GPX_DOCUMENTS,
      },
    },
    android: {
      package: APP_ID,
      allowBackup: false,
      intentFilters: ANDROID_INTENT_FILTERS,
      adaptiveIcon: {
        foregroundImage: './assets/images/adaptive-icon.png',
        monochromeImage: './assets/images/adaptive-icon.png',
        backgroundColor: '#0B4F6C',
      },
      permissions: [
        'android.permission.CAMERA',
        // Without it, Android 12 and later deliver about 5 motion samples a second.
        'android.permission.HIGH_SAMPLING_RATE_SENSORS',
        // Android 13 and later hide the recording's notification without it.
        'android.permission.POST_NOTIFICATIONS',
        // expo-task-manager delivers a recording's fixes through persisted jobs, which crash without it.
        'android.permission.RECEIVE_BOOT_COMPLETED',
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
          // A recording continues with the screen off under the while-in-use permission.
          isAndroidForegroundServiceEnabled: true,
          isIosBackgroundLocationEnabled: true,
          androidForegroundServiceIcon: './assets/images/adaptive-icon.png',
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
  };
  return withLocationAsOnlyBackgroundMode(withLargeScreenPortraitLock(config));
}
