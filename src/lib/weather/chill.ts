import type { Conditions } from './forecast';

const MAX_CHILL_TEMP_C = 10;
const MIN_CHILL_WIND_KMH = 4.8;

interface Chill {
  kind: 'windChill' | 'feelsLike';
  tempC: number | null;
}

/** The North American wind chill index where it is defined, and the provider's apparent temperature elsewhere. */
export function getChill({
  tempC,
  windMs,
  feelsLikeC,
}: Pick<Conditions, 'tempC' | 'windMs' | 'feelsLikeC'>): Chill {
  const windKmh = (windMs ?? 0) * 3.6;
  if (
    tempC === null ||
    tempC > MAX_CHILL_TEMP_C ||
    windKmh <= MIN_CHILL_WIND_KMH
  ) {
    return { kind: 'feelsLike', tempC: feelsLikeC };
  }

  const windFactor = windKmh ** 0.16;
  return {
    kind: 'windChill',
    tempC:
      13.12 + 0.6215 * tempC - 11.37 * windFactor + 0.3965 * tempC * windFactor,
  };
}
