import type { TFunction } from 'i18next';

import { HOUR_MS } from '~/util/time';

import { getGustStrength } from './gusts';
import { getMaximum, type Hour } from './hours';
import {
  getPrecipitationType,
  getWeatherKind,
  PRECIPITATION_TYPES,
  type PrecipitationType,
} from './weatherCodes';

/** Short enough that a clock time needs no day. */
const HOUR_COUNT = 12;
const MAX_DRY_CHANCE_PCT = 30;

interface Formatters {
  t: TFunction;
  formatClockTime: (timeMs: number) => string;
  formatSpeed: (speedMs: number) => string;
}

function getHourType({
  code,
  precipitationMm,
  tempC,
}: Hour): PrecipitationType | null {
  const type = getPrecipitationType(code);
  if (type !== null || !precipitationMm) return type;
  return tempC !== null && tempC <= 0 ? 'snow' : 'rain';
}

function isKnownHour({ code, precipitationMm }: Hour): boolean {
  return getWeatherKind(code) !== null || precipitationMm !== null;
}

function getTypeName(type: PrecipitationType, t: TFunction): string {
  return {
    rain: t('Rain'),
    snow: t('Snow'),
    freezingRain: t('Freezing rain'),
    thunderstorm: t('Thunderstorms'),
  }[type];
}

/** Describes the period from the first to the last of `matchingHours`, which are a subset of `hours`. */
function describePeriod(
  name: string,
  matchingHours: Hour[],
  hours: Hour[],
  { t, formatClockTime }: Formatters,
): string | null {
  const [first] = matchingHours;
  const last = matchingHours.at(-1);
  if (!first || !last) return null;

  const endMs = last.timeMs + HOUR_MS;
  const hasBreaks = endMs - first.timeMs > matchingHours.length * HOUR_MS;
  const weather = hasBreaks
    ? t('{{weather}} at times', { weather: name })
    : name;
  const start = formatClockTime(first.timeMs);
  const end = formatClockTime(endMs);
  const hasEnd = last !== hours.at(-1);

  if (first === hours[0]) {
    return hasEnd
      ? t('{{weather}} until {{end}}.', { weather, end })
      : t('{{weather}} for the next {{count}} hours.', {
          weather,
          count: hours.length,
        });
  }
  return hasEnd
    ? t('{{weather}} from {{start}} to {{end}}.', { weather, start, end })
    : t('{{weather}} from {{start}}.', { weather, start });
}

/** One clause for the type that comes first, and one for the most hazardous other type. */
function describePrecipitation(hours: Hour[], formatters: Formatters) {
  const types = hours.map(getHourType).filter(type => type !== null);
  const otherType = PRECIPITATION_TYPES.filter(
    type => type !== types[0] && types.includes(type),
  ).at(-1);

  return [types[0], otherType]
    .filter(type => type !== undefined)
    .map(type =>
      describePeriod(
        getTypeName(type, formatters.t),
        hours.filter(hour => getHourType(hour) === type),
        hours,
        formatters,
      ),
    );
}

/** For hours in which the model has no precipitation. The chance comes from an ensemble, which can disagree. */
function describeDryHours(hours: Hour[], formatters: Formatters) {
  const { t } = formatters;
  const foggyHours = hours.filter(hour => getWeatherKind(hour.code) === 'fog');
  const fog = describePeriod(t('Fog'), foggyHours, hours, formatters);
  const percent = getMaximum(hours.map(hour => hour.precipitationPct)) ?? 0;
  if (percent > MAX_DRY_CHANCE_PCT) {
    return [fog, t('Up to {{percent}}% chance of precipitation.', { percent })];
  }

  const isKnown = hours.every(isKnownHour);
  return [
    fog ??
      (isKnown ? describePeriod(t('Dry'), hours, hours, formatters) : null),
  ];
}

function describeGusts(hours: Hour[], { t, formatSpeed }: Formatters) {
  const gustMs = getMaximum(hours.map(hour => hour.gustMs));
  return gustMs === null || getGustStrength(gustMs) === 'moderate'
    ? null
    : t('Gusts to {{speed}}.', { speed: formatSpeed(gustMs) });
}

/** Returns text such as "Rain from 18:00 to 21:00. Gusts to 64 km/h.", which is empty if the hours lack the values. */
export function describeComingHours(
  remainingHours: readonly Hour[],
  formatters: Formatters,
): string {
  const hours = remainingHours.slice(0, HOUR_COUNT);
  // Where the values end, the rain need not.
  const knownHours = hours.slice(0, hours.findLastIndex(isKnownHour) + 1);
  const precipitation = describePrecipitation(knownHours, formatters);

  return [
    ...(precipitation.length > 0
      ? precipitation
      : describeDryHours(knownHours, formatters)),
    describeGusts(hours, formatters),
  ]
    .filter(clause => clause !== null)
    .join(' ');
}
