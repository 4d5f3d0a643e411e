import { useLayoutEffect, useRef } from 'react';

import type { HeadingFeed } from '~/lib/heading/feed';
import type { NamedArea } from '~/lib/photos/placeName';
import type { CaptureOptions } from '~/lib/photos/savePhoto';
import { createCaptureSnapshot } from '~/lib/photos/snapshot';
import { useServices } from '~/services/context';
import { useAppStore } from '~/store/hooks';
import { selectDisplayNorth } from '~/store/selectors';

import { buildLiveState, selectObservedFix } from './liveState';
import type { CameraControls } from './useCameraControls';
import { useStampFormat } from './useStampSettings';

/** The heading at the press stands in for the one at the exposure only within this time. */
const MAX_HEADING_AGE_MS = 500;

export interface CaptureSources {
  controls: CameraControls;
  feed: HeadingFeed;
  areas: readonly NamedArea[];
}

/**
 * Returns `beginCapture`, to call at the press. It fixes the settings, and returns the function that takes the
 * readings at the exposure. A press that waited behind stamping or behind another capture is exposed later than it
 * was made, and the stamp must describe the picture.
 */
export const useCaptureReader = ({ controls, feed, areas }: CaptureSources) => {
  const { clock } = useServices();
  const store = useAppStore();
  const stampFormat = useStampFormat();
  const latestRef = useRef({ controls, areas });

  useLayoutEffect(() => {
    latestRef.current = { controls, areas };
  });

  return () => {
    const { settings } = store.getState();
    const pressTimeMs = clock.getTimeMs();
    const pressHeading = feed.getLatestEstimate();

    return (): CaptureOptions => {
      const state = store.getState();
      const timeMs = clock.getTimeMs();
      const isPressRecent = timeMs - pressTimeMs <= MAX_HEADING_AGE_MS;
      const liveState = buildLiveState(clock, {
        timeMs,
        fix: selectObservedFix(state),
        north: selectDisplayNorth(state),
        // The sensors stop as soon as the user leaves the scene.
        heading:
          feed.getLatestEstimate() ?? (isPressRecent ? pressHeading : null),
        areas: latestRef.current.areas,
      });

      const { zoom, cropFactor, nightMode } = latestRef.current.controls;
      const snapshot = createCaptureSnapshot(liveState, settings);
      return { snapshot, stampFormat, zoom, cropFactor, nightMode };
    };
  };
};
