import { visitEach, type Task } from '~/lib/async/task';

import type { HeightPoint } from './measureLine';
import type { ProfileSample, TrackHeights } from './types';

/** The profile has the median height of each stretch of this length, so a long rest is one sample. */
const BIN_LENGTH_M = 50;
const MAX_BIN_POINT_COUNT = 1000;

/** A climb or descent counts, in full, once it exceeds this. GPS heights wander by less. */
const NOISE_THRESHOLD_M = 10;

/** A step between two points that exceeds MAX_STEP_M plus MAX_SLOPE times their distance is a receiver's fault. */
const MAX_STEP_M = 30;
const MAX_SLOPE = 2;
const MAX_FAULT_LENGTH_M = 100;

interface HeightRun {
  points: HeightPoint[];
  lengthM: number;
  isAllZero: boolean;
}

function isPlausibleStep(from: HeightPoint, to: HeightPoint): boolean {
  const maxStepM = MAX_STEP_M + MAX_SLOPE * (to.distanceM - from.distanceM);
  return Math.abs(to.altM - from.altM) <= maxStepM;
}

/** Splits the points at each implausible step. Drops the short runs, and those of zeros, which stand for "unknown". */
function* findPlausibleRuns(points: HeightPoint[]): Task<HeightRun[]> {
  const runs: HeightRun[] = [];

  yield* visitEach(points, (point, index) => {
    const previous = points[index - 1];
    const run = runs[runs.length - 1];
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
  const profile: ProfileSample[] = [];
  let ascentM = 0;
  let descentM = 0;
  let minAltM = Infinity;
  let highest = null as HeightPoint | null;

  for (const points of segments) {
    let countedAltM: number | null = null;
    let direction = 0;
    yield;

    for (const run of yield* findPlausibleRuns(points)) {
      for (const bin of yield* splitIntoBins(run.points)) {
        const distanceM = getMiddle(bin).distanceM;
        const { altM } = getMiddle(bin.sort((a, b) => a.altM - b.altM));

        countedAltM ??= altM;
        const changeM = altM - countedAltM;
        if (changeM * direction > 0 || Math.abs(changeM) >= NOISE_THRESHOLD_M) {
          ascentM += Math.max(changeM, 0);
          descentM += Math.max(-changeM, 0);
          countedAltM = altM;
          direction = Math.sign(changeM);
        }
        profile.push({ distanceM, altM, ascentM, descentM });

        // The median alone would lower a summit.
        for (const point of bin) {
          if (Math.abs(point.altM - altM) > NOISE_THRESHOLD_M) continue;
          minAltM = Math.min(minAltM, point.altM);
          if (!highest || point.altM > highest.altM) highest = point;
        }
        yield;
      }
    }
  }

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
