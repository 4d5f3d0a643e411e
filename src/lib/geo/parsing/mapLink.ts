// Each reader returns the parts of a link that can hold coordinates. The centre of the view can be
// kilometres from the place that a link marks or names, so it counts only in a link without one.
import { decodeComponent, getParameter } from './linkText';

type CoordinateText = string | undefined;

/** A search such as "q=12+14". */
const HOUSE_NUMBERS = /^\d+ \d+$/;

interface LinkParts {
  places: CoordinateText[];
  views?: CoordinateText[];
}

/** Removes the labels of "loc:lat,lon", "label@lat,lon", "(label)lat,lon" and "lat,lon(label)". */
function removeLabel(text?: string): CoordinateText {
  return text?.replace(/^(?:loc:|ll\.|.*@|\(.*?\))/, '').replace(/\(.*/, '');
}

function getPoints(link: string, ...names: string[]): CoordinateText[] {
  return names.map(name => removeLabel(getParameter(link, name)));
}

/** Half of a pair is returned too: it shows that the link marks a place, although it cannot be read. */
function joinPair(lat?: string, lon?: string): CoordinateText {
  return lat || lon ? `${lat ?? '?'},${lon ?? '?'}` : undefined;
}

function joinParameters(link: string, latName: string, lonName: string) {
  return joinPair(getParameter(link, latName), getParameter(link, lonName));
}

/** `pattern` captures the latitude, then the longitude. */
function matchPair(text: string | undefined, pattern: RegExp): CoordinateText {
  const [, lat, lon] = pattern.exec(text ?? '') ?? [];
  return joinPair(lat, lon);
}

function swapAxes(text: CoordinateText): CoordinateText {
  const [lon, lat] = text?.split(',') ?? [];
  return joinPair(lat, lon);
}

function getLatLonParameters(link: string): CoordinateText[] {
  return [
    joinParameters(link, 'mlat', 'mlon'),
    joinParameters(link, 'lat(?:itude)?', '(?:lon|lng|long|longitude)'),
  ];
}

function readGeoUri(link: string): LinkParts {
  if (/;crs=(?!wgs84\b)/i.test(link)) return { places: [] };

  const [, lat, lon] = /^geo:([^,;?]+),([^,;?(]+)/i.exec(link) ?? [];
  // Android writes a search as geo:0,0?q=text.
  const isSearch =
    Number(lat) === 0 && Number(lon) === 0 && /[?&]q=/.test(link);
  return {
    places: [
      ...getPoints(link, 'q'),
      isSearch ? undefined : joinPair(lat, lon),
    ],
  };
}

/** Also reads OsmAnd and the other maps that write their view as #zoom/lat/lon. */
function readOpenStreetMapLink(link: string): LinkParts {
  if (link.includes('/directions')) {
    const destination = getParameter(link, 'route')?.split(';')[1];
    return { places: [destination, getParameter(link, 'to')] };
  }
  return {
    places: [
      matchPair(link, /#marker=[\d.]+\/([^/&]+)\/([^/&]+)/),
      ...getPoints(link, 'pin', 'marker', 'finish', 'end'),
      ...getLatLonParameters(link),
      getParameter(link, 'query'),
      /\/(?:node|way|relation|note)\/\d+/.exec(link)?.[0],
    ],
    views: [matchPair(link, /(?:[#&]map=|#)[\d.]+\/([^/&]+)\/([^/&]+)/)],
  };
}

/** The other coordinates of a route are its origin, its stops and its view. */
function readGoogleRoute(link: string): LinkParts {
  const path = /\/dir\/(.*?)\/?(?:\/@|\/data=|\?|$)/.exec(link)?.[1] ?? '';
  const lastStop = path.split('/').slice(1).at(-1);
  // "!1m" starts a stop, so none may follow the destination.
  const [, lon, lat] =
    /!2m2!1d(-?[\d.]+)!2d(-?[\d.]+)(?![\d.]|.*!1m)/.exec(link) ?? [];
  return {
    places: [
      ...getPoints(link, 'destination'),
      removeLabel(getParameter(link, 'daddr')?.split(' to:').at(-1)),
      lastStop && decodeComponent(lastStop),
      joinPair(lat, lon),
    ],
  };
}

function readGoogleLink(link: string): LinkParts {
  if (/\/dir[/?]|[?&]daddr=/.test(link)) return readGoogleRoute(link);

  const pathSegment = /\/(?:place|search)\/([^/?@]+)/.exec(link)?.[1];
  return {
    places: [
      // Earlier pins belong to places that were open before this one.
      matchPair(link, /^.*!3d(-?[\d.]+)!4d(-?[\d.]+)/),
      pathSegment && decodeComponent(pathSegment),
      ...getPoints(link, 'q', 'query', 'viewpoint', 'cid', 'ftid'),
    ],
    views: [
      ...getPoints(link, 'll', 'center'),
      matchPair(link, /\/@(-?[\d.]+),(-?[\d.]+)/),
    ],
  };
}

function readAppleLink(link: string): LinkParts {
  // Beside `q`, which is then its label, `ll` is the pin. In a route it is the view.
  return {
    places: /[?&](?:daddr|destination)=/.test(link)
      ? getPoints(link, 'daddr', 'destination')
      : getPoints(link, 'coordinate', 'll', 'q', 'query', 'address'),
    views: getPoints(link, 'center'),
  };
}

function readWazeLink(link: string): LinkParts {
  return {
    places: getPoints(link, 'to', 'll', 'latlng', 'q'),
    views: getLatLonParameters(link),
  };
}

function readBingLink(link: string): LinkParts {
  const destination = getParameter(link, 'rtp')?.split('~').at(-1);
  const pins = [
    destination,
    ...['sp', 'ppois', 'collection'].map(name => getParameter(link, name)),
  ].map(
    pin => matchPair(pin, /^(?:pos\.|point\.)?(-?[\d.]+)_(-?[\d.]+)/) ?? pin,
  );
  return {
    places: [...pins, ...getPoints(link, 'where1?', 'q', 'ss')],
    views: [getParameter(link, 'cp')?.replace('~', ',')],
  };
}

function readHereLink(link: string): LinkParts {
  const placePath = /\/(?:[lpr]|directions|search|location)\//.exec(link)?.[0];
  return {
    places: [
      matchPair(link, /\/l\/(-?[\d.]+),(-?[\d.]+)/),
      // The last path segment of a route is its destination.
      matchPair(link, /\/r\/(?:[^?]*\/)?(-?[\d.]+),(-?[\d.]+)[^/?]*(?:\?|$)/),
      placePath,
    ],
    views: [matchPair(getParameter(link, 'map'), /^([^,]+),([^,]+)/)],
  };
}

/** Yandex writes the longitude first, except in a route. */
function readYandexLink(link: string): LinkParts {
  const pins = getPoints(
    link,
    'pt',
    String.raw`(?:whatshere|poi)(?:\[|%5B)point(?:\]|%5D)`,
  );
  return {
    places: [
      getParameter(link, 'rtext')?.split('~').at(-1),
      ...pins.map(swapAxes),
      getParameter(link, 'text'),
      /\/(?:org|house|geo)\/|[?&]oid=/.exec(link)?.[0],
    ],
    views: getPoints(link, 'll').map(swapAxes),
  };
}

/** Mapy writes the longitude first. `id` holds coordinates only for a dropped pin. */
function readMapyLink(link: string): LinkParts {
  const id = getParameter(link, 'id');
  const isPin = getParameter(link, 'source') === 'coor';
  return {
    places: [
      isPin ? swapAxes(id) : id,
      getParameter(link, 'q'),
      /[?&]rc=/.exec(link)?.[0],
    ],
    views: [joinParameters(link, 'y', 'x')],
  };
}

/** Each pattern matches the host of a web link, or the scheme of an app's link. */
const READERS: [origin: RegExp, read: (link: string) => LinkParts][] = [
  [/^geo:/, readGeoUri],
  [
    /(?:^|\.)(?:openstreetmap|osm|osmand|opentopomap|cyclosm)\.[a-z]{2,3}$/,
    readOpenStreetMapLink,
  ],
  [
    /(?:^|\.)google(?:\.[a-z]{2,3}){1,2}$|^(?:google\.navigation|comgooglemaps):/,
    readGoogleLink,
  ],
  [/^maps(?:\.apple(?:\.com)?|:)$/, readAppleLink],
  [/(?:^|\.)waze\.com$|^waze:/, readWazeLink],
  [/(?:^|\.)bing\.com$|^bingmaps:/, readBingLink],
  [/(?:^|\.)here\.com$/, readHereLink],
  [/(?:^|\.)yandex(?:\.[a-z]{2,3}){1,2}$|^yandexmaps:/, readYandexLink],
  [/(?:^|\.)mapy\.(?:cz|com)$/, readMapyLink],
];

function readLink(link: string): LinkParts {
  const host = link
    .toLowerCase()
    .replace(/^https?:\/\//, '')
    .split(/[/?#]/)[0];
  const read = READERS.find(([origin]) => origin.test(host ?? ''))?.[1];
  // On an unknown site, only named parameters show the order of the axes.
  return read ? read(link) : { places: getLatLonParameters(link) };
}

/** Returns the texts in a geo: URI or a map link that may be its coordinates, the most reliable first. */
export function getLinkCoordinateTexts(link: string): string[] {
  const { places, views = [] } = readLink(
    link.replace(/%2C|%40/gi, decodeURIComponent),
  );
  const hasPlace = places.some(text => text !== undefined);

  return (hasPlace ? places : views)
    .filter(text => text !== undefined)
    .filter(text => !HOUSE_NUMBERS.test(text))
    .map(text =>
      text
        // Java prints values under 0.001 with an exponent.
        .replace(/\b\d(?:\.\d+)?E-\d\d?(?=,|$)/gi, value =>
          Number(value).toFixed(9),
        )
        // In a link, a comma is never a decimal separator.
        .replace(/,/g, ', '),
    );
}
