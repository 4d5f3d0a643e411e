import { useMemo } from 'react';

import { useForecast, useUserPoint } from '~/hooks/data/forecasts';
import { usePressureSamples } from '~/hooks/usePressure';
import { getPressureReport } from '~/lib/pressure/report';
import { getDays } from '~/lib/weather/days';
import { getRemainingHours } from '~/lib/weather/hours';
import { getPlacePoint, type WeatherPlace } from '~/lib/weather/point';
import { createZoneConverter } from '~/lib/weather/zone';
import { useServices } from '~/services/context';

/** Everything that the scene shows for `place`, or for the user's position if it is null. */
export const useWeather = (place: WeatherPlace | null) => {
  const { clock } = useServices();
  const userPoint = useUserPoint();
  const placePoint = useMemo(() => place && getPlacePoint(place), [place]);
  const point = placePoint ?? userPoint;
  const state = useForecast(point);
  const { forecast, nowMs } = state;
  const samples = usePressureSamples();

  const toZonedTime = useMemo(
    () => createZoneConverter(forecast?.zone ?? null, clock),
    [forecast, clock],
  );

  const outlook = useMemo(() => {
    if (!forecast) return null;

    const remaining = getRemainingHours(forecast, nowMs);
    const days = getDays(forecast.daily, remaining.hours, toZonedTime);
    return { ...remaining, forecast, days };
  }, [forecast, nowMs, toZonedTime]);

  const pressure = useMemo(
    () => getPressureReport(place ? [] : samples, forecast, nowMs),
    [place, samples, forecast, nowMs],
  );

  return { ...state, place, point, outlook, pressure, toZonedTime };
};

export type Weather = ReturnType<typeof useWeather>;
export type Outlook = NonNullable<Weather['outlook']>;
