import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useFollowedTrackLines } from '~/hooks/useFollowedTrackLines';
import { useTheme } from '~/hooks/useTheme';
import { toDegrees } from '~/lib/geo/angles';
import {
  formatSvgPath,
  type Outline,
  type OutlineFrame,
} from '~/lib/tracks/outline';
import { interpolateVertex } from '~/lib/tracks/path';
import type { TrackShape } from '~/lib/tracks/shape';
import type { PathVertex } from '~/lib/tracks/types';
import { useTrackTarget } from '~/views/scenes/tracks/useTrackTarget';

const MARKER_RADIUS = 7;

/** Arrowheads show the direction of travel, at these fractions of the length. */
const ARROW_FRACTIONS = [0.15, 0.4, 0.8];
const ARROW_PATH = 'M7 0L-5 6L-2 0L-5 -6Z';
const ARROW_LENGTH = 12;

function placeArrows(
  vertices: PathVertex[],
  { placePosition, metresPerPoint }: Outline,
  isReversed: boolean,
): string[] {
  const lengthM = vertices[vertices.length - 1]?.distanceM ?? 0;
  const halfSpanM = (ARROW_LENGTH / 2) * metresPerPoint * (isReversed ? -1 : 1);
  const placeDistance = (distanceM: number) =>
    placePosition(interpolateVertex(vertices, distanceM));

  return ARROW_FRACTIONS.map(fraction => {
    const tail = placeDistance(fraction * lengthM - halfSpanM);
    const head = placeDistance(fraction * lengthM + halfSpanM);
    const { x, y } = placeDistance(fraction * lengthM);
    const angleDeg = toDegrees(Math.atan2(head.y - tail.y, head.x - tail.x));
    return `translate(${x.toFixed(1)} ${y.toFixed(1)}) rotate(${angleDeg.toFixed(0)})`;
  });
}

interface Props {
  trackId: string;
  shape: TrackShape;
  outline: Outline;
  frame: OutlineFrame;
}

/** The start is a circle and the end a square, so that they differ without colour. */
export const OutlineDrawing = ({ trackId, shape, outline, frame }: Props) => {
  const { t } = useTranslation();
  const { colors, themeName } = useTheme();
  const followed = useFollowedTrackLines();
  const isReversed = useTrackTarget(trackId)?.isReversed ?? false;
  const { placePosition } = outline;

  const [donePath, remainingPath] = useMemo(() => {
    const groups =
      followed?.trackId === trackId
        ? [[followed.done], [followed.remaining]]
        : [[], shape.lines];
    return groups.map(lines =>
      lines.map(line => formatSvgPath(line.map(placePosition))).join(''),
    );
  }, [followed, trackId, shape, placePosition]);

  const start = placePosition(interpolateVertex(shape.vertices, -Infinity));
  const end = placePosition(interpolateVertex(shape.vertices, Infinity));

  return (
    <View accessible role="img" aria-label={t('Outline of the track')}>
      <Svg width={frame.width} height={frame.height}>
        <G
          fill="none"
          strokeWidth={3.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {donePath ? <Path d={donePath} stroke={colors.trackDone} /> : null}
          <Path d={remainingPath} stroke={colors.accent} />
        </G>
        <G stroke={colors.surface} strokeWidth={1} fill={colors.accent}>
          {placeArrows(shape.vertices, outline, isReversed).map(
            (transform, index) => (
              <Path key={index} d={ARROW_PATH} transform={transform} />
            ),
          )}
        </G>
        <G stroke={colors.surface} strokeWidth={2}>
          <Rect
            x={end.x - MARKER_RADIUS}
            y={end.y - MARKER_RADIUS}
            width={2 * MARKER_RADIUS}
            height={2 * MARKER_RADIUS}
            rx={3}
            fill={colors.deviation}
          />
          <Circle
            cx={start.x}
            cy={start.y}
            r={MARKER_RADIUS}
            fill={
              themeName === 'nightRed' ? colors.accent : colors.bearingAligned
            }
          />
        </G>
      </Svg>
    </View>
  );
};
