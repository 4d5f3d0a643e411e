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
  [createWordPattern('(?:GPS ?|M)?LAT(?:ITUDE?)?|BREITE(?:NGRAD)?|Φ'), ' LAT '],
  [
    createWordPattern('(?:GPS ?|M)?LON(?:G|GITUDE?)?|LNG|LÄNGE(?:NGRAD)?|Λ'),
    ' LON ',
  ],
  [/"?\s{1,3}(LAT|LON) [\s."':=]{0,6}(?:DEG(?:REES)?\b[ :=]{0,3})?/g, ' $1 '],
  [/ LAT [ ,/&-]{0,3}LON /g, ' '],
  [createWordPattern('NORTH|NORD|NORTE|NÖRDLICHE?R?'), 'N'],
  [createWordPattern('SOUTH|SÜD|SUD|SÜDLICHE?R?'), 'S'],
  [createWordPattern('EAST|OST|ÖSTLICHE?R?'), 'E'],
  [createWordPattern('WEST|OUEST|OESTE|WESTLICHE?R?'), 'W'],
  [/\b([NSEWO]) ?[:=]/g, '$1 '],
];

const DECIMAL_DEGREES = String.raw`(?<![\d.])([+-]?\d{1,3}\.\d{1,20})°?`;

/** These words depend on their context, so they are rewritten after the units. */
const SENTENCE_REWRITES: Rewrite[] = [
  // Elsewhere, these are common words of French and Spanish.
  [/([\d°'"] ?|LAT )SUR\b/g, '$1S'],
  [/([\d°'"] ?|LON )ESTE?\b/g, '$1E'],
  // "46° north latitude, 9° east longitude"
  [
    /([\d°'"] ?[NS]) LAT ((?:, |AND |UND )?[\d .°'"]{1,24}[EW]) LON /g,
    '$1 $2 ',
  ],
  // "46° de latitude nord"
  [/([\d°'"])(?: DE)? (?:LAT ([NS])|LON ([EW]))\b(?! ?\d)/g, '$1$2$3'],
  // "46.8 latitude, 9.8 longitude"
  [
    new RegExp(
      String.raw`${DECIMAL_DEGREES} (LAT|LON) (?:, |AND )?${DECIMAL_DEGREES} (LAT|LON) (?![NSEWO]? ?[+-]?\d)`,
      'g',
    ),
    ' $2 $1 $4 $3 ',
  ],
];

const UNIT_REWRITES: Rewrite[] = [
  [/(\d)·(?=\d)/g, '$1.'],
  [/(\d) ?(?:[*^]|(?:D|DEG|DEGR(?:EE|É)S?|GRAD(?:OS)?)(?![A-Z]))/g, '$1°'],
  // The letter o, before marked minutes.
  [/(\d)O(?= ?\d\d?(?:\.\d{1,9})?')/g, '$1°'],
  [/°,?( ?\d\d?(?:\.\d{1,9})?) ?(?:MINUT(?:E[NS]?|OS)|MIN)(?![A-Z])/g, "°$1'"],
  [/(° ?\d\d?(?:\.\d{1,9})?) ?M(?![A-Z])/g, "$1'"],
  [
    /',?( ?\d\d?(?:\.\d{1,9})?) ?(?:SEC(?:ONDE?S?)?|SEKUNDEN|SEGUNDOS|S(?= ?[NSEW]\b))/g,
    `'$1"`,
  ],
  // Charts put the unit before the fraction: 48'.740, 48',740 or 48'740.
  [/(\d)([°'"])(\.\d+)/g, '$1$3$2'],
  [
    /(° ?\d\d?)'(?:,(\d{1,3})(?= ?[NSEWO]\b)|(\d{3})(?![\d.]| ?°))/g,
    "$1.$2$3'",
  ],
];

/** Degrees joined to minutes and seconds: 46-48.740, 46-48-44.4 or 46.48.44. */
const JOINED = String.raw`(\d{1,3})(?:-|\.(?=\d\d?\.\d))(\d\d?)(?:-(\d\d?)|(?<=\.\d\d?)\.(\d\d?))?`;

const MINUTES_AND_SECONDS = String.raw`(\d\d(?:\.\d{1,9})?'?(?: ?\d\d(?:\.\d{1,9})?"?)?)`;

const COMPONENT_REWRITES: Rewrite[] = [
  // The hemisphere follows the degrees: 46N48.740 9E50.593.
  [
    new RegExp(
      String.raw`(?<![\w.°':] ?)(\d\d?)°?([NS]) ?${MINUTES_AND_SECONDS},? (\d{1,3})°?([EW]) ?${MINUTES_AND_SECONDS}$`,
      'g',
    ),
    '$1°$3$2 $4°$6$5',
  ],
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

/** Beside a decimal point, a comma separates values unless four digits follow it. So does one after four decimals. */
function replaceDecimalCommas(text: string): string {
  return /\d\.\d/.test(text)
    ? text.replace(/(?<![\d.])(\d{1,3}),(?=\d{4,20}(?![\d.]))/g, '$1.')
    : text.replace(/(\d),(\d{4,20}|(?=\d))/g, '$1.$2');
}

/** Splits normalized text into tokens, with one spelling for each label, hemisphere and unit. */
export function splitIntoTokens(text: string): string[] {
  const canonicalText = [
    ...WORD_REWRITES,
    ...UNIT_REWRITES,
    ...SENTENCE_REWRITES,
    ...COMPONENT_REWRITES,
  ].reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    replaceDecimalCommas(text.toUpperCase()),
  );
  return canonicalText.match(TOKEN) ?? [];
}
