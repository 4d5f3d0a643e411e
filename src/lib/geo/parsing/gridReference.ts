import { toPoint as fromMgrs } from 'mgrs';
import { fromLatLon, toLatLon } from 'utm';

import { wrapLongitude } from '../position';
import type { Position } from '../types';
import {
  createOutOfRangeResult,
  createPositionResult,
  type ParseResult,
} from './result';

const UTM =
  /^(?:UTM:? )?(?:ZONE )?(\d{1,2}) ?([A-Z]),? (\d{5,7}(?:\.\d+)?)(?: ?M? ?E)?,? (\d{1,8}(?:\.\d+)?)(?: ?M? ?N)?$/;
const MGRS =
  /^(?:(?:MGRS|USNG):? )?(\d{1,2}) ?([C-HJ-NP-X]) ?([A-HJ-NP-Z]) ?([A-HJ-NP-V]) ?(\d{2,10})(?: (\d{2,5}))?$/;

const BAND_LETTERS = 'CDEFGHJKLMNPQRSTUVWX';
/** The centre of a coarse reference can lie just outside its band. */
const BAND_MARGIN_DEG = 0.1;
/** Indexed by the zone modulo 3. */
const MGRS_COLUMN_LETTERS = ['STUVWXYZ', 'ABCDEFGH', 'JKLMNPQR'];
const SOUTHERN_FALSE_NORTHING_M = 10_000_000;

function isValidZone(zone: number): boolean {
  return zone >= 1 && zone <= 60;
}

function isInBand(lat: number, band: string): boolean {
  const minLat = -80 + 8 * BAND_LETTERS.indexOf(band);
  const maxLat = minLat + (band === 'X' ? 12 : 8);
  return lat >= minLat - BAND_MARGIN_DEG && lat <= maxLat + BAND_MARGIN_DEG;
}

/** Whole metres are truncated values, so they stand for the centre of that metre. */
function parseMetres(digits: string): number {
  return Number(digits) + (digits.includes('.') ? 0 : 0.5);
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

/** The letter is a latitude band, so S is 32°N–40°N and never the southern hemisphere. */
export function parseUtm(text: string): ParseResult | null {
  const [, zoneDigits, band, easting, northing] = UTM.exec(text) ?? [];
  if (!band || !easting || !northing) return null;

  const zone = Number(zoneDigits);
  const eastingM = parseMetres(easting);
  const northingM =
    parseMetres(northing) - (band < 'N' ? SOUTHERN_FALSE_NORTHING_M : 0);

  if (!isValidZone(zone)) return createOutOfRangeResult('zone');
  if (!BAND_LETTERS.includes(band)) return createOutOfRangeResult('band');
  if (eastingM < 100_000 || eastingM >= 900_000)
    return createOutOfRangeResult('easting');
  // 84°N is 9,330 km from the equator.
  if (Math.abs(northingM) > 9_340_000)
    return createOutOfRangeResult('northing');

  const position = convertFromUtm(zone, eastingM, northingM);
  // N gives the same position whether it names the band or the hemisphere.
  return band === 'N' || isInBand(position.lat, band)
    ? createPositionResult(position)
    : createOutOfRangeResult('band');
}

/** Reads references of 1 km to 1 m precision, and returns the centre of the square. */
export function parseMgrs(text: string): ParseResult | null {
  const [, zoneDigits, band, column, row, firstGroup, secondGroup = ''] =
    MGRS.exec(text) ?? [];
  if (!band || !column || !firstGroup) return null;

  const digits = firstGroup + secondGroup;
  const hasEqualHalves = secondGroup
    ? secondGroup.length === firstGroup.length
    : digits.length % 2 === 0;
  if (!hasEqualHalves || digits.length < 4) return null;

  const zone = Number(zoneDigits);
  if (!isValidZone(zone)) return createOutOfRangeResult('zone');
  // The library accepts any letters, and returns a position in another zone or band.
  if (!MGRS_COLUMN_LETTERS[zone % 3]?.includes(column))
    return createOutOfRangeResult('gridSquare');

  const [lon, lat] = fromMgrs(`${zone}${band}${column}${row}${digits}`);
  return isInBand(lat, band)
    ? createPositionResult({ lat, lon: wrapLongitude(lon) })
    : createOutOfRangeResult('gridSquare');
}
