import { ScrollView, StyleSheet } from 'react-native';

import { CompassSection } from './CompassSection';
import { GeneralSection } from './GeneralSection';
import { MeasurementsSection } from './MeasurementsSection';
import { StampSection } from './StampSection';
import { ThemeSection } from './ThemeSection';

export const SettingsScene = () => (
  <ScrollView contentContainerStyle={styles.content}>
    <ThemeSection />
    <MeasurementsSection />
    <CompassSection />
    <StampSection />
    <GeneralSection />
  </ScrollView>
);

const styles = StyleSheet.create({
  content: { paddingBottom: 24 },
});
