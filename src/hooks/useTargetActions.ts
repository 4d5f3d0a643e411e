import { useTranslation } from 'react-i18next';

import type { Direction } from '~/lib/geo/north';
import {
  createWaypointTarget,
  type Destination,
  type Target,
} from '~/lib/settings/target';
import type { Track } from '~/lib/tracks/types';
import { useServices } from '~/services/context';
import { useAppStore } from '~/store/hooks';
import { targetChanged, targetReplaced } from '~/store/target';
import { formatExactDirection, roundDirectionDeg } from '~/util/direction';

import { useLanguage } from './useFormatters';
import { useToast } from './useToast';

function isSameDestination(first: Target, second: Target | null): boolean {
  return 'id' in first && second?.kind === first.kind && second.id === first.id;
}

/** Changes what the dial guides to. Replacing or clearing a target offers Undo. */
export const useTargetActions = () => {
  const { t } = useTranslation();
  const { clock } = useServices();
  const language = useLanguage();
  const store = useAppStore();
  const showToast = useToast();

  const getTimestamp = () => new Date(clock.getTimeMs()).toISOString();

  const describeChange = (previous: Target, next: Target | null) => {
    if (previous.kind !== 'bearing') {
      return t('Stopped guiding to {{name}}', { name: previous.name });
    }
    const bearing = formatExactDirection(
      { angleDeg: previous.bearingDeg, reference: previous.reference },
      language,
    );
    return next === null
      ? t('Bearing {{bearing}} cleared', { bearing })
      : t('Bearing {{bearing}} replaced', { bearing });
  };

  const restoreTarget = () => {
    // It is null if its waypoint or track has been deleted since.
    const { replacedTarget } = store.getState();
    if (replacedTarget) store.dispatch(targetChanged(replacedTarget));
  };

  const changeTarget = (target: Target | null) => {
    const previous = store.getState().target;
    store.dispatch(targetChanged(target));
    if (previous === null || isSameDestination(previous, target)) return;

    store.dispatch(targetReplaced(previous));
    showToast({
      message: describeChange(previous, target),
      action: { label: t('Undo'), onPress: restoreTarget },
    });
  };

  return {
    setBearing: ({ angleDeg, reference }: Direction) =>
      changeTarget({
        kind: 'bearing',
        bearingDeg: roundDirectionDeg(angleDeg, 1),
        reference,
        setAt: getTimestamp(),
      }),

    setWaypointTarget: (destination: Destination) =>
      changeTarget(createWaypointTarget(destination, getTimestamp())),

    setTrackTarget: (
      { id, name }: Pick<Track, 'id' | 'name'>,
      isReversed: boolean,
    ) =>
      changeTarget({
        kind: 'track',
        id,
        name,
        isReversed,
        setAt: getTimestamp(),
      }),

    clearTarget: () => changeTarget(null),
  };
};
