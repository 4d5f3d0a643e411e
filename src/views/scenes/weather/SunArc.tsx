import Svg, { Circle, Line, Path } from 'react-native-svg';

import { useTheme } from '~/hooks/useTheme';

const WIDTH = 160;
const HEIGHT = 40;
const SUN_RADIUS = 6;
const MARGIN = 10;
const HORIZON_Y = HEIGHT - SUN_RADIUS - 1;
const ARC_HEIGHT = HORIZON_Y - SUN_RADIUS - 1;

function getX(progress: number): number {
  return MARGIN + progress * (WIDTH - 2 * MARGIN);
}

function getY(progress: number): number {
  return HORIZON_Y - 4 * ARC_HEIGHT * progress * (1 - progress);
}

/** The parabola from sunrise to `progress`, as one quadratic Bézier curve. */
function buildArcPath(progress: number): string {
  const controlY = HORIZON_Y - 2 * ARC_HEIGHT * progress;
  return `M${getX(0)} ${HORIZON_Y}Q${getX(progress / 2)} ${controlY} ${getX(progress)} ${getY(progress)}`;
}

interface Props {
  /** The elapsed fraction of the daylight, or null while the sun is down. */
  progress: number | null;
  isPolarNight: boolean;
}

export const SunArc = ({ progress, isPolarNight }: Props) => {
  const { colors } = useTheme();
  const stroke = {
    fill: 'none',
    strokeWidth: 3,
    strokeLinecap: 'round',
  } as const;

  return (
    <Svg
      width="100%"
      height={HEIGHT}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      aria-hidden
    >
      <Line
        x1={0}
        x2={WIDTH}
        y1={HORIZON_Y}
        y2={HORIZON_Y}
        stroke={colors.border}
      />
      <Path
        d={buildArcPath(1)}
        stroke={colors.border}
        strokeDasharray={isPolarNight ? '1 7' : undefined}
        {...stroke}
      />
      {progress !== null && (
        <>
          <Path d={buildArcPath(progress)} stroke={colors.sun} {...stroke} />
          <Circle
            cx={getX(progress)}
            cy={getY(progress)}
            r={SUN_RADIUS}
            fill={colors.sun}
          />
        </>
      )}
    </Svg>
  );
};
