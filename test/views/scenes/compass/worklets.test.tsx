import * as Reanimated from 'react-native-reanimated';

import { launchApp } from '~test/support/app';
import { createBearingTarget } from '~test/support/storedState';
import { copyToRuntime } from '~test/support/worklets';

jest.mock('react-native-reanimated', () => {
  const actual = jest.requireActual('react-native-reanimated');
  return {
    __esModule: true,
    ...actual,
    useAnimatedStyle: jest.fn(actual.useAnimatedStyle),
    useDerivedValue: jest.fn(actual.useDerivedValue),
  };
});

/** The app's own functions in the closures of the updaters that have been passed to Reanimated. */
function listCapturedFunctions(): unknown[] {
  const libraryExports: unknown[] = Object.values(Reanimated);

  return [
    ...jest.mocked(Reanimated.useAnimatedStyle).mock.calls,
    ...jest.mocked(Reanimated.useDerivedValue).mock.calls,
  ]
    .flatMap(([updater]) => Object.values(Reflect.get(updater, '__closure')))
    .filter(value => typeof value === 'function')
    .filter(value => !libraryExports.includes(value));
}

// Jest and the browser run a worklet on the JavaScript thread, where a plain function works. A phone throws.
it('calls only worklets on the UI thread', async () => {
  await launchApp({ target: createBearingTarget(120) });

  const functions = listCapturedFunctions();

  expect(functions).not.toEqual([]);
  expect(() => copyToRuntime(functions)).not.toThrow();
});
