import {
  convertFromGrid,
  getSquareOrigin,
  SQUARE_SIZE_M,
  type GridPoint,
} from '../nationalGrid';
import {
  createGridPattern,
  EASTING,
  NORTHING,
  parseMetres,
  SEPARATOR,
  splitDigits,
  type GridNotation,
} from './gridNotation';
import type { Finding } from './result';

/** Postcodes and road numbers: "NN16", "SE1 2", "NH 44", "B4009", "D 1211". */
const POSTCODE_OR_ROAD = /^(?:[A-Z]{1,2}(?: ?\d\d|\d \d)|[A-Z] ?\d{4})$/i;

const SWISS_LABEL = String.raw`(?:(?:CH1903\+?|LV95|LV03|MN95|MN03):? )?`;
const LV95_MIN: GridPoint = { eastingM: 2_470_000, northingM: 1_060_000 };
const LV95_MAX: GridPoint = { eastingM: 2_850_000, northingM: 1_310_000 };
/** LV03 is within 2 m of LV95 less this offset. */
const LV03_OFFSET: GridPoint = { eastingM: 2_000_000, northingM: 1_000_000 };

/** British and Irish references of 10 km to 1 m precision. Returns the centre of the square. */
export const LETTERED_GRID_NOTATION: GridNotation = {
  pattern: createGridPattern(
    String.raw`([HJNOST]?[A-HJ-Z]) ?(\d{1,5} \d{1,5}|\d{2,10})(?! \d)`,
  ),
  read({ text, groups: [letters = '', digits = ''], textAfter, isWholeText }) {
    const grid = letters.length === 2 ? 'british' : 'irish';
    const origin = getSquareOrigin(letters);
    const halves = splitDigits(digits);
    if (!origin || !halves || POSTCODE_OR_ROAD.test(text)) return null;

    const [easting, northing] = halves;
    // "Order no 123456", "Box A123456" and "Flat B 101 102 Mill Road" are not references.
    const isAddress =
      grid === 'irish' &&
      easting.length === 3 &&
      (!digits.includes(' ') || /^,? [A-Z]/i.test(textAfter));
    const isDistinctive =
      easting.length >= 3 && text.startsWith(letters) && !isAddress;
    if (!isWholeText && !isDistinctive) return null;

    const resolutionM = SQUARE_SIZE_M / 10 ** easting.length;
    const centre = {
      eastingM: origin.eastingM + (Number(easting) + 0.5) * resolutionM,
      northingM: origin.northingM + (Number(northing) + 0.5) * resolutionM,
    };
    return { positions: [convertFromGrid(centre, grid)], resolutionM };
  },
};

function readLv95(point: GridPoint, resolutionM: number): Finding | null {
  const isInGrid = (['eastingM', 'northingM'] as const).every(
    axis => point[axis] >= LV95_MIN[axis] && point[axis] <= LV95_MAX[axis],
  );
  return isInGrid
    ? { positions: [convertFromGrid(point, 'swiss')], resolutionM }
    : null;
}

/** LV95 or LV03 in metres. */
export const SWISS_NOTATION: GridNotation = {
  pattern: createGridPattern(`${SWISS_LABEL}${EASTING}${SEPARATOR}${NORTHING}`),
  read({ text, groups: [easting = '', northing = ''], isWholeText }) {
    const eastingM = parseMetres(easting);
    const northingM = parseMetres(northing);
    // Six digits alone could be of any grid: LV03 needs its label or its customary slash.
    const isLv03 =
      eastingM < LV03_OFFSET.eastingM &&
      (/^(?:CH|LV|MN)/i.test(text) || (isWholeText && text.includes('/')));

    return readLv95(
      {
        eastingM: eastingM + (isLv03 ? LV03_OFFSET.eastingM : 0),
        northingM: northingM + (isLv03 ? LV03_OFFSET.northingM : 0),
      },
      1,
    );
  },
};

/** LV95 without its last digits, or in kilometres: "2600 1199", "26005 11999", "2600.5 / 1199.9". */
export const SHORT_SWISS_NOTATION: GridNotation = {
  pattern: createGridPattern(
    String.raw`${SWISS_LABEL}(2\d{3})\.?(\d{0,3})${SEPARATOR}(1\d{3})\.?(\d{0,3})`,
  ),
  read({ groups, isWholeText }) {
    const easting = groups.slice(0, 2).join('');
    const northing = groups.slice(2).join('');
    if (!isWholeText || easting.length !== northing.length) return null;

    const resolutionM = 10 ** (7 - easting.length);
    const centre = {
      eastingM: (Number(easting) + 0.5) * resolutionM,
      northingM: (Number(northing) + 0.5) * resolutionM,
    };
    return readLv95(centre, resolutionM);
  },
};
