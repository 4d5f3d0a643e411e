import { cleanupAsync } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

import { createSimulatedDatabase } from '~dev/services/database';

setUpTests();

// React's development build captures a stack for every element, and Jest raises the depth to 100 frames.
Error.stackTraceLimit = 6;

// The preset makes this a mock, which would record each of the React scheduler's calls.
performance.now = Date.now;

// Reanimated waits for a frame that it has requested, so the next test's timers must not drop that request.
afterEach(async () => {
  await cleanupAsync();
  if ('clock' in setTimeout) {
    await jest.advanceTimersByTimeAsync(100);
  }
});

// SQLite's WebAssembly compiles in real time, which a test on fake timers cannot wait for.
beforeAll(async () => {
  await createSimulatedDatabase();
});
