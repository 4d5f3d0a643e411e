import { z } from 'zod';

import type { Position } from '~/lib/geo/types';

const reading = z.number().nullable();

const conditionsSchema = z.object({
  timeMs: z.number(),
  tempC: reading,
  feelsLikeC: reading,
  humidityPct: reading,
  /** Reduced to sea level. */
  pressureHpa: reading,
  windMs: reading,
  /** The maximum of the interval that ends at `timeMs`. */
  gustMs: reading,
  /** The true direction from which the wind blows. */
  windDirDeg: reading,
  /** The probability of over 0.1 mm in the hour that ends at `timeMs`. */
  precipitationPct: reading,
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
  /** On the device clock, but no later than the provider's. */
  fetchedAtMs: z.number(),
  /** The start of the first hour and the end of the last. */
  startMs: z.number(),
  endMs: z.number(),
});

export const forecastSchema = extentSchema.extend({
  current: conditionsSchema,
  hourly: z.array(conditionsSchema),
  daily: z.array(daySchema),
});

export type Conditions = z.infer<typeof conditionsSchema>;
export type ForecastDay = z.infer<typeof daySchema>;
/** Where and when a forecast applies, which is enough to choose among several. */
export type ForecastExtent = z.infer<typeof extentSchema>;
export type Forecast = z.infer<typeof forecastSchema>;

/** Rounds to about 1 km, the precision of the cache and of the position that leaves the device. */
export function roundToCacheGrid({ lat, lon }: Position): Position {
  return { lat: Number(lat.toFixed(2)), lon: Number(lon.toFixed(2)) };
}

export function getCacheKey(position: Position): string {
  const { lat, lon } = roundToCacheGrid(position);
  return `${lat},${lon}`;
}

export function hasSameCacheKey(first: Position, second: Position): boolean {
  return getCacheKey(first) === getCacheKey(second);
}
