import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RequestFailure } from '~/lib/weather/request';
import { EmptyState } from '~/views/components/EmptyState';

import { describeFailure } from './describeFailure';
import { SunCard, type SunCardProps } from './SunCard';

interface Props extends SunCardProps {
  failure: RequestFailure;
  onRetry: () => void;
}

export const WeatherUnavailable = ({
  failure,
  onRetry,
  position,
  now,
}: Props) => {
  const { t } = useTranslation();
  const isClockWrong = failure === 'wrongClock';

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
      {!isClockWrong && (
        <View style={styles.sun}>
          <SunCard position={position} now={now} />
        </View>
      )}
    </EmptyState>
  );
};

const styles = StyleSheet.create({
  // As wide as the cards of a forecast.
  sun: { alignSelf: 'stretch', marginTop: 24, marginHorizontal: -20 },
});
