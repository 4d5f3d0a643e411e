import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '~/hooks/useTheme';

interface Props {
  children: ReactNode;
  /** The limit that the buttons' labels have, if any. */
  maxFontScale?: number;
  style?: StyleProp<ViewStyle>;
}

const MIN_BUTTON_WIDTH = 112;

/** Gives its buttons equal widths, and stacks them where large text leaves no room. */
export const ButtonRow = ({
  children,
  maxFontScale = Infinity,
  style,
}: Props) => {
  const { fontScale } = useTheme();
  const flexBasis = MIN_BUTTON_WIDTH * Math.min(fontScale, maxFontScale);

  return (
    <View style={[styles.row, style]}>
      {Children.map(
        children,
        child =>
          child && <View style={[styles.cell, { flexBasis }]}>{child}</View>,
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  cell: { flexGrow: 1, justifyContent: 'center' },
});
