import { memo } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '~/hooks/useTheme';

import { getDialPoint, type DialGeometry } from './geometry';

const TICK_INSET = 4;

function getTicksPath(
  { center, ringRadius }: DialGeometry,
  stepDeg: number,
  length: number,
): string {
  return Array.from({ length: 360 / stepDeg }, (_, index) => {
    const outer = getDialPoint(
      center,
      ringRadius - TICK_INSET,
      index * stepDeg,
    );
    const inner = getDialPoint(
      center,
      ringRadius - TICK_INSET - length,
      index * stepDeg,
    );
    return `M${outer.x.toFixed(2)} ${outer.y.toFixed(2)}L${inner.x.toFixed(2)} ${inner.y.toFixed(2)}`;
  }).join('');
}

interface Props {
  geometry: DialGeometry;
  hasNorth: boolean;
}

export const DialTicks = memo(function DialTicks({
  geometry,
  hasNorth,
}: Props) {
  const { colors } = useTheme();
  const { size, center, ringRadius } = geometry;

  return (
    <Svg width={size} height={size}>
      <Circle
        cx={center}
        cy={center}
        r={ringRadius}
        fill={colors.surface}
        stroke={colors.border}
        strokeWidth={1.5}
      />
      <Path
        d={getTicksPath(geometry, 2, 6)}
        stroke={colors.textMuted}
        strokeWidth={0.75}
        opacity={0.7}
      />
      <Path
        d={getTicksPath(geometry, 10, 10)}
        stroke={colors.textMuted}
        strokeWidth={1.25}
      />
      {hasNorth && (
        <>
          <Path
            d={getTicksPath(geometry, 30, 13)}
            stroke={colors.text}
            strokeWidth={2.25}
            strokeLinecap="round"
          />
          <Path
            d={getTicksPath(geometry, 360, 13)}
            stroke={colors.deviation}
            strokeWidth={3}
            strokeLinecap="round"
          />
        </>
      )}
    </Svg>
  );
});
