import { ScrollView, StyleSheet } from 'react-native';

import { useHeadingFeed } from '~/hooks/useHeading';
import { useKeepAwake } from '~/hooks/useKeepAwake';
import { PaletteContext } from '~/hooks/useTheme';

import { CompassHeader } from './CompassHeader';
import { DialSection } from './DialSection';
import { ReadingsPanel } from './panel';

export const CompassScene = () => {
  const feed = useHeadingFeed();
  useKeepAwake();

  return (
    <>
      <CompassHeader />
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <PaletteContext value="primary">
          <DialSection feed={feed} />
        </PaletteContext>
        <ReadingsPanel feed={feed} />
      </ScrollView>
    </>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
