import { View } from 'react-native';

import { createThemedStyles } from '~/hooks/useTheme';

import type { DialGeometry } from './geometry';

const TOP_MARGIN = 5;

export const HeadingLine = ({ geometry }: { geometry: DialGeometry }) => {
  const styles = useStyles();
  const height = geometry.center - geometry.arcRadius - TOP_MARGIN + 5;

  return <View style={[styles.line, { height }]} />;
};

const useStyles = createThemedStyles(colors => ({
  line: {
    position: 'absolute',
    top: TOP_MARGIN,
    width: 3,
    borderRadius: 1.5,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
}));
