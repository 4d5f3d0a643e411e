import type { Track } from '~/lib/tracks/types';
import type { Waypoint } from '~/lib/waypoints/types';

import type { GpxSelection } from './exportGpx';
import { BYTES_PER_MB, GPX_LIMITS } from './limits';

// Upper bounds. An escaped "&" is the longest character.
const MAX_BYTES_PER_CHARACTER = 5;
const MAX_ITEM_MARKUP_BYTES = 250;
const MAX_TRACK_POINT_BYTES = 130;

const createPart = () => ({
  waypoints: [] as Waypoint[],
  tracks: [] as Track[],
  trackPointCount: 0,
  sizeBytes: 0,
});

const getItemSizeBytes = (characterCount: number) =>
  MAX_ITEM_MARKUP_BYTES + characterCount * MAX_BYTES_PER_CHARACTER;

/** Returns the content of each exported file, so that none holds more than an import accepts. */
export function splitIntoExportParts({
  waypoints,
  tracks,
}: GpxSelection): GpxSelection[] {
  const parts: ReturnType<typeof createPart>[] = [];

  function reservePart(sizeBytes: number, trackPointCount: number) {
    const last = parts[parts.length - 1];
    const hasRoom =
      last !== undefined &&
      last.waypoints.length < GPX_LIMITS.waypointCount &&
      last.tracks.length < GPX_LIMITS.trackCount &&
      last.trackPointCount + trackPointCount <= GPX_LIMITS.trackPointCount &&
      last.sizeBytes + sizeBytes <= GPX_LIMITS.sizeMb * BYTES_PER_MB;

    const part = hasRoom ? last : createPart();
    if (!hasRoom) parts.push(part);
    part.sizeBytes += sizeBytes;
    part.trackPointCount += trackPointCount;
    return part;
  }

  for (const waypoint of waypoints) {
    const { name, note } = waypoint;
    reservePart(getItemSizeBytes(name.length + note.length), 0).waypoints.push(
      waypoint,
    );
  }
  for (const track of tracks) {
    const { name, pointCount } = track;
    const sizeBytes =
      getItemSizeBytes(name.length) + pointCount * MAX_TRACK_POINT_BYTES;
    reservePart(sizeBytes, pointCount).tracks.push(track);
  }
  return parts;
}
