import { useQuery } from '@tanstack/react-query';

import { listWaypoints } from '~/lib/waypoints/repository';
import { useDatabase } from '~/services/context';

export const WAYPOINTS_QUERY_KEY = ['waypoints'];

/** Every waypoint, newest first. Whoever changes one invalidates WAYPOINTS_QUERY_KEY. */
export const useWaypoints = () => {
  const database = useDatabase();

  return useQuery({
    queryKey: WAYPOINTS_QUERY_KEY,
    queryFn: () => listWaypoints(database),
    staleTime: Infinity,
    // Comparing 10,000 rows with the previous result costs more than it saves.
    structuralSharing: false,
  });
};
