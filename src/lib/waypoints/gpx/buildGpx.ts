import type { Position } from '~/lib/geo/types';
import { buildXml } from '~/lib/xml/buildXml';

import type { Waypoint } from '../types';

export const GPX_MIME_TYPE = 'application/gpx+xml';

// About 1 cm.
const COORDINATE_DECIMAL_COUNT = 7;

function formatDegrees(angleDeg: number): string {
  // The inner rounding keeps a tiny negative angle from becoming "-0.0000000".
  const roundedDeg = Number(angleDeg.toFixed(COORDINATE_DECIMAL_COUNT));
  return roundedDeg.toFixed(COORDINATE_DECIMAL_COUNT);
}

/** The GPX schema allows no exponent, and excludes longitude 180. */
export function formatGpxPosition({ lat, lon }: Position) {
  const lonText = formatDegrees(lon);
  return {
    lat: formatDegrees(lat),
    lon: Number(lonText) === 180 ? formatDegrees(-180) : lonText,
  };
}

/** Returns a GPX 1.1 document, to be saved as UTF-8. */
export function buildGpx(waypoints: readonly Waypoint[]): string {
  return buildXml({
    gpx: {
      '@_version': '1.1',
      '@_creator': 'Northmark',
      '@_xmlns': 'http://www.topografix.com/GPX/1/1',
      wpt: waypoints.map(waypoint => {
        const { lat, lon } = formatGpxPosition(waypoint);
        // The schema fixes the order of the child elements.
        return {
          '@_lat': lat,
          '@_lon': lon,
          ele: waypoint.altM?.toFixed(2),
          time: waypoint.createdAt,
          name: waypoint.name,
        };
      }),
    },
  });
}
