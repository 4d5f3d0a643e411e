import { StackActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Position } from '~/lib/geo/types';
import { normalizeWaypointName } from '~/lib/waypoints/name';
import { insertWaypoints } from '~/lib/waypoints/repository';
import type { Waypoint } from '~/lib/waypoints/types';
import { useServices } from '~/services/context';

import { useAppNavigation } from './useAppNavigation';
import { useTimeFormatter } from './useFormatters';
import { useStorageErrorToast } from './useStorageErrorToast';
import { useTargetActions } from './useTargetActions';
import { useToast } from './useToast';
import { useWaypoints, useWriteWaypoints } from './useWaypoints';

export interface WaypointDraft extends Position {
  /** Without one, the waypoint is named after the time. */
  name?: string | null;
  altM?: number | null;
  accuracyM?: number | null;
}

export const useSaveWaypoint = () => {
  const { t } = useTranslation();
  const { clock, system } = useServices();
  const { data: waypoints } = useWaypoints();
  const writeWaypoints = useWriteWaypoints();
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
    accuracyM = null,
  }: WaypointDraft): Waypoint => {
    const nowMs = clock.getTimeMs();
    const time = `${formatLocalTime(nowMs, 'dayMonth')} ${formatLocalTime(nowMs, 'time')}`;
    return {
      id: system.createUuid(),
      name: normalizeWaypointName(name ?? '') || t('Place {{time}}', { time }),
      lat,
      lon,
      altM,
      note: '',
      accuracyM,
      createdAt: new Date(nowMs).toISOString(),
    };
  };

  const storeWaypoint = async (waypoint: Waypoint): Promise<boolean> => {
    try {
      await writeWaypoints(database => insertWaypoints(database, [waypoint]));
    } catch (error) {
      showStorageError(t('The place could not be saved.'), error);
      return false;
    }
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
            // `navigate` would reuse an open editor and discard its text.
            onPress: () =>
              navigation.dispatch(
                StackActions.push('WaypointEditor', {
                  waypointId: waypoint.id,
                }),
              ),
          },
        });
      }
      return isSaved;
    },

    /** Saves the position unless a waypoint already has it. Guidance starts even if the save fails. */
    goToPosition(draft: WaypointDraft) {
      const saved = waypoints?.find(
        ({ lat, lon }) => lat === draft.lat && lon === draft.lon,
      );
      if (saved) return goToWaypoint(saved);

      const waypoint = createWaypoint(draft);
      goToWaypoint(waypoint);
      void storeWaypoint(waypoint);
    },
  };
};
