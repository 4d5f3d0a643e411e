import type { Task } from '~/lib/async/task';
import { getDistanceAndBearing } from '~/lib/geo/geodesic';
import { wrapLongitude } from '~/lib/geo/position';
import type { Position } from '~/lib/geo/types';

import { interpolateVertex } from '../path';
import { createPlane } from '../plane';
import type { PathVertex } from '../types';

const LEAF_LEG_COUNT = 4;

/** Matches this close along the track are one pass of it. */
const MIN_MATCH_SEPARATION_M = 20;

/** A bounding-box tree over consecutive legs. A node covers the vertices `firstIndex` to `lastIndex`. */
export interface LegTree {
  firstIndex: number;
  lastIndex: number;
  minLat: number;
  maxLat: number;
  minLon: number;
  maxLon: number;
  children: [LegTree, LegTree] | null;
}

/** The point at which one pass of the track comes nearest to a position. */
export interface Match {
  /** Along the track. */
  distanceM: number;
  /** From the position. */
  offsetM: number;
}

export function* buildLegTree(
  vertices: readonly PathVertex[],
  firstIndex = 0,
  lastIndex = vertices.length - 1,
): Task<LegTree> {
  let children: LegTree['children'] = null;
  let lats: number[];
  let lons: number[];

  if (lastIndex - firstIndex > LEAF_LEG_COUNT) {
    const middleIndex = Math.floor((firstIndex + lastIndex) / 2);
    const left = yield* buildLegTree(vertices, firstIndex, middleIndex);
    const right = yield* buildLegTree(vertices, middleIndex, lastIndex);
    children = [left, right];
    lats = [left.minLat, left.maxLat, right.minLat, right.maxLat];
    lons = [left.minLon, left.maxLon, right.minLon, right.maxLon];
    if (lastIndex - firstIndex > 100) yield;
  } else {
    const range = vertices.slice(firstIndex, lastIndex + 1);
    lats = range.map(({ lat }) => lat);
    lons = range.map(({ lon }) => lon);
  }

  const crossesAntimeridian = Math.max(...lons) - Math.min(...lons) > 180;
  return {
    firstIndex,
    lastIndex,
    minLat: Math.min(...lats),
    maxLat: Math.max(...lats),
    minLon: crossesAntimeridian ? -180 : Math.min(...lons),
    maxLon: crossesAntimeridian ? 180 : Math.max(...lons),
    children,
  };
}

function mergeAdjacentMatches(matches: Match[]): Match[] {
  const merged: Match[] = [];
  for (const match of matches.sort((a, b) => a.distanceM - b.distanceM)) {
    const previous = merged[merged.length - 1];
    if (
      !previous ||
      match.distanceM - previous.distanceM > MIN_MATCH_SEPARATION_M
    ) {
      merged.push(match);
    } else if (match.offsetM < previous.offsetM) {
      merged[merged.length - 1] = match;
    }
  }
  return merged;
}

/** Returns, in track order, a match for each pass that is at most `marginM` farther from `position` than the nearest. */
export function findMatches(
  vertices: readonly PathVertex[],
  tree: LegTree,
  position: Position,
  marginM: number,
): Match[] {
  const { lat, lon } = position;
  const { metresPerLatDeg, metresPerLonDeg } = createPlane(position);
  const matches: Match[] = [];
  let radiusM = Infinity;

  function getBoxOffsetM(box: LegTree): number {
    const centerLon = (box.minLon + box.maxLon) / 2;
    const lonDistance = lon < centerLon ? centerLon - lon : lon - centerLon;
    const lonGap =
      (lonDistance > 180 ? 360 - lonDistance : lonDistance) -
      (box.maxLon - centerLon);
    const latGap = lat < box.minLat ? box.minLat - lat : lat - box.maxLat;
    const x = lonGap > 0 ? lonGap * metresPerLonDeg : 0;
    const y = latGap > 0 ? latGap * metresPerLatDeg : 0;
    return (x * x + y * y) ** 0.5;
  }

  /** Adds the local minima of the offset. They lie inside a leg, at a bend, or at an end of the track. */
  function searchLeaf({ firstIndex, lastIndex }: LegTree) {
    let isApproaching = firstIndex === 0;

    // The leg before the leaf decides whether its first vertex is a minimum.
    for (let index = Math.max(firstIndex - 1, 0); index < lastIndex; index++) {
      const start = vertices[index];
      const end = vertices[index + 1];
      if (!start || !end) return;

      const x = wrapLongitude(start.lon - lon) * metresPerLonDeg;
      const y = (start.lat - lat) * metresPerLatDeg;
      const legX = wrapLongitude(end.lon - start.lon) * metresPerLonDeg;
      const legY = (end.lat - start.lat) * metresPerLatDeg;
      const foot = -(x * legX + y * legY) / (legX * legX + legY * legY) || 0;

      const isMinimum =
        foot >= 1 ? index === vertices.length - 2 : foot > 0 || isApproaching;
      isApproaching = foot >= 1;
      if (!isMinimum || index < firstIndex) continue;

      const fraction = foot >= 1 ? 1 : Math.max(foot, 0);
      const offsetM = Math.hypot(x + legX * fraction, y + legY * fraction);
      const distanceM =
        start.distanceM + (end.distanceM - start.distanceM) * fraction;
      matches.push({ distanceM, offsetM });
      radiusM = Math.min(radiusM, offsetM + marginM);
    }
  }

  function searchNode(node: LegTree) {
    if (!node.children) return searchLeaf(node);

    const left = node.children[0];
    const right = node.children[1];
    const leftOffsetM = getBoxOffsetM(left);
    const rightOffsetM = getBoxOffsetM(right);
    // The nearer child comes first, because it can shrink the radius.
    const isLeftNearer = leftOffsetM <= rightOffsetM;
    if (isLeftNearer && leftOffsetM <= radiusM) searchNode(left);
    if (rightOffsetM <= radiusM) searchNode(right);
    if (!isLeftNearer && leftOffsetM <= radiusM) searchNode(left);
  }

  searchNode(tree);
  return mergeAdjacentMatches(matches.filter(each => each.offsetM <= radiusM));
}

/** Measures the offset on the ellipsoid, because the plane of `findMatches` is too inexact far from the track. */
export function findNearestMatch(
  vertices: readonly PathVertex[],
  matches: readonly Match[],
  position: Position,
): Match {
  const { distanceM } = matches.reduce((a, b) =>
    b.offsetM < a.offsetM ? b : a,
  );
  const nearest = interpolateVertex(vertices, distanceM);
  return {
    distanceM,
    offsetM: getDistanceAndBearing(position, nearest).distanceM,
  };
}
