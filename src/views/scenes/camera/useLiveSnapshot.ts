import { useHeadingValue } from '~/hooks/useHeading';
import { useSetting } from '~/hooks/useSettings';
import { useTimeMs } from '~/hooks/useTimeMs';
import type { NamedArea } from '~/lib/photos/placeName';
import {
  createCaptureSnapshot,
  type CameraHeading,
} from '~/lib/photos/snapshot';
import type { HeadingFeed } from '~/runtime/headingFeed';
import { useServices } from '~/services/context';
import { useAppSelector } from '~/store/hooks';
import { selectDisplayNorth, selectPositionReading } from '~/store/selectors';

const TICK_MS = 1000;

/** Rounded as finely as the screen shows it, so that a phone at rest causes no renders. */
export const useCameraHeading = (feed: HeadingFeed): CameraHeading | null => {
  const cameraAzimuthDeg = useHeadingValue(
    feed,
    ({ estimate }) =>
      estimate && Math.round(estimate.cameraAzimuthDeg * 10) / 10,
  );
  const cameraElevationDeg = useHeadingValue(
    feed,
    ({ estimate }) =>
      estimate && Math.round(estimate.cameraElevationDeg * 10) / 10,
  );
  const accuracyDeg = useHeadingValue(
    feed,
    ({ estimate }) => estimate && Math.ceil(estimate.accuracyDeg),
  );

  return cameraAzimuthDeg === null ||
    cameraElevationDeg === null ||
    accuracyDeg === null
    ? null
    : { cameraAzimuthDeg, cameraElevationDeg, accuracyDeg };
};

/** What a photo taken now would record. It re-renders the caller up to 10 times a second. */
export const useLiveSnapshot = (
  feed: HeadingFeed,
  areas: readonly NamedArea[],
) => {
  const { clock } = useServices();
  const timeMs = useTimeMs(TICK_MS);

  return createCaptureSnapshot(
    {
      time: { timeMs, utcOffsetMinutes: clock.getUtcOffsetMinutes(timeMs) },
      position: useAppSelector(selectPositionReading),
      heading: useCameraHeading(feed),
      north: useAppSelector(selectDisplayNorth),
      areas,
    },
    {
      stampFields: useSetting('stampFields'),
      projectName: useSetting('projectName'),
    },
  );
};
