import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '~/hooks/useTheme';
import { MAX_BAR_FONT_SCALE } from '~/views/components/Header';
import { Icon } from '~/views/components/Icon';
import { Text } from '~/views/components/Text';

import { usePauseNotice } from './usePauseNotice';
import { useRecordingTotals } from './useRecordingTotals';

/** Shows above the tab bar that a recording is running. */
export const RecordingStrip = () => {
  const { t } = useTranslation();
  const styles = useStyles();
  const totals = useRecordingTotals();
  const pauseNotice = usePauseNotice();

  return (
    <View style={[styles.strip, pauseNotice !== null && styles.paused]}>
      <Icon name="radio-button-on" size={14} color="deviation" />
      <Text
        variant="caption"
        weight="semibold"
        color={pauseNotice ? 'warning' : 'text'}
        numberOfLines={1}
        maxFontScale={MAX_BAR_FONT_SCALE}
        isTabular
      >
        {t('Recording · {{totals}}', { totals: pauseNotice ?? totals })}
      </Text>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  strip: {
    height: 24,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    backgroundColor: colors.dangerSurface,
  },
  paused: { backgroundColor: colors.warningSurface },
}));
