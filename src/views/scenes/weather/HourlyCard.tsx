import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useTimeFormatter } from '~/hooks/useFormatters';
import type { Outlook } from '~/lib/weather/outlook';
import { createTemperatureScale } from '~/lib/weather/temperatureScale';
import { Divider } from '~/views/components/Divider';
import { Text } from '~/views/components/Text';

import { ForecastCard } from './ForecastCard';
import { HourColumn, useHourLayout } from './HourColumn';
import { TemperatureCurve } from './TemperatureCurve';
import { useWeatherFormatter } from './useWeatherFormatter';

export const HourlyCard = ({ outlook }: { outlook: Outlook }) => {
  const { t } = useTranslation();
  const { formatLocalTime } = useTimeFormatter();
  const { formatWindSpeed } = useWeatherFormatter();
  const { columnWidth, curveTop } = useHourLayout();
  const { hours, isPresentForecast } = outlook;

  const getLevel = createTemperatureScale(hours.map(hour => hour.tempC));
  const levels = hours.map(hour => getLevel(hour.tempC));

  return (
    <ForecastCard
      title={t('Next {{count}} hours', {
        count: hours.length,
      })}
    >
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroll}
        contentContainerStyle={styles.scrollContent}
      >
        <View style={styles.columns}>
          <View aria-hidden style={[styles.curve, { top: curveTop }]}>
            <TemperatureCurve levels={levels} columnWidth={columnWidth} />
          </View>
          {hours.map((hour, index) => (
            <HourColumn
              key={index}
              hour={hour}
              level={getLevel(hour.tempC)}
              time={
                index === 0 && !isPresentForecast
                  ? t('Now')
                  : formatLocalTime(hour.timeMs, 'time')
              }
            />
          ))}
        </View>
      </ScrollView>
      <Divider />
      <Text
        variant="caption"
        weight="regular"
        color="textMuted"
        style={styles.legend}
      >
        {t('Chance of precipitation · Wind (gusts) in {{unit}}', {
          unit: formatWindSpeed(null).unit,
        })}
      </Text>
    </ForecastCard>
  );
};

const styles = StyleSheet.create({
  // Cancels the card's padding, so that the columns scroll to its edges.
  scroll: { marginHorizontal: -14, marginBottom: 8 },
  scrollContent: { paddingHorizontal: 4 },
  columns: { flexDirection: 'row' },
  curve: { position: 'absolute' },
  legend: { marginTop: 8 },
});
