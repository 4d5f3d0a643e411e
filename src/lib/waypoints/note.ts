import { removeInvalidXmlCharacters } from '~/lib/xml/buildXml';

export const MAX_NOTE_LENGTH = 2000;

/** Returns trimmed text that survives a GPX round trip. It can have several lines, and can be empty. */
export function normalizeWaypointNote(text: string): string {
  const note = removeInvalidXmlCharacters(text).replace(/\r\n?/g, '\n').trim();
  if (note.length <= MAX_NOTE_LENGTH) return note;

  // The cut can leave half of a surrogate pair.
  return `${removeInvalidXmlCharacters(note.slice(0, MAX_NOTE_LENGTH - 1))}…`;
}
