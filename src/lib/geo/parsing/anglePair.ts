import {
  createOutOfRangeResult,
  createPositionResult,
  type ParseResult,
} from './result';

type Axis = 'lat' | 'lon';

/** One latitude or longitude, as written. */
interface Angle {
  /** From the label or the hemisphere letter. */
  axis: Axis | null;
  sign: 1 | -1;
  /** Degrees, then minutes and seconds where present. */
  components: number[];
  hasDegreeSign: boolean;
}

const MAX_TOKEN_COUNT = 24;
const TOKEN = /[+-]?\d+(?:\.\d+)?|[A-Z]+|\S/g;
const SEPARATOR_AT_END = / [,;/]$/;

// Matches tokens joined by single spaces. The letter O is not a hemisphere, since it is east
// in German and west in French and Spanish.
const NUMBER = String.raw`(\d{1,3}(?:\.\d+)?)`;
const ANGLE = new RegExp(
  `^(?:(LAT|LON) )?(?:([NSEW]) )?([+-])?${NUMBER}( °)?` +
    `(?: ${NUMBER}(?: ')?(?: ${NUMBER}(?: ")?)?)?(?: ([NSEW]))?$`,
);

function splitIntoTokens(text: string): string[] {
  const hasDecimalPoint = /\d\.\d/.test(text);
  const pointText = hasDecimalPoint
    ? text
    : text.replace(/(\d),(?=\d)/g, '$1.');

  const canonicalText = pointText
    .replace(/"?\bLAT(?:ITUDE)?\.?"?/g, ' LAT ')
    .replace(/"?\b(?:LONGITUDE|LONG|LON|LNG)\.?"?/g, ' LON ')
    .replace(/^ *LAT[ ,/]+LON/, '')
    .replace(/NORTH|SOUTH|EAST|WEST/g, word => word.charAt(0))
    .replace(/DEG(?:REES?)?/g, '°')
    .replace(/[:=]/g, ' ');
  return canonicalText.match(TOKEN) ?? [];
}

function parseAngle(text: string): Angle | null {
  const match = ANGLE.exec(text);
  if (!match) return null;

  const [, label, prefix, sign, degrees, degreeSign, minutes, seconds, suffix] =
    match;
  const hemisphere = prefix ?? suffix;
  const components = [degrees, minutes, seconds].filter(
    digits => digits !== undefined,
  );
  const labelAxis = label ? (label === 'LAT' ? 'lat' : 'lon') : null;
  const hemisphereAxis = hemisphere
    ? /[NS]/.test(hemisphere)
      ? 'lat'
      : 'lon'
    : null;

  // "-0.12 W" can mean either side of the meridian.
  const isSignAmbiguous = (prefix && suffix) || (hemisphere && sign);
  const hasAxisConflict =
    labelAxis && hemisphereAxis && labelAxis !== hemisphereAxis;
  const hasInnerFraction = components
    .slice(0, -1)
    .some(digits => digits.includes('.'));
  if (isSignAmbiguous || hasAxisConflict || hasInnerFraction) return null;

  return {
    axis: labelAxis ?? hemisphereAxis,
    sign: sign === '-' || hemisphere === 'S' || hemisphere === 'W' ? -1 : 1,
    components: components.map(Number),
    hasDegreeSign: degreeSign !== undefined,
  };
}

/** Both angles must be written in one style; otherwise "51° 30" would read as two angles. */
function isPair(first: Angle, second: Angle): boolean {
  if (first.axis && second.axis) return first.axis !== second.axis;
  if (first.axis || second.axis) return false;
  if (first.hasDegreeSign || second.hasDegreeSign) {
    return first.hasDegreeSign && second.hasDegreeSign;
  }
  return first.components.length === second.components.length;
}

/** Returns every way to divide the tokens into two angles. */
function findPairs(tokens: string[]): [Angle, Angle][] {
  return tokens.flatMap((_, splitIndex): [Angle, Angle][] => {
    const firstText = tokens.slice(0, splitIndex).join(' ');
    const first = parseAngle(firstText.replace(SEPARATOR_AT_END, ''));
    const second = parseAngle(tokens.slice(splitIndex).join(' '));
    return first && second && isPair(first, second) ? [[first, second]] : [];
  });
}

function toDecimalDegrees({ sign, components }: Angle): number {
  const [degrees = 0, minutes = 0, seconds = 0] = components;
  return sign * (degrees + minutes / 60 + seconds / 3600);
}

function convertPair([first, second]: [Angle, Angle]): ParseResult {
  for (const { components } of [first, second]) {
    const [, minutes = 0, seconds = 0] = components;
    if (minutes >= 60) return createOutOfRangeResult('minutes');
    if (seconds >= 60) return createOutOfRangeResult('seconds');
  }

  const [lat, lon] = first.axis === 'lon' ? [second, first] : [first, second];
  return createPositionResult({
    lat: toDecimalDegrees(lat),
    lon: toDecimalDegrees(lon),
  });
}

/**
 * Reads DD, DDM or DMS from normalized text. Latitude is first unless labels or hemisphere letters say otherwise.
 * null: the text has no reading, or more than one.
 */
export function parseAnglePair(text: string): ParseResult | null {
  // "10-12" is a range of house numbers.
  if (/\d[+-]/.test(text)) return null;

  const tokens = splitIntoTokens(text);
  if (tokens.length > MAX_TOKEN_COUNT) return null;

  const [pair, ...otherPairs] = findPairs(tokens);
  if (!pair || otherPairs.length > 0) return null;

  // Groups of digits alone are more often a postcode or a telephone number than a mistyped position.
  const result = convertPair(pair);
  const isDigitGroups = /^[\d ]+$/.test(text);
  return isDigitGroups && (tokens.length > 2 || result.status !== 'valid')
    ? null
    : result;
}
