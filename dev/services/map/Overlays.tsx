import { useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  Path,
  RadialGradient,
  Stop,
} from 'react-native-svg';

import { toRadians } from '~/lib/geo/angles';
import {
  CONE_HALF_ANGLE_DEG,
  CONE_RADIUS,
  END_DOT_SIZE,
  getAccuracyFillColor,
  HALO_WIDTH,
  USER_DOT_SIZE,
} from '~/lib/map/symbols';
import { getMetresPerPoint } from '~/lib/map/viewport';
import type { HeadingSource, MapLine, MapViewProps } from '~/services/map';
import { THEME_COLORS } from '~/util/theme';

import {
  getViewport,
  projectPosition,
  projectLine,
  type MapFrame,
} from './projection';

const CONE_X = CONE_RADIUS * Math.sin(toRadians(CONE_HALF_ANGLE_DEG));
const CONE_Y = CONE_RADIUS * Math.cos(toRadians(CONE_HALF_ANGLE_DEG));
const CONE_PATH = `M0 0L${-CONE_X} ${-CONE_Y}A${CONE_RADIUS} ${CONE_RADIUS} 0 0 1 ${CONE_X} ${-CONE_Y}Z`;

const getDotProps = (size: number, color: string, haloColor: string) => ({
  r: (size - HALO_WIDTH - 1) / 2,
  fill: color,
  stroke: haloColor,
  strokeWidth: HALO_WIDTH + 1,
});

const Cone = ({
  heading,
  color,
}: {
  heading: HeadingSource;
  color: string;
}) => {
  const headingDeg = useSyncExternalStore(
    heading.watchHeading,
    heading.getHeadingDeg,
  );
  if (headingDeg === null) return null;

  return (
    <G testID={`cone-${headingDeg}`} transform={`rotate(${headingDeg})`}>
      <Defs>
        <RadialGradient
          id="cone"
          cx={0}
          cy={0}
          r={CONE_RADIUS}
          gradientUnits="userSpaceOnUse"
        >
          <Stop offset={0} stopColor={color} stopOpacity={0.85} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Path d={CONE_PATH} fill="url(#cone)" />
    </G>
  );
};

interface LineProps {
  frame: MapFrame;
  line: MapLine;
  haloColor: string;
}

const Line = ({ frame, line, haloColor }: LineProps) => {
  const points = projectLine(frame, line.positions);
  const path = `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join(' ')}`;
  const end = line.hasEndDot && points.at(-1);

  return (
    <G
      testID={`line-${line.id}`}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path
        d={path}
        stroke={haloColor}
        strokeWidth={line.width + 2 * HALO_WIDTH}
      />
      <Path d={path} stroke={line.color} strokeWidth={line.width} />
      {end && (
        <Circle
          cx={end.x}
          cy={end.y}
          {...getDotProps(END_DOT_SIZE, line.color, haloColor)}
        />
      )}
    </G>
  );
};

type Props = Pick<MapViewProps, 'themeName' | 'lines' | 'user' | 'heading'> & {
  frame: MapFrame;
};

/** The lines, and the user's dot with its accuracy circle and cone. */
export const Overlays = ({ frame, themeName, lines, user, heading }: Props) => {
  const haloColor = THEME_COLORS[themeName].mapHalo;
  const { x, y } = projectPosition(frame, user ?? frame.center);

  return (
    <Svg width={frame.width} height={frame.height} style={styles.layer}>
      {lines.map(line => (
        <Line key={line.id} frame={frame} line={line} haloColor={haloColor} />
      ))}
      {user && (
        <G transform={`translate(${x} ${y})`}>
          <Circle
            r={
              user.accuracyM /
              getMetresPerPoint(getViewport(frame), frame.width)
            }
            fill={getAccuracyFillColor(user.color)}
          />
          <Cone heading={heading} color={user.color} />
          <Circle
            testID="user-dot"
            {...getDotProps(USER_DOT_SIZE, user.color, haloColor)}
          />
        </G>
      )}
    </Svg>
  );
};

const styles = StyleSheet.create({
  layer: { position: 'absolute', pointerEvents: 'none' },
});
