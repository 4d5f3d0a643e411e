import { HOUR_MS } from '~/util/time';

import type { Conditions, Forecast } from './forecast';
import { getPrecipitationType } from './weatherCodes';

const MAX_CURRENT_AGE_MS = HOUR_MS;

/** Conditions whose interval is the hour that starts at `timeMs`. */
export type Hour = Conditions;

export function getMaximum(values: readonly (number | null)[]): number | null {
  const knownValues = values.filter(value => value !== null);
  return knownValues.length > 0 ? Math.max(...knownValues) : null;
}

/** The provider reports the rain and gusts of 18:00 to 19:00, and the code that follows from that rain, at 19:00. */
function toHour(start: Conditions, end: Conditions | undefined): Hour {
  const hasPrecipitationCode = [start, end].some(
    row => row && getPrecipitationType(row.code) !== null,
  );

  return {
    ...start,
    gustMs: end?.gustMs ?? null,
    precipitationPct: end?.precipitationPct ?? null,
    precipitationMm: end?.precipitationMm ?? null,
    code: hasPrecipitationCode ? (end?.code ?? null) : start.code,
  };
}

interface RemainingHours {
  present: Conditions;
  /** `present` is the forecast for the hour, because the provider's current conditions are too old or missing. */
  isPresentForecast: boolean;
  /** From the present hour to the end of the forecast. */
  hours: Hour[];
}

/** `forecast` must cover `nowMs`. */
export function getRemainingHours(
  { current, hourly, endMs }: Forecast,
  nowMs: number,
): RemainingHours {
  const rows = hourly.filter(row => row.timeMs + HOUR_MS > nowMs);
  const [hour, ...laterHours] = rows.map((row, index) =>
    toHour(row, rows[index + 1]),
  );
  if (!hour) {
    throw new RangeError(
      `nowMs must be before endMs ${endMs}, received ${nowMs}`,
    );
  }

  const isCurrentUsable =
    current.tempC !== null &&
    Math.abs(nowMs - current.timeMs) <= MAX_CURRENT_AGE_MS;
  if (!isCurrentUsable) {
    return {
      present: hour,
      isPresentForecast: true,
      hours: [hour, ...laterHours],
    };
  }

  const present = {
    ...current,
    timeMs: hour.timeMs,
    code: current.code ?? hour.code,
    precipitationPct: hour.precipitationPct,
    precipitationMm: hour.precipitationMm,
    visibilityM: hour.visibilityM,
    freezingLevelM: hour.freezingLevelM,
  };
  // The first hour also holds what is still to come in it.
  const firstHour = {
    ...present,
    gustMs: getMaximum([current.gustMs, hour.gustMs]),
    code: getPrecipitationType(hour.code)
      ? getMaximum([current.code, hour.code])
      : present.code,
  };
  return {
    present,
    isPresentForecast: false,
    hours: [firstHour, ...laterHours],
  };
}
