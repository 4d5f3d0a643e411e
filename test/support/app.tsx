import {
  act,
  cleanupAsync,
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Root } from '~/root';
import type { Services } from '~/services';
import {
  createSimulatedProcess,
  type SimulatedProcess,
} from '~dev/simulator/process';
import type { SimulatorState } from '~dev/simulator/state';

import { createFakeTimerPhone } from './phone';
import type { LaunchOptions } from './storedState';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

/** Long enough for the first fix and the first heading. */
const STARTUP_TIME_MS = 400;
const SHEET_ANIMATION_MS = 400;
const TIME_STEP_MS = 100;

export const PhoneFrame = ({ children }: { children: ReactNode }) => (
  <SafeAreaProvider initialMetrics={PHONE_METRICS}>{children}</SafeAreaProvider>
);

/** Runs the fake timers in steps, so that effects which follow one timer can schedule the next. */
export async function advanceTime(durationMs: number, stepMs = TIME_STEP_MS) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += stepMs) {
    await act(async () =>
      jest.advanceTimersByTimeAsync(Math.min(stepMs, durationMs - elapsedMs)),
    );
  }
}

/** Its services can be changed before `startApp`. */
export function createTestPhone(options: LaunchOptions = {}) {
  const phone = createFakeTimerPhone(options);

  return {
    ...phone,
    setSimulator: (changes: Partial<SimulatorState>) =>
      act(async () => phone.simulator.setState(changes)),
  };
}

export type TestPhone = ReturnType<typeof createTestPhone>;

let runningProcess: SimulatedProcess | null = null;

/** Mounts the root component on a running process, as Android does when it recreates the activity. */
async function mountRoot({ services }: SimulatedProcess) {
  await renderAsync(<Root services={services} />, { wrapper: PhoneFrame });
  await advanceTime(STARTUP_TIME_MS);
}

/** Starts a new process on the phone's services. */
export async function startApp(services: Services) {
  runningProcess?.kill();
  runningProcess = createSimulatedProcess(services);
  await mountRoot(runningProcess);
}

/** Unmounts the screens and mounts them again, in the same process. */
export async function remountApp() {
  if (runningProcess === null) throw new Error('startApp has not run');
  await screen.unmountAsync();
  await mountRoot(runningProcess);
}

afterEach(async () => {
  await cleanupAsync();
  runningProcess?.kill();
  runningProcess = null;
});

/** Starts the real root component on a simulated phone. */
export async function launchApp(options: LaunchOptions = {}) {
  const phone = createTestPhone(options);
  await startApp(phone.services);
  return phone;
}

export async function restartApp({ services }: TestPhone) {
  await advanceTime(TIME_STEP_MS);
  await screen.unmountAsync();
  await startApp(services);
}

export async function pressControl(role: string, name: string | RegExp) {
  await fireEventAsync.press(screen.getByRole(role, { name }));
  await advanceTime(TIME_STEP_MS);
}

export const pressButton = (name: string | RegExp) =>
  pressControl('button', name);

const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export const getTab = (name: string) => screen.getByRole(TAB_ROLE, { name });

export const openTab = (name: string) => pressControl(TAB_ROLE, name);

/** Presses a row of the action sheet, which follows the rest of the app in the tree. */
export async function chooseMenuAction(name: string) {
  await advanceTime(SHEET_ANIMATION_MS);
  const [row] = screen.getAllByRole('button', { name }).slice(-1);
  if (row) await fireEventAsync.press(row);
  await advanceTime(SHEET_ANIMATION_MS);
}
