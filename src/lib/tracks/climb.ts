import { visitEach, type Task } from '~/lib/async/task';

import type { ProfileSample } from './types';

/** A climb or descent counts, in full, once it exceeds this multiple of the track's roughness, within the bounds. */
const THRESHOLD_PER_ROUGHNESS = 10;
const MIN_THRESHOLD_M = 10;
const MAX_THRESHOLD_M = 50;

/** Between samples that are farther apart, a change of slope is terrain and not noise. */
const MAX_ROUGHNESS_SPAN_M = 150;
const MIN_ROUGHNESS_SAMPLE_COUNT = 10;
const MAX_ROUGHNESS_SAMPLE_COUNT = 2000;

export type HeightSample = Pick<ProfileSample, 'distanceM' | 'altM'>;

/** The median deviation of a sample from the line through its neighbours. Satellite heights have far more than map heights. */
function* measureRoughnessM(segments: HeightSample[][]): Task<number> {
  const deviationsM: number[] = [];

  for (const samples of segments) {
    yield* visitEach(samples, ({ distanceM, altM }, index) => {
      const previous = samples[index - 1];
      const next = samples[index + 1];
      if (!previous || !next) return;

      const spanM = next.distanceM - previous.distanceM;
      if (spanM === 0 || spanM > MAX_ROUGHNESS_SPAN_M) return;

      const slope = (next.altM - previous.altM) / spanM;
      const lineAltM = previous.altM + slope * (distanceM - previous.distanceM);
      deviationsM.push(Math.abs(altM - lineAltM));
    });
  }
  if (deviationsM.length < MIN_ROUGHNESS_SAMPLE_COUNT) return 0;

  // Sorting every deviation of a long track would block the thread.
  const sorted = deviationsM
    .slice(0, MAX_ROUGHNESS_SAMPLE_COUNT)
    .sort((a, b) => a - b);
  return sorted[Math.floor(sorted.length / 2)] ?? 0;
}

/** Gives each sample the ascent and descent up to it. A change of height between segments does not count. */
export function* accumulateClimb(
  segments: HeightSample[][],
): Task<{ profile: ProfileSample[]; ascentM: number; descentM: number }> {
  const roughnessM = yield* measureRoughnessM(segments);
  const thresholdM = Math.min(
    Math.max(THRESHOLD_PER_ROUGHNESS * roughnessM, MIN_THRESHOLD_M),
    MAX_THRESHOLD_M,
  );
  const profile: ProfileSample[] = [];
  let ascentM = 0;
  let descentM = 0;

  for (const samples of segments) {
    let countedAltM = samples[0]?.altM ?? 0;
    let direction = 0;

    yield* visitEach(samples, ({ distanceM, altM }) => {
      const changeM = altM - countedAltM;
      if (changeM * direction > 0 || Math.abs(changeM) >= thresholdM) {
        ascentM += Math.max(changeM, 0);
        descentM += Math.max(-changeM, 0);
        countedAltM = altM;
        direction = Math.sign(changeM);
      }
      profile.push({ distanceM, altM, ascentM, descentM });
    });
  }
  return { profile, ascentM, descentM };
}
