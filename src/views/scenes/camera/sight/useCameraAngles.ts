import { useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { convertFromMagnetic, type DisplayNorth } from '~/lib/geo/north';
import type { HeadingEstimate } from '~/lib/heading/types';
import type { HeadingFeed } from '~/runtime/headingFeed';
import { useAppSelector } from '~/store/hooks';
import { selectDisplayNorth } from '~/store/selectors';

const toAngles = (estimate: HeadingEstimate | null, north: DisplayNorth) => ({
  azimuthDeg: convertFromMagnetic(estimate?.cameraAzimuthDeg ?? 0, north)
    .angleDeg,
  elevationDeg: estimate?.cameraElevationDeg ?? 0,
  rollDeg: estimate?.cameraRollDeg ?? 0,
});

export type CameraAngles = SharedValue<ReturnType<typeof toAngles>>;

/** The camera's attitude on the UI thread, with the azimuth in the displayed reference. A sample causes no render. */
export const useCameraAngles = (feed: HeadingFeed): CameraAngles => {
  const north = useAppSelector(selectDisplayNorth);
  const angles = useSharedValue(toAngles(feed.getLatestEstimate(), north));

  useEffect(
    () =>
      feed.watchEstimates(estimate => angles.set(toAngles(estimate, north))),
    [feed, north, angles],
  );

  return angles;
};
