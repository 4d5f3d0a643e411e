import { useTranslation } from 'react-i18next';

import type { PositionReading } from '~/lib/location/reading';
import { describeStorageError } from '~/lib/storage/describeStorageError';
import type { Waypoint } from '~/lib/waypoints/types';

import { useGoTo } from './useGoTo';
import { useDescribeReading } from './usePositionReading';
import { useToast } from './useToast';

/** The outcomes of `useSaveMark`. */
export const useMarkToasts = () => {
  const { t } = useTranslation();
  const describeReading = useDescribeReading();
  const { goToWaypoint } = useGoTo();
  const showToast = useToast();

  const createGoToAction = (mark: Waypoint) => ({
    label: t('Go to'),
    onPress: () => goToWaypoint(mark),
  });

  const describeSaved = ({ name }: Waypoint, reading: PositionReading) => {
    if (reading.isStale) {
      return t('Saved “{{name}}” at your last known position', { name });
    }
    return reading.isCoarse
      ? t('Saved “{{name}}” at an approximate position', { name })
      : t('Saved “{{name}}”', { name });
  };

  return {
    showSaved: (mark: Waypoint, reading: PositionReading, onUndo: () => void) =>
      showToast({
        message: `${describeSaved(mark, reading)} · ${describeReading(reading)}`,
        secondaryAction: { label: t('Undo'), onPress: onUndo },
        action: createGoToAction(mark),
      }),

    /** Guidance needs no storage, so it is still offered. */
    showFailure: (mark: Waypoint, error: unknown) =>
      showToast({
        message: `${t('The place could not be saved.')} ${describeStorageError(error, t)}`,
        action: createGoToAction(mark),
      }),
  };
};
