import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useLanguage } from '~/hooks/useFormatters';
import { useTheme } from '~/hooks/useTheme';
import type { Day } from '~/lib/weather/days';
import type { TemperatureScale } from '~/lib/weather/temperatureScale';
import { describeWeather } from '~/lib/weather/weatherCodes';
import { formatTime } from '~/util/time';
import { joinMeasurement } from '~/util/units';
import { Icon } from '~/views/components/Icon';
import { Text } from '~/views/components/Text';
import { Touchable } from '~/views/components/Touchable';

import { GustBadge } from './GustBadge';
import { RangeBar } from './RangeBar';
import { useConditionReadings } from './useConditionReadings';
import { useWeatherFormatter } from './useWeatherFormatter';
import { WeatherIcon } from './WeatherIcon';
import { WindArrow } from './WindArrow';

/** Fits "−10°" and "100°" in semibold. */
const DEGREES_WIDTH = 41;
/** Fits "Today", so that large text wraps every row alike. */
const NAME_WIDTH = 48;
const SUMMARY_WIDTH = 176;
/** On a narrower screen the temperatures take a line of their own. */
const MIN_SINGLE_LINE_WIDTH = 360;

interface Props {
  day: Day;
  /** Marked on the bar, for today only. */
  presentTempC: number | null;
  getLevel: TemperatureScale;
  isOpen: boolean;
  onPress: () => void;
}

export const DayRow = ({
  day,
  presentTempC,
  getLevel,
  isOpen,
  onPress,
}: Props) => {
  const { t } = useTranslation();
  const language = useLanguage();
  const { fontScale } = useTheme();
  const { width } = useWindowDimensions();
  const { formatDegrees, formatPercent, formatWindSpeed } =
    useWeatherFormatter();
  const { describeReadings } = useConditionReadings();

  const isStacked = width < MIN_SINGLE_LINE_WIDTH * fontScale;
  const midnight = { timeMs: Date.parse(day.date), utcOffsetMinutes: 0 };
  const name = day.isToday
    ? t('Today')
    : formatTime(midnight, 'weekday', language);
  const low = formatDegrees(day.minC);
  const high = formatDegrees(day.maxC);
  const label = [
    name,
    t('{{low}} to {{high}}', { low, high }),
    day.code !== null && describeWeather(day.code, t),
    ...describeReadings(day),
  ];
  const degreesStyle = { minWidth: DEGREES_WIDTH * fontScale };

  return (
    <Touchable
      aria-label={label.filter(Boolean).join('. ')}
      aria-expanded={isOpen}
      testID="day"
      onPress={onPress}
      style={styles.row}
    >
      <View style={isStacked ? styles.stacked : styles.singleLine}>
        <View
          style={[
            styles.part,
            isStacked ? styles.wrapping : { width: SUMMARY_WIDTH * fontScale },
          ]}
        >
          <Text
            weight="semibold"
            numberOfLines={1}
            style={[
              styles.name,
              isStacked && { minWidth: NAME_WIDTH * fontScale },
            ]}
          >
            {name}
          </Text>
          <View style={[styles.weather, { minWidth: 34 * fontScale }]}>
            <WeatherIcon code={day.code} isDay={day.hasDaylight} size={28} />
            {day.precipitationPct ? (
              <Text variant="caption" color="accent" isTabular>
                {formatPercent(day.precipitationPct)}
              </Text>
            ) : null}
          </View>
          <View style={styles.wind}>
            {day.gustMs !== null && (
              <GustBadge
                gustMs={day.gustMs}
                text={joinMeasurement(formatWindSpeed(day.gustMs))}
              >
                <WindArrow windDirDeg={day.windDirDeg} size={12} />
              </GustBadge>
            )}
          </View>
        </View>
        <View style={[styles.part, !isStacked && styles.range]}>
          <Text color="textMuted" align="right" isTabular style={degreesStyle}>
            {low}
          </Text>
          <RangeBar
            minLevel={getLevel(day.minC)}
            maxLevel={getLevel(day.maxC)}
            markerLevel={getLevel(presentTempC)}
          />
          <Text weight="semibold" isTabular style={degreesStyle}>
            {high}
          </Text>
          <Icon
            name={isOpen ? 'chevron-up' : 'chevron-down'}
            size={14}
            color="textMuted"
          />
        </View>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    justifyContent: 'center',
    paddingLeft: 16,
    paddingRight: 12,
    paddingVertical: 4,
  },
  singleLine: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  stacked: { gap: 4, paddingVertical: 4 },
  part: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  wrapping: { flexWrap: 'wrap' },
  name: { flexGrow: 1, flexShrink: 1 },
  weather: { alignItems: 'center' },
  wind: { minWidth: 80 },
  range: { flex: 1 },
});
