import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '~/hooks/useTheme';
import { toRadians } from '~/lib/geo/angles';
import { ROSE_STYLE, STAMP_STYLE } from '~/lib/photos/stampStyle';
import { Text } from '~/views/components/Text';

interface Props {
  headingDeg: number;
  shortEdge: number;
}

/** The shapes do not change, so Android draws their bitmap once and only rotates it. */
const Shapes = ({ shortEdge }: Pick<Props, 'shortEdge'>) => {
  const { colors } = useTheme();
  const radius = shortEdge * ROSE_STYLE.radius;
  const strokeWidth = shortEdge * ROSE_STYLE.strokeWidth;
  const sectorRadius = shortEdge * ROSE_STYLE.sectorRadius;
  const halfAngleRad = toRadians(ROSE_STYLE.sectorAngleDeg / 2);
  const x = sectorRadius * Math.sin(halfAngleRad);
  const y = -sectorRadius * Math.cos(halfAngleRad);

  return (
    <Svg
      width={2 * radius}
      height={2 * radius}
      viewBox={`${-radius} ${-radius} ${2 * radius} ${2 * radius}`}
    >
      <Path
        d={`M0 0L${-x} ${y}A${sectorRadius} ${sectorRadius} 0 0 1 ${x} ${y}Z`}
        fill={colors.mediaAccent}
        opacity={ROSE_STYLE.sectorOpacity}
      />
      <Path
        d={`M0 0V${-sectorRadius}`}
        stroke={colors.mediaAccent}
        strokeWidth={strokeWidth}
      />
      <Circle r={2 * strokeWidth} fill={colors.onMedia} />
      <Circle
        r={radius - strokeWidth / 2}
        fill="none"
        stroke={colors.onMedia}
        strokeWidth={strokeWidth}
      />
    </Svg>
  );
};

/** The rose that `stampPainter` draws on the photo. */
export const StampRose = ({ headingDeg, shortEdge }: Props) => {
  const fontSize = shortEdge * STAMP_STYLE.bodyFontSize;
  const labelStyle = {
    top: shortEdge * ROSE_STYLE.labelOffset,
    fontSize,
    lineHeight: fontSize * STAMP_STYLE.lineHeight,
  };

  return (
    <View aria-hidden>
      <View
        testID="stamp-rose"
        style={{ transform: [{ rotate: `${Math.round(headingDeg)}deg` }] }}
      >
        <Shapes shortEdge={shortEdge} />
      </View>
      <Text
        color="onMedia"
        weight="semibold"
        align="center"
        allowFontScaling={false}
        maxFontScale={1}
        style={[styles.label, labelStyle]}
      >
        N
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  label: { position: 'absolute', left: 0, right: 0 },
});
