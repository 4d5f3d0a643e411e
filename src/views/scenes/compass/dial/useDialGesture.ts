import { Gesture } from 'react-native-gesture-handler';

import { useTargetActions } from '~/hooks/useTargetActions';
import { toDegrees } from '~/lib/geo/angles';
import type { HeadingFeed } from '~/runtime/headingFeed';
import { acceptTap } from '~/views/components/doubleTapGuard';

import type { DialGeometry } from './geometry';
import { useSetBearingFromDial } from './useSetBearingFromDial';

const MAX_TAP_TRAVEL = 12;

export const useDialGesture = (
  feed: HeadingFeed,
  { center, readoutRadius }: DialGeometry,
) => {
  const { clearTarget } = useTargetActions();
  const setBearingFromDial = useSetBearingFromDial(feed);

  const tap = Gesture.Tap()
    .withTestId('dial-tap')
    .runOnJS(true)
    .maxDistance(MAX_TAP_TRAVEL)
    .onStart(({ x, y, absoluteX, absoluteY }) => {
      const [right, up] = [x - center, center - y];
      const radius = Math.hypot(right, up);
      if (radius > center || !acceptTap({ x: absoluteX, y: absoluteY })) return;

      // A tap on the readout takes the direction that it shows.
      setBearingFromDial(
        radius < readoutRadius ? 0 : toDegrees(Math.atan2(right, up)),
      );
    });

  const longPress = Gesture.LongPress()
    .withTestId('dial-long-press')
    .runOnJS(true)
    .onStart(clearTarget);

  return Gesture.Race(longPress, tap);
};
