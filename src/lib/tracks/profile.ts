import { visitEach, type Task } from '~/lib/async/task';

import { accumulateClimb, type HeightSample } from './climb';
import type { HeightPoint } from './measureLine';
import type { ProfileSample, TrackHeights } from './types';

/** The profile has the median height of each stretch of this length, so a long rest is one sample. */
const BIN_LENGTH_M = 50;
const MAX_BIN_POINT_COUNT = 1000;

/** A point farther than this from the median of its bin is neither the lowest nor the highest. */
const MAX_EXTREME_DEVIATION_M = 10;

/** A step between two points that exceeds MAX_STEP_M plus MAX_SLOPE times their distance is a receiver's fault. */
const MAX_STEP_M = 30;
const MAX_SLOPE = 2;
const MAX_FAULT_LENGTH_M = 100;

/** Writers give 0 for an unknown height, so a step to or from 0 has lower limits. */
const MAX_STEP_AT_ZERO_M = 5;
const MAX_SLOPE_AT_ZERO = 0.5;
/** Above every summit. Writers also give 9999 for an unknown height. */
const MAX_ALT_M = 9000;

interface HeightRun {
  points: HeightPoint[];
  lengthM: number;
  isAllZero: boolean;
}

function isPlausibleStep(from: HeightPoint, to: HeightPoint): boolean {
  const lengthM = to.distanceM - from.distanceM;
  const maxStepM =
    from.altM === 0 || to.altM === 0
      ? MAX_STEP_AT_ZERO_M + MAX_SLOPE_AT_ZERO * lengthM
      : MAX_STEP_M + MAX_SLOPE * lengthM;
  return Math.abs(to.altM - from.altM) <= maxStepM;
}

/** Splits the points at each implausible step. Drops the short runs, and those of zeros, which stand for "unknown". */
function* findPlausibleRuns(points: HeightPoint[]): Task<HeightRun[]> {
  const runs: HeightRun[] = [];

  yield* visitEach(points, point => {
    if (point.altM > MAX_ALT_M) return;

    const run = runs[runs.length - 1];
    const previous = run?.points[run.points.length - 1];
    if (run && previous && isPlausibleStep(previous, point)) {
      run.points.push(point);
      run.lengthM += point.distanceM - previous.distanceM;
      run.isAllZero &&= point.altM === 0;
    } else {
      runs.push({ points: [point], lengthM: 0, isAllZero: point.altM === 0 });
    }
  });

  const plausibleRuns: HeightRun[] = [];
  yield* visitEach(runs, run => {
    const isSpike = runs.length > 1 && run.lengthM < MAX_FAULT_LENGTH_M;
    if (!isSpike && !run.isAllZero) plausibleRuns.push(run);
  });
  return plausibleRuns;
}

/** The first and the last point have bins of their own, so that the profile spans the whole run. */
function* splitIntoBins(points: HeightPoint[]): Task<HeightPoint[][]> {
  const bins: HeightPoint[][] = [];
  let bin: HeightPoint[] = [];
  let binEndM = -Infinity;

  yield* visitEach(points, (point, index) => {
    const isEdge = index <= 1 || index === points.length - 1;
    const isFull =
      point.distanceM >= binEndM || bin.length === MAX_BIN_POINT_COUNT;
    if (isEdge || isFull) {
      bin = [];
      bins.push(bin);
      binEndM = point.distanceM + BIN_LENGTH_M;
    }
    bin.push(point);
  });
  return bins;
}

/** Filters the heights of each segment, and totals the climb. */
export function* buildProfile(
  segments: HeightPoint[][],
): Task<{ profile: ProfileSample[]; heights: TrackHeights | null }> {
  const sampleSegments: HeightSample[][] = [];
  let minAltM = Infinity;
  let highest = null as HeightPoint | null;

  for (const points of segments) {
    const samples: HeightSample[] = [];
    sampleSegments.push(samples);
    yield;

    for (const run of yield* findPlausibleRuns(points)) {
      for (const bin of yield* splitIntoBins(run.points)) {
        const distanceM = getMiddle(bin).distanceM;
        const { altM } = getMiddle(bin.sort((a, b) => a.altM - b.altM));
        samples.push({ distanceM, altM });

        // The median alone would lower a summit.
        for (const point of bin) {
          if (Math.abs(point.altM - altM) > MAX_EXTREME_DEVIATION_M) continue;
          minAltM = Math.min(minAltM, point.altM);
          if (!highest || point.altM > highest.altM) highest = point;
        }
        yield;
      }
    }
  }

  const { profile, ascentM, descentM } = yield* accumulateClimb(sampleSegments);
  if (!highest || profile.length < 2) return { profile: [], heights: null };

  const { lat, lon } = highest.point;
  const highestPoint = { lat, lon, altM: highest.altM };
  return { profile, heights: { ascentM, descentM, minAltM, highestPoint } };
}

function getMiddle(bin: HeightPoint[]): HeightPoint {
  const point = bin[Math.floor(bin.length / 2)];
  if (!point) throw new RangeError('bin must not be empty');
  return point;
}
