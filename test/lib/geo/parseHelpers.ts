import { getDistanceAndBearing } from '~/lib/geo/geodesic';
import { parseCoordinates } from '~/lib/geo/parseCoordinates';
import type { ParseOptions } from '~/lib/geo/parsing/result';
import type { Position } from '~/lib/geo/types';

export function parsePosition(text: string): Position {
  const result = parseCoordinates(text);
  if (result.status !== 'valid')
    throw new Error(`"${text}" is ${JSON.stringify(result)}`);
  return result.position;
}

export function getErrorM(text: string, expected: Position): number {
  return getDistanceAndBearing(parsePosition(text), expected).distanceM;
}

/** Returns the choices of ambiguous text as "lat, lon" to two decimals. */
export function parseChoices(text: string, options?: ParseOptions): string[] {
  const result = parseCoordinates(text, options);
  if (result.status !== 'ambiguous')
    throw new Error(`"${text}" is ${JSON.stringify(result)}`);
  return result.positions.map(
    ({ lat, lon }) => `${lat.toFixed(2)}, ${lon.toFixed(2)}`,
  );
}
