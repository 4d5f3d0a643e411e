import { useTranslation } from 'react-i18next';

import { normalizeDeg } from '~/lib/geo/angles';
import type { Direction } from '~/lib/geo/north';
import type { Target } from '~/lib/settings/target';
import type { Waypoint } from '~/lib/waypoints/types';
import { useServices } from '~/services/context';
import { useAppStore } from '~/store/hooks';
import { targetChanged } from '~/store/target';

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
        bearingDeg: normalizeDeg(Math.round(angleDeg * 10) / 10),
        reference,
        setAt: getTimestamp(),
      }),

    clearTarget: () => replaceWithUndo(null),

    setWaypointTarget({ id, name, lat, lon }: Waypoint) {
      const setAt = getTimestamp();
      store.dispatch(
        targetChanged({ kind: 'waypoint', id, name, lat, lon, setAt }),
      );
    },
  };
};
