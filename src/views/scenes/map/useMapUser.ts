import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import { useHeadingFeed } from '~/hooks/useHeading';
import { useIsSceneActive } from '~/hooks/useIsSceneActive';
import { useTheme } from '~/hooks/useTheme';
import { getConeHeadingDeg } from '~/lib/map/symbols';
import type { HeadingSource, MapUser } from '~/services/map';
import { useAppSelector } from '~/store/hooks';
import {
  selectDisplayNorth,
  selectIsFixStale,
  selectPositionReading,
} from '~/store/selectors';

/** The user's dot. It is grey while the fix is stale, and absent while the scene is hidden. */
export const useMapUser = (): MapUser | null => {
  const { colors } = useTheme();
  const isActive = useIsSceneActive();

  return useAppSelector(state => {
    const reading = isActive ? selectPositionReading(state) : null;
    return (
      reading && {
        lat: reading.lat,
        lon: reading.lon,
        accuracyM: reading.measuredAccuracyM,
        color: reading.isStale ? colors.textMuted : colors.userDot,
      }
    );
  }, shallowEqual);
};

/** A stale dot has no cone, because the user may be elsewhere. */
export const useConeHeading = (): HeadingSource => {
  const feed = useHeadingFeed();
  const { declinationDeg } = useAppSelector(selectDisplayNorth);
  const isStale = useAppSelector(selectIsFixStale);

  return useMemo(
    () => ({
      getHeadingDeg: () =>
        isStale
          ? null
          : getConeHeadingDeg(feed.getState().estimate, declinationDeg),
      watchHeading: feed.watchState,
    }),
    [feed, declinationDeg, isStale],
  );
};
