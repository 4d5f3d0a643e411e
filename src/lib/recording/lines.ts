import type { Position } from '~/lib/geo/types';

import type { RecordedPoint } from './types';

/** A map rebuilds a whole line at each change, so the recording is drawn as lines of bounded length. */
const MAX_LINE_POINT_COUNT = 500;

export type RecordedLines = readonly (readonly Position[])[];

/** Returns `lines` with `points` appended. Every line but the last keeps its identity. */
export function extendLines(
  lines: RecordedLines,
  points: readonly RecordedPoint[],
): RecordedLines {
  let lastLine = [...(lines.at(-1) ?? [])];
  const completeLines = lines.slice(0, -1);

  for (const point of points) {
    const isFull = lastLine.length === MAX_LINE_POINT_COUNT;
    if (lastLine.length > 0 && (point.isSegmentStart || isFull)) {
      completeLines.push(lastLine);
      lastLine = point.isSegmentStart ? [] : lastLine.slice(-1);
    }
    lastLine.push(point);
  }
  return lastLine.length > 0 ? [...completeLines, lastLine] : completeLines;
}
