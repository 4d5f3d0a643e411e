import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Position } from '~/lib/geo/types';
import { normalizeWaypointName } from '~/lib/waypoints/name';
import { insertWaypoints } from '~/lib/waypoints/repository';
import type { Waypoint } from '~/lib/waypoints/types';
import { useDatabase, useServices } from '~/services/context';

import { useAppNavigation } from './useAppNavigation';
import { useTimeFormatter } from './useFormatters';
import { useStorageErrorToast } from './useStorageErrorToast';
import { useTargetActions } from './useTargetActions';
import { useToast } from './useToast';
import { WAYPOINTS_QUERY_KEY } from './useWaypoints';

export interface WaypointDraft extends Position {
  /** Without one, the waypoint is named after the time. */
  name?: string | null;
  altM?: number | null;
}

export const useSaveWaypoint = () => {
  const { t } = useTranslation();
  const { clock, system } = useServices();
  const database = useDatabase();
  const queryClient = useQueryClient();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const showStorageError = useStorageErrorToast();
  const { formatLocalTime } = useTimeFormatter();
  const { setWaypointTarget } = useTargetActions();

  const createWaypoint = ({
    lat,
    lon,
    name,
    altM = null,
  }: WaypointDraft): Waypoint => {
    const nowMs = clock.getTimeMs();
    const time = `${formatLocalTime(nowMs, 'dayMonth')} ${formatLocalTime(nowMs, 'time')}`;
    return {
      id: system.createUuid(),
      name: normalizeWaypointName(name ?? '') || t('Place {{time}}', { time }),
      lat,
      lon,
      altM,
      createdAt: new Date(nowMs).toISOString(),
    };
  };

  const storeWaypoint = async (waypoint: Waypoint): Promise<boolean> => {
    try {
      await insertWaypoints(database, [waypoint]);
    } catch (error) {
      showStorageError(t('The place could not be saved.'), error);
      return false;
    }
    void queryClient.invalidateQueries({ queryKey: WAYPOINTS_QUERY_KEY });
    return true;
  };

  const goToWaypoint = (waypoint: Waypoint) => {
    setWaypointTarget(waypoint);
    navigation.navigate('Tabs', { screen: 'Compass' }, { pop: true });
  };

  return {
    goToWaypoint,

    /** Tells the user the outcome, and resolves to whether the waypoint was saved. */
    async saveWaypoint(draft: WaypointDraft): Promise<boolean> {
      const waypoint = createWaypoint(draft);
      const isSaved = await storeWaypoint(waypoint);
      if (isSaved) {
        showToast({
          message: t('Saved “{{name}}”', { name: waypoint.name }),
          action: {
            label: t('Rename'),
            onPress: () =>
              navigation.navigate('WaypointEditor', {
                waypointId: waypoint.id,
              }),
          },
        });
      }
      return isSaved;
    },

    /** Guidance starts even if the waypoint cannot be saved. */
    goToPosition(draft: WaypointDraft) {
      const waypoint = createWaypoint(draft);
      goToWaypoint(waypoint);
      void storeWaypoint(waypoint);
    },
  };
};
