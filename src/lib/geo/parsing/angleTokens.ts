/** Joins a number to the word or number that it is attached to, as in "Hut-46", "10-12" and "34B". */
export const JOINER = '~';

const LETTER = String.raw`[A-Z\u00C0-\u1FFF]`;
/** A number, a word with its apostrophes, a line break or one other character. */
const TOKEN = new RegExp(
  String.raw`[+-]?\d+(?:\.\d+)*|${LETTER}+(?:'${LETTER}+)*|\S|\n`,
  'g',
);

type Rewrite = [pattern: RegExp, replacement: string];

function createWordPattern(words: string): RegExp {
  return new RegExp(`(?<!${LETTER})(?:${words})(?!${LETTER})`, 'g');
}

const WORD_REWRITES: Rewrite[] = [
  [createWordPattern('LAT|LATITUDE?|BREITE|BREITENGRAD'), ' LAT '],
  [createWordPattern('LON|LNG|LONG|LONGITUDE?|LÄNGE|LÄNGENGRAD'), ' LON '],
  [/"?\s{1,3}(LAT|LON) [\s."':=]{0,6}/g, ' $1 '],
  [/ LAT [ ,/&-]{0,3}LON /g, ' '],
  [createWordPattern('NORTH|NORD|NORTE'), 'N'],
  [createWordPattern('SOUTH|SÜD|SUD'), 'S'],
  [createWordPattern('EAST|OST'), 'E'],
  [createWordPattern('WEST|OUEST|OESTE'), 'W'],
  // Before a number, these are common words of French and Spanish.
  [/([\d°'"] ?)SUR\b/g, '$1S'],
  [/([\d°'"] ?)ESTE?\b/g, '$1E'],
  [/\b([NSEWO]) ?[:=]/g, '$1 '],
];

const UNIT_REWRITES: Rewrite[] = [
  [/(\d) ?(?:\*|(?:D|DEG|DEGREES?|GRAD)(?![A-Z]))/g, '$1°'],
  [/(° ?\d\d?(?:\.\d{1,9})?) ?(?:M|MIN|MINUTES?)(?![A-Z])/g, "$1'"],
  [/(' ?\d\d?(?:\.\d{1,9})?) ?(?:SEC(?:ONDS?)?|S(?= ?[NSEW]\b))/g, '$1"'],
  // Charts put the unit before the fraction: 48'.740.
  [/(\d)([°'"])(\.\d+)/g, '$1$3$2'],
];

/** Degrees joined to minutes and seconds: 46-48.740, 46-48-44.4 or 46.48.44. */
const JOINED = String.raw`(\d{1,3})(?:-|\.(?=\d\d?\.\d))(\d\d?)(?:-(\d\d?)|(?<=\.\d\d?)\.(\d\d?))?`;

const COMPONENT_REWRITES: Rewrite[] = [
  [/(\d):(?=\d)/g, '$1 '],
  // Keyboards insert a space after a point: 48. 740.
  [/(?<![\d.])(\d{1,3})\. (?=\d{3,9}(?![\d.°]))/g, '$1.'],
  // Without a hemisphere letter, these forms are house numbers and dates.
  [
    new RegExp(
      String.raw`(?<![\d.-])${JOINED}(?=(?:\.\d{1,9})?'? ?[NSEWO](?![A-Z]))`,
      'g',
    ),
    '$1°$2 $3$4',
  ],
  [new RegExp(String.raw`(?<=\b[NSEWO] ?)${JOINED}(?!\d)`, 'g'), '$1°$2 $3$4'],
  [/(°\d\d?) (?=\.\d)/g, '$1'],
  // NMEA and aviation omit the separators: 4648.740N 00950.593E, 464844N0095036E.
  [
    /(?<![\d.])(\d\d)(\d\d(?:\.\d{1,9})?),? ?([NS])[ ,/]{0,3}(\d{3}|\d\d(?=\d\d\.))(\d\d(?:\.\d{1,9})?),? ?([EW])\b/g,
    ' $1°$2$3 $4°$5$6',
  ],
  [
    /(?<![\d.])(\d\d)(\d\d)(\d\d(?:\.\d{1,9})?) ?([NS])[ ,/]{0,3}(\d{3}|\d\d(?=\d{4}\.))(\d\d)(\d\d(?:\.\d{1,9})?) ?([EW])\b/g,
    ' $1°$2 $3$4 $5°$6 $7$8',
  ],
  [new RegExp(String.raw`(\d|${LETTER})[+-](?=\d)`, 'g'), `$1${JOINER}`],
  [/(\d)(?![NSEWO](?![A-Z]))(?=[A-Z])/g, `$1${JOINER}`],
];

/** Beside a decimal point, a comma separates values unless four digits follow it. */
function replaceDecimalCommas(text: string): string {
  return /\d\.\d/.test(text)
    ? text.replace(/(?<![\d.])(\d{1,3}),(?=\d{4,20}(?![\d.]))/g, '$1.')
    : text.replace(/(\d),(?=\d)/g, '$1.');
}

/** Splits normalized text into tokens, with one spelling for each label, hemisphere and unit. */
export function splitIntoTokens(text: string): string[] {
  const canonicalText = [
    ...WORD_REWRITES,
    ...UNIT_REWRITES,
    ...COMPONENT_REWRITES,
  ].reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    replaceDecimalCommas(text.toUpperCase()),
  );
  return canonicalText.match(TOKEN) ?? [];
}
