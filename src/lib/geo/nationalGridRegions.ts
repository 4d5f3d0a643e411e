import type { Position } from './types';

type Polygon = readonly (readonly [lon: number, lat: number])[];

/** The island of Ireland and its waters, to the middle of the North Channel and of the Irish Sea. */
// prettier-ignore
export const IRISH_REGION: Polygon = [
  [-10.8, 51.3], [-6.6, 51.3], [-5.85, 52.1], [-5.3, 53.3], [-5.1, 54.3],
  [-5.35, 54.75], [-5.98, 55.25], [-6.4, 55.45], [-7, 55.6], [-10.8, 55.6],
];

/** Great Britain with Scilly, Man, St Kilda and Shetland, to the middle of the Channel. It overlaps IRISH_REGION. */
// prettier-ignore
export const BRITISH_REGION: Polygon = [
  [-6.9, 49.83], [-5, 49.88], [-2, 50.1], [0.5, 50.45], [1.5, 51], [2.1, 51.5],
  [2.1, 53], [0, 56], [0, 61], [-2, 61], [-6.5, 59.3], [-8.67, 58],
  [-8.67, 57.7], [-7, 55.6], [-6.6, 51.3],
];

/** Switzerland and Liechtenstein, with a margin so that a route along the border keeps one grid. */
// prettier-ignore
export const SWISS_REGION: Polygon = [
  [5.92, 46.1], [6.2, 46.11], [6.36, 46.25], [6.35, 46.36], [6.55, 46.42],
  [6.72, 46.39], [6.73, 46.12], [7, 45.87], [7.2, 45.82], [7.55, 45.91],
  [7.9, 45.87], [8.2, 46.14], [8.4, 46.2], [8.68, 46.05], [8.75, 45.95],
  [8.9, 45.79], [9.06, 45.8], [9.13, 45.9], [9.13, 46.08], [9.33, 46.22],
  [9.55, 46.25], [9.93, 46.29], [10.05, 46.19], [10.2, 46.2], [10.22, 46.5],
  [10.52, 46.5], [10.54, 46.98], [10.35, 47.04], [10.15, 46.93], [9.9, 47.06],
  [9.68, 47.1], [9.63, 47.29], [9.71, 47.39], [9.6, 47.57], [9.2, 47.7],
  [8.85, 47.77], [8.58, 47.85], [8.36, 47.7], [8.3, 47.65], [7.7, 47.63],
  [7.5, 47.62], [7.35, 47.49], [6.97, 47.54], [6.81, 47.35], [6.84, 47.27],
  [6.39, 46.98], [6.37, 46.8], [6.02, 46.58], [6.03, 46.31], [5.92, 46.23],
];

/** Counts the edges that cross the parallel east of the position: an odd count is inside. */
export function isInRegion({ lat, lon }: Position, region: Polygon): boolean {
  const crossedEdges = region.filter((start, index) => {
    const [startLon, startLat] = start;
    const [endLon, endLat] = region[(index + 1) % region.length] ?? start;
    const fraction = (lat - startLat) / (endLat - startLat);
    return (
      startLat > lat !== endLat > lat &&
      lon < startLon + fraction * (endLon - startLon)
    );
  });
  return crossedEdges.length % 2 === 1;
}
