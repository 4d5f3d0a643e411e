import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '~/hooks/useTheme';
import { TEXT_VARIANTS } from '~/util/theme';
import { Skeleton } from '~/views/components/Skeleton';
import { Text } from '~/views/components/Text';

/** The title shares its row with three buttons, and larger text would cut most names short. */
const MAX_TITLE_FONT_SCALE = 1.2;

/** Always two lines high, so that the card holds still while the name changes. */
const useTitleStyle = () => {
  const scale = Math.min(useTheme().fontScale, MAX_TITLE_FONT_SCALE);
  return [
    styles.title,
    { minHeight: 2 * TEXT_VARIANTS.title.lineHeight * scale },
  ];
};

export const CardTitle = ({
  title,
  subtitle,
}: {
  title: string;
  subtitle?: string;
}) => (
  <View accessible role="heading" style={useTitleStyle()}>
    <Text
      variant="title"
      numberOfLines={subtitle ? 1 : 2}
      maxFontScale={MAX_TITLE_FONT_SCALE}
    >
      {title}
    </Text>
    {!!subtitle && (
      <Text
        variant="secondary"
        color="textMuted"
        numberOfLines={1}
        maxFontScale={MAX_TITLE_FONT_SCALE}
      >
        {subtitle}
      </Text>
    )}
  </View>
);

export const CardTitleSkeleton = () => {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('Looking up the name')}
      style={[useTitleStyle(), styles.skeleton]}
    >
      <Skeleton width="60%" height={16} />
      <Skeleton width="85%" height={10} />
    </View>
  );
};

const styles = StyleSheet.create({
  title: { flex: 1, justifyContent: 'center' },
  skeleton: { gap: 6 },
});
