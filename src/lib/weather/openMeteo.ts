import type { Position } from '~/lib/geo/types';
import { fetchJson } from '~/lib/http/fetchJson';
import type { Fetch } from '~/services/network';
import { MINUTE_MS } from '~/util/time';

import { roundToCacheGrid, type Forecast } from './forecast';
import {
  CONDITIONS_VARIABLE_NAMES,
  DAY_VARIABLE_NAMES,
  responseSchema,
} from './openMeteoResponse';

/** The time of the current conditions is the provider's clock, rounded down to this interval. */
const CURRENT_INTERVAL_MS = 15 * MINUTE_MS;

export function buildForecastUrl(position: Position): string {
  const { lat, lon } = roundToCacheGrid(position);
  const parameters = new URLSearchParams({
    latitude: String(lat),
    longitude: String(lon),
    current: CONDITIONS_VARIABLE_NAMES.join(','),
    hourly: CONDITIONS_VARIABLE_NAMES.join(','),
    daily: DAY_VARIABLE_NAMES.join(','),
    wind_speed_unit: 'ms',
    forecast_days: '7',
    timezone: 'auto',
    // ISO times carry one offset for the whole week, which is wrong after a daylight-saving change.
    timeformat: 'unixtime',
  });
  return `https://api.open-meteo.com/v1/forecast?${parameters}`;
}

/** Rejects on a timeout, an error status or a malformed body. */
export async function fetchForecast(
  fetch: Fetch,
  position: Position,
  nowMs: number,
): Promise<Forecast> {
  const response = await fetchJson(fetch, {
    url: buildForecastUrl(position),
    schema: responseSchema,
  });
  // Dated by a clock that is ahead, the forecast would count as fresh hours after the clock is corrected.
  const fetchedAtMs = Math.min(
    nowMs,
    response.current.timeMs + CURRENT_INTERVAL_MS,
  );
  return { ...roundToCacheGrid(position), fetchedAtMs, ...response };
}
