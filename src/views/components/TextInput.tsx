import { useContext, type Ref } from 'react';
import {
  Platform,
  type TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { MAX_FONT_SCALE, useTheme } from '~/hooks/useTheme';
import type { TextVariant } from '~/util/theme';

import { NativeTextContext } from './nativeText';
import { useTextStyle } from './Text';

export interface TextInputProps extends NativeTextInputProps {
  variant?: TextVariant;
  maxFontScale?: number;
  ref?: Ref<NativeTextInput>;
}

/** A bare input in the theme's type and colours. TextField adds the label, frame and error. */
export const TextInput = ({
  variant,
  maxFontScale = MAX_FONT_SCALE,
  style,
  ...props
}: TextInputProps) => {
  const Native = useContext(NativeTextContext);
  const { colors, themeName } = useTheme();
  const { color, fontFamily, fontSize } = useTextStyle({ variant });

  return (
    <Native.TextInput
      maxFontSizeMultiplier={maxFontScale}
      placeholderTextColor={colors.textMuted}
      // Android draws the highlight as opaque as the colour is, and iOS also takes the cursor's colour from it.
      selectionColor={
        Platform.OS === 'android' ? `${colors.accent}55` : colors.accent
      }
      selectionHandleColor={colors.accent}
      cursorColor={colors.accent}
      keyboardAppearance={themeName === 'classic' ? 'light' : 'dark'}
      style={[{ color, fontFamily, fontSize }, style]}
      {...props}
    />
  );
};
