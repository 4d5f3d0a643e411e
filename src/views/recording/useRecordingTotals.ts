import { useTranslation } from 'react-i18next';

import { useUnitFormatter } from '~/hooks/useFormatters';
import { useAppSelector } from '~/store/hooks';
import { formatDuration } from '~/util/duration';
import { joinMeasurement } from '~/util/units';

/** Returns "7.42 km · 2 h 41 min". */
export const useRecordingTotals = () => {
  const { t } = useTranslation();
  const { formatDistance } = useUnitFormatter();

  return useAppSelector(
    ({ recording }) =>
      `${joinMeasurement(formatDistance(recording.distanceM))} · ${formatDuration(recording.durationS, t)}`,
  );
};
