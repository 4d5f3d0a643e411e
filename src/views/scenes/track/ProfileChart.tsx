import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '~/hooks/useTheme';
import { formatSvgPath } from '~/lib/tracks/outline';
import { interpolateProfile } from '~/lib/tracks/path';
import type { PlanePoint } from '~/lib/tracks/plane';
import { locateOnShape, type TrackShape } from '~/lib/tracks/shape';
import type { ProfileSample, Track, TrackHeights } from '~/lib/tracks/types';
import { useAppSelector } from '~/store/hooks';
import { selectPositionReading } from '~/store/selectors';
import { selectTrackProgress } from '~/store/trackProgress';
import { useTrackTarget } from '~/views/scenes/tracks/useTrackTarget';

import { UserDot } from './UserDot';

export const CHART_HEIGHT = 96;
const TOP_PADDING = 10;
const BOTTOM_PADDING = 14;

/** A flat track is drawn flat, not with its noise enlarged. */
const MIN_HEIGHT_RANGE_M = 100;

interface UserProps {
  track: Track;
  shape: TrackShape;
  placeSample: (sample: ProfileSample) => PlanePoint;
}

const ProfileUser = ({ track, shape, placeSample }: UserProps) => {
  const { t } = useTranslation();
  const reading = useAppSelector(selectPositionReading);
  const progress = useAppSelector(selectTrackProgress);
  const target = useTrackTarget(track.id);
  if (!reading) return null;

  let { distanceM, isOnTrack } = locateOnShape(shape, reading);
  // Only the follower knows on which pass of the track the user is.
  if (target && progress) {
    const fraction = progress.doneDistanceM / progress.lengthM || 0;
    distanceM = (target.isReversed ? 1 - fraction : fraction) * track.lengthM;
    isOnTrack = !progress.isOffTrack;
  }
  if (!isOnTrack) return null;

  return (
    <UserDot
      {...placeSample(interpolateProfile(shape.profile, distanceM))}
      label={t('Your position on the height profile')}
      isUncertain={reading.isStale || reading.isCoarse}
    />
  );
};

interface Props extends Omit<UserProps, 'placeSample'> {
  heights: TrackHeights;
  width: number;
}

export const ProfileChart = ({ track, heights, shape, width }: Props) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { minAltM, highestPoint } = heights;
  const rangeM = Math.max(highestPoint.altM - minAltM, MIN_HEIGHT_RANGE_M);
  const plotHeight = CHART_HEIGHT - TOP_PADDING - BOTTOM_PADDING;

  const placeSample = ({ distanceM, altM }: ProfileSample) => ({
    x: (distanceM / track.lengthM) * width || 0,
    y: TOP_PADDING + plotHeight * (1 - (altM - minAltM) / rangeM),
  });
  const points = shape.profile.map(placeSample);
  const line = formatSvgPath(points);
  const area = `${line}V${CHART_HEIGHT}H${points[0]?.x.toFixed(1)}Z`;

  return (
    <View>
      <View accessible role="img" aria-label={t('Height profile')}>
        <Svg width={width} height={CHART_HEIGHT}>
          <Path d={area} fill={colors.accent} fillOpacity={0.18} />
          <Path
            d={line}
            fill="none"
            stroke={colors.accent}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      <ProfileUser track={track} shape={shape} placeSample={placeSample} />
    </View>
  );
};
