import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useUnitFormatter } from '~/hooks/useFormatters';
import { useTheme } from '~/hooks/useTheme';
import { getChill } from '~/lib/weather/chill';
import { describeComingHours } from '~/lib/weather/describeComingHours';
import { describeWeather } from '~/lib/weather/weatherCodes';
import type { ToZonedTime } from '~/lib/weather/zone';
import { formatTime } from '~/util/time';
import { joinMeasurement } from '~/util/units';
import { Text } from '~/views/components/Text';

import type { Outlook } from './useWeather';
import { useWeatherFormatter } from './useWeatherFormatter';
import { WeatherIcon } from './WeatherIcon';

/** The number is already four times the size of body text, and "−40" must fit beside the icon. */
const MAX_TEMPERATURE_FONT_SCALE = 1.1;
const NO_BREAK_SPACE = '\u00A0';

interface Props {
  outlook: Outlook;
  toZonedTime: ToZonedTime;
}

export const CurrentSummary = ({ outlook, toZonedTime }: Props) => {
  const { t } = useTranslation();
  const { hasLargeText } = useTheme();
  const { formatTemperature } = useUnitFormatter();
  const { formatDegrees, formatWindSpeed } = useWeatherFormatter();
  const { present: conditions, hours } = outlook;

  const temperature = formatTemperature(conditions.tempC);
  const chill = getChill(conditions);
  const degrees = formatDegrees(chill.tempC);
  const chillText =
    chill.kind === 'windChill'
      ? t('Wind chill {{degrees}}', { degrees })
      : t('Feels like {{degrees}}', { degrees });
  const descriptions = [
    conditions.code !== null && describeWeather(conditions.code, t),
    chill.tempC !== null && chillText,
  ];
  const comingHours = describeComingHours(hours, {
    t,
    formatClockTime: timeMs => formatTime(toZonedTime(timeMs), 'time'),
    formatSpeed: speedMs =>
      joinMeasurement(formatWindSpeed(speedMs)).replace(' ', NO_BREAK_SPACE),
  });

  return (
    <>
      <View style={styles.row}>
        <View
          accessible
          aria-label={`${t('Temperature')}: ${joinMeasurement(temperature)}`}
          style={styles.temperature}
        >
          <Text
            variant="temperature"
            color="onPrimary"
            maxFontScale={MAX_TEMPERATURE_FONT_SCALE}
          >
            {temperature.value}
          </Text>
          {conditions.tempC !== null && (
            <Text
              variant="value"
              weight="regular"
              color="onPrimary"
              maxFontScale={MAX_TEMPERATURE_FONT_SCALE}
              style={styles.unit}
            >
              {temperature.unit}
            </Text>
          )}
        </View>
        <View style={styles.icon}>
          <WeatherIcon
            code={conditions.code}
            isDay={conditions.isDay}
            size={88}
            isOnPrimary
          />
        </View>
      </View>
      <Text weight="semibold" color="onPrimary">
        {descriptions.filter(Boolean).join(hasLargeText ? '\n' : ' · ')}
      </Text>
      {comingHours !== '' && (
        <Text color="onPrimary" style={styles.comingHours}>
          {comingHours}
        </Text>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  temperature: { flexDirection: 'row', gap: 2 },
  unit: { marginTop: 10 },
  comingHours: { marginTop: 4 },
  // The drawing has a margin of its own, which may overlap the next line.
  icon: { marginBottom: -6 },
});
