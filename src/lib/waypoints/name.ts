import { removeInvalidXmlCharacters } from '~/lib/xml/buildXml';

/** Returns a single trimmed line that survives a GPX round trip. The result can be empty. */
export function normalizeWaypointName(text: string): string {
  return removeInvalidXmlCharacters(text)
    .split(/[\t\n\r]/)
    .map(line => line.trim())
    .filter(line => line !== '')
    .join(' ');
}
