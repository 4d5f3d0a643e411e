import { Gesture } from 'react-native-gesture-handler';

import { useTargetActions } from '~/hooks/useTargetActions';
import { toDegrees } from '~/lib/geo/angles';
import type { HeadingFeed } from '~/runtime/headingFeed';

import type { DialGeometry } from './geometry';
import { useSetRelativeBearing } from './useSetRelativeBearing';

/** Near the centre a fingertip covers every angle, so a tap there takes the heading itself. */
const CENTER_RADIUS = 32;
const MAX_TAP_TRAVEL = 12;

export const useDialGesture = (feed: HeadingFeed, { center }: DialGeometry) => {
  const { clearTarget } = useTargetActions();
  const setRelativeBearing = useSetRelativeBearing(feed);

  const tap = Gesture.Tap()
    .withTestId('dial-tap')
    .runOnJS(true)
    .maxDistance(MAX_TAP_TRAVEL)
    .onStart(({ x, y }) => {
      const [right, up] = [x - center, center - y];
      const radius = Math.hypot(right, up);
      if (radius > center) return;
      setRelativeBearing(
        radius < CENTER_RADIUS ? 0 : toDegrees(Math.atan2(right, up)),
      );
    });

  const longPress = Gesture.LongPress()
    .withTestId('dial-long-press')
    .runOnJS(true)
    .onStart(clearTarget);

  return Gesture.Race(longPress, tap);
};
