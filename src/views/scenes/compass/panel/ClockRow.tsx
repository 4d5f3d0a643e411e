import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTimeFormatter } from '~/hooks/useFormatters';
import { useTimeMs } from '~/hooks/useTimeMs';
import { SECOND_MS } from '~/util/time';
import { Text } from '~/views/components/Text';

interface ClockProps {
  /** What a screen reader says before the value. */
  label: string;
  value: string;
  suffix?: string;
}

const ClockReading = ({ label, value, suffix }: ClockProps) => (
  <View accessible aria-label={`${label}: ${value}`} style={styles.clock}>
    <Text variant="secondary" weight="semibold" isTabular>
      {value}
    </Text>
    {suffix && (
      <Text variant="secondary" color="textMuted">
        {suffix}
      </Text>
    )}
  </View>
);

export const ClockRow = () => {
  const { t } = useTranslation();
  const { formatLocalTime, formatGmtTime } = useTimeFormatter();
  const nowMs = useTimeMs(SECOND_MS);

  return (
    <View style={styles.row}>
      <ClockReading
        label={t('Local')}
        value={formatLocalTime(nowMs, 'timeWithSeconds')}
        suffix={t('local')}
      />
      <ClockReading
        label="GMT"
        value={formatGmtTime(nowMs, 'timeWithSeconds')}
        suffix="GMT"
      />
      <ClockReading
        label={t('Date')}
        value={formatLocalTime(nowMs, 'weekdayDate')}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
    rowGap: 2,
    paddingVertical: 6,
  },
  clock: { flexDirection: 'row', gap: 4 },
});
