import { z, type ZodType } from 'zod';

import { formatTime, HOUR_MS, SECOND_MS } from '~/util/time';

import type { Conditions, ForecastDay } from './forecast';

const reading = z.number().nullable();
/** Seconds. The limit rejects milliseconds, and any value that a Date cannot hold. */
const unixTime = z.number().min(0).max(1e11);

const currentVariables = {
  temperature_2m: reading,
  apparent_temperature: reading,
  relative_humidity_2m: reading,
  pressure_msl: reading,
  wind_speed_10m: reading,
  wind_gusts_10m: reading,
  wind_direction_10m: reading,
  weather_code: reading,
  is_day: reading,
};

const hourVariables = {
  ...currentVariables,
  precipitation_probability: reading,
  precipitation: reading,
  visibility: reading,
  freezing_level_height: reading,
};

const dayVariables = {
  temperature_2m_min: reading,
  temperature_2m_max: reading,
  precipitation_probability_max: reading,
  weather_code: reading,
};

export const CURRENT_VARIABLE_NAMES = Object.keys(currentVariables);
export const HOUR_VARIABLE_NAMES = Object.keys(hourVariables);
export const DAY_VARIABLE_NAMES = Object.keys(dayVariables);

const currentSchema = z.object({ time: unixTime, ...currentVariables });
const hourSchema = z.object({ time: unixTime, ...hourVariables });
const daySchema = z.object({ time: unixTime, ...dayVariables });

function toConditions(
  row: z.infer<typeof currentSchema> & Partial<z.infer<typeof hourSchema>>,
): Conditions {
  return {
    timeMs: row.time * SECOND_MS,
    tempC: row.temperature_2m,
    feelsLikeC: row.apparent_temperature,
    humidityPct: row.relative_humidity_2m,
    pressureHpa: row.pressure_msl,
    windMs: row.wind_speed_10m,
    gustMs: row.wind_gusts_10m,
    windDirDeg: row.wind_direction_10m,
    precipitationPct: row.precipitation_probability ?? null,
    precipitationMm: row.precipitation ?? null,
    visibilityM: row.visibility ?? null,
    freezingLevelM: row.freezing_level_height ?? null,
    code: row.weather_code,
    isDay: row.is_day !== 0,
  };
}

/** Turns parallel arrays into one row for each `time`. A missing or short array fails `rowSchema`. */
function createTableSchema<Row>(rowSchema: ZodType<Row>) {
  return z
    .object({ time: z.array(z.unknown()).min(1) })
    .catchall(z.array(z.unknown()))
    .transform((columns): unknown[] =>
      columns.time.map((_, index) =>
        Object.fromEntries(
          Object.entries(columns).map(([name, cells]) => [name, cells[index]]),
        ),
      ),
    )
    .pipe(z.array(rowSchema));
}

function toForecastDay(
  row: z.infer<typeof daySchema>,
  utcOffsetMinutes: number,
): ForecastDay {
  // `time` is midnight at the one offset that the whole response uses.
  const midnight = { timeMs: row.time * SECOND_MS, utcOffsetMinutes };

  return {
    date: formatTime(midnight, 'isoDate'),
    minC: row.temperature_2m_min,
    maxC: row.temperature_2m_max,
    precipitationPct: row.precipitation_probability_max,
    code: row.weather_code,
  };
}

/** Any value can be null, but every requested variable must be present. */
export const responseSchema = z
  .object({
    timezone: z.string(),
    utc_offset_seconds: z.number(),
    elevation: z.number().optional(),
    current: currentSchema,
    hourly: createTableSchema(hourSchema),
    daily: createTableSchema(daySchema),
  })
  .transform(body => {
    const utcOffsetMinutes = body.utc_offset_seconds / 60;
    const hourly = body.hourly.map(toConditions);
    const hourTimesMs = hourly.map(hour => hour.timeMs);

    return {
      elevationM: body.elevation ?? null,
      zone: { name: body.timezone, utcOffsetMinutes },
      startMs: Math.min(...hourTimesMs),
      endMs: Math.max(...hourTimesMs) + HOUR_MS,
      current: toConditions(body.current),
      hourly,
      daily: body.daily.map(row => toForecastDay(row, utcOffsetMinutes)),
    };
  });
