import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '~/hooks/useTheme';
import type { Conditions } from '~/lib/weather/forecast';
import { Card } from '~/views/components/Card';
import { Divider } from '~/views/components/Divider';
import { Reading } from '~/views/components/Reading';

import { useWeatherFormatter } from './useWeatherFormatter';
import { WindArrow } from './WindArrow';

export const ConditionsCard = ({ conditions }: { conditions: Conditions }) => {
  const { t } = useTranslation();
  const { fontScale } = useTheme();
  const { formatInteger, formatWindSpeed, formatWindDirection } =
    useWeatherFormatter();
  const narrow = [styles.column, { flexBasis: 82 * fontScale }];
  const wide = [styles.column, { flexBasis: 112 * fontScale }];

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Reading
          label={t('Wind')}
          {...formatWindSpeed(conditions.windMs)}
          style={narrow}
        />
        <Reading
          label={t('Gusts')}
          {...formatWindSpeed(conditions.gustMs)}
          style={narrow}
        />
        <View style={[wide, styles.direction]}>
          <Reading
            label={t('Wind direction')}
            value={formatWindDirection(conditions.windDirDeg)}
            style={styles.directionReading}
          />
          <WindArrow windDirDeg={conditions.windDirDeg} size={22 * fontScale} />
        </View>
      </View>
      <Divider />
      <View style={styles.row}>
        <Reading
          label={t('Humidity')}
          value={formatInteger(conditions.humidityPct)}
          unit="%"
          style={narrow}
        />
        <Reading
          label={t('Precipitation')}
          value={formatInteger(conditions.precipitationPct)}
          unit="%"
          style={narrow}
        />
        <Reading
          label={t('Sea-level pressure')}
          value={formatInteger(conditions.pressureHpa)}
          unit="hPa"
          style={wide}
        />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 8, paddingVertical: 10 },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 4, rowGap: 8 },
  column: { flexGrow: 1, flexShrink: 1 },
  direction: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  directionReading: { flexShrink: 1 },
});
