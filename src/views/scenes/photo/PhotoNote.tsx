import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, useTheme } from '~/hooks/useTheme';
import {
  CARD_RADIUS,
  MIN_TOUCH_SIZE,
  SCREEN_MARGIN,
  TEXT_VARIANTS,
} from '~/util/theme';
import { Icon } from '~/views/components/Icon';
import { Text } from '~/views/components/Text';
import { Touchable } from '~/views/components/Touchable';

const TOP_MARGIN = 8;
const PADDING = 10;

/** Shows as many lines as the photo leaves room for, and at least one. The editor shows them all. */
export const PhotoNote = ({
  note,
  onPress,
}: {
  note: string;
  onPress: () => void;
}) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const lineHeight = TEXT_VARIANTS.body.lineHeight * useTheme().fontScale;
  const [height, setHeight] = useState(0);
  const spacing = TOP_MARGIN + 2 * (PADDING + 1);
  const lineCount = Math.max(1, Math.floor((height - spacing) / lineHeight));

  return (
    <View
      style={[styles.area, { minHeight: spacing + lineHeight }]}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
    >
      <Touchable
        aria-label={note ? t('Edit note: {{note}}', { note }) : t('Add a note')}
        onPress={onPress}
        style={styles.card}
      >
        <Text
          color={note ? 'text' : 'textMuted'}
          numberOfLines={lineCount}
          style={styles.text}
        >
          {note || t('Add a note')}
        </Text>
        <Icon name="create-outline" size={20} color="accent" />
      </Touchable>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  area: { flex: 1, paddingTop: TOP_MARGIN, paddingHorizontal: SCREEN_MARGIN },
  card: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: PADDING,
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
    borderColor: colors.controlOutline,
    backgroundColor: colors.surface,
  },
  text: { flex: 1 },
}));
