import { visitEach, type Task } from '~/lib/async/task';
import type { Position } from '~/lib/geo/types';
import { encodeTrack, type EncodedTrack } from '~/lib/tracks/encodeTrack';
import { roundPosition } from '~/lib/tracks/precision';
import type { Track } from '~/lib/tracks/types';
import { normalizeWaypointName } from '~/lib/waypoints/name';
import type { Waypoint } from '~/lib/waypoints/types';

import {
  NOTICE_REASONS,
  type GpxContent,
  type GpxTrack,
  type GpxWaypoint,
  type ImportNotice,
  type NoticeReason,
} from './types';

const REPLACEMENT_CHARACTER = '\uFFFD';

export interface ImportDefaults {
  /** ISO 8601, in UTC. */
  importedAt: string;
  createId: () => string;
  /** These name an item that has no name. `ordinal` counts the file's items of that kind from 1. */
  getWaypointName: (ordinal: number) => string;
  getTrackName: (ordinal: number) => string;
}

export interface ImportPlan {
  waypoints: Waypoint[];
  tracks: EncodedTrack[];
  notices: ImportNotice[];
}

function createNoticeList() {
  const notices = new Map<NoticeReason, ImportNotice>();

  function addNotice(reason: NoticeReason, name: string, count = 1) {
    if (count === 0) return;
    const notice = notices.get(reason) ?? { reason, count: 0, names: [] };
    notice.count += count;
    notice.names.push(name);
    notices.set(reason, notice);
  }

  return {
    addNotice,

    /** Adds what changed in an item that is stored as `name`. */
    addChanges(item: GpxWaypoint | GpxTrack, name: string) {
      const text = 'note' in item ? name + item.note : name;
      addNotice('invalidValues', name, item.invalidValueCount);
      if (item.name === null) addNotice('unnamed', name);
      if (item.isShortened) addNotice('shortened', name);
      if (text.includes(REPLACEMENT_CHARACTER)) addNotice('undecodable', name);
    },

    listNotices: () =>
      NOTICE_REASONS.flatMap(reason => notices.get(reason) ?? []),
  };
}

type NoticeList = ReturnType<typeof createNoticeList>;

/** A duplicate has the key and the name of an earlier item, or its key and no name. */
function createDuplicateIndex() {
  const namesByKey = new Map<string, Set<string>>();

  return {
    addItem(key: string, name: string) {
      namesByKey.set(key, (namesByKey.get(key) ?? new Set<string>()).add(name));
    },

    isDuplicate(key: string, name: string | null): boolean {
      const names = namesByKey.get(key);
      return names !== undefined && (name === null || names.has(name));
    },
  };
}

// The exported precision makes a stored waypoint equal to its own export.
function getPositionKey(position: Position): string {
  const { lat, lon } = roundPosition(position);
  return `${lat},${lon}`;
}

function* planWaypoints(
  content: GpxContent,
  stored: readonly Waypoint[],
  defaults: ImportDefaults,
  { addNotice, addChanges }: NoticeList,
): Task<Waypoint[]> {
  const { addItem, isDuplicate } = createDuplicateIndex();
  const added: Waypoint[] = [];

  yield* visitEach(stored, waypoint =>
    addItem(getPositionKey(waypoint), normalizeWaypointName(waypoint.name)),
  );

  const items = [...content.waypoints, ...content.namedRoutePoints];
  yield* visitEach(items, (item, index) => {
    const { position, altM, accuracyM, note, time } = item;
    const name = item.name ?? defaults.getWaypointName(index + 1);
    if (!position) return addNotice('noPosition', name);

    const key = getPositionKey(position);
    if (isDuplicate(key, item.name)) {
      // A route usually repeats the file's own waypoints, and stays whole as a track.
      const isRoutePoint = index >= content.waypoints.length;
      return isRoutePoint ? undefined : addNotice('duplicate', name);
    }

    const createdAt =
      time === null ? defaults.importedAt : new Date(time).toISOString();
    const id = defaults.createId();
    added.push({ id, name, ...position, altM, accuracyM, note, createdAt });
    addItem(key, name);
    addChanges(item, name);
  });
  return added;
}

const getTrackKey = ({ pointCount, checksum }: Track) =>
  `${pointCount},${checksum}`;

function* planTracks(
  content: GpxContent,
  stored: readonly Track[],
  defaults: ImportDefaults,
  { addNotice, addChanges }: NoticeList,
): Task<EncodedTrack[]> {
  const { addItem, isDuplicate } = createDuplicateIndex();
  const added: EncodedTrack[] = [];
  stored.forEach(track => addItem(getTrackKey(track), track.name));

  const items = [...content.tracks, ...content.emptyTracks];
  for (const [index, item] of items.entries()) {
    const name = item.name ?? defaults.getTrackName(index + 1);
    const encoded = yield* encodeTrack({
      id: defaults.createId(),
      name,
      createdAt: defaults.importedAt,
      segments: item.segments,
    });
    const key = getTrackKey(encoded.track);

    if (encoded.track.pointCount < 2) {
      addNotice('tooFewPoints', name);
    } else if (isDuplicate(key, item.name)) {
      addNotice('duplicate', name);
    } else {
      added.push(encoded);
      addItem(key, name);
      addChanges(item, name);
      addNotice('invalidPoints', name, item.invalidPointCount);
    }
    yield;
  }
  return added;
}

/** Decides what an import adds, and what it reports as dropped or replaced. */
export function* planImport(
  content: GpxContent,
  stored: { waypoints: readonly Waypoint[]; tracks: readonly Track[] },
  defaults: ImportDefaults,
): Task<ImportPlan> {
  const list = createNoticeList();
  const waypoints = yield* planWaypoints(
    content,
    stored.waypoints,
    defaults,
    list,
  );
  const tracks = yield* planTracks(content, stored.tracks, defaults, list);

  if (waypoints.length + tracks.length > 0) {
    for (const name of content.ignoredElementNames) {
      list.addNotice('ignoredElements', name);
    }
  }
  return { waypoints, tracks, notices: list.listNotices() };
}
