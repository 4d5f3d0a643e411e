import {
  act,
  fireEventAsync,
  screen,
  within,
} from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { insertWaypoints } from '~/lib/waypoints/repository';
import type { Waypoint } from '~/lib/waypoints/types';
import type { Geocoder } from '~/services/geocoder';

import {
  advanceTime,
  createTestPhone,
  openTab,
  startApp,
  type TestPhone,
} from './app';
import type { LaunchOptions } from './storedState';

/** Covers the debounce, the rate limit and the simulated server's delay. */
export const LOOKUP_TIME_MS = 1500;

interface MapOptions extends LaunchOptions {
  /** Replaces the Nominatim client on the simulated server. */
  geocoder?: Geocoder;
  waypoints?: Waypoint[];
}

/** Starts the app and opens the Map tab. At 51.5, -0.12 a point of the map is 0.0000215° of longitude. */
export async function launchMap({
  geocoder,
  waypoints = [],
  ...options
}: MapOptions = {}) {
  const phone = createTestPhone({
    ...options,
    // Motion samples are most of the cost of simulated time.
    simulator: { hasMagnetometer: false, ...options.simulator },
  });
  if (geocoder) phone.services.geocoder = geocoder;
  await startApp(phone.services);

  const database = await phone.services.openDatabase();
  await insertWaypoints(database, waypoints);
  await openTab('Map');
  return { ...phone, database };
}

/** Drags the map, so that the cross moves `right` and `down` by these points. */
export async function panMap(right: number, down: number) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('map-pan'), [
      { state: State.BEGAN, translationX: 0, translationY: 0 },
      { state: State.ACTIVE, translationX: 0, translationY: 0 },
      { state: State.ACTIVE, translationX: -right, translationY: -down },
      { state: State.END, translationX: -right, translationY: -down },
    ]),
  );
}

export async function ageFixByThreeHours({ setSimulator }: TestPhone) {
  await setSimulator({ hasGpsSignal: false, time: '2027-06-12T16:32:08Z' });
  await advanceTime(2000, 500);
}

export async function typeSearchText(text: string) {
  await fireEventAsync(screen.getByRole('searchbox'), 'focus');
  await fireEventAsync.changeText(screen.getByRole('searchbox'), text);
}

export async function submitSearchText(text: string) {
  await typeSearchText(text);
  await fireEventAsync(screen.getByRole('searchbox'), 'submitEditing');
  await advanceTime(100);
}

export const getCard = () => screen.getByTestId('cross-card');

export const getCardCoordinates = () => screen.getByTestId('cross-coordinates');

export function getSearchRowLabels(): string[] {
  return within(screen.getByTestId('search-rows'))
    .getAllByRole('button')
    .map(row => row.props.accessibilityLabel);
}
