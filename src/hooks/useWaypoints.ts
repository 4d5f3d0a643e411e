import { useQuery, useQueryClient } from '@tanstack/react-query';

import { listWaypoints } from '~/lib/waypoints/repository';
import { useDatabase } from './useRuntime';
import type { SqlDatabase } from '~/services/storage';

const WAYPOINTS_QUERY_KEY = ['waypoints'];

/** Every waypoint, newest first. Changes go through `useWriteWaypoints`. */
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

/** Returns `writeWaypoints`, which runs a database write and then refreshes `useWaypoints`. */
export const useWriteWaypoints = () => {
  const database = useDatabase();
  const queryClient = useQueryClient();

  return async <Result>(
    runWrite: (database: SqlDatabase) => Promise<Result>,
  ): Promise<Result> => {
    try {
      return await runWrite(database);
    } finally {
      // A write that timed out can still be applied, so a failure refreshes too.
      void queryClient.invalidateQueries({ queryKey: WAYPOINTS_QUERY_KEY });
    }
  };
};
