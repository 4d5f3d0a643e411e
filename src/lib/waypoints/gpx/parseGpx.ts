import { XMLParser, XMLValidator } from 'fast-xml-parser';

import { yieldToEventLoop } from '~/lib/async/yieldToEventLoop';
import type { Position } from '~/lib/geo/types';

import { normalizeWaypointName } from '../name';
import { splitGpx, type TextRange } from './splitGpx';
import { GpxError } from './types';

/** A field is null when the file omits it or its value is invalid. */
export interface GpxWaypoint {
  name: string | null;
  position: Position | null;
  altM: number | null;
  createdAt: string | null;
}

interface GpxContent {
  waypoints: GpxWaypoint[];
  trackCount: number;
  routeCount: number;
}

type TextElements = { '#text'?: string }[];

interface WaypointElement {
  '@_lat'?: string;
  '@_lon'?: string;
  name?: TextElements;
  ele?: TextElements;
  time?: TextElements;
}

// The parser is synchronous, so rendering and input get a turn after this many characters.
const MAX_CHARACTERS_PER_TASK = 32_000;

// Garmin receivers write 1e25 for an unknown elevation.
const MAX_ALTITUDE_M = 100_000;

const NUMBER_PATTERN = /^[-+]?(\d+\.?\d*|\.\d+)(e[-+]?\d+)?$/i;
const TIME_PATTERN =
  /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(?:\.\d+)?(Z|[-+]\d\d:\d\d)?$/;

const parser = new XMLParser({
  ignoreAttributes: false,
  removeNSPrefix: true,
  // Keeps a name such as "007" as text.
  parseTagValue: false,
  // Keeps the spaces next to a CDATA section.
  trimValues: false,
  // Also enables numeric character references.
  htmlEntities: true,
  alwaysCreateTextNode: true,
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});

function getText(elements: TextElements | undefined): string {
  return elements?.[0]?.['#text'] ?? '';
}

function parseNumber(text: string, maxMagnitude: number): number | null {
  const value = NUMBER_PATTERN.test(text.trim()) ? Number(text) : NaN;
  return Math.abs(value) <= maxMagnitude ? value : null;
}

function parsePosition(latText = '', lonText = ''): Position | null {
  // Some apps write their locale's decimal comma, which in a coordinate cannot be a thousands separator.
  const lat = parseNumber(latText.replace(',', '.'), 90);
  const lon = parseNumber(lonText.replace(',', '.'), 180);
  return lat === null || lon === null ? null : { lat, lon };
}

function parseTime(text: string): string | null {
  const match = TIME_PATTERN.exec(text.trim());
  if (!match) return null;

  // GPX times are UTC, whereas Date reads a time without a zone as local.
  const [timeText, zone] = match;
  const date = new Date(zone ? timeText : `${timeText}Z`);
  return Number.isNaN(date.getTime()) ? null : date.toISOString();
}

function parseWaypoint(text: string, { start, end }: TextRange): GpxWaypoint {
  const xml = text.slice(start, end);

  // The parser itself accepts mismatched tags.
  const validation = XMLValidator.validate(xml);
  if (validation !== true) {
    const precedingLineCount = text.slice(0, start).split('\n').length - 1;
    throw new GpxError({
      cause: 'malformed',
      lineNumber: precedingLineCount + validation.err.line,
    });
  }

  const document: { wpt: [WaypointElement] } = parser.parse(xml);
  const [element] = document.wpt;
  return {
    name: normalizeWaypointName(getText(element.name)) || null,
    position: parsePosition(element['@_lat'], element['@_lon']),
    altM: parseNumber(getText(element.ele), MAX_ALTITUDE_M),
    createdAt: parseTime(getText(element.time)),
  };
}

/** Reads GPX 1.0 and 1.1. */
export async function parseGpx(text: string): Promise<GpxContent> {
  const { waypointRanges, trackCount, routeCount } = splitGpx(text);
  const waypoints: GpxWaypoint[] = [];
  let taskStart = 0;

  for (const range of waypointRanges) {
    if (range.start - taskStart > MAX_CHARACTERS_PER_TASK) {
      await yieldToEventLoop();
      taskStart = range.start;
    }
    waypoints.push(parseWaypoint(text, range));
  }
  return { waypoints, trackCount, routeCount };
}
