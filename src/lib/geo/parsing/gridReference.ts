import { FRACTION, SEPARATOR } from './gridNotation';
import {
  LETTERED_GRID_NOTATION,
  SHORT_SWISS_NOTATION,
  SWISS_NOTATION,
} from './nationalReference';
import type { Finding, ParseOptions } from './result';
import { MGRS_NOTATION, UTM_NOTATION } from './utmReference';

/** The end of a UTM or MGRS reference can have the form of a national one, so these two are first. */
const NOTATIONS = [
  UTM_NOTATION,
  MGRS_NOTATION,
  LETTERED_GRID_NOTATION,
  SWISS_NOTATION,
  SHORT_SWISS_NOTATION,
];

const METRES = String.raw`(\d{6,7}${FRACTION})`;
const NORTHING_FIRST_PREFIXED = new RegExp(
  String.raw`\bN(?:ORTHING)?[:=]? ?${METRES}${SEPARATOR}E(?:ASTING)?[:=]? ?${METRES}(?!\d)`,
  'gi',
);
const NORTHING_FIRST_SUFFIXED = new RegExp(
  String.raw`\b(\d{7}${FRACTION}) ?M?N${SEPARATOR}${METRES} ?M?E\b`,
  'gi',
);

const ZONE_LAST =
  /^(\d{6,7}(?:\.\d+)? ?(?:M ?)?E?,? \d{7}(?:\.\d+)? ?(?:M ?)?N?),? (?:UTM )?(?:ZONE )?(\d\d? ?[A-Z])$/i;
/** Not the minutes mark of 46°48'740. */
const THOUSANDS_APOSTROPHE = /(?<=\d)(?<!° ?\d\d?)'(?=\d{3}(?!\d))/g;
const GROUPED_UTM_METRES =
  /(?<![\d.,])(\d{3})([.,])(\d{3})(,? \d)\2(\d{3})\2(\d{3})(?!\d)/g;
const JOINED_UTM_METRES = /(?<=\b\d\d?[A-Z] ?)(\d{6})(\d{7})\b/gi;

/** Removes thousands separators, and gives the order zone, easting, northing. */
function normalizeMetres(text: string): string {
  return text
    .replace(THOUSANDS_APOSTROPHE, '')
    .replace(GROUPED_UTM_METRES, '$1$3$4$5$6')
    .replace(JOINED_UTM_METRES, '$1 $2')
    .replace(/(?<![\w.,])(\d) (\d{3}) (\d{3})(?!\d)/g, '$1$2$3')
    .replace(NORTHING_FIRST_PREFIXED, '$2 $1')
    .replace(NORTHING_FIRST_SUFFIXED, '$2 $1')
    .replace(ZONE_LAST, '$2 $1');
}

/** Returns the grid references of normalized text, and the text without them. */
export function extractGridReferences(
  text: string,
  options: ParseOptions,
): { findings: Finding[]; remainingText: string } {
  const wholeText = normalizeMetres(text);
  const findings: Finding[] = [];
  let remainingText = wholeText;

  for (const { pattern, read } of NOTATIONS) {
    for (const match of remainingText.matchAll(pattern)) {
      const [matchedText, ...groups] = match;
      const endIndex = match.index + matchedText.length;
      const isWholeText = matchedText === wholeText;
      const finding = read(
        {
          text: matchedText,
          groups: groups.map(group => group.toUpperCase()),
          textAfter: remainingText.slice(endIndex),
          isWholeText,
        },
        options,
      );
      if (!finding) continue;

      // Within other text, an impossible reference is more often a part number than a typing error.
      if (isWholeText || 'positions' in finding) findings.push(finding);
      remainingText =
        remainingText.slice(0, match.index) +
        '#'.repeat(matchedText.length) +
        remainingText.slice(endIndex);
    }
  }
  return { findings, remainingText };
}
