import type { Task } from '~/lib/async/task';

import { buildLegTree, type LegTree } from './following/legTree';
import { buildPath } from './path';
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
  const vertices = yield* joinLines(lines);

  return {
    lines,
    profile: yield* reduceProfile(path.profile),
    vertices,
    tree: yield* buildLegTree(vertices),
  };
}
