import { StyleSheet, View } from 'react-native';

import { useTheme } from '~/hooks/useTheme';
import type { HeadingFeed } from '~/runtime/headingFeed';
import { Gradient } from '~/views/components/Gradient';

import { Dial } from './dial';
import { DialNotes } from './DialNotes';
import { GuidanceLine } from './guidance';
import { PANEL_RADIUS, useCompassLayout } from './layout';

/** The dial and its guidance, on the header's colour. */
export const DialSection = ({ feed }: { feed: HeadingFeed }) => {
  const { colors } = useTheme();
  const { dialAreaHeight, dialSize, isCompact } = useCompassLayout();

  return (
    <View style={styles.section}>
      <Gradient
        direction="down"
        startColor={colors.primary}
        endColor={colors.primaryGradientEnd}
      />
      <View style={[styles.dialArea, { height: dialAreaHeight }]}>
        <Dial feed={feed} size={dialSize} />
        {!isCompact && <DialNotes style={styles.notesInCorners} />}
      </View>
      <GuidanceLine feed={feed} />
      {isCompact && <DialNotes />}
    </View>
  );
};

const styles = StyleSheet.create({
  section: { paddingBottom: PANEL_RADIUS },
  dialArea: { alignItems: 'center', justifyContent: 'center' },
  notesInCorners: { position: 'absolute', inset: 0, top: 10 },
});
