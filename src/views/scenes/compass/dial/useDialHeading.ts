import { useEffect } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { getShortestTurnDeg } from '~/lib/geo/angles';
import { convertFromMagnetic } from '~/lib/geo/north';
import type { HeadingFeed } from '~/runtime/headingFeed';
import { useAppSelector } from '~/store/hooks';
import { selectDisplayNorth } from '~/store/selectors';

/** The heading in the displayed reference, on the UI thread. It runs on past 360°, so that crossing north is a small turn. */
export const useDialHeading = (feed: HeadingFeed) => {
  const north = useAppSelector(selectDisplayNorth);
  const headingDeg = useSharedValue(0);

  useEffect(() => {
    // Reading a shared value waits for the UI thread, so the running value is kept here.
    let unwrappedDeg = 0;

    return feed.watchEstimates(estimate => {
      const { angleDeg } = convertFromMagnetic(estimate.headingDeg, north);
      unwrappedDeg += getShortestTurnDeg(unwrappedDeg, angleDeg);
      headingDeg.set(unwrappedDeg);
    });
  }, [feed, north, headingDeg]);

  return headingDeg;
};
