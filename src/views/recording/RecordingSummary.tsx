import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '~/util/theme';
import { Icon } from '~/views/components/Icon';
import { Text } from '~/views/components/Text';
import { Touchable } from '~/views/components/Touchable';

import { usePauseNotice } from './usePauseNotice';
import { useRecordingActions } from './useRecordingActions';
import { useRecordingTotals } from './useRecordingTotals';

/** The running recording on Compass. It opens the recording's menu. */
export const RecordingSummary = () => {
  const { t } = useTranslation();
  const totals = useRecordingTotals();
  const pauseNotice = usePauseNotice();
  const { openMenu } = useRecordingActions();

  return (
    <Touchable
      aria-label={t('Recording · {{totals}}', {
        totals: pauseNotice ? `${totals} · ${pauseNotice}` : totals,
      })}
      onPress={openMenu}
      style={styles.summary}
    >
      <Icon name="radio-button-on" size={16} color="deviation" />
      <View style={styles.text}>
        <Text variant="secondary" weight="semibold" isTabular>
          {totals}
        </Text>
        {pauseNotice && (
          <Text variant="caption" color="warning">
            {pauseNotice}
          </Text>
        )}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  summary: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  text: { flexShrink: 1 },
});
