import {
  formatTrack,
  formatWaypoint,
  GPX_END,
  GPX_START,
} from '~/lib/gpx/buildGpx';
import type { TrackSegments } from '~/lib/tracks/types';
import type { Waypoint } from '~/lib/waypoints/types';

/** The app's export of `waypoints`. */
export function buildGpx(waypoints: readonly Waypoint[]): string {
  return GPX_START + waypoints.map(formatWaypoint).join('') + GPX_END;
}

export function formatTrackXml(name: string, segments: TrackSegments): string {
  return [...formatTrack(name, segments)].join('');
}

/** A GPX 1.1 document whose `content` starts on line 3. */
export function createGpx(content: string): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Test" xmlns="http://www.topografix.com/GPX/1/1">
${content}
</gpx>
`;
}

export function createWaypointXml(name: string, lat = '47.6'): string {
  return `<wpt lat="${lat}" lon="-122.33"><name>${name}</name></wpt>`;
}

const TRACK_POINT_XML =
  '<trkpt lat="47.6000000" lon="-122.3300000"><ele>12.5</ele><time>2026-06-21T12:00:00Z</time></trkpt>\r\n';

export function createTrackXml(pointCount: number): string {
  return `<trk><name>Walk</name><trkseg>${TRACK_POINT_XML.repeat(pointCount)}</trkseg></trk>`;
}
