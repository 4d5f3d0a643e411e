// The format of assets/data/geoid.json: one string per parallel from 90°N to 90°S, each holding
// the heights from 180°W to 180°E as two base-36 digits. A height is read without decoding the rest.

export const GRID_STEP_DEG = 0.5;
export const GRID_ROW_COUNT = 180 / GRID_STEP_DEG + 1;
export const GRID_COLUMN_COUNT = 360 / GRID_STEP_DEG + 1;

const RADIX = 36;
const DIGIT_COUNT = 2;
const MIN_HEIGHT_M = -110;
const RESOLUTION_M = 0.2;

export function encodeHeight(heightM: number): string {
  return Math.round((heightM - MIN_HEIGHT_M) / RESOLUTION_M)
    .toString(RADIX)
    .padStart(DIGIT_COUNT, '0');
}

export function decodeHeightM(row: string, columnIndex: number): number {
  const offset = columnIndex * DIGIT_COUNT;
  const digits = row.slice(offset, offset + DIGIT_COUNT);
  return MIN_HEIGHT_M + parseInt(digits, RADIX) * RESOLUTION_M;
}
