import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '~/hooks/useFormatters';
import { getApproximateDistanceM } from '~/lib/geo/geodesic';
import { isSameCell } from '~/lib/weather/point';
import { useServices } from '~/services/context';
import { useAppSelector } from '~/store/hooks';
import { selectPositionReading } from '~/store/selectors';
import { formatDuration } from '~/util/duration';
import { formatTime, isSameDay } from '~/util/time';
import { Icon, type IconName } from '~/views/components/Icon';
import { Text } from '~/views/components/Text';

import { describeFailure } from './describeFailure';
import { useForecastHeight } from './useForecastHeight';
import type { Outlook, Weather } from './useWeather';
import { useWeatherFormatter } from './useWeatherFormatter';

const Notice = ({ icon, text }: { icon: IconName; text: string }) => (
  <View style={styles.notice}>
    <Icon name={icon} size={16} color="sunOnPrimary" />
    <Text
      variant="secondary"
      weight="semibold"
      color="onPrimary"
      isTabular
      style={styles.noticeText}
    >
      {text}
    </Text>
  </View>
);

const StaleFixNotice = () => {
  const { t } = useTranslation();
  const duration = useAppSelector(state => {
    const reading = selectPositionReading(state);
    return reading?.isStale ? formatDuration(reading.ageMs / 1000, t) : null;
  });

  return (
    duration && (
      <Notice
        icon="time-outline"
        text={t('Your position is from {{duration}} ago', { duration })}
      />
    )
  );
};

interface Props {
  weather: Weather;
  outlook: Outlook;
}

/** The forecast's height, age and zone, and each way in which it may not apply. */
export const ForecastStatus = ({ weather, outlook }: Props) => {
  const { t } = useTranslation();
  const { clock } = useServices();
  const language = useLanguage();
  const { formatWholeDistance } = useWeatherFormatter();
  const { place, point, failure, nowMs, toZonedTime } = weather;
  const { forecast, present, isPresentForecast } = outlook;
  const height = useForecastHeight(forecast, place);

  const now = toZonedTime(nowMs);
  const fetchedAt = toZonedTime(forecast.fetchedAtMs);
  const fetchTime = formatTime(fetchedAt, 'time');
  const time = isSameDay(fetchedAt, now)
    ? fetchTime
    : `${formatTime(fetchedAt, 'dayMonth', language)} ${fetchTime}`;

  const details = [
    !height?.isMismatch && height?.text,
    !failure && t('Updated {{time}}', { time }),
    isPresentForecast &&
      t('Forecast for {{time}}', {
        time: formatTime(toZonedTime(present.timeMs), 'time'),
      }),
    now.utcOffsetMinutes !== clock.getUtcOffsetMinutes(nowMs) &&
      t('Times in GMT{{offset}}', { offset: formatTime(now, 'utcOffset') }),
  ].filter(Boolean);

  return (
    <View style={styles.status}>
      {details.length > 0 && (
        <Text variant="secondary" color="onPrimary">
          {details.join(' · ')}
        </Text>
      )}
      {!place && <StaleFixNotice />}
      {point && !isSameCell(forecast, point) && (
        <Notice
          icon="location-outline"
          text={t('Weather {{distance}} away', {
            distance: formatWholeDistance(
              getApproximateDistanceM(point, forecast),
            ),
          })}
        />
      )}
      {height?.isMismatch && <Notice icon="swap-vertical" text={height.text} />}
      {failure && (
        <Notice
          icon="cloud-offline-outline"
          text={t('Offline – updated {{time}}', { time })}
        />
      )}
      {failure && failure.cause !== 'offline' && (
        <Text variant="secondary" color="onPrimary">
          {describeFailure(failure, t)}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  status: { gap: 4, marginTop: 4 },
  notice: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  noticeText: { flexShrink: 1 },
});
