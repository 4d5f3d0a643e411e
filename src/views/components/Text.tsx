import {
  Text as NativeText,
  type TextProps,
  type TextStyle,
} from 'react-native';

import { useTheme } from '~/hooks/useTheme';
import {
  FONT_FAMILIES,
  TEXT_VARIANTS,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '~/util/theme';

interface TextAppearance {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: TextStyle['textAlign'];
  /** Gives every digit the same width, so that a changing number does not shift. */
  isTabular?: boolean;
  /** Limits the system's text size factor, for text in a container that cannot grow. */
  maxFontScale?: number;
}

const MAX_FONT_SCALE = 2;

export const useTextStyle = ({
  variant = 'body',
  color = 'text',
  weight = TEXT_VARIANTS[variant].weight,
  align,
  isTabular = false,
  maxFontScale = MAX_FONT_SCALE,
}: TextAppearance): TextStyle => {
  const { colors, fontScale } = useTheme();
  const scale = Math.min(fontScale, maxFontScale);

  return {
    color: colors[color],
    fontFamily: FONT_FAMILIES[weight],
    fontSize: TEXT_VARIANTS[variant].fontSize * scale,
    lineHeight: TEXT_VARIANTS[variant].lineHeight * scale,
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
  maxFontScale,
  style,
  ...props
}: TextAppearance & TextProps) => {
  const textStyle = useTextStyle({
    variant,
    color,
    weight,
    align,
    isTabular,
    maxFontScale,
  });

  // textStyle already includes the system's factor, the same one by which layouts adapt.
  return (
    <NativeText
      allowFontScaling={false}
      style={[textStyle, style]}
      {...props}
    />
  );
};
