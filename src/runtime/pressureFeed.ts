import { createObservable } from '~/lib/async/observable';
import { logError } from '~/lib/diagnostics/logError';
import {
  findLastSpot,
  listPressureSamples,
  writePressureSample,
} from '~/lib/pressure/repository';
import {
  addSample,
  createSample,
  shouldAddSample,
  type PressureSample,
  type Spot,
} from '~/lib/pressure/samples';
import type { RootState } from '~/store';
import { selectIsForeground } from '~/store/selectors';
import { watchSelector } from '~/store/watchSelector';

import type { RuntimeContext } from './context';
import type { FixPipeline } from './fixPipeline';

/** In hPa, to a tenth, or null until the first one. */
type BarometerReading = number | 'unavailable' | null;

/**
 * Both systems stop the sensor in the background. On iOS the first subscription opens the motion permission prompt,
 * so it waits for the answer to the location prompt.
 */
function selectCanReadBarometer(state: RootState): boolean {
  const { access, hasFailed } = state.location;
  const isPromptDue = access === null || access.permission === 'undetermined';
  return selectIsForeground(state) && (!isPromptDue || hasFailed);
}

/** Reads the barometer on every tab, and keeps its history. */
export function createPressureFeed(
  { services: { barometer, clock }, store, database }: RuntimeContext,
  fixPipeline: FixPipeline,
) {
  const reading = createObservable<BarometerReading>(null);
  const history = createObservable<readonly PressureSample[]>([]);
  let lastSpot: Spot | null = null;
  let isHistoryLoaded = false;

  function recordSample() {
    const pressureHpa = reading.getState();
    if (!isHistoryLoaded || typeof pressureHpa !== 'number') return;

    const { sample, spot } = createSample(
      { timeMs: clock.getTimeMs(), pressureHpa },
      fixPipeline.readPosition(),
      lastSpot,
    );
    if (!shouldAddSample(history.getState(), sample)) return;

    lastSpot = spot;
    history.setState(addSample(history.getState(), sample));
    writePressureSample(database, sample, spot).catch(error =>
      logError('writePressureSample', error),
    );
  }

  async function loadHistory() {
    lastSpot = await findLastSpot(database);
    history.setState(await listPressureSamples(database));
  }

  loadHistory()
    .catch(error => logError('loadPressureHistory', error))
    .finally(() => {
      isHistoryLoaded = true;
    });

  watchSelector(store, selectCanReadBarometer, canReadBarometer => {
    if (!canReadBarometer) return;

    const unsubscribe = barometer.watchPressure({
      onPressure(pressureHpa) {
        reading.setState(Math.round(pressureHpa * 10) / 10);
        recordSample();
      },
      onUnavailable: () => reading.setState('unavailable'),
    });
    return () => {
      unsubscribe();
      reading.setState(null);
    };
  });

  // After a return to the foreground, the first fix follows the first pressure.
  fixPipeline.watchFixes(recordSample);

  return {
    getReading: reading.getState,
    watchReading: reading.watchState,
    /** Oldest first. */
    getSamples: history.getState,
    watchSamples: history.watchState,
  };
}
