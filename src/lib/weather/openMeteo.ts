import { fetchJson } from '~/lib/http/fetchJson';
import type { Fetch } from '~/services/network';
import { MINUTE_MS } from '~/util/time';

import type { Forecast } from './forecast';
import {
  CURRENT_VARIABLE_NAMES,
  DAY_VARIABLE_NAMES,
  HOUR_VARIABLE_NAMES,
  responseSchema,
} from './openMeteoResponse';
import type { ForecastPoint } from './point';

/** The time of the current conditions is the provider's clock, rounded down to this interval. */
const CURRENT_INTERVAL_MS = 15 * MINUTE_MS;

export function buildForecastUrl({ lat, lon, altM }: ForecastPoint): string {
  const parameters = new URLSearchParams({
    latitude: String(lat),
    longitude: String(lon),
    ...(altM !== null && { elevation: String(altM) }),
    current: CURRENT_VARIABLE_NAMES.join(','),
    hourly: HOUR_VARIABLE_NAMES.join(','),
    daily: DAY_VARIABLE_NAMES.join(','),
    wind_speed_unit: 'ms',
    forecast_days: '7',
    // The pressure chart draws the past hours.
    past_hours: '12',
    forecast_hours: '168',
    timezone: 'auto',
    // ISO times carry one offset for the whole week, which is wrong after a daylight-saving change.
    timeformat: 'unixtime',
  });
  return `https://api.open-meteo.com/v1/forecast?${parameters}`;
}

/** Rejects on a timeout, an error status or a malformed body. */
export async function fetchForecast(
  fetch: Fetch,
  point: ForecastPoint,
  nowMs: number,
): Promise<Forecast> {
  const response = await fetchJson(fetch, {
    url: buildForecastUrl(point),
    schema: responseSchema,
  });

  return {
    ...response,
    lat: point.lat,
    lon: point.lon,
    elevationM: point.altM ?? response.elevationM,
    // Dated by a clock that is ahead, the forecast would count as fresh hours after the clock is corrected.
    fetchedAtMs: Math.min(nowMs, response.current.timeMs + CURRENT_INTERVAL_MS),
  };
}
