import { useTargetActions } from '~/hooks/useTargetActions';
import { roundDirectionDeg } from '~/lib/geo/angles';
import { convertFromMagnetic } from '~/lib/geo/north';
import type { HeadingFeed } from '~/runtime/headingFeed';
import { useAppSelector } from '~/store/hooks';
import { selectDisplayNorth } from '~/store/selectors';

/** Returns a function that sets the bearing to `offsetDeg` clockwise from the present heading. */
export const useSetRelativeBearing = (feed: HeadingFeed) => {
  const north = useAppSelector(selectDisplayNorth);
  const { setBearing } = useTargetActions();

  return (offsetDeg: number) => {
    const estimate = feed.getLatestEstimate();
    if (estimate === null) return;

    const { angleDeg, reference } = convertFromMagnetic(
      estimate.headingDeg + offsetDeg,
      north,
    );
    setBearing({ angleDeg: roundDirectionDeg(angleDeg), reference });
  };
};
