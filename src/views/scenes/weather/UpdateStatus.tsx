import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTimeFormatter } from '~/hooks/useFormatters';
import type { Outlook } from '~/lib/weather/outlook';
import { Icon } from '~/views/components/Icon';
import { Text } from '~/views/components/Text';

interface Props {
  outlook: Outlook;
  fetchedAtMs: number;
  nowMs: number;
  isOffline: boolean;
}

export const UpdateStatus = ({
  outlook,
  fetchedAtMs,
  nowMs,
  isOffline,
}: Props) => {
  const { t } = useTranslation();
  const { formatLocalTime, formatPastTime } = useTimeFormatter();
  const time = formatPastTime(fetchedAtMs, nowMs);

  return (
    <View style={styles.row}>
      {isOffline ? (
        <View style={styles.offline}>
          <Icon name="cloud-offline-outline" size={16} color="sunOnPrimary" />
          <Text
            variant="secondary"
            weight="semibold"
            color="onPrimary"
            style={styles.offlineText}
          >
            {t('Offline – updated {{time}}', { time })}
          </Text>
        </View>
      ) : (
        <Text variant="secondary" color="onPrimaryMuted">
          {t('Updated {{time}}', { time })}
        </Text>
      )}
      {outlook.isPresentForecast && (
        <Text variant="secondary" color="onPrimaryMuted">
          {t('Forecast for {{time}}', {
            time: formatLocalTime(outlook.present.timeMs, 'time'),
          })}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
    marginTop: 4,
  },
  offline: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  offlineText: { flexShrink: 1 },
});
