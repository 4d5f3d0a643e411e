import { useHeadingValue } from '~/hooks/useHeading';
import { getDeviationDeg } from '~/lib/geo/deviation';
import {
  convertFromMagnetic,
  convertFromTrue,
  type Direction,
} from '~/lib/geo/north';
import type { HeadingFeed, HeadingState } from '~/runtime/headingFeed';
import { createLatestSelector } from '~/store/createLatestSelector';
import { useAppSelector } from '~/store/hooks';
import { selectCourseDeg, selectDisplayNorth } from '~/store/selectors';
import { selectDrawnBearingDeg } from '~/store/targetSelectors';

/** Why the dial shows the course in place of the heading. */
export type CompassOutage = 'sensorMissing' | 'sensorStalled' | 'pole';

export function getCompassOutage(state: HeadingState): CompassOutage | null {
  if (state.isSensorMissing) return 'sensorMissing';
  if (state.hasSensorStalled) return 'sensorStalled';
  return state.warning === 'pole' ? 'pole' : null;
}

/** The course in the displayed reference. */
export const selectCourse = createLatestSelector(
  [selectCourseDeg, selectDisplayNorth],
  (courseDeg, north) =>
    courseDeg === null ? null : convertFromTrue(courseDeg, north),
);

/** Returns a function that gives the direction at the top of the dial: the heading, or the course during an outage. */
export const useDialDirectionSelector = (feed: HeadingFeed) => {
  const north = useAppSelector(selectDisplayNorth);
  const outage = useHeadingValue(feed, getCompassOutage);
  const course = useAppSelector(state => (outage ? selectCourse(state) : null));

  return ({ estimate }: Pick<HeadingState, 'estimate'>): Direction | null =>
    outage
      ? course
      : estimate && convertFromMagnetic(estimate.headingDeg, north);
};

export const useHasDialDirection = (feed: HeadingFeed) => {
  const selectDirection = useDialDirectionSelector(feed);

  return useHeadingValue(feed, state => selectDirection(state) !== null);
};

const useDeviationSelector = (feed: HeadingFeed) => {
  const bearingDeg = useAppSelector(selectDrawnBearingDeg);
  const selectDirection = useDialDirectionSelector(feed);

  return (state: HeadingState) => {
    const direction = selectDirection(state);
    return direction === null || bearingDeg === null
      ? null
      : getDeviationDeg(direction.angleDeg, bearingDeg);
  };
};

/** In whole degrees; 0 while on bearing, and null without a direction or a bearing. */
export const useDeviationDeg = (feed: HeadingFeed) =>
  useHeadingValue(feed, useDeviationSelector(feed));

/** Unlike the deviation, this stays the same during most of a turn. */
export const useIsOnBearing = (feed: HeadingFeed) => {
  const selectDeviationDeg = useDeviationSelector(feed);

  return useHeadingValue(feed, state => selectDeviationDeg(state) === 0);
};
