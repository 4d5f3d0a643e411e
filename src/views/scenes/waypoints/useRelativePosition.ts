import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { useUnitFormatter } from '~/hooks/useFormatters';
import { convertFromTrue } from '~/lib/geo/north';
import type { Position } from '~/lib/geo/types';
import { getWaypointGuidance } from '~/lib/waypoints/guidance';
import { useAppSelector } from '~/store/hooks';
import { selectDisplayNorth, selectPositionReading } from '~/store/selectors';
import { formatDirection, roundDirectionDeg } from '~/util/direction';
import { joinMeasurement, MISSING_VALUE } from '~/util/units';

export type Point = Position & { altM?: number | null };

export interface RelativePosition {
  distance: string;
  /** The bearing, or what stands in for it close to the point. */
  bearing: string;
  /** Clockwise from the displayed north. null when the direction is unknown. */
  arrowDeg: number | null;
  /** "↑ 259 m" for a point above the user. null when it is unknown or zero. */
  heightDifference: string | null;
  isReliable: boolean;
  isHere: boolean;
}

const UNKNOWN: RelativePosition = {
  distance: MISSING_VALUE,
  bearing: MISSING_VALUE,
  arrowDeg: null,
  heightDifference: null,
  isReliable: false,
  isHere: false,
};

/** Selects the texts and not the reading, so that a fix renders only the rows whose texts change. */
export const useRelativePosition = (point: Point): RelativePosition => {
  const { t } = useTranslation();
  const { formatDistance, formatAltitude } = useUnitFormatter();

  const formatHeightDifference = (userAltM: number | null) => {
    if (userAltM === null || typeof point.altM !== 'number') return null;

    const difference = formatAltitude(Math.abs(point.altM - userAltM));
    if (difference.value === '0') return null;
    return `${point.altM > userAltM ? '↑' : '↓'}\u00a0${joinMeasurement(difference)}`;
  };

  return useAppSelector(state => {
    const reading = selectPositionReading(state);
    if (reading === null) return UNKNOWN;

    const guidance = getWaypointGuidance(reading, point);
    const measured: RelativePosition = {
      ...UNKNOWN,
      distance: joinMeasurement(formatDistance(guidance.distanceM)),
      heightDifference: reading.isCoarse
        ? null
        : formatHeightDifference(reading.altM),
      isReliable: !reading.isStale && !reading.isCoarse,
    };

    if (guidance.status === 'enRoute') {
      const north = selectDisplayNorth(state);
      const bearing = convertFromTrue(guidance.bearingDeg, north);
      return {
        ...measured,
        bearing: formatDirection(bearing),
        arrowDeg: roundDirectionDeg(bearing.angleDeg),
      };
    }
    if (!measured.isReliable) return measured;
    if (guidance.status === 'nearby') {
      const distance = joinMeasurement(formatDistance(guidance.radiusM));
      return { ...measured, bearing: t('Within {{distance}}', { distance }) };
    }
    return { ...measured, bearing: t('Here'), isHere: true };
  }, shallowEqual);
};
