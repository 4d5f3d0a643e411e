import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, PaletteContext, useTheme } from '~/hooks/useTheme';
import { HEADER_HEIGHT, MIN_TOUCH_SIZE } from '~/util/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';
import type { Action } from './types';

/** Bars have a fixed height, so their text grows only this far. */
export const MAX_BAR_FONT_SCALE = 1.2;

interface Props {
  /** Text, or an element that replaces it. Without one, the two sides share the width. */
  title?: ReactNode;
  left?: ReactNode;
  right?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

const HeaderContent = ({ title, left, right, style }: Props) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sideStyle = [
    styles.side,
    title ? styles.equalSide : styles.flexibleSide,
  ];

  return (
    <View style={[styles.header, { paddingTop: insets.top }, style]}>
      <View style={sideStyle}>{left}</View>
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <Text
            variant="title"
            color="onPrimary"
            role="heading"
            numberOfLines={1}
            maxFontScale={MAX_BAR_FONT_SCALE}
          >
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      <View style={[sideStyle, styles.right]}>{right}</View>
    </View>
  );
};

/** Replaces the native bar, which draws light button backings in Night-red. It is black in the media palette. */
export const Header = (props: Props) => {
  const { paletteName } = useTheme();

  return (
    <PaletteContext value={paletteName === 'media' ? 'media' : 'primary'}>
      <HeaderContent {...props} />
    </PaletteContext>
  );
};

export const HeaderTextButton = ({ label, onPress }: Action) => {
  const styles = useStyles();

  return (
    <Touchable onPress={onPress} style={styles.textButton}>
      <Text
        color="onPrimary"
        numberOfLines={1}
        maxFontScale={MAX_BAR_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
};

const useStyles = createThemedStyles(colors => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 4,
    backgroundColor: colors.primary,
  },
  side: {
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
  },
  equalSide: { flex: 1 },
  flexibleSide: { flexGrow: 1, flexShrink: 1 },
  right: { justifyContent: 'flex-end' },
  title: { maxWidth: '60%' },
  textButton: {
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    height: HEADER_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: 8,
  },
}));
