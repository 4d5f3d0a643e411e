import type { Position } from '~/lib/geo/types';
import {
  COORDINATE_DECIMAL_COUNT,
  roundMetres,
  roundPosition,
} from '~/lib/tracks/precision';
import type { TrackPoint, TrackSegments } from '~/lib/tracks/types';
import type { Waypoint } from '~/lib/waypoints/types';
import { removeInvalidXmlCharacters } from '~/lib/xml/buildXml';

// A document is written in pieces, because a builder would hold a large track as one tree and one string.

export const GPX_START = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Northmark" xmlns="http://www.topografix.com/GPX/1/1" xmlns:northmark="urn:northmark:gpx:1">
`;
export const GPX_END = '</gpx>\n';

function formatText(name: string, text: string): string {
  const escaped = removeInvalidXmlCharacters(text)
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;');
  return escaped === '' ? '' : `<${name}>${escaped}</${name}>`;
}

function formatMetres(name: string, lengthM: number | null): string {
  return lengthM === null ? '' : `<${name}>${roundMetres(lengthM)}</${name}>`;
}

/** The GPX schema allows no exponent. */
function formatPosition(position: Position): string {
  const { lat, lon } = roundPosition(position);
  return `lat="${lat.toFixed(COORDINATE_DECIMAL_COUNT)}" lon="${lon.toFixed(COORDINATE_DECIMAL_COUNT)}"`;
}

/** GPX has no element for an accuracy in metres, so it goes into an extension. */
export function formatWaypoint(waypoint: Waypoint): string {
  const accuracy = formatMetres('northmark:accuracy', waypoint.accuracyM);
  // The schema fixes the order of the child elements.
  const children = [
    formatMetres('ele', waypoint.altM),
    formatText('time', waypoint.createdAt),
    formatText('name', waypoint.name),
    formatText('desc', waypoint.note),
    accuracy && `<extensions>${accuracy}</extensions>`,
  ];
  return `<wpt ${formatPosition(waypoint)}>${children.join('')}</wpt>\n`;
}

function formatTrackPoint(point: TrackPoint): string {
  const time =
    point.time === undefined
      ? ''
      : `<time>${new Date(point.time).toISOString()}</time>`;
  return `<trkpt ${formatPosition(point)}>${formatMetres('ele', point.altM)}${time}</trkpt>\n`;
}

export function* formatTrack(
  name: string,
  segments: TrackSegments,
): Generator<string> {
  yield `<trk>${formatText('name', name)}\n`;
  for (const points of segments) {
    yield '<trkseg>\n';
    for (const point of points) yield formatTrackPoint(point);
    yield '</trkseg>\n';
  }
  yield '</trk>\n';
}
