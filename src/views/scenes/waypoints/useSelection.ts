import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import type { Waypoint } from '~/lib/waypoints/types';

export const useSelection = () => {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);

  const stopSelecting = () => setIds(null);
  // Android's back button leaves selection mode before it leaves the scene.
  usePreventRemove(ids !== null, stopSelecting);

  return {
    /** null outside selection mode. */
    ids,
    stopSelecting,

    /** Starts selection mode, or replaces the selection. */
    selectOnly: (waypoints: readonly Waypoint[]) =>
      setIds(new Set(waypoints.map(({ id }) => id))),

    toggleWaypoint: ({ id }: Waypoint) =>
      setIds(previousIds => {
        const nextIds = new Set(previousIds);
        if (!nextIds.delete(id)) nextIds.add(id);
        return nextIds;
      }),
  };
};

export type Selection = ReturnType<typeof useSelection>;
