const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const jest = require('eslint-plugin-jest');
const typescript = require('typescript-eslint');

const DEV_AND_TEST = {
  regex: '^(~dev|~test)/|^(\\./|(\\.\\./)+)(dev|test|bench)/',
  message: 'The app must build with dev/, test/ and bench/ deleted.',
};

const DEVICE_LIBRARIES = {
  regex:
    '^(expo-(?!font$|image$|status-bar$)|react-native-(maps|nitro-image|vision-camera|zip-archive)|@react-native-async-storage/|@shopify/react-native-skia$|~/device/)',
  allowTypeImports: true,
  message: 'Only src/device imports device libraries; use a service.',
};

const REACT = {
  regex: '^(react($|-)|@react-n)',
  allowTypeImports: true,
  message: 'This directory runs without React and React Native.',
};

/** The rule resolves each import, so it covers relative paths and type imports too. */
const forbidLayers = (layer, forbiddenLayers) => ({
  target: `./src/${layer}`,
  from: forbiddenLayers.map(name => `./src/${name}`),
  message: 'Data moves one way; see docs/architecture.md.',
});

const LAYER_ZONES = [
  forbidLayers('lib', ['device', 'store', 'runtime', 'hooks', 'views']),
  forbidLayers('util', ['device', 'store', 'runtime', 'hooks', 'views']),
  forbidLayers('services', ['device', 'store', 'runtime', 'hooks', 'views']),
  forbidLayers('store', ['device', 'runtime', 'hooks', 'views']),
  forbidLayers('runtime', ['device', 'hooks', 'views']),
];

const QUERY_LIBRARY = {
  regex: '^@tanstack/',
  message: 'A scene reaches data through a hook in src/hooks/data.',
};

const restrictImports = (...patterns) => ({
  '@typescript-eslint/no-restricted-imports': ['error', { patterns }],
});

module.exports = defineConfig([
  globalIgnores(['android', 'ios', 'build', 'dev/dist', '**/.expo']),
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      // TypeScript checks these, and the plugin misreads CommonJS packages.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { disallowTypeAnnotations: false },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      // Metro does not inline requires, so large modules load through require() on first use.
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    languageOptions: {
      parser: typescript.parser,
      parserOptions: { projectService: true },
    },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'import/no-restricted-paths': ['error', { zones: LAYER_ZONES }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      ...restrictImports(DEV_AND_TEST, DEVICE_LIBRARIES),
    },
  },
  {
    files: ['index.ts', 'src/device/**'],
    rules: restrictImports(DEV_AND_TEST),
  },
  {
    files: ['src/{lib,runtime,util}/**'],
    rules: restrictImports(DEV_AND_TEST, DEVICE_LIBRARIES, REACT),
  },
  {
    files: ['src/views/scenes/**'],
    rules: restrictImports(DEV_AND_TEST, DEVICE_LIBRARIES, QUERY_LIBRARY),
  },
  {
    files: ['test/**/*.test.{ts,tsx}'],
    ...jest.configs['flat/recommended'],
  },
]);
