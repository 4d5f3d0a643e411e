import { setUpTests } from 'react-native-reanimated';

import { createSimulatedDatabase } from '~dev/services/database';

setUpTests();

// SQLite's WebAssembly compiles in real time, which a test on fake timers cannot wait for.
beforeAll(async () => {
  await createSimulatedDatabase();
});
