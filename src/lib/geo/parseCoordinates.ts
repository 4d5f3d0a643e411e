import { parseAnglePair } from './parsing/anglePair';
import { parseMgrs, parseUtm } from './parsing/gridReference';
import { extractLinkCoordinates } from './parsing/mapLink';
import type { ParseResult } from './parsing/result';

export type { ParseResult } from './parsing/result';

/** Allows for a long map link. */
const MAX_TEXT_LENGTH = 2000;

/** A shared location without its link: "My location: Pier 39, 37.808674, -122.409821". */
const SHARED_LOCATION =
  /^[^\d:,/]+: (?:.*, )?(-?\d+\.\d{6}, -?\d+\.\d{6})(?: -)?$/;
const AXIS_LABEL_BEFORE_COLON = /^[^:]*\b(?:LAT|LON|LNG|X\b)/;

/** Reduces what keyboards and web pages substitute to upper-case ASCII and "°". */
function normalizeText(text: string): string {
  return (
    text
      // These precede NFKC, which would turn º into "o" and ´ into a combining accent.
      .replace(/[º˚]/g, '°')
      .replace(/[′‘’´`ʹʼ]/g, "'")
      .replace(/[″“”ʺ]|''/g, '"')
      .normalize('NFKC')
      .replace(/[\u2010-\u2015\u2212]/g, '-')
      // Zero-width characters and direction marks.
      .replace(/[\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g, '')
      .replace(/[()[\]{}<>\s]+/g, ' ')
      .replace(/[ .,;!?]{1,8}$/, '')
      .trim()
      .replace(/^(["'])([^"']*)\1$/, '$2')
      .toUpperCase()
  );
}

function parseSharedLocation(text: string): ParseResult | null {
  const pair = SHARED_LOCATION.exec(text)?.[1];
  // A prefix such as "lon, lat:" would change the meaning of the numbers.
  return pair && !AXIS_LABEL_BEFORE_COLON.test(text)
    ? parseAnglePair(pair)
    : null;
}

function parseNotation(rawText: string): ParseResult | null {
  const text = normalizeText(rawText);
  return (
    parseUtm(text) ??
    parseMgrs(text) ??
    parseAnglePair(text) ??
    parseSharedLocation(text)
  );
}

/**
 * Reads a typed or pasted position: DD, DDM, DMS, UTM, MGRS, a geo: URI, a map link or the app's share text.
 * Text that has more than one reading is unrecognized.
 */
export function parseCoordinates(text: string): ParseResult {
  if (text.length > MAX_TEXT_LENGTH) return { status: 'unrecognized' };

  for (const candidate of [...extractLinkCoordinates(text), text]) {
    const result = parseNotation(candidate);
    if (result) return result;
  }
  return { status: 'unrecognized' };
}
