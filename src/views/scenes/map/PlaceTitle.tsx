import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '~/hooks/useTheme';
import { TEXT_VARIANTS } from '~/util/theme';
import { Skeleton } from '~/views/components/Skeleton';
import { Text } from '~/views/components/Text';

import { MAX_CARD_FONT_SCALE } from './layout';
import type { PlaceLookup } from './usePlaceLookup';

const HEIGHT =
  TEXT_VARIANTS.title.lineHeight + TEXT_VARIANTS.secondary.lineHeight;

/** The name and the address, or why there are none. Its height is constant, so the card holds still during a pan. */
export const PlaceTitle = ({ place }: { place: PlaceLookup }) => {
  const { t } = useTranslation();
  const scale = Math.min(useTheme().fontScale, MAX_CARD_FONT_SCALE);
  const style = [styles.title, { height: HEIGHT * scale }];

  if (place.status === 'loading') {
    return (
      <View
        accessible
        role="progressbar"
        aria-label={t('Looking up the name')}
        style={[style, styles.skeleton]}
      >
        <Skeleton width="55%" height={16 * scale} />
        <Skeleton width="80%" height={10 * scale} />
      </View>
    );
  }

  const reasons = {
    unnamed: t('Nothing here has a name'),
    offline: t('Its name needs a connection'),
    failed: t('Its name could not be looked up'),
  };
  const [title, subtitle] =
    place.status === 'named'
      ? [place.name, place.address]
      : [t('Selected point'), reasons[place.status]];
  const lineProps = { numberOfLines: 1, maxFontScale: MAX_CARD_FONT_SCALE };

  return (
    <View accessible style={style}>
      <Text variant="title" {...lineProps}>
        {title}
      </Text>
      {subtitle !== '' && (
        <Text variant="secondary" color="textMuted" {...lineProps}>
          {subtitle}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  title: { flex: 1, justifyContent: 'center' },
  skeleton: { gap: 6 },
});
