import { formatCoordinates } from '~/lib/geo/formatCoordinates';
import { formatMapUrl } from '~/lib/location/message';

import type { Waypoint } from './types';

/** Unlike the text for the present position, this one does not say that the sender is there. */
export function formatWaypointShareText(waypoint: Waypoint): string {
  const coordinates = formatCoordinates(waypoint, 'DD');
  return `${waypoint.name}: ${coordinates} – ${formatMapUrl(waypoint)}`;
}
