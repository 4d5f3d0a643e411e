import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RequestFailure } from '~/lib/weather/request';
import { EmptyState } from '~/views/components/EmptyState';
import { Text } from '~/views/components/Text';

import { describeFailure } from './describeFailure';
import { PressureCard } from './PressureCard';
import { SunCard } from './SunCard';
import type { Weather } from './useWeather';

interface Props {
  weather: Weather;
  failure: RequestFailure;
  onRetry: () => void;
}

/** Keeps what needs no forecast: the barometer and the sun. */
export const WeatherUnavailable = ({ weather, failure, onRetry }: Props) => {
  const { t } = useTranslation();
  const { place, point, pressure, nowMs, toZonedTime } = weather;
  const position = place ?? point;
  const isClockWrong = failure.cause === 'wrongClock';

  return (
    <EmptyState
      icon={isClockWrong ? 'time-outline' : 'cloud-offline-outline'}
      title={
        isClockWrong
          ? t('Weather needs the right date')
          : t('Weather needs a connection')
      }
      message={describeFailure(failure, t)}
      action={{ label: t('Try again'), onPress: onRetry }}
    >
      <View style={styles.cards}>
        {pressure && <PressureCard report={pressure} seaLevelHpa={null} />}
        {position && !isClockWrong && (
          <SunCard
            position={position}
            nowMs={nowMs}
            toZonedTime={toZonedTime}
          />
        )}
        {place && !isClockWrong && (
          <Text variant="secondary" color="textMuted" align="center">
            {t('Times are in the phone’s time zone.')}
          </Text>
        )}
      </View>
    </EmptyState>
  );
};

const styles = StyleSheet.create({
  // As wide as the cards of a forecast.
  cards: { alignSelf: 'stretch', gap: 8, marginTop: 24, marginHorizontal: -20 },
});
