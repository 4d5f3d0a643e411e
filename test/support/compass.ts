import { act, screen } from '@testing-library/react-native';
import { processColor } from 'react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { normalizeDeg } from '~/lib/geo/angles';
import { DOUBLE_TAP_WINDOW_MS } from '~/views/components/doubleTapGuard';
import { getDialPoint } from '~/views/scenes/compass/dial/geometry';

import { advanceTime, type TestPhone } from './app';

/** The declination here is +14.8° on this date. */
export const SEATTLE = {
  lat: 47.6,
  lon: -122.33,
  time: '2027-01-10T20:00:00Z',
};

const getDialCenter = (): number =>
  screen.getByTestId('dial').props.style[1].width / 2;

/** `screenAngleDeg` is clockwise from the top of the screen. */
export async function fireDialTap(screenAngleDeg: number, radius = 120) {
  const { x, y } = getDialPoint(getDialCenter(), radius, screenAngleDeg);
  const point = { x, y, absoluteX: x, absoluteY: y };
  await act(async () =>
    fireGestureHandler(getByGestureTestId('dial-tap'), [
      { state: State.BEGAN, ...point },
      { state: State.ACTIVE, ...point },
    ]),
  );
}

/** Taps, and waits until the next tap is no longer a double tap. */
export async function tapDial(screenAngleDeg: number, radius?: number) {
  await fireDialTap(screenAngleDeg, radius);
  await advanceTime(DOUBLE_TAP_WINDOW_MS);
}

export async function longPressDial() {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('dial-long-press')),
  );
}

export async function turnPhone(phone: TestPhone, headingDeg: number) {
  await phone.setSimulator({ headingDeg });
  await advanceTime(200);
}

export function getRotationDeg(testId: string): number {
  const element = screen.getByTestId(testId, { includeHiddenElements: true });
  const { transform } = getAnimatedStyle(element) as {
    transform: [{ rotate: string }];
  };
  return parseFloat(transform[0].rotate);
}

/** The dial's drawing is hidden from screen readers, and so from the default queries. */
export const queryDialPart = (testId: string) =>
  screen.queryByTestId(testId, { includeHiddenElements: true });

/** The reading on the dial at which a marker sits. */
export function getMarkerDeg(marker: 'sun' | 'moon' | 'bearing'): number {
  return normalizeDeg(
    getRotationDeg(`${marker}-layer`) - getRotationDeg('dial-rose'),
  );
}

/** The screen angle at which the arc ends; it starts at the top. */
export function getArcEndDeg(): number {
  return (
    getRotationDeg('deviation-arc-left') + getRotationDeg('deviation-arc-right')
  );
}

export const getGuidanceLine = () => screen.getByTestId('guidance');

export const getDial = () =>
  screen.getByRole('button', { name: 'Compass dial' });

/** Matches the colour object that react-native-svg passes to its native view. */
export const toSvgColor = (hexColor: string) => ({
  type: 0,
  payload: processColor(hexColor),
});
