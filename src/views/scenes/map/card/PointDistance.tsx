import { useTranslation } from 'react-i18next';

import { useUnitFormatter } from '~/hooks/useFormatters';
import { useIsSceneActive } from '~/hooks/useIsSceneActive';
import { useDescribeReading } from '~/hooks/usePositionReading';
import { convertFromTrue } from '~/lib/geo/north';
import type { Position } from '~/lib/geo/types';
import { getWaypointGuidance } from '~/lib/waypoints/guidance';
import { useAppSelector } from '~/store/hooks';
import { selectDisplayNorth, selectPositionReading } from '~/store/selectors';
import { formatDirection } from '~/util/direction';
import { joinMeasurement } from '~/util/units';

import { StatusText } from './CardLayout';

/** The distance and bearing from the user, with the age and accuracy of a stale or coarse fix. */
export const PointDistance = ({ position }: { position: Position }) => {
  const { t } = useTranslation();
  const { formatDistance } = useUnitFormatter();
  const describeReading = useDescribeReading();
  const isActive = useIsSceneActive();
  const reading = useAppSelector(state =>
    isActive ? selectPositionReading(state) : null,
  );
  const north = useAppSelector(selectDisplayNorth);
  if (reading === null) return null;

  const guidance = getWaypointGuidance(reading, position);
  const distance = joinMeasurement(formatDistance(guidance.distanceM));
  const text =
    guidance.status === 'enRoute'
      ? t('{{distance}} · {{bearing}} from you', {
          distance,
          bearing: formatDirection(convertFromTrue(guidance.bearingDeg, north)),
        })
      : t('{{distance}} from you', { distance });
  const isWarning = reading.isStale || reading.isCoarse;

  return (
    <StatusText isWarning={isWarning}>
      {isWarning ? `${text} (${describeReading(reading)})` : text}
    </StatusText>
  );
};
