import { execSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, test } from '@playwright/test';
import { DOMParser } from '@xmldom/xmldom';

import { runExpo } from './runExpo';

const MAP_KEYS = {
  GOOGLE_MAPS_IOS_API_KEY: 'ios-test-key',
  GOOGLE_MAPS_ANDROID_API_KEY: 'android-test-key',
};

// prebuild edits package.json and writes native projects, so it runs on a copy.
let projectDirectory: string;

const readProjectFile = (filePath: string) =>
  readFileSync(path.join(projectDirectory, filePath), 'utf8');
const readAppManifest = () =>
  readProjectFile('android/app/src/main/AndroidManifest.xml');
const readInfoPlist = () => readProjectFile('ios/Northmark/Info.plist');

function parsePermissions(manifest: string) {
  const elements = new DOMParser()
    .parseFromString(manifest, 'text/xml')
    .getElementsByTagName('uses-permission');
  return Array.from(elements, element => ({
    name: element
      .getAttribute('android:name')
      ?.replace('android.permission.', ''),
    isRemoved: element.getAttribute('tools:node') === 'remove',
  }));
}

/** Gradle merges these into the app's manifest. */
function readLibraryManifests(): string[] {
  return execSync('npm ls --omit=dev --all --parseable', { encoding: 'utf8' })
    .split('\n')
    .map(directory =>
      path.join(directory, 'android/src/main/AndroidManifest.xml'),
    )
    .filter(
      manifestPath =>
        manifestPath.includes('node_modules') && existsSync(manifestPath),
    )
    .map(manifestPath => readFileSync(manifestPath, 'utf8'));
}

test.beforeAll(() => {
  test.setTimeout(5 * 60_000);
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'northmark-'));
  for (const name of ['package.json', 'app.config.ts', 'assets']) {
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.resolve('node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  runExpo('prebuild --no-install', {
    cwd: projectDirectory,
    env: { APP_VARIANT: 'release', ...MAP_KEYS },
  });
});

test.afterAll(() => rmSync(projectDirectory, { recursive: true }));

test('Android asks for exactly the permissions in use', () => {
  const permissions = [readAppManifest(), ...readLibraryManifests()].flatMap(
    parsePermissions,
  );
  const removedNames = permissions
    .filter(({ isRemoved }) => isRemoved)
    .map(({ name }) => name);
  const names = permissions
    .map(({ name }) => name)
    .filter(name => !removedNames.includes(name));

  expect([...new Set(names)].sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'HIGH_SAMPLING_RATE_SENSORS',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('iOS explains exactly the permissions in use', () => {
  expect(
    readInfoPlist()
      .match(/NS\w+UsageDescription/g)
      ?.sort(),
  ).toEqual([
    'NSCameraUsageDescription',
    // The development client's, which a build phase strips from a release.
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    // Never shown, but App Store Connect requires it.
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('iOS runs in the background for location only', () => {
  expect(readInfoPlist()).toMatch(
    /UIBackgroundModes<\/key>\s*<array>\s*<string>location<\/string>\s*<\/array>/,
  );
});

test('Android offers the app for geo: links', () => {
  expect(readAppManifest()).toContain('<data android:scheme="geo"/>');
});

test('Android offers the app for GPX files', () => {
  expect(readAppManifest()).toContain('android:mimeType="application/gpx+xml"');
});

test('iOS offers the app for geo: links', () => {
  expect(readInfoPlist()).toContain('<string>geo</string>');
});

test('iOS offers the app for GPX files', () => {
  expect(readInfoPlist()).toMatch(
    /LSItemContentTypes<\/key>\s*<array>\s*<string>com\.topografix\.gpx</,
  );
});

test('the iOS permission prompts are translated', () => {
  expect(
    readProjectFile('ios/Northmark/Supporting/de.lproj/InfoPlist.strings'),
  ).toContain('Northmark nutzt die Kamera');
});

test('iOS starts the app through a scene delegate', () => {
  expect(readInfoPlist()).toContain('EXExpoAppSceneDelegate');
});

test('Android 10 is the minimum', () => {
  expect(readProjectFile('android/gradle.properties')).toContain(
    'android.minSdkVersion=29',
  );
});

test('Android’s cloud backup is off', () => {
  expect(readAppManifest()).toContain('android:allowBackup="false"');
});

test('Android keeps the portrait lock on a large screen', () => {
  expect(readAppManifest()).toContain(
    '<property android:name="android.window.PROPERTY_COMPAT_ALLOW_RESTRICTED_RESIZABILITY" android:value="true"/>',
  );
});

test('each map key reaches its platform', () => {
  expect(readAppManifest()).toContain('android-test-key');
  expect(readProjectFile('ios/Northmark/AppDelegate.swift')).toContain(
    'GMSServices.provideAPIKey("ios-test-key")',
  );
});

test('a release without a map key fails and names the variable', () => {
  const env = {
    APP_VARIANT: 'release',
    ...MAP_KEYS,
    GOOGLE_MAPS_ANDROID_API_KEY: '',
  };

  expect(() => runExpo('config', { env })).toThrow(
    'GOOGLE_MAPS_ANDROID_API_KEY must be set',
  );
});
