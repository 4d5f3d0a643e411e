import { fireEventAsync, screen, within } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import { migrateDatabase } from '~/lib/database/migrate';
import { insertWaypoints } from '~/lib/waypoints/repository';
import type { Waypoint } from '~/lib/waypoints/types';
import {
  advanceTime,
  chooseMenuAction,
  createTestPhone,
  pressButton,
  startApp,
  type TestPhone,
} from '~test/support/app';
import {
  createWaypointTarget,
  type LaunchOptions,
} from '~test/support/storedState';
import { createWaypoint } from '~test/support/waypoints';

export const CAR = createWaypoint();
export const CAR_TARGET = {
  ...createWaypointTarget('Car', CAR.lat, CAR.lon),
  id: CAR.id,
};
export const CAMP = createWaypoint({
  id: 'camp',
  name: 'Camp',
  lat: 47.65,
  lon: -122.32,
});

/** Starts the app on an offline phone that is 1.34 km from CAR and 4.45 km from CAMP. */
export async function launchWithPlaces(
  waypoints: Waypoint[],
  options: LaunchOptions = {},
) {
  const phone = createTestPhone({
    ...options,
    simulator: {
      lat: 47.61,
      lon: -122.32,
      time: '2027-01-10T09:00:00Z',
      isOnline: false,
      hasMagnetometer: false,
      ...options.simulator,
    },
  });
  const database = await phone.services.openDatabase();
  await migrateDatabase(database);
  await insertWaypoints(database, waypoints);

  await startApp(phone.services);
  return { ...phone, database };
}

export async function openPlaces(
  waypoints: Waypoint[],
  options: LaunchOptions = {},
) {
  const phone = await launchWithPlaces(waypoints, options);
  await pressButton('Places');
  await advanceTime(100);
  return phone;
}

/** Makes the fix older without simulating the time in between. */
export async function loseSignalUntil(phone: TestPhone, time: string) {
  await phone.setSimulator({ hasGpsSignal: false, time });
  await advanceTime(1000, 1000);
}

export const typeText = (label: string, text: string) =>
  fireEventAsync.changeText(screen.getByLabelText(label), text);

export async function pressRow(waypointName: string) {
  await fireEventAsync.press(getRow(waypointName));
  await advanceTime(100);
}

function getRow(waypointName: string) {
  return within(screen.getByTestId('waypointList')).getByText(waypointName);
}

function getCellIndex(element: ReactTestInstance | null): number {
  return element ? (element.props.index ?? getCellIndex(element.parent)) : NaN;
}

/** From top to bottom. The list recycles its cells, so their order in the tree is arbitrary. */
export function getListedNames(): string[] {
  return screen
    .queryAllByTestId('waypointName')
    .sort((a, b) => getCellIndex(a) - getCellIndex(b))
    .map(name => name.props.children);
}

export async function chooseRowAction(
  waypointName: string,
  actionName: string,
) {
  await fireEventAsync(getRow(waypointName), 'longPress');
  await chooseMenuAction(actionName);
}

export function rejectCall(): Promise<never> {
  return Promise.reject(new Error('disk I/O error'));
}
