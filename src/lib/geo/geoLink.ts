import { parseCoordinates } from './parseCoordinates';
import { decodeComponent, getParameter } from './parsing/linkText';
import type { Position } from './types';

const MAX_URL_LENGTH = 2000;

type GeoLinkTarget = { center: Position; name?: string } | { query: string };

/** Reads a geo: URI as a point with its label, or as the address search that Android writes as geo:0,0?q=text. */
export function readGeoLink(url: string): GeoLinkTarget | null {
  if (url.length > MAX_URL_LENGTH) return null;

  // Android does not require a label's spaces to be encoded.
  const link = url.replaceAll(' ', '%20');
  const result = parseCoordinates(link);
  const query = getParameter(link, 'q')?.trim();
  // Apps write 0,0 when they have no position.
  const hasPosition =
    result.status === 'valid' &&
    (result.position.lat !== 0 || result.position.lon !== 0);
  if (!hasPosition) return query ? { query } : null;

  const label = /\(([^()]+)\)$/.exec(query ?? decodeComponent(link))?.[1];
  return { center: result.position, name: label?.trim() || undefined };
}
