import { feature } from 'topojson-client';
import landTopology from 'world-atlas/land-50m.json';

import { getShortestTurnDeg } from '~/lib/geo/angles';
import { toMercatorDeg } from '~/lib/map/viewport';

function formatRing(ring: GeoJSON.Position[]): string {
  // Longitudes are unwrapped, so that a ring across the antimeridian stays in one piece.
  const startLon = ring[0]?.[0] ?? 0;
  let x = startLon;
  const points = ring.map(([lon = 0, lat = 0]) => {
    x += getShortestTurnDeg(x, lon);
    return `${x.toFixed(3)} ${(-toMercatorDeg(lat)).toFixed(3)}`;
  });
  // Antarctica's coast circles the globe, and closes along the bottom of the map.
  const closure = Math.abs(x - startLon) > 180 ? `V180H${startLon}` : '';
  return `M${points.join(' ')}${closure}Z`;
}

// The types of a JSON import are wider than TopoJSON's.
const { features } = feature(
  landTopology as unknown as Parameters<typeof feature>[0],
  'land',
) as unknown as GeoJSON.FeatureCollection<GeoJSON.MultiPolygon>;

/** Natural Earth's public-domain coastlines as an SVG path: x is the longitude, y is Mercator degrees south. */
export const LAND_PATH = features
  .flatMap(({ geometry }) => geometry.coordinates.flat())
  .map(formatRing)
  .join('');
