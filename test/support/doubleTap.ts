import { fireEventAsync, screen } from '@testing-library/react-native';

import { DOUBLE_TAP_WINDOW_MS } from '~/views/components/doubleTapGuard';

import { advanceTime } from './app';

const TAP_EVENT = { nativeEvent: { pageX: 200, pageY: 700 } };
const TAP_INTERVAL_MS = 150;

/** Taps one point twice. `secondName` is the button that the first tap leaves under the finger. */
export async function doubleTapButton(
  name: string | RegExp,
  secondName = name,
) {
  await fireEventAsync.press(screen.getByRole('button', { name }), TAP_EVENT);
  await advanceTime(TAP_INTERVAL_MS);
  await fireEventAsync.press(
    screen.getByRole('button', { name: secondName }),
    TAP_EVENT,
  );
  await advanceTime(DOUBLE_TAP_WINDOW_MS);
}
