import { toPoint as fromMgrs } from 'mgrs';
import { fromLatLon, toLatLon } from 'utm';

import { wrapLongitude } from '../position';
import type { Position } from '../types';
import {
  createGridPattern,
  EASTING,
  NORTHING,
  parseMetres,
  SEPARATOR,
  splitDigits,
  type GridNotation,
} from './gridNotation';
import { sortByDistance, type Finding } from './result';

const BAND_LETTERS = 'CDEFGHJKLMNPQRSTUVWX';
/** The centre of a coarse reference can lie just outside its band. */
const BAND_MARGIN_DEG = 0.1;
/** Indexed by the zone modulo 3. */
const MGRS_COLUMN_LETTERS = ['STUVWXYZ', 'ABCDEFGH', 'JKLMNPQR'];
const SOUTHERN_FALSE_NORTHING_M = 10_000_000;
/** 84°N is 9,330 km from the equator, and 80°S 8,900 km. */
const MAX_NORTHING_M = 9_340_000;
const MIN_NORTHING_M = -8_910_000;
/** "12 Jun 2027" has the form of an MGRS reference. */
const DATE = /^\d+ ?(?:JAN|ENE|FEB|MAR|JUN|JUL|SEP|DEC) ?(?:19|20)\d\d\b/i;

function isValidZone(zone: number): boolean {
  return zone >= 1 && zone <= 60;
}

function isInBand(lat: number, band: string): boolean {
  const minLat = -80 + 8 * BAND_LETTERS.indexOf(band);
  const maxLat = minLat + (band === 'X' ? 12 : 8);
  return lat >= minLat - BAND_MARGIN_DEG && lat <= maxLat + BAND_MARGIN_DEG;
}

/** `northingM` is from the equator, negative in the south. */
function convertFromUtm(
  zone: number,
  eastingM: number,
  northingM: number,
): Position {
  // Zones differ only by a longitude offset, and this one is far from the antimeridian.
  const workingZone = 31;
  const invert = (x: number, y: number) =>
    toLatLon(x, y, workingZone, undefined, true, false);

  // The library's inverse is up to 1 m off at the edge of a zone; its forward projection corrects that.
  let point = invert(eastingM, northingM);
  if (point.latitude >= -80 && point.latitude <= 84) {
    const projected = fromLatLon(point.latitude, point.longitude, workingZone);
    const falseNorthingM = point.latitude < 0 ? SOUTHERN_FALSE_NORTHING_M : 0;
    const eastingErrorM = projected.easting - eastingM;
    const northingErrorM = projected.northing - falseNorthingM - northingM;
    point = invert(eastingM - eastingErrorM, northingM - northingErrorM);
  }

  return {
    lat: point.latitude,
    lon: wrapLongitude(point.longitude + 6 * (zone - workingZone)),
  };
}

/** `letter` is a latitude band, NORTH or SOUTH. N and S can also be the hemisphere. */
function getHemisphereReadings(
  letter: string,
): { isSouthern: boolean; band: string | null }[] {
  const north = { isSouthern: false, band: null };
  const south = { isSouthern: true, band: null };
  const band = { isSouthern: letter < 'N', band: letter };

  // N gives the same position whether it names the band or the hemisphere.
  if (letter === 'N' || letter === 'NORTH') return [north];
  if (letter === 'SOUTH') return [south];
  if (letter === 'S') return [band, south];
  return [band];
}

function readUtm(
  [zoneDigits, letter = '', easting = '', northing = '']: string[],
  near?: Position | null,
): Finding {
  const zone = Number(zoneDigits);
  const eastingM = parseMetres(easting);
  if (!isValidZone(zone)) return { invalidField: 'zone' };
  if (letter.length === 1 && !BAND_LETTERS.includes(letter))
    return { invalidField: 'band' };
  if (eastingM < 100_000 || eastingM >= 900_000)
    return { invalidField: 'easting' };

  const readings = getHemisphereReadings(letter).flatMap(
    ({ isSouthern, band }) => {
      const northingM =
        parseMetres(northing) - (isSouthern ? SOUTHERN_FALSE_NORTHING_M : 0);
      const isInHemisphere = isSouthern
        ? northingM >= MIN_NORTHING_M && northingM < 1
        : northingM <= MAX_NORTHING_M;
      return isInHemisphere
        ? [{ band, position: convertFromUtm(zone, eastingM, northingM) }]
        : [];
    },
  );
  if (readings.length === 0) return { invalidField: 'northing' };

  const positions = readings
    .filter(({ band, position }) => !band || isInBand(position.lat, band))
    .map(({ position }) => position);
  return positions.length > 0
    ? { positions: sortByDistance(positions, near), resolutionM: 1 }
    : { invalidField: 'band' };
}

export const UTM_NOTATION: GridNotation = {
  pattern: createGridPattern(
    String.raw`(?:UTM:? ?)?(?:ZONE:? ?)?(\d{1,2})(?:,? BAND:?)? ?` +
      // In "32 E 564329 N 5184656", E labels the easting and the band is missing.
      String.raw`(?!E:? ?\d{6},? N:? ?\d)(NORTH|SOUTH|[A-Z]):?` +
      String.raw`(?:${SEPARATOR}|(?=\d{6}))${EASTING}${SEPARATOR}${NORTHING}`,
  ),
  read: ({ groups }, { near }) => readUtm(groups, near),
};

/** Reads references of 1 km to 1 m precision, and returns the centre of the square. */
export const MGRS_NOTATION: GridNotation = {
  pattern: createGridPattern(
    String.raw`(?:(?:MGRS|USNG):? )?(\d{1,2}) ?([C-HJ-NP-X]) ?([A-HJ-NP-Z]) ?([A-HJ-NP-V]) ?` +
      String.raw`(\d{2,5} \d{2,5}|\d{4,10})(?! \d)`,
  ),
  read({ text, groups, isWholeText }) {
    const [zoneDigits, band = '', column = '', row, digits = ''] = groups;
    const halves = splitDigits(digits);
    if (!halves || DATE.test(text)) return null;

    const digitCount = halves[0].length;
    // "12 rue 3456" is an address, and "10 Sep 1030" a time.
    const hasWord = /^\d+ [A-Z]{3}/i.test(text);
    const isShort = digitCount < 3;
    if (isWholeText ? hasWord && isShort : hasWord || isShort) return null;

    const zone = Number(zoneDigits);
    if (!isValidZone(zone)) return { invalidField: 'zone' };
    // The library accepts any letters, and returns a position in another zone or band.
    if (!MGRS_COLUMN_LETTERS[zone % 3]?.includes(column))
      return { invalidField: 'gridSquare' };

    const [lon, lat] = fromMgrs(
      `${zone}${band}${column}${row}${halves.join('')}`,
    );
    if (!isInBand(lat, band)) return { invalidField: 'gridSquare' };
    return {
      positions: [{ lat, lon: wrapLongitude(lon) }],
      resolutionM: 10 ** (5 - digitCount),
    };
  },
};
