import { useEffect, useState } from 'react';

import { filterWaypoints } from '~/lib/waypoints/filter';
import type { Waypoint } from '~/lib/waypoints/types';

/** Returns the waypoints that match `query`. The previous matches stay while a long list is filtered. */
export const useMatches = (waypoints: readonly Waypoint[], query: string) => {
  const [matches, setMatches] = useState<readonly Waypoint[] | null>(null);
  if (query === '' && matches !== null) setMatches(null);

  useEffect(() => {
    if (query === '') return;

    const controller = new AbortController();
    void filterWaypoints(waypoints, query, controller.signal).then(result => {
      if (!controller.signal.aborted) setMatches(result);
    });
    return () => controller.abort();
  }, [waypoints, query]);

  return matches ?? waypoints;
};
