import { z } from 'zod';

const reading = z.number().nullable();
/** Forecasts stored by database version 5 lack this field. */
const addedReading = reading.default(null);

const conditionsSchema = z.object({
  timeMs: z.number(),
  tempC: reading,
  feelsLikeC: reading,
  humidityPct: reading,
  /** Reduced to sea level. */
  pressureHpa: reading,
  windMs: reading,
  /** The maximum of the interval. */
  gustMs: reading,
  /** The true direction from which the wind blows. */
  windDirDeg: reading,
  /** The probability of over 0.1 mm in the interval. */
  precipitationPct: reading,
  /** The sum of the interval, with snow as its water equivalent. */
  precipitationMm: addedReading,
  visibilityM: addedReading,
  /** Above sea level. */
  freezingLevelM: addedReading,
  /** WMO weather code. */
  code: reading,
  isDay: z.boolean(),
});

const daySchema = z.object({
  /** YYYY-MM-DD at the forecast's position. */
  date: z.iso.date(),
  minC: reading,
  maxC: reading,
  precipitationPct: reading,
  code: reading,
});

const extentSchema = z.object({
  lat: z.number(),
  lon: z.number(),
  /** The height for which the temperatures hold: the requested one, or else the terrain's. */
  elevationM: addedReading,
  /** On the device clock, but no later than the provider's. */
  fetchedAtMs: z.number(),
  /** The start of the first hour and the end of the last. */
  startMs: z.number(),
  endMs: z.number(),
});

export const forecastSchema = extentSchema.extend({
  /** The IANA name, and the offset at `fetchedAtMs`. null in forecasts stored by database version 5. */
  zone: z
    .object({ name: z.string(), utcOffsetMinutes: z.number() })
    .nullable()
    .default(null),
  current: conditionsSchema,
  /** As the provider reports them: each interval ends at `timeMs`. */
  hourly: z.array(conditionsSchema),
  daily: z.array(daySchema),
});

export type Conditions = z.infer<typeof conditionsSchema>;
export type ForecastDay = z.infer<typeof daySchema>;
/** Where and when a forecast applies, which is enough to choose among several. */
export type ForecastExtent = z.infer<typeof extentSchema>;
export type Forecast = z.infer<typeof forecastSchema>;
