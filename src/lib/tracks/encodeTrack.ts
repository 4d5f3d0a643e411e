import { visitEach, type Task } from '~/lib/async/task';

import { buildPath } from './path';
import { COORDINATE_SCALE, roundMetres, roundPosition } from './precision';
import { reduceLines } from './reduceLines';
import type { NewTrack, Track, TrackPoint } from './types';

const CHUNK_ENTRY_COUNT = 1000;
const OUTLINE_LIMITS = { maxLineCount: 1, maxVertexCount: 48 };

/** A chunk is a JSON array of these. Null starts a segment. */
type ChunkEntry =
  [lat: number, lon: number, altM: number | null, time?: number] | null;

/** A track as the database holds it. */
export interface EncodedTrack {
  track: Track;
  chunks: string[];
}

function createPoint(entry: NonNullable<ChunkEntry>): TrackPoint {
  const lat = entry[0];
  const lon = entry[1];
  const altM = entry[2];
  const time = entry[3];
  return time === undefined ? { lat, lon, altM } : { lat, lon, altM, time };
}

function createEntry(point: TrackPoint): NonNullable<ChunkEntry> {
  const { lat, lon } = roundPosition(point);
  const altM = point.altM === null ? null : roundMetres(point.altM);
  return point.time === undefined
    ? [lat, lon, altM]
    : [lat, lon, altM, Math.round(point.time)];
}

function addToChecksum(checksum: number, value: number): number {
  return (Math.imul(checksum, 31) + Math.round(value * COORDINATE_SCALE)) | 0;
}

export function* encodeTrack({
  segments,
  ...identity
}: NewTrack): Task<EncodedTrack> {
  const chunks: string[] = [];
  const roundedSegments: TrackPoint[][] = [];
  let entries: ChunkEntry[] = [];
  let pointCount = 0;
  let checksum = 0;

  for (const points of segments) {
    if (points.length === 0) continue;

    const roundedPoints: TrackPoint[] = [];
    roundedSegments.push(roundedPoints);
    entries.push(null);
    pointCount += points.length;

    yield* visitEach(points, point => {
      const entry = createEntry(point);
      const rounded = createPoint(entry);
      roundedPoints.push(rounded);
      checksum = addToChecksum(checksum, rounded.lat);
      checksum = addToChecksum(checksum, rounded.lon);
      checksum = addToChecksum(checksum, rounded.altM ?? 0);

      if (entries.push(entry) >= CHUNK_ENTRY_COUNT) {
        chunks.push(JSON.stringify(entries));
        entries = [];
      }
    });
  }
  if (entries.length > 0) chunks.push(JSON.stringify(entries));

  const { lines, lengthM, heights } = yield* buildPath(roundedSegments);
  const [outline = []] = yield* reduceLines(lines, OUTLINE_LIMITS);
  const track = {
    ...identity,
    pointCount,
    checksum,
    startTime: roundedSegments[0]?.[0]?.time ?? null,
    lengthM,
    heights,
    outline: outline.map(roundPosition),
  };
  return { track, chunks };
}

export function* decodeChunks(chunks: readonly string[]): Task<TrackPoint[][]> {
  const segments: TrackPoint[][] = [];
  let points: TrackPoint[] = [];

  for (const chunk of chunks) {
    for (const entry of JSON.parse(chunk) as ChunkEntry[]) {
      if (entry) {
        points.push(createPoint(entry));
      } else {
        points = [];
        segments.push(points);
      }
    }
    yield;
  }
  return segments;
}
