import type { WaypointTarget } from '~/lib/settings/target';
import { useServices } from '~/services/context';

import { useAppNavigation } from './useAppNavigation';
import { useTargetActions } from './useTargetActions';

type Destination = Omit<WaypointTarget, 'kind' | 'setAt'>;

/** Makes a point the target and opens Compass. */
export const useGoTo = () => {
  const { system } = useServices();
  const navigation = useAppNavigation();
  const { setWaypointTarget } = useTargetActions();

  const goToWaypoint = (destination: Destination) => {
    setWaypointTarget(destination);
    navigation.navigate('Tabs', { screen: 'Compass' }, { pop: true });
  };

  return {
    goToWaypoint,

    /** Saves no waypoint. */
    goToPosition: (destination: Omit<Destination, 'id'>) =>
      goToWaypoint({ ...destination, id: system.createUuid() }),
  };
};
