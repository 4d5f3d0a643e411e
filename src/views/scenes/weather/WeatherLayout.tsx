import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN } from '~/util/theme';
import { Gradient } from '~/views/components/Gradient';

import type { SkyColors } from './skyColors';

const CARD_OVERLAP = 28;

interface Props {
  sky: SkyColors;
  /** Drawn on the continuation of the header. */
  summary: ReactNode;
  /** Cards, of which the first overlaps the summary's background. */
  children: ReactNode;
}

export const WeatherLayout = ({ sky, summary, children }: Props) => (
  <>
    <View style={styles.summary}>
      <Gradient direction="down" startColor={sky[0]} endColor={sky[1]} />
      {summary}
    </View>
    <View style={styles.cards}>{children}</View>
  </>
);

const styles = StyleSheet.create({
  summary: {
    paddingHorizontal: 20,
    paddingBottom: CARD_OVERLAP + 12,
  },
  cards: {
    gap: 8,
    marginTop: -CARD_OVERLAP,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: 12,
  },
});
