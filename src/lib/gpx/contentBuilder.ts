import type { Position } from '~/lib/geo/types';
import type { TrackPoint } from '~/lib/tracks/types';

import { assertWithinLimit, GpxError } from './errors';
import { parsePosition } from './parseValues';
import {
  readHeightAndTime,
  readName,
  readWaypoint,
  type PointFields,
} from './readItems';
import type { GpxContent, GpxTrack } from './types';

const MAX_IGNORED_NAME_COUNT = 12;

type Role =
  | 'root'
  | 'track'
  | 'segment'
  | 'waypoint'
  | 'routePoint'
  | 'trackPoint'
  | 'extensions'
  | 'cache'
  | 'trackName'
  | keyof PointFields;

type ChildRoles = Map<string, Role>;

const listRoles = (roles: Record<string, Role>): ChildRoles =>
  new Map(Object.entries(roles));

const NAMED_POINT_ROLES = listRoles({
  name: 'name',
  desc: 'desc',
  cmt: 'cmt',
  ele: 'ele',
  time: 'time',
  extensions: 'extensions',
  cache: 'cache',
});

/** The role of an element, by its parent's role and its own local name. Other elements are ignored. */
const CHILD_ROLES: Partial<Record<Role, ChildRoles>> = {
  root: listRoles({ wpt: 'waypoint', trk: 'track', rte: 'track' }),
  track: listRoles({
    name: 'trackName',
    trkseg: 'segment',
    rtept: 'routePoint',
    trkpt: 'trackPoint',
  }),
  segment: listRoles({ trkpt: 'trackPoint' }),
  trackPoint: listRoles({ ele: 'ele', time: 'time' }),
  waypoint: NAMED_POINT_ROLES,
  routePoint: NAMED_POINT_ROLES,
  extensions: listRoles({ accuracy: 'accuracy', cache: 'cache' }),
  cache: listRoles({ name: 'cacheTitle' }),
};

const createTrack = (): GpxTrack => ({
  name: null,
  isShortened: false,
  segments: [],
  invalidPointCount: 0,
  invalidValueCount: 0,
});

const getLocalName = (name: string) => name.slice(name.indexOf(':') + 1);

/** Collects the content of GPX 1.0 or 1.1 from the events of an XML parser. */
export function createContentBuilder() {
  const content: GpxContent = {
    waypoints: [],
    namedRoutePoints: [],
    tracks: [],
    emptyTracks: [],
    ignoredElementNames: [],
  };
  const roles: (Role | undefined)[] = [];
  let track = createTrack();
  let segment: TrackPoint[] = [];
  let position: Position | null = null;
  let fields: PointFields = {};
  /** The text of the open field, or null outside one. */
  let fieldText: string | null = null;
  let hasIgnoredText = false;
  let trackPointCount = 0;

  function addWaypoint(waypoints: GpxContent['waypoints']) {
    waypoints.push(readWaypoint(position, fields));
    assertWithinLimit(
      'waypointCount',
      content.waypoints.length + content.namedRoutePoints.length,
    );
  }

  function addTrackPoint() {
    assertWithinLimit('trackPointCount', ++trackPointCount);
    if (!position) {
      track.invalidPointCount++;
      return;
    }

    const { lat, lon } = position;
    const { altM, time, invalidValueCount } = readHeightAndTime(fields);
    track.invalidValueCount += invalidValueCount;
    if (segment.length === 0) track.segments.push(segment);
    segment.push(time === null ? { lat, lon, altM } : { lat, lon, altM, time });
  }

  function addTrack() {
    const { tracks, emptyTracks } = content;
    (track.segments.length > 0 ? tracks : emptyTracks).push(track);
    assertWithinLimit('trackCount', tracks.length + emptyTracks.length);
    track = createTrack();
    segment = [];
  }

  function addIgnoredName(name: string) {
    const names = content.ignoredElementNames;
    const isInItem = roles[1] !== undefined;
    if (isInItem && names.length < MAX_IGNORED_NAME_COUNT) {
      const localName = getLocalName(name);
      if (!names.includes(localName)) names.push(localName);
    }
  }

  function takeFieldText(): string | undefined {
    const text = fieldText?.trim();
    fieldText = null;
    return text || undefined;
  }

  function openElement(name: string, attributes: Record<string, string>) {
    const localName = getLocalName(name);
    if (roles.length === 0) {
      if (localName !== 'gpx') throw new GpxError({ cause: 'notGpx' });
      roles.push('root');
      return;
    }

    const parentRole = roles[roles.length - 1];
    const role = parentRole && CHILD_ROLES[parentRole]?.get(localName);
    assertWithinLimit('elementDepth', roles.push(role));
    hasIgnoredText = false;

    if (role === 'trackPoint' || role === 'routePoint' || role === 'waypoint') {
      position = parsePosition(attributes.lat, attributes.lon);
      fields = {};
    } else if (role && !CHILD_ROLES[role]) {
      fieldText = '';
    }
  }

  function closeElement(name: string) {
    const role = roles.pop();
    switch (role) {
      case undefined:
        if (hasIgnoredText) addIgnoredName(name);
        hasIgnoredText = false;
        return;
      case 'trackPoint':
        return addTrackPoint();
      case 'routePoint':
        if (position && fields.name) addWaypoint(content.namedRoutePoints);
        return addTrackPoint();
      case 'waypoint':
        return addWaypoint(content.waypoints);
      case 'segment':
        segment = [];
        return;
      case 'track':
        return addTrack();
      case 'trackName':
        track = { ...track, ...readName(takeFieldText()) };
        return;
      case 'root':
      case 'extensions':
      case 'cache':
        return;
      default:
        fields[role] = takeFieldText();
    }
  }

  function addText(text: string) {
    if (fieldText === null) {
      hasIgnoredText ||= text.trim() !== '';
    } else {
      fieldText += text;
      assertWithinLimit('valueLength', fieldText.length);
    }
  }

  return { content, openElement, closeElement, addText };
}
