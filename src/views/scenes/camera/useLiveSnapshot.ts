import { useHeadingValue } from '~/hooks/useHeading';
import { useSetting } from '~/hooks/useSettings';
import { useTimeMs } from '~/hooks/useTimeMs';
import type { HeadingFeed } from '~/runtime/headingFeed';
import type { NamedArea } from '~/lib/photos/placeName';
import { createCaptureSnapshot } from '~/lib/photos/snapshot';
import { useServices } from '~/services/context';
import { useAppSelector } from '~/store/hooks';
import { selectDisplayNorth } from '~/store/selectors';

import { buildLiveState, selectObservedFix } from './liveState';

const TICK_MS = 1000;

/** Rounded to a tenth of a degree, so that a phone at rest causes no renders. */
const useCameraAngleDeg = (
  feed: HeadingFeed,
  name: 'cameraAzimuthDeg' | 'cameraElevationDeg',
) =>
  useHeadingValue(
    feed,
    ({ estimate }) => estimate && Math.round(estimate[name] * 10) / 10,
  );

/** What a photo taken now would record. It re-renders the caller up to 10 times a second. */
export const useLiveSnapshot = (
  feed: HeadingFeed,
  areas: readonly NamedArea[],
) => {
  const { clock } = useServices();
  const cameraAzimuthDeg = useCameraAngleDeg(feed, 'cameraAzimuthDeg');
  const cameraElevationDeg = useCameraAngleDeg(feed, 'cameraElevationDeg');

  const state = buildLiveState(clock, {
    timeMs: useTimeMs(TICK_MS),
    fix: useAppSelector(selectObservedFix),
    north: useAppSelector(selectDisplayNorth),
    heading:
      cameraAzimuthDeg === null || cameraElevationDeg === null
        ? null
        : { cameraAzimuthDeg, cameraElevationDeg },
    areas,
  });
  const snapshot = createCaptureSnapshot(state, {
    stampFields: useSetting('stampFields'),
    projectName: useSetting('projectName'),
  });
  return { state, snapshot };
};
