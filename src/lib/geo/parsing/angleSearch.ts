import type { Angle } from './angle';
import {
  convertPair,
  findPairs,
  getResolutionM,
  type AnglePair,
} from './anglePair';
import { JOINER, splitIntoTokens } from './angleTokens';
import type { Finding, ParseOptions } from './result';

/** Prices, times and distances have fewer. */
const MIN_FRACTION_DIGIT_COUNT = 3;
/** One hemisphere letter, or both in one token. */
const HEMISPHERE = /^(?:[NSEWO]|[NS][EW])$/;
const QUANTITY_UNIT = /^(?:[€$£%]|EUROS?|EUR|USD|GBP|CHF|KM|KG)$/;
const TIME = String.raw`(?:[01]?\d|2[0-3]):\d\d(?::\d\d)?`;
const TIMES = new RegExp(`^${TIME}(?:[ ,;/]+${TIME})?$`);
const TELEPHONE_NUMBER = /^(?:\+|0\d)[\d ]+$/;
/** Matches joined tokens that announce another axis order, or a geometry of several points. */
const LONGITUDE_FIRST =
  /\bLON (?:[,/~-] )?LAT\b(?! [+-]?\d+(?:\.\d+)? LON)|\bX (?:[,/] )?Y\b|LO?NG?LAT|LINESTRING|POLYGON|MULTIPOINT/;

function isWholeDegrees(angle: Angle): boolean {
  return (
    angle.components.length === 1 &&
    angle.fractionDigitCount === 0 &&
    !angle.hasDegreeSign
  );
}

/** Whether a pair that is the whole text is more likely a time, a telephone number, a postcode or an address. */
function isOtherNumber(
  text: string,
  { first, second }: AnglePair,
  finding: Finding,
): boolean {
  if (TIMES.test(text) || TELEPHONE_NUMBER.test(text)) return true;

  const isInvalid = 'invalidField' in finding;
  if (/^[\d ]+$/.test(text)) return isInvalid || first.components.length > 1;

  // "12/14" is a house number, and "100 N 200 E" a street corner.
  return (
    isWholeDegrees(first) &&
    isWholeDegrees(second) &&
    (first.hemisphere ? isInvalid : /^\d+ ?\/ ?\d+$/.test(text))
  );
}

/** Whether the pair's own form shows that it is a position. */
function isDistinctive({ first, second }: AnglePair): boolean {
  const componentCount = first.components.length;
  // With different counts, a number of the surrounding text may have been read as a component.
  if (first.style !== second.style) return false;
  if (componentCount !== second.components.length) return false;

  if (first.style === 'label') return true;
  if (first.axis) return !isWholeDegrees(first) && !isWholeDegrees(second);
  if (componentCount > 1) return first.hasDegreeSign;

  const digitCounts = [first.fractionDigitCount, second.fractionDigitCount];
  const minDigitCount = Math.min(...digitCounts);
  if (minDigitCount >= MIN_FRACTION_DIGIT_COUNT) return true;

  // A minus sign is evidence too, between numbers of similar precision: "51.5, -0.12".
  return (
    (first.isNegative || second.isNegative) &&
    !first.hasDegreeSign &&
    minDigitCount > 0 &&
    Math.max(...digitCounts) - minDigitCount <= 2
  );
}

/** Whether the tokens before the pair could be the sign, the axis or the degrees of its first angle. */
function isStartUncertain({ first }: AnglePair, before: string[]): boolean {
  if (first.style === 'label' || first.style === 'prefix') return false;

  const previous = before.at(-1) ?? '';
  if (HEMISPHERE.test(previous) || ['LON', '°', JOINER].includes(previous))
    return true;
  // A dash after a word or a number is punctuation.
  if (previous === '-') return /^[:=,\n]?$/.test(before.at(-2) ?? '');
  return (
    first.style === 'suffix' &&
    !first.hasDegreeSign &&
    /^[+-]?\d{1,3}$/.test(previous)
  );
}

/** Whether the token after the pair could be the hemisphere, the unit or the remainder of its second angle. */
function isEndUncertain({ first, second }: AnglePair, next = ''): boolean {
  if (second.style === 'suffix') return false;
  if (next === JOINER) return true;
  if (QUANTITY_UNIT.test(next)) return !second.axis;
  if (HEMISPHERE.test(next)) return !second.hemisphere;
  if (second.fractionDigitCount > 0) return false;

  const isFractionMissing = first.fractionDigitCount > 0;
  const isComponentNext =
    second.components.length < 3 && /^(?:\d\d?(?:\.\d+)?|\.)$/.test(next);
  return isFractionMissing || isComponentNext;
}

/**
 * Whether `later`, which starts inside `pair`, is as good a reading. Of three plain numbers, the third is a
 * height unless the last two are the more precise.
 */
function isAlternative(pair: AnglePair, later: AnglePair): boolean {
  if (later.endIndex <= pair.endIndex) return false;
  return pair.first.axis
    ? getResolutionM(later) <= getResolutionM(pair)
    : getResolutionM(later) < getResolutionM(pair);
}

/** Returns the pairs within other text, each followed by its alternative readings. */
function findEmbeddedPairs(
  tokens: string[],
  pairsByIndex: AnglePair[][],
): AnglePair[][] {
  const longestPairs = pairsByIndex.map(pairs =>
    pairs
      .filter(isDistinctive)
      .sort((first, second) => second.endIndex - first.endIndex)
      .at(0),
  );
  const groups: AnglePair[][] = [];
  let unreadIndex = 0;

  for (const pair of longestPairs) {
    if (!pair || pair.startIndex < unreadIndex) continue;

    const { startIndex, endIndex } = pair;
    const before = tokens.slice(
      Math.max(unreadIndex, startIndex - 2),
      startIndex,
    );
    // Skipping only this pair would choose another without a question.
    if (
      isStartUncertain(pair, before) ||
      isEndUncertain(pair, tokens[endIndex])
    )
      return [];

    // In a list of pairs, the end of one and the start of the next are not a reading.
    const isInList = longestPairs[endIndex] ?? longestPairs[endIndex + 1];
    const alternatives = longestPairs
      .slice(startIndex + 1, endIndex)
      .filter(later => later !== undefined)
      .filter(later => !isInList && isAlternative(pair, later));
    groups.push([pair, ...alternatives]);
    unreadIndex = endIndex;
  }
  return groups;
}

function combineReadings(readings: Finding[]): Finding[] {
  const valid = readings.filter(reading => 'positions' in reading);
  if (valid.length === 0) return readings;
  return [
    {
      positions: valid.flatMap(reading => reading.positions),
      resolutionM: Math.min(...valid.map(reading => reading.resolutionM)),
    },
  ];
}

/** Finds DD, DDM and DMS pairs in normalized text. A pair on its own may be in any form, such as "51, 5". */
export function findAnglePairs(text: string, options: ParseOptions): Finding[] {
  const tokens = splitIntoTokens(text);
  const pairsByIndex = findPairs(tokens);

  const [wholePair, ...otherWholePairs] = (pairsByIndex[0] ?? []).filter(
    pair => pair.endIndex === tokens.length,
  );
  if (wholePair) {
    const finding = convertPair(wholePair, options);
    return otherWholePairs.length > 0 || isOtherNumber(text, wholePair, finding)
      ? []
      : [finding];
  }

  const isAxisRequired = LONGITUDE_FIRST.test(tokens.join(' '));
  return findEmbeddedPairs(tokens, pairsByIndex)
    .filter(([pair]) => !isAxisRequired || pair?.first.axis)
    .flatMap(pairs =>
      combineReadings(pairs.map(pair => convertPair(pair, options))),
    );
}
