import { useTranslation } from 'react-i18next';

import type { WaypointTarget } from '~/lib/settings/target';
import { describeStorageError } from '~/lib/storage/describeStorageError';
import * as repository from '~/lib/waypoints/repository';
import type { Waypoint } from '~/lib/waypoints/types';
import { useAppStore } from '~/store/hooks';
import { targetChanged } from '~/store/target';

import { useStorageErrorToast } from './useStorageErrorToast';
import { useToast } from './useToast';
import { useWriteWaypoints } from './useWaypoints';

/** The dial's target is a copy of its waypoint, so each change applies to both. */
export const useEditWaypoint = () => {
  const { t } = useTranslation();
  const store = useAppStore();
  const writeWaypoints = useWriteWaypoints();
  const showToast = useToast();
  const showStorageError = useStorageErrorToast();

  const findTarget = (id: string): WaypointTarget | null => {
    const { target } = store.getState();
    return target?.kind === 'waypoint' && target.id === id ? target : null;
  };

  const restoreWaypoint = async (
    waypoint: Waypoint,
    target: WaypointTarget | null,
  ) => {
    // A target that was set after the deletion stays.
    if (target && store.getState().target === null) {
      store.dispatch(targetChanged(target));
    }
    try {
      await writeWaypoints(database =>
        repository.insertWaypoints(database, [waypoint]),
      );
    } catch (error) {
      showToast({
        message: `${t('The place could not be restored.')} ${describeStorageError(error, t)}`,
        action: {
          label: t('Try again'),
          onPress: () => void restoreWaypoint(waypoint, target),
        },
      });
    }
  };

  return {
    /** Reports a failure, and resolves to whether the name was saved. */
    async renameWaypoint(id: string, name: string): Promise<boolean> {
      try {
        await writeWaypoints(database =>
          repository.renameWaypoint(database, id, name),
        );
      } catch (error) {
        showStorageError(t('The place could not be renamed.'), error);
        return false;
      }

      const target = findTarget(id);
      if (target) store.dispatch(targetChanged({ ...target, name }));
      return true;
    },

    async deleteWaypoint(waypoint: Waypoint): Promise<void> {
      try {
        await writeWaypoints(database =>
          repository.deleteWaypoint(database, waypoint.id),
        );
      } catch (error) {
        return showStorageError(t('The place could not be deleted.'), error);
      }

      const target = findTarget(waypoint.id);
      if (target) store.dispatch(targetChanged(null));
      showToast({
        message: t('Deleted “{{name}}”', { name: waypoint.name }),
        action: {
          label: t('Undo'),
          onPress: () => void restoreWaypoint(waypoint, target),
        },
      });
    },
  };
};
