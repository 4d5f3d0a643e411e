import { act, screen } from '@testing-library/react-native';
import { processColor } from 'react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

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
export async function tapDial(screenAngleDeg: number, radius = 110) {
  const point = getDialPoint(getDialCenter(), radius, screenAngleDeg);
  await act(async () =>
    fireGestureHandler(getByGestureTestId('dial-tap'), [
      { state: State.BEGAN, ...point },
      { state: State.ACTIVE, ...point },
    ]),
  );
  await advanceTime(100);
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

function getDialAngleDeg(x: number, y: number): number {
  const center = getDialCenter();
  return ((Math.atan2(x - center, center - y) * 180) / Math.PI + 360) % 360;
}

/** The reading on the dial at which the sun or the moon sits. */
export function getSkyMarkerDeg(body: 'sun' | 'moon'): number {
  const { left, top } = getAnimatedStyle(
    screen.getByTestId(`${body}-marker`, { includeHiddenElements: true }),
  ) as {
    left: number;
    top: number;
  };
  return getDialAngleDeg(left, top);
}

/** The reading on the dial at which the bearing marker's tip sits. */
export function getBearingMarkerDeg(): number {
  const [, x, y] =
    /^M([\d.]+) ([\d.]+)/.exec(queryDialPart('bearing-marker')?.props.d) ?? [];
  return getDialAngleDeg(Number(x), Number(y));
}

/** The screen angle at which the arc ends; it starts at the top. */
export function getArcEndDeg(): number {
  const [, x, y] =
    /([\d.]+) ([\d.]+)$/.exec(queryDialPart('deviation-arc')?.props.d) ?? [];
  return getDialAngleDeg(Number(x), Number(y));
}

/** Matches the colour object that react-native-svg passes to its native view. */
export const toSvgColor = (hexColor: string) => ({
  type: 0,
  payload: processColor(hexColor),
});
