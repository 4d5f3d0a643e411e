import { useTranslation } from 'react-i18next';

import type { Direction } from '~/lib/geo/north';
import { createWaypointTarget, type Target } from '~/lib/settings/target';
import type { Track } from '~/lib/tracks/types';
import type { Waypoint } from '~/lib/waypoints/types';
import { useServices } from '~/services/context';
import { useAppStore } from '~/store/hooks';
import { targetChanged } from '~/store/target';
import { roundDirectionDeg } from '~/util/direction';

import { useToast } from './useToast';

/** Changes what the dial guides to. */
export const useTargetActions = () => {
  const { t } = useTranslation();
  const { clock } = useServices();
  const store = useAppStore();
  const showToast = useToast();

  const getTimestamp = () => new Date(clock.getTimeMs()).toISOString();

  /** A stray touch must not lose the way back to a waypoint. */
  const replaceWithUndo = (target: Target | null) => {
    const previousTarget = store.getState().target;
    store.dispatch(targetChanged(target));
    if (previousTarget?.kind !== 'waypoint') return;

    showToast({
      message: t('Stopped guiding to {{name}}', { name: previousTarget.name }),
      action: {
        label: t('Undo'),
        onPress: () => store.dispatch(targetChanged(previousTarget)),
      },
    });
  };

  return {
    setBearing: ({ angleDeg, reference }: Direction) =>
      replaceWithUndo({
        kind: 'bearing',
        bearingDeg: roundDirectionDeg(angleDeg, 1),
        reference,
        setAt: getTimestamp(),
      }),

    clearTarget: () => replaceWithUndo(null),

    setWaypointTarget: (waypoint: Waypoint) =>
      replaceWithUndo(createWaypointTarget(waypoint, getTimestamp())),

    setTrackTarget: (
      { id, name }: Pick<Track, 'id' | 'name'>,
      isReversed: boolean,
    ) =>
      replaceWithUndo({
        kind: 'track',
        id,
        name,
        isReversed,
        setAt: getTimestamp(),
      }),
  };
};
