import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '~/hooks/useTheme';

import { Gradient } from './Gradient';

const CARD_OVERLAP = 28;

interface Props {
  /** Drawn on the continuation of the header. */
  summary: ReactNode;
  /** Cards, of which the first overlaps the summary's background. */
  children: ReactNode;
}

export const WeatherLayout = ({ summary, children }: Props) => {
  const { colors } = useTheme();

  return (
    <>
      <View style={styles.summary}>
        <Gradient
          direction="down"
          startColor={colors.primary}
          endColor={colors.primaryGradientEnd}
        />
        {summary}
      </View>
      <View style={styles.cards}>{children}</View>
    </>
  );
};

const styles = StyleSheet.create({
  summary: {
    paddingTop: 4,
    paddingHorizontal: 20,
    paddingBottom: CARD_OVERLAP + 12,
  },
  cards: {
    gap: 8,
    marginTop: -CARD_OVERLAP,
    paddingHorizontal: 12,
    paddingBottom: 12,
  },
});
