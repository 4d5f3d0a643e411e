import type { TFunction } from 'i18next';

/** What an icon shows. */
export type WeatherKind =
  | 'clear'
  | 'partlyCloudy'
  | 'overcast'
  | 'fog'
  | 'drizzle'
  | 'rain'
  | 'showers'
  | 'freezingRain'
  | 'snow'
  | 'snowShowers'
  | 'thunderstorm';

type CodeEntry = [kind: WeatherKind, describe: (t: TFunction) => string];

/** The WMO 4677 codes that Open-Meteo reports. */
const WEATHER_CODES: Record<number, CodeEntry> = {
  0: ['clear', t => t('Clear sky')],
  1: ['clear', t => t('Mainly clear')],
  2: ['partlyCloudy', t => t('Partly cloudy')],
  3: ['overcast', t => t('Overcast')],
  45: ['fog', t => t('Fog')],
  48: ['fog', t => t('Freezing fog')],
  51: ['drizzle', t => t('Light drizzle')],
  53: ['drizzle', t => t('Drizzle')],
  55: ['drizzle', t => t('Heavy drizzle')],
  56: ['freezingRain', t => t('Light freezing drizzle')],
  57: ['freezingRain', t => t('Freezing drizzle')],
  61: ['rain', t => t('Light rain')],
  63: ['rain', t => t('Rain')],
  65: ['rain', t => t('Heavy rain')],
  66: ['freezingRain', t => t('Light freezing rain')],
  67: ['freezingRain', t => t('Freezing rain')],
  71: ['snow', t => t('Light snow')],
  73: ['snow', t => t('Snow')],
  75: ['snow', t => t('Heavy snow')],
  77: ['snow', t => t('Snow grains')],
  80: ['showers', t => t('Light showers')],
  81: ['showers', t => t('Showers')],
  82: ['showers', t => t('Violent showers')],
  85: ['snowShowers', t => t('Light snow showers')],
  86: ['snowShowers', t => t('Heavy snow showers')],
  95: ['thunderstorm', t => t('Thunderstorm')],
  96: ['thunderstorm', t => t('Thunderstorm with hail')],
  97: ['thunderstorm', t => t('Heavy thunderstorm')],
  99: ['thunderstorm', t => t('Thunderstorm with heavy hail')],
};

/** Returns null for a missing or unknown code. */
export function getWeatherKind(code: number | null): WeatherKind | null {
  return code === null ? null : (WEATHER_CODES[code]?.[0] ?? null);
}

/** In order of rising hazard. */
export const PRECIPITATION_TYPES = [
  'rain',
  'snow',
  'freezingRain',
  'thunderstorm',
] as const;

export type PrecipitationType = (typeof PRECIPITATION_TYPES)[number];

const PRECIPITATION_BY_KIND: Partial<Record<WeatherKind, PrecipitationType>> = {
  drizzle: 'rain',
  rain: 'rain',
  showers: 'rain',
  snow: 'snow',
  snowShowers: 'snow',
  freezingRain: 'freezingRain',
  thunderstorm: 'thunderstorm',
};

export function getPrecipitationType(
  code: number | null,
): PrecipitationType | null {
  const kind = getWeatherKind(code);
  return kind && (PRECIPITATION_BY_KIND[kind] ?? null);
}

export function describeWeather(code: number, t: TFunction): string {
  return WEATHER_CODES[code]?.[1](t) ?? t('Unknown conditions');
}
