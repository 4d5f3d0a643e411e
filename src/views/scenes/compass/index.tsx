import { ScrollView, StyleSheet, View } from 'react-native';

import { useHeadingFeed } from '~/hooks/useHeading';
import { useKeepAwake } from '~/hooks/useKeepAwake';

import { AltitudeCard } from './AltitudeCard';
import { DialSection } from './DialSection';
import { GuidanceCard } from './GuidanceCard';
import { InstrumentsCard } from './InstrumentsCard';
import { PositionCard } from './PositionCard';
import { SpeedCard } from './SpeedCard';
import { TripSummary } from './TripSummary';

export const CompassScene = () => {
  const feed = useHeadingFeed();
  useKeepAwake();

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <DialSection feed={feed} />
      <View style={styles.cards}>
        <GuidanceCard feed={feed} />
        <PositionCard />
        <View style={styles.row}>
          <AltitudeCard />
          <SpeedCard />
        </View>
        <InstrumentsCard feed={feed} />
      </View>
      <TripSummary />
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: 12 },
  cards: { gap: 8 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
