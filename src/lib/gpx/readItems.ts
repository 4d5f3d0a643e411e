import type { Position } from '~/lib/geo/types';
import { MAX_NAME_LENGTH, normalizeWaypointName } from '~/lib/waypoints/name';
import { MAX_NOTE_LENGTH, normalizeWaypointNote } from '~/lib/waypoints/note';

import { parseMetres, parseTime } from './parseValues';
import type { GpxWaypoint } from './types';

/** The trimmed text of a point's elements. An absent or empty element has no entry. */
export type PointFields = Partial<
  Record<
    'name' | 'desc' | 'cmt' | 'ele' | 'time' | 'cacheTitle' | 'accuracy',
    string
  >
>;

// Normalizing a value at the file's length limit would block the thread.
const MAX_NORMALIZED_LENGTH = 4 * MAX_NOTE_LENGTH;

export function readName(text = '') {
  const name = normalizeWaypointName(text.slice(0, MAX_NORMALIZED_LENGTH));
  return {
    name: name || null,
    isShortened: text.length > MAX_NAME_LENGTH && name.endsWith('…'),
  };
}

export function readHeightAndTime({ ele, time: timeText }: PointFields) {
  const altM = ele === undefined ? null : parseMetres(ele);
  const time = timeText === undefined ? null : parseTime(timeText);
  const invalidValueCount =
    Number(ele !== undefined && altM === null) +
    Number(timeText !== undefined && time === null);
  return { altM, time, invalidValueCount };
}

/** A geocache's description usually repeats its title. Garmin receivers put the user's text in `cmt`. */
function joinDescription({ cacheTitle, desc, cmt }: PointFields): string {
  const description = (desc ?? cmt ?? '').slice(0, MAX_NORMALIZED_LENGTH);
  const title = cacheTitle?.slice(0, MAX_NAME_LENGTH) ?? '';
  return description.includes(title) ? description : `${title}\n${description}`;
}

export function readWaypoint(
  position: Position | null,
  fields: PointFields,
): GpxWaypoint {
  const description = joinDescription(fields);
  const note = normalizeWaypointNote(description);
  const { name, isShortened } = readName(fields.name ?? note);
  const accuracyM = parseMetres(fields.accuracy ?? '');

  return {
    name,
    // A description that serves as the name is kept as the note only if the name cannot hold it.
    note: fields.name === undefined && name === note ? '' : note,
    position,
    accuracyM: accuracyM !== null && accuracyM >= 0 ? accuracyM : null,
    isShortened: isShortened || description.length > MAX_NOTE_LENGTH,
    ...readHeightAndTime(fields),
  };
}
