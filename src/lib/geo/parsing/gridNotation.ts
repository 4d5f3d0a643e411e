import type { Finding, ParseOptions } from './result';

interface GridMatch {
  /** As written, in its own case. */
  text: string;
  /** The capture groups, in upper case. */
  groups: string[];
  textAfter: string;
  /** Within other text, a notation needs more evidence than on its own. */
  isWholeText: boolean;
}

export interface GridNotation {
  pattern: RegExp;
  /** null: the match is not a grid reference. */
  read(match: GridMatch, options: ParseOptions): Finding | null;
}

// A comma before more than three digits separates two values.
export const FRACTION = String.raw`(?:\.\d{1,9}|,\d{1,3})?`;
export const SEPARATOR = String.raw`[ ,;/\n]{1,3}`;
export const EASTING = String.raw`(?:(?:EASTING|[EOX])[:=]? ?)?((?:\d{5,7}|\d{3} \d{3})${FRACTION})(?: ?M)?(?: ?E)?`;
export const NORTHING = String.raw`(?:(?:NORTHING|[NY])[:=]? ?)?((?:\d{3} \d{3}|\d{1,8})${FRACTION})(?: ?M)?(?: ?[NS])?`;

/** Matches `source` only where it neither starts nor ends inside a word or a number. */
export function createGridPattern(source: string): RegExp {
  return new RegExp(
    String.raw`(?<![^\s,:;/=|"])${source}(?!\w|[.,]\d|°)`,
    'gi',
  );
}

/** Whole metres are truncated values, so they stand for the centre of that metre. */
export function parseMetres(text: string): number {
  const digits = text.replace(' ', '').replace(',', '.');
  return Number(digits) + (digits.includes('.') ? 0 : 0.5);
}

/** Divides "166712" or "166 712" into easting and northing. null: their lengths differ. */
export function splitDigits(digits: string): [string, string] | null {
  const middleIndex = Math.floor(digits.length / 2);
  const [easting = '', northing = ''] = digits.includes(' ')
    ? digits.split(' ')
    : [digits.slice(0, middleIndex), digits.slice(middleIndex)];
  return easting.length === northing.length ? [easting, northing] : null;
}
