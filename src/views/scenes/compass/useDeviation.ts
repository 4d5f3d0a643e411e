import { useHeadingValue } from '~/hooks/useHeading';
import { getDeviationDeg, isOnBearing } from '~/lib/geo/deviation';
import { convertFromMagnetic } from '~/lib/geo/north';
import type { HeadingFeed, HeadingState } from '~/runtime/headingFeed';
import { useAppSelector } from '~/store/hooks';
import { selectDisplayNorth } from '~/store/selectors';
import { selectDrawnBearingDeg } from '~/store/targetSelectors';

import { useCourse } from './useCourse';

export const useDrawnBearingDeg = () => useAppSelector(selectDrawnBearingDeg);

const useDeviationSelector = () => {
  const bearingDeg = useDrawnBearingDeg();
  const north = useAppSelector(selectDisplayNorth);
  const course = useCourse();

  return ({ estimate, isSensorMissing }: HeadingState) => {
    const heading = estimate && convertFromMagnetic(estimate.headingDeg, north);
    // A phone without a compass sensor can still steer by its course.
    const direction = isSensorMissing ? course : heading;
    if (direction === null || bearingDeg === null) return null;

    const deviationDeg = getDeviationDeg(direction.angleDeg, bearingDeg);
    return isOnBearing(deviationDeg) ? 0 : Math.round(deviationDeg);
  };
};

/** In whole degrees; 0 while on bearing, and null without a heading or a bearing. */
export const useDeviationDeg = (feed: HeadingFeed) =>
  useHeadingValue(feed, useDeviationSelector());

/** Unlike the deviation, this stays the same during most of a turn. */
export const useAlignment = (feed: HeadingFeed) => {
  const selectDeviationDeg = useDeviationSelector();

  return useHeadingValue(feed, state => {
    const deviationDeg = selectDeviationDeg(state);
    if (deviationDeg === null) return null;
    return deviationDeg === 0 ? 'onBearing' : 'offBearing';
  });
};
