import { View } from 'react-native';

import { createThemedStyles, useTheme } from '~/hooks/useTheme';
import type { HeadingFeed } from '~/runtime/headingFeed';
import { Gradient } from '~/views/components/Gradient';

import { Dial } from './dial';
import { GuidanceLine } from './guidance';
import { CONTENT_MARGIN, PANEL_RADIUS, useCompassLayout } from './layout';
import { OldDeclinationNote } from './OldDeclinationNote';
import { SkyFigures } from './SkyFigures';

/** The dial and its guidance, on the header's colour. */
export const DialSection = ({ feed }: { feed: HeadingFeed }) => {
  const { colors } = useTheme();
  const styles = useStyles();
  const { dialAreaHeight, dialSize, hasFreeCorners } = useCompassLayout();

  return (
    <View style={styles.section}>
      <View style={[styles.dialArea, { height: dialAreaHeight }]}>
        <Gradient
          direction="down"
          startColor={colors.primary}
          endColor={colors.primaryGradientEnd}
        />
        <Dial feed={feed} size={dialSize} />
        {hasFreeCorners && <SkyFigures style={styles.topCorners} />}
        {hasFreeCorners && <OldDeclinationNote style={styles.bottomCorner} />}
      </View>
      <GuidanceLine feed={feed} />
      {!hasFreeCorners && <OldDeclinationNote style={styles.noteBelow} />}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  // The gradient ends above the guidance line, whose red text has too little contrast on the start colour.
  section: {
    paddingBottom: PANEL_RADIUS,
    backgroundColor: colors.primaryGradientEnd,
  },
  dialArea: { alignItems: 'center', justifyContent: 'center' },
  topCorners: {
    position: 'absolute',
    top: 8,
    left: CONTENT_MARGIN,
    right: CONTENT_MARGIN,
  },
  bottomCorner: {
    position: 'absolute',
    bottom: 4,
    left: CONTENT_MARGIN,
    width: 92,
  },
  noteBelow: { paddingHorizontal: CONTENT_MARGIN, paddingBottom: 12 },
}));
