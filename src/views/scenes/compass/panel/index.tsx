import { View } from 'react-native';

import { createThemedStyles } from '~/hooks/useTheme';
import type { HeadingFeed } from '~/runtime/headingFeed';
import { Divider } from '~/views/components/Divider';

import { CONTENT_MARGIN, PANEL_RADIUS, useCompassLayout } from '../layout';
import { SkyFigures } from '../SkyFigures';
import { ClockRow } from './ClockRow';
import { InstrumentsRow } from './InstrumentsRow';
import { PositionRow } from './PositionRow';
import { StatisticsRow } from './StatisticsRow';
import { TripRow } from './TripRow';

export const ReadingsPanel = ({ feed }: { feed: HeadingFeed }) => {
  const styles = useStyles();
  const { hasFreeCorners } = useCompassLayout();

  return (
    <View style={styles.panel}>
      <PositionRow />
      <Divider />
      <StatisticsRow />
      <Divider />
      <InstrumentsRow feed={feed} />
      <Divider />
      <ClockRow />
      {!hasFreeCorners && <SkyFigures style={styles.skyFigures} />}
      <Divider />
      <TripRow />
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  panel: {
    flexGrow: 1,
    marginTop: -PANEL_RADIUS,
    paddingHorizontal: CONTENT_MARGIN,
    borderTopLeftRadius: PANEL_RADIUS,
    borderTopRightRadius: PANEL_RADIUS,
    backgroundColor: colors.surface,
  },
  skyFigures: {
    paddingVertical: 6,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
