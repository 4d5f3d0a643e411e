// Each reader returns the parts of a link that can hold coordinates. The centre of the view can be
// kilometres from the place that a link marks or names, so it counts only in a link without one.

type CoordinateText = string | undefined;

const LINK = /\b(?:geo:|https?:\/\/|www\.|maps\.(?:google|apple)\.)\S+/gi;
const PUNCTUATION_AT_END = /[.,;:!?)\]>"']{1,8}$/;

function decodeComponent(text: string): string | undefined {
  try {
    return decodeURIComponent(text.replace(/\+/g, ' '));
  } catch {
    // A malformed escape: the link was cut off.
    return undefined;
  }
}

function getParameter(link: string, name: string): string | undefined {
  const value = new RegExp(`[?&]${name}=([^&#]+)`).exec(link)?.[1];
  return value === undefined ? undefined : decodeComponent(value);
}

/** Reads "lat,lon" with Google's optional "loc:" prefix and "(label)" suffix. */
function getPointParameter(link: string, name: string): CoordinateText {
  return getParameter(link, name)?.replace(/^loc:/, '').replace(/\(.*/, '');
}

function joinPair(lat?: string, lon?: string): CoordinateText {
  return lat && lon ? `${lat},${lon}` : undefined;
}

function choosePlaceOrView(
  placeTexts: CoordinateText[],
  viewTexts: CoordinateText[],
): CoordinateText[] {
  return placeTexts.some(text => text !== undefined) ? placeTexts : viewTexts;
}

function readGeoUri(link: string): CoordinateText[] {
  if (/;crs=(?!wgs84\b)/i.test(link)) return [];

  const [, lat, lon] = /^geo:([^,;?]+),([^,;?]+)/i.exec(link) ?? [];
  // Android writes a search as geo:0,0?q=text.
  const isSearch =
    Number(lat) === 0 && Number(lon) === 0 && /[?&]q=/.test(link);
  return [
    getPointParameter(link, 'q'),
    isSearch ? undefined : joinPair(lat, lon),
  ];
}

function readOpenStreetMapLink(link: string): CoordinateText[] {
  if (link.includes('/directions')) return [];

  const objectPath = /\/(?:node|way|relation|note)\/\d+/.exec(link)?.[0];
  const [, viewLat, viewLon] =
    /[#&]map=[\d.]+\/([^/&]+)\/([^/&]+)/.exec(link) ?? [];
  return choosePlaceOrView(
    [
      joinPair(getParameter(link, 'mlat'), getParameter(link, 'mlon')),
      getParameter(link, 'query'),
      joinPair(getParameter(link, 'lat'), getParameter(link, 'lon')),
      objectPath,
    ],
    [joinPair(viewLat, viewLon)],
  );
}

function readGoogleLink(link: string): CoordinateText[] {
  // The other coordinates of a route are its origin and its view.
  if (/\/dir\/|[?&]daddr=/.test(link)) {
    return ['destination', 'daddr'].map(name => getPointParameter(link, name));
  }

  // Earlier pins belong to places that were open before this one.
  const [, pinLat, pinLon] = /^.*!3d(-?[\d.]+)!4d(-?[\d.]+)/.exec(link) ?? [];
  const pathSegment = /\/(?:place|search)\/([^/?@]+)/.exec(link)?.[1];
  const [, viewLat, viewLon] = /\/@(-?[\d.]+),(-?[\d.]+)/.exec(link) ?? [];
  return choosePlaceOrView(
    [
      joinPair(pinLat, pinLon),
      pathSegment && decodeComponent(pathSegment),
      ...['q', 'query'].map(name => getPointParameter(link, name)),
    ],
    [
      ...['ll', 'center'].map(name => getPointParameter(link, name)),
      joinPair(viewLat, viewLon),
    ],
  );
}

function readAppleLink(link: string): CoordinateText[] {
  // Beside `q`, which is then its label, `ll` is the pin. In a route it is the view.
  const placeNames = /[?&](?:daddr|destination)=/.test(link)
    ? ['daddr', 'destination']
    : ['coordinate', 'll', 'q', 'query'];
  return choosePlaceOrView(
    placeNames.map(name => getParameter(link, name)),
    [getParameter(link, 'center')],
  );
}

function readLink(link: string): CoordinateText[] {
  if (/^geo:/i.test(link)) return readGeoUri(link);

  const host = link.replace(/^https?:\/\//i, '').split(/[/?#]/)[0] ?? '';
  if (/(^|\.)(openstreetmap|osm)\.org$/i.test(host))
    return readOpenStreetMapLink(link);
  if (/(^|\.)google(\.[a-z]{2,3}){1,2}$/i.test(host))
    return readGoogleLink(link);
  if (/^maps\.apple\.com$/i.test(host)) return readAppleLink(link);
  return [];
}

/**
 * Returns the texts that may be coordinates in the geo: URIs and the OpenStreetMap, Google and Apple links of `text`.
 * The last link comes first, because a shared message ends with its link.
 */
export function extractLinkCoordinates(text: string): string[] {
  return (
    (text.match(LINK) ?? [])
      .reverse()
      .flatMap(link => readLink(link.replace(PUNCTUATION_AT_END, '')))
      .filter(candidate => candidate !== undefined)
      // In a link, a comma is never a decimal separator.
      .map(candidate => candidate.replace(',', ', '))
  );
}
