import { forward as toMgrs } from 'mgrs';
import { fromLatLon as toUtm } from 'utm';

import { formatNationalGrid } from './nationalGrid';
import { wrapLongitude } from './position';
import type { CoordinateFormat, Position } from './types';

const UTM_MIN_LAT = -80;
const UTM_MAX_LAT = 84;
const NOT_AVAILABLE = 'n/a';
const MGRS_LENGTH = 15;

/** Degrees are rounded to a whole number of steps first, so that 59.96″ carries into the minute. */
interface SexagesimalFormat {
  stepsPerDegree: number;
  formatFraction: (stepCount: number) => string;
}

function formatSixtieths(value: number, fractionDigits: number): string {
  return (value < 10 ? '0' : '') + value.toFixed(fractionDigits);
}

const DMS: SexagesimalFormat = {
  stepsPerDegree: 36_000,
  formatFraction: tenthSeconds => {
    const minutes = formatSixtieths(Math.floor(tenthSeconds / 600), 0);
    const seconds = formatSixtieths((tenthSeconds % 600) / 10, 1);
    return `${minutes}′${seconds}″`;
  },
};

const DDM: SexagesimalFormat = {
  stepsPerDegree: 60_000,
  formatFraction: milliMinutes => `${formatSixtieths(milliMinutes / 1000, 3)}′`,
};

function formatSexagesimal(
  { lat, lon }: Position,
  { stepsPerDegree, formatFraction }: SexagesimalFormat,
): string {
  const formatAngle = (angleDeg: number, plus: string, minus: string) => {
    const stepCount = Math.round(Math.abs(angleDeg) * stepsPerDegree);
    const degrees = Math.floor(stepCount / stepsPerDegree);
    const hemisphere = angleDeg < 0 && stepCount > 0 ? minus : plus;
    return `${degrees}°${formatFraction(stepCount % stepsPerDegree)}${hemisphere}`;
  };
  return `${formatAngle(lat, 'N', 'S')} ${formatAngle(lon, 'E', 'W')}`;
}

/** Six decimals with an ASCII point and minus sign in every language, and never "-0.000000". */
export function formatDecimalDegrees(angleDeg: number): string {
  return Number(angleDeg.toFixed(6)).toFixed(6);
}

/** Moves a position by at most 0.01 mm, off the boundaries that utm and mgrs get wrong. null: outside the grid. */
function toGridPosition({ lat, lon }: Position): Position | null {
  if (!(lat >= UTM_MIN_LAT && lat <= UTM_MAX_LAT)) return null;

  // Unrounded, latitude -1e-20 gets a northern band with a southern northing.
  const roundedLat = Number(lat.toFixed(10));
  const roundedLon = Number(lon.toFixed(10));
  return {
    // mgrs omits the Svalbard zones at exactly 84°.
    lat: Math.min(roundedLat, UTM_MAX_LAT - 1e-10),
    // Longitude 180 belongs to zone 1; utm returns 61 and mgrs 60.
    lon: roundedLon === 180 ? -180 : roundedLon,
  };
}

function formatUtm(position: Position): string {
  const grid = toGridPosition(position);
  if (!grid) return NOT_AVAILABLE;

  const { zoneNum, zoneLetter, easting, northing } = toUtm(grid.lat, grid.lon);
  return `${zoneNum}${zoneLetter} ${Math.floor(easting)} ${Math.floor(northing)}`;
}

function formatMgrs(position: Position): string {
  const grid = toGridPosition(position);
  if (!grid) return NOT_AVAILABLE;

  return toMgrs([grid.lon, grid.lat]).padStart(MGRS_LENGTH, '0');
}

/** UTM and MGRS are truncated to metres, and are "n/a" outside 80°S–84°N. NATIONAL is UTM where no national grid applies. */
export function formatCoordinates(
  { lat, lon }: Position,
  format: CoordinateFormat,
): string {
  const position = { lat, lon: wrapLongitude(lon) };

  switch (format) {
    case 'DD':
      return `${formatDecimalDegrees(lat)}, ${formatDecimalDegrees(position.lon)}`;
    case 'DMS':
      return formatSexagesimal(position, DMS);
    case 'DDM':
      return formatSexagesimal(position, DDM);
    case 'UTM':
      return formatUtm(position);
    case 'MGRS':
      return formatMgrs(position);
    case 'NATIONAL':
      return formatNationalGrid(position) ?? formatUtm(position);
  }
}

/** For text that must hold the position: near the poles, where the grids end, it is in decimal degrees. */
export function formatCoordinatesWithFallback(
  position: Position,
  format: CoordinateFormat,
): string {
  const text = formatCoordinates(position, format);
  return text === NOT_AVAILABLE ? formatCoordinates(position, 'DD') : text;
}

/** For a screen: where the chosen grid ends, it says so and adds decimal degrees. */
export function formatCoordinatesForDisplay(
  position: Position,
  format: CoordinateFormat,
): string {
  const text = formatCoordinates(position, format);
  return text === NOT_AVAILABLE
    ? `${text} · ${formatCoordinates(position, 'DD')}`
    : text;
}
