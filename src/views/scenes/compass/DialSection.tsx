import { StyleSheet, View } from 'react-native';

import { useTheme } from '~/hooks/useTheme';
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
  const { dialAreaHeight, dialSize, hasFreeCorners } = useCompassLayout();

  return (
    <View style={styles.section}>
      <Gradient
        direction="down"
        startColor={colors.primary}
        endColor={colors.primaryGradientEnd}
      />
      <View style={[styles.dialArea, { height: dialAreaHeight }]}>
        <Dial feed={feed} size={dialSize} />
        {hasFreeCorners && <SkyFigures style={styles.topCorners} />}
        {hasFreeCorners && <OldDeclinationNote style={styles.bottomCorner} />}
      </View>
      <GuidanceLine feed={feed} />
      {!hasFreeCorners && <OldDeclinationNote style={styles.noteBelow} />}
    </View>
  );
};

const styles = StyleSheet.create({
  section: { paddingBottom: PANEL_RADIUS },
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
});
