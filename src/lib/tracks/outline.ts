import type { Position } from '~/lib/geo/types';

import { createPlane, type PlanePoint } from './plane';

/** A short track is not enlarged beyond this, where GPS noise would fill the picture. */
const MIN_METRES_PER_POINT = 0.25;

export interface OutlineFrame {
  width: number;
  height: number;
  padding: number;
}

function getRange(values: number[]) {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { center: (min + max) / 2, size: max - min };
}

/** Centres `positions` in a frame, north up and at one scale. Coordinates are in points from its top left corner. */
export function fitOutline(
  positions: readonly Position[],
  frame: OutlineFrame,
) {
  const { projectPosition } = createPlane({
    lat: getRange(positions.map(({ lat }) => lat)).center,
    lon: positions[Math.floor(positions.length / 2)]?.lon ?? 0,
  });
  const projected = positions.map(projectPosition);
  const xRange = getRange(projected.map(({ x }) => x));
  const yRange = getRange(projected.map(({ y }) => y));
  const metresPerPoint = Math.max(
    xRange.size / (frame.width - 2 * frame.padding),
    yRange.size / (frame.height - 2 * frame.padding),
    MIN_METRES_PER_POINT,
  );

  function placePosition(position: Position): PlanePoint {
    const { x, y } = projectPosition(position);
    return {
      x: frame.width / 2 + (x - xRange.center) / metresPerPoint,
      y: frame.height / 2 - (y - yRange.center) / metresPerPoint,
    };
  }

  return { metresPerPoint, placePosition };
}

export type Outline = ReturnType<typeof fitOutline>;

/** The `d` attribute of an SVG polyline. */
export function formatSvgPath(points: readonly PlanePoint[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}
