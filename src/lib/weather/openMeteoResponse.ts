import { z, type ZodType } from 'zod';

import { formatTime, HOUR_MS, SECOND_MS } from '~/util/time';

import type { Conditions, ForecastDay } from './forecast';

const reading = z.number().nullable();
/** Seconds. The limit rejects milliseconds, and any value that a Date cannot hold. */
const unixTime = z.number().min(0).max(1e11);

const conditionsVariables = {
  temperature_2m: reading,
  apparent_temperature: reading,
  relative_humidity_2m: reading,
  pressure_msl: reading,
  wind_speed_10m: reading,
  wind_gusts_10m: reading,
  wind_direction_10m: reading,
  precipitation_probability: reading,
  weather_code: reading,
  is_day: reading,
};

const dayVariables = {
  temperature_2m_min: reading,
  temperature_2m_max: reading,
  precipitation_probability_max: reading,
  weather_code: reading,
};

export const CONDITIONS_VARIABLE_NAMES = Object.keys(conditionsVariables);
export const DAY_VARIABLE_NAMES = Object.keys(dayVariables);

const conditionsSchema = z
  .object({ time: unixTime, ...conditionsVariables })
  .transform((row): Conditions => ({
    timeMs: row.time * SECOND_MS,
    tempC: row.temperature_2m,
    feelsLikeC: row.apparent_temperature,
    humidityPct: row.relative_humidity_2m,
    pressureHpa: row.pressure_msl,
    windMs: row.wind_speed_10m,
    gustMs: row.wind_gusts_10m,
    windDirDeg: row.wind_direction_10m,
    precipitationPct: row.precipitation_probability,
    code: row.weather_code,
    isDay: row.is_day !== 0,
  }));

const daySchema = z.object({ time: unixTime, ...dayVariables });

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
    utc_offset_seconds: z.number(),
    current: conditionsSchema,
    hourly: createTableSchema(conditionsSchema),
    daily: createTableSchema(daySchema),
  })
  .transform(({ utc_offset_seconds, current, hourly, daily }) => {
    const hourTimesMs = hourly.map(hour => hour.timeMs);

    return {
      startMs: Math.min(...hourTimesMs),
      endMs: Math.max(...hourTimesMs) + HOUR_MS,
      current,
      hourly,
      daily: daily.map(row => toForecastDay(row, utc_offset_seconds / 60)),
    };
  });
