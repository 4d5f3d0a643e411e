import { useLayoutEffect, useRef } from 'react';

import { useStampFormat } from '~/hooks/useStampFormat';
import type { HeadingFeed } from '~/runtime/headingFeed';
import type { NamedArea } from '~/lib/photos/placeName';
import type { CaptureOptions } from '~/lib/photos/savePhoto';
import { createCaptureSnapshot } from '~/lib/photos/snapshot';
import type { Settings } from '~/lib/settings/schema';
import { useServices } from '~/services/context';
import { useAppStore } from '~/store/hooks';
import { selectDisplayNorth } from '~/store/selectors';

import { buildLiveState, selectObservedFix } from './liveState';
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
 * options at the exposure. A press that waited behind another capture gets a new snapshot, because the phone may have
 * turned meanwhile.
 */
export const useCaptureReader = ({ controls, feed, areas }: CaptureSources) => {
  const { clock } = useServices();
  const store = useAppStore();
  const stampFormat = useStampFormat();
  const latestRef = useRef({ controls, areas });

  useLayoutEffect(() => {
    latestRef.current = { controls, areas };
  });

  const takeSnapshot = (settings: Settings) => {
    const state = store.getState();
    const liveState = buildLiveState(clock, {
      timeMs: clock.getTimeMs(),
      fix: selectObservedFix(state),
      north: selectDisplayNorth(state),
      heading: feed.getLatestEstimate(),
      areas: latestRef.current.areas,
    });
    return createCaptureSnapshot(liveState, settings);
  };

  return () => {
    const { settings } = store.getState();
    const pressTimeMs = clock.getTimeMs();
    const pressSnapshot = takeSnapshot(settings);

    return (): CaptureOptions => {
      const isLate = clock.getTimeMs() - pressTimeMs > MAX_SHUTTER_LAG_MS;
      const snapshot = isLate ? takeSnapshot(settings) : pressSnapshot;
      const { zoom, cropFactor, nightMode } = latestRef.current.controls;
      return { snapshot, stampFormat, zoom, cropFactor, nightMode };
    };
  };
};
