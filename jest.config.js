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
  '@exodus/bytes',
  'cheap-ruler',
  'encoding-sniffer',
  'pdfkit',
  'fontkit',
  'linebreak',
  'png-js',
  'brotli',
  'dfa',
  'restructure',
  'unicode-',
];

const transformIgnorePatterns = [
  `/node_modules/(?!(${PACKAGES_WITHOUT_COMMONJS.join('|')}))`,
  '/node_modules/react-native-reanimated/plugin/',
  '/node_modules/@react-native/babel-preset/',
];

// Looking a global up through Jest's sandbox is slow, and React's development build does it for every element.
const sandboxInjectedGlobals = [
  'Array',
  'Boolean',
  'Error',
  'Function',
  'JSON',
  'Math',
  'Number',
  'Object',
  'Reflect',
  'String',
];

const SCENE_TESTS = [
  '<rootDir>/test/{hooks,views}/**/*.test.{ts,tsx}',
  '<rootDir>/test/*.test.{ts,tsx}',
];

/** Adapter tests, and the scene tests whose result depends on the platform. */
const PLATFORM_TESTS = [
  '<rootDir>/test/device/**/*.test.{ts,tsx}',
  '<rootDir>/test/**/*.platform.test.{ts,tsx}',
];

const createPlatformProject = (platform, testMatch) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch,
  resolver: 'react-native-worklets/jest/resolver',
  // The phone's build of pdfkit is an .mjs file, which the preset does not transform.
  transform: {
    '\\.mjs$': ['babel-jest', { caller: { name: 'metro', platform } }],
  },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setupPlatform.ts'],
  sandboxInjectedGlobals,
  transformIgnorePatterns,
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      preset: 'jest-expo/node',
      displayName: 'unit',
      testMatch: ['<rootDir>/test/{lib,runtime,store,util,dev}/**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setupUnit.ts'],
      sandboxInjectedGlobals,
      transformIgnorePatterns,
    },
    createPlatformProject('ios', [...SCENE_TESTS, ...PLATFORM_TESTS]),
    createPlatformProject('android', PLATFORM_TESTS),
  ],
};
