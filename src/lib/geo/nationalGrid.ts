import type { Converter } from 'proj4';

import {
  BRITISH_REGION,
  IRISH_REGION,
  isInRegion,
  SWISS_REGION,
} from './nationalGridRegions';
import type { Position } from './types';

export type NationalGrid = 'british' | 'irish' | 'swiss';

export interface GridPoint {
  eastingM: number;
  northingM: number;
}

/** EPSG 27700, 29903 and 2056, each with EPSG's Helmert transformation. */
const DEFINITIONS: Record<NationalGrid, string> = {
  british:
    '+proj=tmerc +lat_0=49 +lon_0=-2 +k=0.9996012717 +x_0=400000 +y_0=-100000 +ellps=airy ' +
    '+towgs84=446.448,-125.157,542.06,0.15,0.247,0.842,-20.489',
  irish:
    '+proj=tmerc +lat_0=53.5 +lon_0=-8 +k=1.000035 +x_0=200000 +y_0=250000 +a=6377340.189 +rf=299.3249646 ' +
    '+towgs84=482.5,-130.6,564.6,-1.042,-0.214,-0.631,8.15',
  swiss:
    '+proj=somerc +lat_0=46.9524055555556 +lon_0=7.43958333333333 +k_0=1 +x_0=2600000 +y_0=1200000 +ellps=bessel ' +
    '+towgs84=674.374,15.056,405.346',
};

export const SQUARE_SIZE_M = 100_000;
/** Five rows of five, from the north-west corner. */
const SQUARE_LETTERS = 'ABCDEFGHJKLMNOPQRSTUVWXYZ';
/** The British origin is the south-west corner of the 500 km square S. */
const BRITISH_ORIGIN = { column: 2, row: 1 };
const BRITISH_EXTENT = { columnCount: 7, rowCount: 13 };

const converters: Partial<Record<NationalGrid, Converter>> = {};

function getConverter(grid: NationalGrid): Converter {
  const proj4 = require('proj4') as typeof import('proj4');
  return (converters[grid] ??= proj4(DEFINITIONS[grid]));
}

export function convertToGrid(
  { lat, lon }: Position,
  grid: NationalGrid,
): GridPoint {
  const { x, y } = getConverter(grid).forward({ x: lon, y: lat });
  return { eastingM: x, northingM: y };
}

export function convertFromGrid(
  { eastingM, northingM }: GridPoint,
  grid: NationalGrid,
): Position {
  const { x, y } = getConverter(grid).inverse({ x: eastingM, y: northingM });
  return { lat: y, lon: x };
}

function findNationalGrid(position: Position): NationalGrid | null {
  if (isInRegion(position, IRISH_REGION)) return 'irish';
  if (isInRegion(position, BRITISH_REGION)) return 'british';
  return isInRegion(position, SWISS_REGION) ? 'swiss' : null;
}

/** `column` counts from the west and `row` from the south. */
function getLetter(column: number, row: number): string {
  return SQUARE_LETTERS.charAt((4 - row) * 5 + column);
}

function getLetterCell(letter: string): { column: number; row: number } {
  const index = SQUARE_LETTERS.indexOf(letter);
  return { column: index % 5, row: 4 - Math.floor(index / 5) };
}

function formatSquare(point: GridPoint, grid: 'british' | 'irish'): string {
  const column = Math.floor(point.eastingM / SQUARE_SIZE_M);
  const row = Math.floor(point.northingM / SQUARE_SIZE_M);
  if (grid === 'irish') return getLetter(column, row);

  const majorLetter = getLetter(
    Math.floor(column / 5) + BRITISH_ORIGIN.column,
    Math.floor(row / 5) + BRITISH_ORIGIN.row,
  );
  return majorLetter + getLetter(column % 5, row % 5);
}

/** The south-west corner of an Irish (one letter) or British (two letters) square. null: outside the British grid. */
export function getSquareOrigin(letters: string): GridPoint | null {
  let { column, row } = getLetterCell(letters.slice(-1));
  if (letters.length === 2) {
    const major = getLetterCell(letters.charAt(0));
    column += 5 * (major.column - BRITISH_ORIGIN.column);
    row += 5 * (major.row - BRITISH_ORIGIN.row);
  }

  const { columnCount, rowCount } = BRITISH_EXTENT;
  return column >= 0 && column < columnCount && row >= 0 && row < rowCount
    ? { eastingM: column * SQUARE_SIZE_M, northingM: row * SQUARE_SIZE_M }
    : null;
}

/**
 * Swiss references are truncated to 1 m; British and Irish ones to 10 m, since their
 * transformations are accurate to a few metres only. null: no national grid covers the position.
 */
export function formatNationalGrid(position: Position): string | null {
  const grid = findNationalGrid(position);
  if (!grid) return null;

  const point = convertToGrid(position, grid);
  const axesM = [point.eastingM, point.northingM];
  if (grid === 'swiss') return axesM.map(Math.floor).join(' ');

  const digitGroups = axesM.map(axisM =>
    String(Math.floor((axisM % SQUARE_SIZE_M) / 10)).padStart(4, '0'),
  );
  return [formatSquare(point, grid), ...digitGroups].join(' ');
}
