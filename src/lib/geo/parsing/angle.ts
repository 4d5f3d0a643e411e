type Axis = 'lat' | 'lon';

/** One latitude or longitude, as written. */
export interface Angle {
  /** From the label or the hemisphere letter. */
  axis: Axis | null;
  /** O is east in German, and west in French and Spanish. */
  hemisphere: string | null;
  /** What states the axis. */
  style: 'label' | 'prefix' | 'suffix' | 'none';
  isNegative: boolean;
  /** Degrees, then minutes and seconds where present. */
  components: number[];
  /** Of the last component. */
  fractionDigitCount: number;
  hasDegreeSign: boolean;
  /** The index of the token after the angle. */
  endIndex: number;
}

const ANGLE_TOKEN = /^(?:LAT|LON|[NSEWO°'"]|[+-]?\d{1,3}(?:\.\d+)?)$/;
const MAX_TOKEN_COUNT = 8;

// Matches tokens joined by single spaces.
const NUMBER = String.raw`(\d{1,3}(?:\.\d+)?)`;
const ANGLE = new RegExp(
  `^(?:(LAT|LON) )?(?:([NSEWO]) )?([+-])?${NUMBER}( °)?` +
    `(?: ${NUMBER}(?: ')?(?: ${NUMBER}(?: ")?)?)?(?: ([NSEWO]))?$`,
);

function getAxis(labelOrHemisphere?: string): Axis | null {
  if (!labelOrHemisphere) return null;
  return ['LAT', 'N', 'S'].includes(labelOrHemisphere) ? 'lat' : 'lon';
}

function getStyle(label?: string, prefix?: string, suffix?: string) {
  if (label) return 'label';
  if (prefix) return 'prefix';
  return suffix ? 'suffix' : 'none';
}

function parseAngle(text: string, endIndex: number): Angle | null {
  const match = ANGLE.exec(text);
  if (!match) return null;

  const [, label, prefix, sign, degrees, degreeSign, minutes, seconds, suffix] =
    match;
  const hemisphere = prefix ?? suffix;
  const components = [degrees, minutes, seconds].filter(
    digits => digits !== undefined,
  );

  // "-0.12 W" can mean either side of the meridian.
  const isSignAmbiguous = (prefix && suffix) || (hemisphere && sign);
  const hasAxisConflict =
    label && hemisphere && getAxis(label) !== getAxis(hemisphere);
  const hasInnerFraction = components
    .slice(0, -1)
    .some(digits => digits.includes('.'));
  if (isSignAmbiguous || hasAxisConflict || hasInnerFraction) return null;

  return {
    axis: getAxis(label ?? hemisphere),
    hemisphere: hemisphere ?? null,
    style: getStyle(label, prefix, suffix),
    isNegative: sign === '-' || hemisphere === 'S' || hemisphere === 'W',
    components: components.map(Number),
    fractionDigitCount: components.at(-1)?.split('.')[1]?.length ?? 0,
    hasDegreeSign: degreeSign !== undefined,
    endIndex,
  };
}

/** Returns every angle that starts at `startIndex`: "46 48" is one of two components, and starts with one of one. */
export function findAngles(tokens: string[], startIndex: number): Angle[] {
  const angles: Angle[] = [];
  const angleTokens: string[] = [];

  for (const token of tokens.slice(startIndex, startIndex + MAX_TOKEN_COUNT)) {
    if (!ANGLE_TOKEN.test(token)) break;
    angleTokens.push(token);
    const endIndex = startIndex + angleTokens.length;
    const angle = parseAngle(angleTokens.join(' '), endIndex);
    if (angle) angles.push(angle);
  }
  return angles;
}

export function toDecimalDegrees({ isNegative, components }: Angle): number {
  const [degrees = 0, minutes = 0, seconds = 0] = components;
  const magnitudeDeg = degrees + minutes / 60 + seconds / 3600;
  // Adding 0 turns -0 into 0.
  return (isNegative ? -magnitudeDeg : magnitudeDeg) + 0;
}

/** The size of the last written digit. */
export function getResolutionDeg(angle: Angle): number {
  return 10 ** -angle.fractionDigitCount / 60 ** (angle.components.length - 1);
}
