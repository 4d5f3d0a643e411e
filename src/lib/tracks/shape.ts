import type { Task } from '~/lib/async/task';
import type { Position } from '~/lib/geo/types';

import { getOffTrackThresholdM } from './following/follower';
import {
  buildLegTree,
  findMatches,
  findNearestMatch,
  type LegTree,
} from './following/legTree';
import { buildPath, ensureLeg } from './path';
import { joinLines, MAP_LINE_LIMITS, reduceLines } from './reduceLines';
import type { PathVertex, ProfileSample, TrackSegments } from './types';

const MAX_PROFILE_SAMPLE_COUNT = 400;

/** A track at the detail that a screen can draw. */
export interface TrackShape {
  /** One for each segment. */
  lines: PathVertex[][];
  profile: ProfileSample[];
  /** The lines joined, and their index, for placing the user on the profile. */
  vertices: PathVertex[];
  tree: LegTree;
}

/** Keeps both ends, and the lowest and the highest sample of each stretch. */
function* reduceProfile(profile: ProfileSample[]): Task<ProfileSample[]> {
  const stretchLength = Math.ceil(
    (2 * profile.length) / MAX_PROFILE_SAMPLE_COUNT,
  );
  const reduced = profile.slice(0, 1);

  for (let index = 0; index < profile.length; index += stretchLength) {
    const stretch = profile.slice(index, index + stretchLength);
    const lowest = stretch.reduce((a, b) => (b.altM < a.altM ? b : a));
    const highest = stretch.reduce((a, b) => (b.altM > a.altM ? b : a));
    reduced.push(
      ...stretch.filter(each => each === lowest || each === highest),
    );
    yield;
  }
  return [...reduced, ...profile.slice(-1)];
}

export function* buildShape(segments: TrackSegments): Task<TrackShape> {
  const path = yield* buildPath(segments);
  const lines = yield* reduceLines(path.lines, MAP_LINE_LIMITS);
  const vertices = ensureLeg(yield* joinLines(lines));

  return {
    lines,
    profile: yield* reduceProfile(path.profile),
    vertices,
    tree: yield* buildLegTree(vertices),
  };
}

/** The nearest point of the track to a reading. */
export function locateOnShape(
  { vertices, tree }: TrackShape,
  reading: Position & { accuracyM: number },
) {
  const matches = findMatches(vertices, tree, reading, 0);
  const { distanceM, offsetM } = findNearestMatch(vertices, matches, reading);
  const isOnTrack = offsetM <= getOffTrackThresholdM(reading.accuracyM);
  return { distanceM, offsetM, isOnTrack };
}
