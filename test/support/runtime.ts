import type { Runtime } from '~/runtime';
import { ensureStartup } from '~/runtime/startup';
import type { Services } from '~/services';
import { createSimulatedDatabase } from '~dev/services/database';
import {
  createSimulatedProcess,
  type SimulatedProcess,
} from '~dev/simulator/process';

import { createFakeTimerPhone } from './phone';
import type { LaunchOptions } from './storedState';

/** Long enough for the first fix. */
const STARTUP_TIME_MS = 400;

let runningProcess: SimulatedProcess | null = null;

// SQLite's WebAssembly compiles in real time, which a test on fake timers cannot wait for.
beforeAll(async () => {
  await createSimulatedDatabase();
});

afterEach(() => runningProcess?.kill());

/** Kills the running process, and starts the runtime of a new one without React. */
export async function startRuntime(services: Services): Promise<Runtime> {
  runningProcess?.kill();
  runningProcess = createSimulatedProcess(services);
  const startup = ensureStartup(runningProcess.services);
  await jest.advanceTimersByTimeAsync(STARTUP_TIME_MS);

  const state = startup.getState();
  if (state.status !== 'ready') {
    throw new Error(`startup status is ${state.status}, expected ready`);
  }
  return state.runtime;
}

export async function launchRuntime(options: LaunchOptions = {}) {
  const phone = createFakeTimerPhone(options);
  return { ...phone, runtime: await startRuntime(phone.services) };
}
