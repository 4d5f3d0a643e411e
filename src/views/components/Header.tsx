import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '~/hooks/useTheme';
import { HEADER_HEIGHT, MIN_TOUCH_SIZE } from '~/util/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';
import type { Action } from './types';

/** Bars have a fixed height, so their text grows only this far. */
export const MAX_BAR_FONT_SCALE = 1.2;

interface Props {
  /** Text, or an element that replaces it. */
  title: ReactNode;
  left?: ReactNode;
  right?: ReactNode;
}

/** Serves tabs and stack scenes alike; the native bar draws light button backings in Night-red. */
export const Header = ({ title, left, right }: Props) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={styles.side}>{left}</View>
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
      <View style={[styles.side, styles.right]}>{right}</View>
    </View>
  );
};

export const HeaderTextButton = ({ label, onPress }: Action) => {
  const styles = useStyles();

  return (
    <Touchable onPress={() => onPress()} style={styles.textButton}>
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
    flex: 1,
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
  },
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
