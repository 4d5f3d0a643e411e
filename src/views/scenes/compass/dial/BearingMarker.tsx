import Svg, { Path } from 'react-native-svg';

import { useTheme } from '~/hooks/useTheme';
import type { HeadingFeed } from '~/runtime/headingFeed';

import { useAlignment, useDrawnBearingDeg } from '../useDeviation';
import { getDialPoint, type DialGeometry } from './geometry';

const HALF_WIDTH_DEG = 3.6;

interface Props {
  feed: HeadingFeed;
  geometry: DialGeometry;
}

export const BearingMarker = ({ feed, geometry }: Props) => {
  const { colors } = useTheme();
  const bearingDeg = useDrawnBearingDeg();
  const alignment = useAlignment(feed);
  if (bearingDeg === null || alignment === null) return null;

  const { size, center, ringRadius, arcRadius } = geometry;
  const corners = [
    getDialPoint(center, arcRadius + 5, bearingDeg),
    getDialPoint(center, ringRadius + 4, bearingDeg - HALF_WIDTH_DEG),
    getDialPoint(center, ringRadius + 4, bearingDeg + HALF_WIDTH_DEG),
  ];

  return (
    <Svg width={size} height={size}>
      <Path
        testID="bearing-marker"
        d={`M${corners.map(({ x, y }) => `${x} ${y}`).join('L')}Z`}
        fill={alignment === 'onBearing' ? colors.bearingAligned : colors.accent}
        stroke={colors.surface}
        strokeLinejoin="round"
      />
    </Svg>
  );
};
