import { useContext } from 'react';
import type { TextProps, TextStyle } from 'react-native';

import { MAX_FONT_SCALE, useTheme } from '~/hooks/useTheme';
import {
  FONT_FAMILIES,
  TEXT_VARIANTS,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '~/util/theme';

import { NativeTextContext } from './nativeText';

interface TextAppearance {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: TextStyle['textAlign'];
  /** Gives every digit the same width, so that a changing number does not shift. */
  isTabular?: boolean;
}

interface Props extends TextAppearance, TextProps {
  /** Limits the system's text size factor, for text in a container that cannot grow. */
  maxFontScale?: number;
}

export const useTextStyle = ({
  variant = 'body',
  color = 'text',
  weight = TEXT_VARIANTS[variant].weight,
  align,
  isTabular = false,
}: TextAppearance): TextStyle => {
  const { colors } = useTheme();

  return {
    color: colors[color],
    fontFamily: FONT_FAMILIES[weight],
    fontSize: TEXT_VARIANTS[variant].fontSize,
    lineHeight: TEXT_VARIANTS[variant].lineHeight,
    fontVariant: isTabular ? ['tabular-nums'] : undefined,
    textAlign: align,
  };
};

export const Text = ({
  variant,
  color,
  weight,
  align,
  isTabular,
  maxFontScale = MAX_FONT_SCALE,
  style,
  ...props
}: Props) => {
  const Native = useContext(NativeTextContext);
  const textStyle = useTextStyle({ variant, color, weight, align, isTabular });

  return (
    <Native.Text
      maxFontSizeMultiplier={maxFontScale}
      style={[textStyle, style]}
      {...props}
    />
  );
};
