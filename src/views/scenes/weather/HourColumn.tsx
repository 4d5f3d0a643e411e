import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '~/hooks/useTheme';
import type { Conditions } from '~/lib/weather/forecast';
import { describeWeather } from '~/lib/weather/weatherCodes';
import { TEXT_VARIANTS } from '~/util/theme';
import { joinMeasurement } from '~/util/units';
import { Text } from '~/views/components/Text';

import { CURVE_HEIGHT, getCurveY } from './TemperatureCurve';
import { useWeatherFormatter } from './useWeatherFormatter';
import { WeatherIcon } from './WeatherIcon';
import { WindArrow } from './WindArrow';

const ICON_SIZE = 32;
const LABEL_GAP = 4;

/** The dimensions that the columns share with the curve, which is one drawing behind them all. */
export const useHourLayout = () => {
  const { fontScale } = useTheme();
  const headerHeight =
    TEXT_VARIANTS.secondary.lineHeight * fontScale + ICON_SIZE + LABEL_GAP;
  const labelHeight = TEXT_VARIANTS.body.lineHeight * fontScale + LABEL_GAP;

  return {
    columnWidth: 54 * fontScale,
    headerHeight,
    chartHeight: labelHeight + CURVE_HEIGHT,
    curveTop: headerHeight + labelHeight,
  };
};

interface Props {
  hour: Conditions;
  time: string;
  /** The temperature as a fraction of the chart's range. */
  level: number | null;
}

export const HourColumn = ({ hour, time, level }: Props) => {
  const { t } = useTranslation();
  const { columnWidth, headerHeight, chartHeight } = useHourLayout();
  const { formatDegrees, formatPercent, formatWindSpeed, formatWindDirection } =
    useWeatherFormatter();

  const degrees = formatDegrees(hour.tempC);
  const precipitation = formatPercent(hour.precipitationPct);
  const wind = formatWindSpeed(hour.windMs);
  const gusts = formatWindSpeed(hour.gustMs);
  const label = t(
    '{{time}}: {{degrees}}, {{description}}. Precipitation {{precipitation}}. Wind {{wind}}, gusts {{gusts}}. {{direction}}.',
    {
      time,
      degrees,
      description: describeWeather(hour.code, t),
      precipitation,
      wind: joinMeasurement(wind),
      gusts: joinMeasurement(gusts),
      direction: formatWindDirection(hour.windDirDeg),
    },
  );

  return (
    <View
      accessible
      aria-label={label}
      testID="hour"
      style={[styles.centred, { width: columnWidth }]}
    >
      <View style={[styles.header, { height: headerHeight }]}>
        <Text variant="secondary" color="textMuted" numberOfLines={1} isTabular>
          {time}
        </Text>
        <WeatherIcon code={hour.code} isDay={hour.isDay} size={ICON_SIZE} />
      </View>
      <View
        style={{ height: chartHeight, paddingTop: getCurveY(level ?? 0.5) }}
      >
        <Text weight="semibold" isTabular>
          {degrees}
        </Text>
      </View>
      <Text
        variant="caption"
        color={hour.precipitationPct ? 'accent' : 'textMuted'}
        weight={hour.precipitationPct ? 'semibold' : 'regular'}
        isTabular
        style={styles.precipitation}
      >
        {precipitation}
      </Text>
      <View style={styles.wind}>
        <WindArrow windDirDeg={hour.windDirDeg} size={14} />
        <Text variant="secondary" weight="semibold" isTabular>
          {wind.value}
        </Text>
      </View>
      <Text variant="secondary" color="textMuted" isTabular>
        {hour.gustMs === null ? gusts.value : `(${gusts.value})`}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  centred: { alignItems: 'center' },
  header: { alignItems: 'center', justifyContent: 'space-between' },
  precipitation: { marginTop: 4, marginBottom: 6 },
  wind: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
