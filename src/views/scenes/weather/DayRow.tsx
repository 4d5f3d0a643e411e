import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '~/hooks/useTheme';
import type { ForecastDay } from '~/lib/weather/forecast';
import type { TemperatureScale } from '~/lib/weather/temperatureScale';
import { describeWeather } from '~/lib/weather/weatherCodes';
import { Text } from '~/views/components/Text';

import { RangeBar } from './RangeBar';
import { useWeatherFormatter } from './useWeatherFormatter';
import { WeatherIcon } from './WeatherIcon';

interface Props {
  day: ForecastDay;
  name: string;
  /** Marked on the bar, for today only. */
  presentTempC: number | null;
  getLevel: TemperatureScale;
}

export const DayRow = ({ day, name, presentTempC, getLevel }: Props) => {
  const { t } = useTranslation();
  const { fontScale, hasLargeText } = useTheme();
  const { formatDegrees, formatPercent } = useWeatherFormatter();

  const low = formatDegrees(day.minC);
  const high = formatDegrees(day.maxC);
  const precipitation = formatPercent(day.precipitationPct);
  const label = t(
    '{{name}}: {{low}} to {{high}}, {{description}}. Precipitation {{precipitation}}.',
    {
      name,
      low,
      high,
      description: describeWeather(day.code, t),
      precipitation,
    },
  );
  const numberWidth = { width: 38 * fontScale };

  return (
    <View
      accessible
      aria-label={label}
      testID="day"
      style={hasLargeText ? styles.stackedRow : styles.row}
    >
      <View style={[styles.part, !hasLargeText && styles.summary]}>
        <Text weight="medium" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        <WeatherIcon code={day.code} isDay size={30} />
        <Text
          variant="caption"
          weight="semibold"
          color="accent"
          isTabular
          style={numberWidth}
        >
          {day.precipitationPct === 0 ? '' : precipitation}
        </Text>
      </View>
      <View style={[styles.part, !hasLargeText && styles.range]}>
        <Text color="textMuted" align="right" isTabular style={numberWidth}>
          {low}
        </Text>
        <RangeBar
          minLevel={getLevel(day.minC)}
          maxLevel={getLevel(day.maxC)}
          markerLevel={getLevel(presentTempC)}
        />
        <Text weight="semibold" align="right" isTabular style={numberWidth}>
          {high}
        </Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: 40, flexDirection: 'row', alignItems: 'center' },
  stackedRow: { paddingVertical: 8 },
  part: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  summary: { width: 136 },
  range: { flex: 1 },
  name: { flex: 1 },
});
