import { removeInvalidXmlCharacters } from '~/lib/xml/buildXml';

export const MAX_NAME_LENGTH = 250;

function truncateName(name: string): string {
  if (name.length <= MAX_NAME_LENGTH) return name;

  // The cut can leave half of a surrogate pair.
  return `${removeInvalidXmlCharacters(name.slice(0, MAX_NAME_LENGTH - 1))}…`;
}

/** Returns a single trimmed line that survives a GPX round trip. The result can be empty. */
export function normalizeWaypointName(text: string): string {
  const name = removeInvalidXmlCharacters(text)
    .split(/[\t\n\r]/)
    .map(line => line.trim())
    .filter(line => line !== '')
    .join(' ');
  return truncateName(name);
}
