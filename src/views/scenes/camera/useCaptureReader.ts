import { useLayoutEffect, useRef } from 'react';

import { useReadPosition } from '~/hooks/usePositionReading';
import { useStampFormat } from '~/hooks/useStampFormat';
import type { CaptureData } from '~/lib/photos/pendingCapture';
import type { NamedArea } from '~/lib/photos/placeName';
import { createCaptureSnapshot } from '~/lib/photos/snapshot';
import { buildStampLines } from '~/lib/photos/stampLines';
import type { Settings } from '~/lib/settings/schema';
import type { HeadingFeed } from '~/runtime/headingFeed';
import { useServices } from '~/services/context';
import { useAppStore } from '~/store/hooks';
import { selectDisplayNorth } from '~/store/selectors';

import type { CameraControls } from './useCameraControls';

/** Readings from the press describe the picture only if the exposure follows within this time. */
const MAX_SHUTTER_LAG_MS = 500;

export interface CaptureSources {
  controls: CameraControls;
  feed: HeadingFeed;
  areas: readonly NamedArea[];
}

/**
 * Returns `beginCapture`, which takes the snapshot at the press, and returns the function that gives the capture's
 * data at the exposure. A press that waited behind another capture gets a new snapshot, because the phone may have
 * turned meanwhile.
 */
export const useCaptureReader = ({ controls, feed, areas }: CaptureSources) => {
  const { clock } = useServices();
  const store = useAppStore();
  const readPosition = useReadPosition();
  const stampFormat = useStampFormat();
  const latestRef = useRef({ controls, areas });

  useLayoutEffect(() => {
    latestRef.current = { controls, areas };
  });

  const takeSnapshot = (settings: Settings) => {
    const timeMs = clock.getTimeMs();
    return createCaptureSnapshot(
      {
        time: { timeMs, utcOffsetMinutes: clock.getUtcOffsetMinutes(timeMs) },
        position: readPosition(),
        heading: feed.getLatestEstimate(),
        north: selectDisplayNorth(store.getState()),
        areas: latestRef.current.areas,
      },
      settings,
    );
  };

  return () => {
    const { settings } = store.getState();
    const pressTimeMs = clock.getTimeMs();
    const pressSnapshot = takeSnapshot(settings);

    return (): CaptureData => {
      const isLate = clock.getTimeMs() - pressTimeMs > MAX_SHUTTER_LAG_MS;
      const snapshot = isLate ? takeSnapshot(settings) : pressSnapshot;
      const { zoom, cropFactor, nightMode } = latestRef.current.controls;
      return {
        record: { ...snapshot, zoom, nightMode },
        stampLines: buildStampLines(snapshot, stampFormat),
        cropFactor,
      };
    };
  };
};
