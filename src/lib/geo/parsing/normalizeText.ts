const NUMBER = String.raw`(-?\d{1,3}(?:\.\d{1,20})?)`;

/** WKT, GeoJSON and KML points, which have the longitude first. */
const LONGITUDE_FIRST_POINTS = [
  String.raw`(?:^|[;:=,"'\n] ?|\b(?=POINT\())POINT(?: ?Z)? ?\( ?${NUMBER} ${NUMBER}(?: [-\d.]{1,20})? ?\)`,
  String.raw`["']coordinates["'] ?:\s?\[\s?${NUMBER},\s?${NUMBER}(?:,\s?[-\d.]{1,20})?\s?\]`,
  String.raw`<coordinates>\s?${NUMBER}, ?${NUMBER}(?:, ?[-\d.]{1,20})?\s?<`,
].map(source => new RegExp(source, 'gi'));

/** Programs differ on the axis order of `Point(a, b)`, so it is read only with labels or hemisphere letters. */
const OTHER_POINT = /\bPOINT\(/gi;

/** As in a video's metadata: +46.8123+009.8432+1562/. */
const ISO_6709_POINT =
  /(?<![\w.])([+-]\d\d\.\d{1,20})([+-]\d{3}\.\d{1,20})(?:[+-][\d.]{1,20})?\/?/g;
/** Aviation's N464844 E0095036, which would otherwise be read as a northing and an easting. */
const PREFIXED_COMPACT_PAIR =
  /\b([NS])(\d{4}(?:\d\d)?(?:\.\d{1,9})?)[ ,/]{0,2}([EW])([01]\d{4}(?:\d\d)?(?:\.\d{1,9})?)\b/gi;

const LEADING_LABEL =
  /^(?:GPS|POS|POSITION|POSICIÓN|LOCATION|STANDORT|UBICACIÓN|[CK]OORD[A-ZÉ]{0,7}) ?:\s?/i;
const TRAILING_ACCURACY = /\s?± ?\d{1,6} ?(?:M|FT)$/i;

/** Reduces what keyboards and web pages substitute to ASCII and "°", and white space to one space or line break. */
function normalizeCharacters(text: string): string {
  return (
    text
      // These precede NFKC, which would turn º into "o" and ´ into a combining accent.
      .replace(/[º˚ᵒ⁰]/g, '°')
      .replace(/[′‘’´`ʹʼ]/g, "'")
      .replace(/[″“”ʺ]|''/g, '"')
      .normalize('NFKC')
      .replace(/[\u2010-\u2015\u2212]/g, '-')
      // Zero-width characters and direction marks.
      .replace(/[\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g, '')
      .replace(/\s+/g, space => (space.includes('\n') ? '\n' : ' '))
      .trim()
  );
}

/** Prepares text for the notation readers, and removes what commonly surrounds a position on its own. */
export function normalizeText(text: string): string {
  return LONGITUDE_FIRST_POINTS.reduce(
    (result, pattern) => result.replace(pattern, ' LON $1 LAT $2 '),
    normalizeCharacters(text),
  )
    .replace(OTHER_POINT, ' LONLAT ')
    .replace(ISO_6709_POINT, ' LAT $1 LON $2 ')
    .replace(PREFIXED_COMPACT_PAIR, '$2$1 $4$3')
    .replace(/[()[\]{}<> ]+/g, ' ')
    .replace(/[\s.,;!?]{1,8}$/, '')
    .trim()
    .replace(/^(["'])([^"']*)\1$/, '$2')
    .replace(LEADING_LABEL, '')
    .replace(TRAILING_ACCURACY, '');
}
