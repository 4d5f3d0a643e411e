import { wrapLongitude } from '~/lib/geo/position';
import type { Position } from '~/lib/geo/types';
import type { Viewport } from '~/services/geocoder';

export const MIN_QUERY_LENGTH = 2;
export const MAX_RESULT_COUNT = 10;

const MAX_QUERY_LENGTH = 200;
const POSITION_DECIMALS = 4;
const VIEWBOX_DECIMALS = 2;
// Nominatim rejects a box of zero size. This is one step at VIEWBOX_DECIMALS.
const MIN_HALF_SPAN_DEG = 0.01;

/** Collapses white space and keeps the first `MAX_QUERY_LENGTH` code points. */
export function normalizeQuery(query: string): string {
  const codePoints = Array.from(query.replace(/\s+/g, ' ').trim());
  return codePoints.slice(0, MAX_QUERY_LENGTH).join('');
}

/** Rounds to about 11 m, the precision at which a position leaves the device. */
export function roundPosition({ lat, lon }: Position): Position {
  return {
    lat: Number(lat.toFixed(POSITION_DECIMALS)),
    lon: Number(wrapLongitude(lon).toFixed(POSITION_DECIMALS)),
  };
}

/** Returns "west,south,east,north". Nominatim inverts a box that crosses the antimeridian, so it is cut off there. */
export function formatViewbox({
  center,
  latSpanDeg,
  lonSpanDeg,
}: Viewport): string {
  const halfWidthDeg = Math.max(lonSpanDeg / 2, MIN_HALF_SPAN_DEG);
  const halfHeightDeg = Math.max(latSpanDeg / 2, MIN_HALF_SPAN_DEG);
  const lon = wrapLongitude(center.lon);

  return [
    Math.max(lon - halfWidthDeg, -180),
    Math.max(center.lat - halfHeightDeg, -90),
    Math.min(lon + halfWidthDeg, 180),
    Math.min(center.lat + halfHeightDeg, 90),
  ]
    .map(edgeDeg => Number(edgeDeg.toFixed(VIEWBOX_DECIMALS)))
    .join(',');
}
