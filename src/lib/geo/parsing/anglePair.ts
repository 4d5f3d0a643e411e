import {
  findAngles,
  getResolutionDeg,
  toDecimalDegrees,
  type Angle,
} from './angle';
import { JOINER } from './angleTokens';
import { sortByDistance, type Finding, type ParseOptions } from './result';

export interface AnglePair {
  first: Angle;
  second: Angle;
  startIndex: number;
  endIndex: number;
}

const METRES_PER_DEGREE = 111_000;
const MAX_SEPARATOR_COUNT = 3;
const SEPARATORS = [',', ';', '/', '|', '\n'];
/** Between plain numbers, a dash could be a minus sign and a conjunction joins any two quantities. */
const AXIS_SEPARATORS = [
  ...SEPARATORS,
  '-',
  JOINER,
  '·',
  '&',
  'AND',
  'UND',
  'ET',
  'Y',
];

/** Both angles must be written in one style; otherwise "51° 30" would read as two angles. */
function isPair(first: Angle, second: Angle): boolean {
  if (first.axis && second.axis) return first.axis !== second.axis;
  if (first.axis || second.axis) return false;
  if (first.hasDegreeSign || second.hasDegreeSign) {
    return first.hasDegreeSign && second.hasDegreeSign;
  }
  return first.components.length === second.components.length;
}

function skipSeparators(tokens: string[], { axis, endIndex }: Angle): number {
  const separators = axis ? AXIS_SEPARATORS : SEPARATORS;
  let index = endIndex;
  while (
    index < endIndex + MAX_SEPARATOR_COUNT &&
    separators.includes(tokens[index] ?? '')
  ) {
    index += 1;
  }
  return index;
}

/** Returns, for each token index, every pair that starts there. */
export function findPairs(tokens: string[]): AnglePair[][] {
  const anglesByIndex = tokens.map((_, index) => findAngles(tokens, index));

  return anglesByIndex.map((angles, startIndex) =>
    angles.flatMap(first =>
      (anglesByIndex[skipSeparators(tokens, first)] ?? [])
        .filter(second => isPair(first, second))
        .map(second => ({
          first,
          second,
          startIndex,
          endIndex: second.endIndex,
        })),
    ),
  );
}

/** That of the coarser angle. */
export function getResolutionM({ first, second }: AnglePair): number {
  const resolutionsDeg = [first, second].map(getResolutionDeg);
  return METRES_PER_DEGREE * Math.max(...resolutionsDeg);
}

/** Latitude is first unless labels or hemisphere letters say otherwise. */
export function convertPair(
  pair: AnglePair,
  { language, near }: ParseOptions,
): Finding {
  const { first, second } = pair;
  for (const { components } of [first, second]) {
    const [, minutes = 0, seconds = 0] = components;
    if (minutes >= 60) return { invalidField: 'minutes' };
    if (seconds >= 60) return { invalidField: 'seconds' };
  }

  const [latAngle, lonAngle] =
    first.axis === 'lon' ? [second, first] : [first, second];
  const lat = toDecimalDegrees(latAngle);
  const lon = toDecimalDegrees(lonAngle);
  if (Math.abs(lat) > 90) return { invalidField: 'latitude' };
  if (Math.abs(lon) > 180) return { invalidField: 'longitude' };

  const resolutionM = getResolutionM(pair);
  if (lonAngle.hemisphere !== 'O' || lon === 0)
    return { positions: [{ lat, lon }], resolutionM };

  const east = { lat, lon };
  const west = { lat, lon: -lon };
  const positionsByLanguage = {
    de: [east, west],
    fr: [west, east],
    es: [west, east],
    en: sortByDistance([east, west], near),
  };
  return { positions: positionsByLanguage[language ?? 'en'], resolutionM };
}
