import { useTranslation } from 'react-i18next';

import { useLanguage, useUnitFormatter } from '~/hooks/useFormatters';
import { useDescribeReading } from '~/hooks/usePositionReading';
import type { NorthReference } from '~/lib/geo/types';
import type { Target } from '~/lib/settings/target';
import type { TrackProgress } from '~/lib/tracks/following/follower';
import type { Guidance } from '~/lib/waypoints/guidance';
import { useAppSelector } from '~/store/hooks';
import { selectPositionReading } from '~/store/selectors';
import {
  selectBearing,
  selectGuidance,
  selectTargetStatus,
} from '~/store/targetSelectors';
import { selectTrackProgress } from '~/store/trackProgress';
import { formatDirection, formatExactDirection } from '~/util/direction';
import { formatDuration } from '~/util/duration';
import type { ColorName } from '~/util/theme';
import { joinMeasurement, MISSING_VALUE } from '~/util/units';

interface Figures {
  value: string;
  detail: string;
  color: ColorName;
}

const joinParts = (...parts: (string | null)[]) =>
  parts.filter(part => part !== null).join(' · ');

/** The text of the guidance line's right part. */
export const useTargetFigures = (
  target: Target,
  isBesideNotice: boolean,
): Figures => {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatDistance, formatAltitude } = useUnitFormatter();
  const describeReading = useDescribeReading();
  const reading = useAppSelector(selectPositionReading);
  const status = useAppSelector(selectTargetStatus);
  const bearing = useAppSelector(selectBearing);
  const guidance = useAppSelector(selectGuidance);
  const progress = useAppSelector(selectTrackProgress);

  const color = status === 'weakFix' ? 'textMuted' : 'text';
  const toDistanceText = (distanceM: number) =>
    joinMeasurement(formatDistance(distanceM));

  function describeBearing(typedReference: NorthReference): Figures {
    // Tenths show only as the user typed them; a converted bearing is no more exact than the declination.
    const value =
      bearing?.reference === typedReference
        ? formatExactDirection(bearing, language)
        : bearing && formatDirection(bearing);
    return {
      value: value ?? MISSING_VALUE,
      detail:
        status === 'steering' || isBesideNotice
          ? t('Bearing')
          : t('Waiting for location…'),
      color,
    };
  }

  function describeWaypoint(way: Guidance): Figures {
    const durationS = way.status === 'enRoute' ? way.durationS : null;
    return {
      value:
        way.status === 'nearby' && status === 'steering'
          ? t('Within {{distance}}', {
              distance: toDistanceText(Math.ceil(way.radiusM)),
            })
          : toDistanceText(way.distanceM),
      detail: joinParts(
        bearing && formatDirection(bearing),
        durationS === null ? null : formatDuration(durationS, t),
        reading?.isCoarse ? describeReading(reading) : null,
      ),
      color,
    };
  }

  function describeTrack(track: TrackProgress): Figures {
    if (track.isFinished) {
      return {
        value: toDistanceText(track.lengthM),
        detail: t('Track length'),
        color,
      };
    }
    if (track.isOffTrack && status === 'steering') {
      return {
        value: toDistanceText(track.offTrackDistanceM),
        detail: t('Off track'),
        color: 'warning',
      };
    }

    const ascentM = track.remainingAscentM;
    return {
      value: toDistanceText(track.remainingDistanceM),
      detail: joinParts(
        ascentM === null
          ? null
          : `↑ ${joinMeasurement(formatAltitude(ascentM))}`,
        t('{{duration}} left', {
          duration: formatDuration(track.remainingTimeS, t),
        }),
      ),
      color,
    };
  }

  if (target.kind === 'bearing') return describeBearing(target.reference);
  if (guidance) return describeWaypoint(guidance);
  if (progress && status !== 'waitingForFix') return describeTrack(progress);

  return {
    value: MISSING_VALUE,
    detail:
      status === 'loadingTrack'
        ? t('Loading track…')
        : t('Waiting for location…'),
    color: 'textMuted',
  };
};
