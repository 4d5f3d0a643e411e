import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

interface Props {
  direction: 'down' | 'right';
  startColor: string;
  endColor: string;
}

/** Fills its parent. */
export const Gradient = ({ direction, startColor, endColor }: Props) => {
  const id = useId();
  const end = direction === 'down' ? { x2: 0, y2: 1 } : { x2: 1, y2: 0 };

  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient id={id} x1={0} y1={0} {...end}>
            <Stop offset={0} stopColor={startColor} />
            <Stop offset={1} stopColor={endColor} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
};
