import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useFollowedTrackLines } from '~/hooks/useFollowedTrackLines';
import { useTheme } from '~/hooks/useTheme';
import {
  formatSvgPath,
  type Outline,
  type OutlineFrame,
} from '~/lib/tracks/outline';
import { interpolateVertex } from '~/lib/tracks/path';
import type { TrackShape } from '~/lib/tracks/shape';

const MARKER_RADIUS = 7;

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
