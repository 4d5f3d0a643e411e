import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useUnitFormatter } from '~/hooks/useFormatters';
import { useTheme } from '~/hooks/useTheme';
import { getAverageSpeedMs } from '~/lib/stats/stats';
import { useAppSelector } from '~/store/hooks';
import { selectHasStats, selectPositionReading } from '~/store/selectors';
import { Reading } from '~/views/components/Reading';

export const StatisticsRow = () => {
  const { t } = useTranslation();
  const { hasLargeText } = useTheme();
  const { formatAltitude, formatSpeed } = useUnitFormatter();
  const reading = useAppSelector(selectPositionReading);
  const stats = useAppSelector(state => state.trip.stats);
  const hasStats = useAppSelector(selectHasStats);
  const style = hasLargeText ? styles.fullWidth : styles.halfWidth;

  return (
    <View style={styles.row}>
      <Reading
        variant="value"
        label={t('Altitude')}
        {...formatAltitude(reading?.altM ?? null)}
        detail={t('Min {{min}} · Max {{max}}', {
          min: formatAltitude(stats.minAltM).value,
          max: formatAltitude(stats.maxAltM).value,
        })}
        isMuted={reading?.isStale}
        style={style}
      />
      <Reading
        variant="value"
        label={t('Speed')}
        {...formatSpeed(reading?.speedMs ?? null)}
        detail={t('Max {{max}} · Avg {{average}}', {
          max: formatSpeed(hasStats ? stats.maxSpeedMs : null).value,
          average: formatSpeed(getAverageSpeedMs(stats)).value,
        })}
        style={style}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 8,
    paddingTop: 6,
    paddingBottom: 4,
  },
  halfWidth: { width: '50%' },
  fullWidth: { width: '100%' },
});
