import { formatCoordinates } from '~/lib/geo/formatCoordinates';

import type { Waypoint } from './types';

/** Unlike the text for the present position, this one does not say that the sender is there. */
export function formatWaypointShareText(waypoint: Waypoint): string {
  const coordinates = formatCoordinates(waypoint, 'DD');
  const [lat, lon] = coordinates.split(', ');

  return `${waypoint.name}: ${coordinates} – https://www.openstreetmap.org/?mlat=${lat}&mlon=${lon}#map=17/${lat}/${lon}`;
}
