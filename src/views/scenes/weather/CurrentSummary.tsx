import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useUnitFormatter } from '~/hooks/useFormatters';
import { useTheme } from '~/hooks/useTheme';
import { getChill } from '~/lib/weather/chill';
import type { Conditions } from '~/lib/weather/forecast';
import { describeWeather } from '~/lib/weather/weatherCodes';
import { joinMeasurement } from '~/util/units';
import { Text } from '~/views/components/Text';

import { useWeatherFormatter } from './useWeatherFormatter';
import { WeatherIcon } from './WeatherIcon';

/** The number is already four times the size of body text, and "−40" must fit beside the icon. */
const MAX_TEMPERATURE_FONT_SCALE = 1.1;

export const CurrentSummary = ({ conditions }: { conditions: Conditions }) => {
  const { t } = useTranslation();
  const { hasLargeText } = useTheme();
  const { formatTemperature } = useUnitFormatter();
  const { formatDegrees } = useWeatherFormatter();

  const temperature = formatTemperature(conditions.tempC);
  const chill = getChill(conditions);
  const degrees = formatDegrees(chill.tempC);
  const chillText =
    chill.kind === 'windChill'
      ? t('Wind chill {{degrees}}', { degrees })
      : t('Feels like {{degrees}}', { degrees });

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
            size={96}
            isOnPrimary
          />
        </View>
      </View>
      <Text weight="medium" color="onPrimary">
        {[describeWeather(conditions.code, t), chillText].join(
          hasLargeText ? '\n' : ' · ',
        )}
      </Text>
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
  // The drawing has a margin of its own, which may overlap the adjacent lines.
  icon: { marginTop: -10, marginBottom: -6 },
});
