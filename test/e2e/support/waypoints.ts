import type { Page } from '@playwright/test';

import { createInsertWaypointStatements } from '~/lib/waypoints/repository';
import type { Waypoint } from '~/lib/waypoints/types';
import { DOUBLE_TAP_WINDOW_MS } from '~/views/components/doubleTapGuard';

import { chooseMenuAction, tapButton } from './preview';

/** The app reads its waypoints once, so this comes before any scene that shows them. */
export function storeWaypoints(page: Page, waypoints: Waypoint[]) {
  return page.evaluate(async statements => {
    const database = await window.phone.services.openDatabase();
    await database.executeTransaction(statements);
  }, createInsertWaypointStatements(waypoints));
}

/** Starts on Compass and ends on the list. */
export async function openPlacesWith(page: Page, waypoints: Waypoint[]) {
  await storeWaypoints(page, waypoints);
  await tapButton(page, 'Places');
  await page.getByTestId('waypoint').first().waitFor();
}

export const getRow = (page: Page, name: string) =>
  page.getByTestId('waypointName').getByText(name, { exact: true });

export async function tapRow(page: Page, name: string) {
  await page.waitForTimeout(DOUBLE_TAP_WINDOW_MS);
  await getRow(page, name).tap();
}

export async function chooseAddAction(page: Page, actionName: string) {
  await tapButton(page, 'Add');
  await chooseMenuAction(page, actionName);
}
