// The tests that format local times state their own offset; this makes the rest independent of the machine.
process.env.TZ = 'UTC';

const PACKAGES_WITHOUT_COMMONJS = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@shopify',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
  'react-error-boundary',
  'use-debounce',
  'suncalc',
];

const transformIgnorePatterns = [
  `/node_modules/(?!(${PACKAGES_WITHOUT_COMMONJS.join('|')}))`,
  '/node_modules/react-native-reanimated/plugin/',
  '/node_modules/@react-native/babel-preset/',
];

const createPlatformProject = platform => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: [
    '<rootDir>/test/{device,hooks,views}/**/*.test.{ts,tsx}',
    '<rootDir>/test/*.test.{ts,tsx}',
  ],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setupPlatform.ts'],
  transformIgnorePatterns,
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      preset: 'jest-expo/node',
      displayName: 'unit',
      testMatch: ['<rootDir>/test/{lib,store,util,dev}/**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setupUnit.ts'],
      transformIgnorePatterns,
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
