import type { Position } from '~/lib/geo/types';

// Garmin receivers write 1e25 for an unknown elevation.
const MAX_LENGTH_M = 100_000;

// "1,204" is 1204 m in English and 1.204 m in German.
const AMBIGUOUS_LENGTH_PATTERN = /^\s*-?[1-9]\d{0,2},\d{3}\s*$/;

// ISO 8601 with optional seconds, time and zone, and with a space allowed for the T.
const TIME_PATTERN =
  /^(\d{4})-(\d\d?)-(\d\d?)(?:[T ](\d\d?):(\d\d?)(?::(\d\d?(?:[.,]\d{1,12})?))?)? ?(?:Z|UTC|([-+])(\d\d):?(\d\d)?)?$/i;

// Writers give year 1, 1901 or 1970 for an unknown time.
const MIN_YEAR = 1971;

/** Accepts a decimal comma, which some apps take from their locale. */
function parseDecimal(text: string, maxMagnitude: number): number | null {
  const decimalText = text.replace(',', '.');
  // parseFloat alone accepts "47.6S", and Number alone accepts "" and "0x10".
  const value = parseFloat(decimalText);
  return value === Number(decimalText) && Math.abs(value) <= maxMagnitude
    ? value
    : null;
}

/** Receivers and geocache listings write 0, 0 for an unknown position. */
export function parsePosition(latText = '', lonText = ''): Position | null {
  const lat = parseDecimal(latText, 90);
  const lon = parseDecimal(lonText, 180);
  if (lat === null || lon === null || (lat === 0 && lon === 0)) return null;
  return { lat, lon };
}

export function parseMetres(text: string): number | null {
  return text.includes(',') && AMBIGUOUS_LENGTH_PATTERN.test(text)
    ? null
    : parseDecimal(text, MAX_LENGTH_M);
}

/** Returns epoch milliseconds. A time without a zone is in UTC, as GPX specifies. */
export function parseTime(text: string): number | null {
  const match = TIME_PATTERN.exec(text);
  if (!match) return null;

  const year = Number(match[1]);
  const monthIndex = Number(match[2]) - 1;
  const date = new Date(Date.UTC(year, monthIndex, Number(match[3])));
  const hours = Number(match[4] ?? 0);
  const minutes = Number(match[5] ?? 0);
  const seconds = Number(match[6]?.replace(',', '.') ?? 0);
  const isValid =
    year >= MIN_YEAR &&
    date.getUTCMonth() === monthIndex &&
    hours <= 24 &&
    minutes < 60 &&
    seconds < 61;
  if (!isValid) return null;

  const offsetSign = match[7] === '-' ? -1 : 1;
  const offsetMinutes =
    offsetSign * (Number(match[8] ?? 0) * 60 + Number(match[9] ?? 0));
  const timeOfDayS = (hours * 60 + minutes - offsetMinutes) * 60 + seconds;
  return date.getTime() + Math.round(timeOfDayS * 1000);
}
