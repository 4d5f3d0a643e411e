import { StyleSheet, View } from 'react-native';

import { useTheme } from '~/hooks/useTheme';
import { NIGHT_TINT_COLOR } from '~/util/theme';

/** In Night-red, covers the siblings before it. */
export const NightTint = () =>
  useTheme().themeName === 'nightRed' ? (
    <View testID="night-tint" style={styles.tint} />
  ) : null;

const styles = StyleSheet.create({
  tint: {
    position: 'absolute',
    inset: 0,
    backgroundColor: NIGHT_TINT_COLOR,
    mixBlendMode: 'multiply',
    pointerEvents: 'none',
  },
});
