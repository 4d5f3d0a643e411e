import { logError } from '~/lib/diagnostics/logError';
import type { Fix } from '~/lib/geo/types';
import { createPointSelector } from '~/lib/recording/pointSelector';
import { writeRecording } from '~/lib/recording/repository';
import type { RecordedPoint, RecordingTotals } from '~/lib/recording/types';
import { recordingChanged } from '~/store/recording';

import type { RuntimeContext } from './context';

/** Without a new point, the totals are stored this often. */
const STORE_INTERVAL_S = 5;

/** One recording, from its start to its end, across interruptions. `stored` is null for a new one. */
export function createRecordingSession(
  { services, database, store }: RuntimeContext,
  stored: { totals: RecordingTotals; points: RecordedPoint[] } | null,
) {
  const points = stored?.points ?? [];
  let selector = createPointSelector(
    stored?.totals ?? {
      startedAtMs: services.clock.getTimeMs(),
      distanceM: 0,
      durationS: 0,
    },
  );
  let storedDurationS = stored?.totals.durationS ?? -Infinity;
  let storedPointCount = points.length;

  function publishTotals() {
    store.dispatch(
      recordingChanged({
        ...selector.getTotals(),
        hasLine: points.length > 1,
      }),
    );
  }

  publishTotals();

  return {
    points: points as readonly RecordedPoint[],

    /** Returns the new points. */
    addFix(fix: Fix): RecordedPoint[] {
      const newPoints = selector.addFix(fix);
      points.push(...newPoints);
      publishTotals();
      return newPoints;
    },

    /** The next point starts a segment, and the way to it is not counted. */
    endSegment() {
      selector = createPointSelector(selector.getTotals());
    },

    /** Calls must not overlap. After a failure, the next call writes these points too. */
    async storeChanges() {
      const newPoints = points.slice(storedPointCount);
      const totals = selector.getTotals();
      const isDue = totals.durationS - storedDurationS >= STORE_INTERVAL_S;
      if (newPoints.length === 0 && !isDue) return;

      try {
        await writeRecording(database, totals, newPoints, storedPointCount);
        storedDurationS = totals.durationS;
        storedPointCount += newPoints.length;
        store.dispatch(recordingChanged({ hasSaveFailed: false }));
      } catch (error) {
        logError('writeRecording', error);
        store.dispatch(recordingChanged({ hasSaveFailed: true }));
      }
    },
  };
}

export type RecordingSession = ReturnType<typeof createRecordingSession>;
