import { test as baseTest, expect, type Page } from '@playwright/test';

import { DOUBLE_TAP_WINDOW_MS } from '~/views/components/doubleTapGuard';
import type { EventType } from '~dev/simulator/eventLog';
import type { SimulatorState } from '~dev/simulator/state';
import {
  serializeStoredState,
  START_TIME,
  STORAGE_KEY,
  type LaunchOptions,
} from '~test/support/storedState';

export { expect };

/** Playwright taps faster than a person, and the app would take the next tap on the same spot for a double tap. */
const TAP_INTERVAL_MS = DOUBLE_TAP_WINDOW_MS;

/** Fails a test in which the page throws, or tries to reach anything but the preview's own server. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const faults: string[] = [];
    page.on('pageerror', error => faults.push(String(error)));
    await page.route(
      url => url.protocol.startsWith('http') && url.origin !== baseURL,
      route => {
        faults.push(`Request to ${route.request().url()}`);
        return route.abort();
      },
    );

    await runTest(page);
    expect(faults).toEqual([]);
  },
});

export async function openApp(page: Page, options: LaunchOptions = {}) {
  await page.addInitScript(
    ({ key, text }) =>
      localStorage.setItem(key, localStorage.getItem(key) ?? text),
    { key: STORAGE_KEY, text: serializeStoredState(options) },
  );

  const parameters = Object.entries({
    time: START_TIME,
    ...options.simulator,
  }).map(([name, value]) => [name, String(value)]);
  await page.goto(`/?${new URLSearchParams(parameters)}`);
  await page.getByRole('heading').first().waitFor();
}

export async function setSimulator(
  page: Page,
  changes: Partial<SimulatorState>,
) {
  await page.evaluate(state => window.phone.simulator.setState(state), changes);
}

/** Kills the app and starts it on the same storage. */
export async function restartApp(page: Page) {
  // Leaves time for the store's asynchronous write.
  await page.waitForTimeout(200);
  await page.evaluate(() => {
    const { simulator } = window.phone;
    simulator.setState({ launchCount: simulator.getState().launchCount + 1 });
  });
  await expect(page.getByRole('tab').first()).toHaveAttribute(
    'aria-selected',
    'true',
  );
}

export function getEventDetails(page: Page, type: EventType) {
  return page.evaluate(
    eventType => window.phone.eventLog.getDetails(eventType),
    type,
  );
}

export async function openTab(page: Page, name: string) {
  await page.waitForTimeout(TAP_INTERVAL_MS);
  await page.getByRole('tab', { name }).tap();
}

export async function tapButton(page: Page, name: string | RegExp) {
  await page.waitForTimeout(TAP_INTERVAL_MS);
  await page.getByRole('button', { name, exact: true }).tap();
}

/** Chooses a row of the action sheet, which ignores taps until it has slid in. */
export async function chooseMenuAction(page: Page, name: string) {
  const cancelRow = page
    .getByRole('button', { name: 'Cancel', exact: true })
    .last();
  await cancelRow.waitFor();
  await page.waitForTimeout(TAP_INTERVAL_MS);
  const sheet = cancelRow.locator('..');
  await sheet.getByRole('button', { name, exact: true }).tap();
}
