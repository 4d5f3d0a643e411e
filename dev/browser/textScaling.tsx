import {
  StyleSheet,
  Text,
  TextInput,
  type StyleProp,
  type TextProps,
  type TextStyle,
} from 'react-native';

import { useTheme } from '~/hooks/useTheme';
import type { NativeTextComponents } from '~/views/components/nativeText';

function useScaledStyle({
  style,
  maxFontSizeMultiplier,
}: Pick<TextProps, 'style' | 'maxFontSizeMultiplier'>): StyleProp<TextStyle> {
  const { fontScale } = useTheme();
  const scale = Math.min(fontScale, maxFontSizeMultiplier ?? Infinity);
  if (scale === 1) return style;

  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return [
    style,
    {
      fontSize: fontSize && fontSize * scale,
      lineHeight: lineHeight && lineHeight * scale,
    },
  ];
}

/** Scale by the simulator's text size as a phone's components do. react-native-web has no text scaling. */
export const SCALED_TEXT_COMPONENTS: NativeTextComponents = {
  Text: function ScaledText(props) {
    return <Text {...props} style={useScaledStyle(props)} />;
  },
  TextInput: function ScaledTextInput(props) {
    return <TextInput {...props} style={useScaledStyle(props)} />;
  },
};
