import { useMemo, useSyncExternalStore } from 'react';

import { getPressureReport } from '~/lib/pressure/report';
import { isLocalForecast } from '~/lib/weather/localWeather';

import { useLocalForecast } from './data/forecasts';
import { useIsSceneActive } from './useIsSceneActive';
import { useRuntime } from './useRuntime';

const watchNothing = () => () => undefined;

/** The barometer's history, oldest first. */
export const usePressureSamples = () => {
  const { watchSamples, getSamples } = useRuntime().pressureFeed;

  return useSyncExternalStore(watchSamples, getSamples);
};

/** The barometer's reading, and the trend at the user's position. It renders up to once a second while the scene is active. */
export const usePressure = () => {
  const { watchReading, getReading } = useRuntime().pressureFeed;
  const reading = useSyncExternalStore(
    useIsSceneActive() ? watchReading : watchNothing,
    getReading,
  );
  const samples = usePressureSamples();
  const { forecast, nowMs } = useLocalForecast(isLocalForecast);
  const trend = useMemo(
    () => getPressureReport(samples, forecast, nowMs)?.trend ?? null,
    [samples, forecast, nowMs],
  );

  return { reading, trend };
};
