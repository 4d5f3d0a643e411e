import type { Unsubscribe } from '~/services/types';
import type { MotionService } from '~/services/sensors';

import { createHeadingEstimator } from '~/lib/heading/estimator';
import type {
  HeadingEstimate,
  LevelledMagneticField,
} from '~/lib/heading/types';

/** Text that changes faster than 10 times a second cannot be read. */
const PUBLISH_INTERVAL_MS = 100;

/** A heading that no sample has confirmed for this many intervals is withdrawn, so that it cannot mislead. */
const MAX_SILENT_INTERVAL_COUNT = 20;

export interface HeadingState {
  estimate: HeadingEstimate | null;
  isSensorMissing: boolean;
}

/** Runs the estimator on the motion samples, and hands its results to the UI at two rates. */
export function createHeadingFeed(motion: MotionService) {
  const stateListeners = new Set<() => void>();
  const estimateListeners = new Set<(estimate: HeadingEstimate) => void>();
  let estimator = createHeadingEstimator();
  let expectedField: LevelledMagneticField | null = null;
  let latestEstimate: HeadingEstimate | null = null;
  let state: HeadingState = { estimate: null, isSensorMissing: false };

  function publishState(isSensorMissing = false) {
    state = { estimate: latestEstimate, isSensorMissing };
    stateListeners.forEach(listener => listener());
  }

  function start(isGyroscopeEnabled: boolean): Unsubscribe {
    let timer: ReturnType<typeof setInterval> | undefined;
    let silentIntervalCount = 0;
    let previousEstimate: HeadingEstimate | null = null;

    estimator = createHeadingEstimator();
    estimator.setExpectedMagneticField(expectedField);

    const publishLatest = () => {
      const isSilent = ++silentIntervalCount > MAX_SILENT_INTERVAL_COUNT;
      if (isSilent) latestEstimate = null;
      publishState();
    };

    const unsubscribe = motion.watchSamples({
      isGyroscopeEnabled,
      onUnavailable: () => publishState(true),
      onSample(sample) {
        const estimate = estimator.addSample(sample);
        // An invalid sample returns the previous estimate, which does not confirm it.
        if (estimate === null || estimate === previousEstimate) return;

        previousEstimate = estimate;
        latestEstimate = estimate;
        silentIntervalCount = 0;
        estimateListeners.forEach(listener => listener(estimate));
        if (timer === undefined) {
          timer = setInterval(publishLatest, PUBLISH_INTERVAL_MS);
          publishLatest();
        }
      },
    });

    return () => {
      unsubscribe();
      clearInterval(timer);
      latestEstimate = null;
      publishState(state.isSensorMissing);
    };
  }

  return {
    start,

    setExpectedMagneticField(field: LevelledMagneticField | null) {
      expectedField = field;
      estimator.setExpectedMagneticField(field);
    },

    /** The newest estimate, for a value that is read at a tap. */
    getLatestEstimate: () => latestEstimate,

    /** Calls `listener` for every sample. It must not render. */
    watchEstimates(listener: (estimate: HeadingEstimate) => void): Unsubscribe {
      estimateListeners.add(listener);
      return () => estimateListeners.delete(listener);
    },

    getState: () => state,

    /** Calls `listener` at most 10 times a second. */
    watchState(listener: () => void): Unsubscribe {
      stateListeners.add(listener);
      return () => stateListeners.delete(listener);
    },
  };
}

export type HeadingFeed = ReturnType<typeof createHeadingFeed>;
