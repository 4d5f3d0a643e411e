import { useId } from 'react';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  Stop,
} from 'react-native-svg';

import { useTheme } from '~/hooks/useTheme';

export const CURVE_HEIGHT = 48;
const DOT_RADIUS = 3;
/** Leaves some of the fill visible under the lowest point. */
const BOTTOM_MARGIN = 10;

interface Point {
  x: number;
  y: number;
}

/** The y coordinate of a temperature, given as a fraction of the chart's range. */
export function getCurveY(level: number): number {
  return DOT_RADIUS + (1 - level) * (CURVE_HEIGHT - DOT_RADIUS - BOTTOM_MARGIN);
}

function buildLinePath([start, end]: [Point, Point]): string {
  return `M${start.x} ${start.y}L${end.x} ${end.y}`;
}

function buildAreaPath(segment: [Point, Point]): string {
  return `${buildLinePath(segment)}V${CURVE_HEIGHT}H${segment[0].x}Z`;
}

interface Props {
  /** One for each column. null leaves a gap. */
  levels: (number | null)[];
  columnWidth: number;
}

export const TemperatureCurve = ({ levels, columnWidth }: Props) => {
  const { colors } = useTheme();
  const fillId = useId();
  const points = levels.map((level, index) =>
    level === null
      ? null
      : { x: (index + 0.5) * columnWidth, y: getCurveY(level) },
  );
  const segments = points.flatMap((start, index): [Point, Point][] => {
    const end = points[index + 1];
    return start && end ? [[start, end]] : [];
  });

  return (
    <Svg width={levels.length * columnWidth} height={CURVE_HEIGHT}>
      <Defs>
        <LinearGradient id={fillId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.accent} stopOpacity={0.24} />
          <Stop offset={1} stopColor={colors.accent} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      <Path d={segments.map(buildAreaPath).join('')} fill={`url(#${fillId})`} />
      <Path
        d={segments.map(buildLinePath).join('')}
        fill="none"
        stroke={colors.accent}
        strokeWidth={2}
      />
      {points.map(
        point =>
          point && (
            <Circle
              key={point.x}
              cx={point.x}
              cy={point.y}
              r={DOT_RADIUS}
              fill={colors.accent}
            />
          ),
      )}
    </Svg>
  );
};
