import {
  decodeHeightM,
  GRID_COLUMN_COUNT,
  GRID_ROW_COUNT,
  GRID_STEP_DEG,
} from './geoidGrid';
import { wrapLongitude } from './position';
import type { Position } from './types';

function loadGridRows(): string[] {
  return require('../../../assets/data/geoid.json');
}

function interpolate(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** The EGM96 geoid's height above the WGS84 ellipsoid. Altitude above sea level is ellipsoidal height minus this. */
export function getGeoidHeightM({ lat, lon }: Position): number {
  const y = (90 - lat) / GRID_STEP_DEG;
  const x = (wrapLongitude(lon) + 180) / GRID_STEP_DEG;
  const rowIndex = Math.min(Math.floor(y), GRID_ROW_COUNT - 2);
  const columnIndex = Math.min(Math.floor(x), GRID_COLUMN_COUNT - 2);

  const rows = loadGridRows();
  const northRow = rows[rowIndex];
  const southRow = rows[rowIndex + 1];
  if (!northRow || !southRow || lat < -90) {
    throw new RangeError(`lat must be between -90 and 90, received ${lat}`);
  }

  const interpolateRow = (row: string) =>
    interpolate(
      decodeHeightM(row, columnIndex),
      decodeHeightM(row, columnIndex + 1),
      x - columnIndex,
    );
  return interpolate(
    interpolateRow(northRow),
    interpolateRow(southRow),
    y - rowIndex,
  );
}
