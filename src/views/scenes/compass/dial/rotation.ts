import { useEffect, useRef } from 'react';
import {
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';

import { useHeadingValue } from '~/hooks/useHeading';
import { useIsSceneActive } from '~/hooks/useIsSceneActive';
import { getShortestTurnDeg } from '~/lib/geo/angles';
import { convertFromMagnetic } from '~/lib/geo/north';
import type { HeadingFeed } from '~/runtime/headingFeed';
import { useAppSelector } from '~/store/hooks';
import { selectDisplayNorth } from '~/store/selectors';
import { TRANSITION_DURATION_MS } from '~/util/theme';

import { getCompassOutage, selectCourse } from '../steering';

/** An angle on the UI thread, clockwise from the top of the screen. */
export type ScreenAngle = DerivedValue<number>;

/** Under a point on the ring. Each fix changes a waypoint's bearing slightly, and need not start an animation. */
const MIN_VISIBLE_TURN_DEG = 0.25;

/** Moves to each new direction by the shorter turn, and holds the last one for null. */
const useAnimatedDirection = (directionDeg: number | null) => {
  const animatedDeg = useSharedValue(directionDeg ?? 0);
  // Reading a shared value waits for the UI thread, so the destination is kept here.
  const unwrappedDegRef = useRef(directionDeg ?? 0);

  useEffect(() => {
    if (directionDeg === null) return;
    const turnDeg = getShortestTurnDeg(unwrappedDegRef.current, directionDeg);
    if (Math.abs(turnDeg) < MIN_VISIBLE_TURN_DEG) return;

    unwrappedDegRef.current += turnDeg;
    animatedDeg.set(
      withTiming(unwrappedDegRef.current, { duration: TRANSITION_DURATION_MS }),
    );
  }, [animatedDeg, directionDeg]);

  return animatedDeg;
};

/** Follows every motion sample without a render. */
const useMagneticHeading = (feed: HeadingFeed) => {
  const isActive = useIsSceneActive();
  const headingDeg = useSharedValue(0);

  useEffect(() => {
    if (isActive)
      return feed.watchEstimates(estimate =>
        headingDeg.set(estimate.headingDeg),
      );
  }, [feed, headingDeg, isActive]);

  return headingDeg;
};

/** The screen angle of the displayed north, in [-180, 180). */
export const useNorthAngle = (feed: HeadingFeed): ScreenAngle => {
  const north = useAppSelector(selectDisplayNorth);
  const isByCourse = useHeadingValue(feed, getCompassOutage) !== null;
  const course = useAppSelector(state =>
    isByCourse ? selectCourse(state) : null,
  );

  const magneticDeg = useMagneticHeading(feed);
  const offsetDeg = useAnimatedDirection(
    convertFromMagnetic(0, north).angleDeg,
  );
  const courseDeg = useAnimatedDirection(course?.angleDeg ?? null);

  return useDerivedValue(() =>
    getShortestTurnDeg(
      isByCourse ? courseDeg.get() : magneticDeg.get() + offsetDeg.get(),
      0,
    ),
  );
};

/** The screen angle of a direction in the displayed reference, in [-180, 180). */
export const useScreenAngle = (
  northAngle: ScreenAngle,
  directionDeg: number,
): ScreenAngle => {
  const animatedDeg = useAnimatedDirection(directionDeg);

  return useDerivedValue(() =>
    getShortestTurnDeg(0, northAngle.get() + animatedDeg.get()),
  );
};
