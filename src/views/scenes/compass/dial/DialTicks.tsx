import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '~/hooks/useTheme';

import { getDialPoint, MAJOR_TICK_LENGTH, type DialGeometry } from './geometry';

function listAngles(stepDeg: number): number[] {
  return Array.from({ length: 360 / stepDeg }, (_, index) => index * stepDeg);
}

function getTicksPath(
  { center, ringRadius }: DialGeometry,
  anglesDeg: number[],
  length: number,
): string {
  return anglesDeg
    .map(angleDeg => {
      const outer = getDialPoint(center, ringRadius, angleDeg);
      const inner = getDialPoint(center, ringRadius - length, angleDeg);
      return `M${outer.x.toFixed(2)} ${outer.y.toFixed(2)}L${inner.x.toFixed(2)} ${inner.y.toFixed(2)}`;
    })
    .join('');
}

interface Props {
  geometry: DialGeometry;
  /** Without a direction the ring is uniform, so that it suggests none. */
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
      <Path
        d={getTicksPath(geometry, listAngles(2), 7)}
        stroke={colors.textMuted}
        strokeWidth={0.9}
        opacity={0.6}
      />
      <Path
        d={getTicksPath(geometry, listAngles(10), 11)}
        stroke={colors.textMuted}
        strokeWidth={1.25}
      />
      {hasNorth && (
        <>
          <Path
            d={getTicksPath(
              geometry,
              listAngles(30).slice(1),
              MAJOR_TICK_LENGTH,
            )}
            stroke={colors.text}
            strokeWidth={2.5}
          />
          <Path
            d={`M${center} ${center - ringRadius - 1}l9 ${MAJOR_TICK_LENGTH + 1}h-18Z`}
            fill={colors.deviation}
            stroke={colors.deviation}
            strokeLinejoin="round"
          />
        </>
      )}
    </Svg>
  );
});
