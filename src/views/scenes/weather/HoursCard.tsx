import { memo } from 'react';
import { StyleSheet } from 'react-native';

import type { ToZonedTime } from '~/lib/weather/zone';
import { Card } from '~/views/components/Card';

import { HourStrip } from './HourStrip';
import type { Outlook } from './useWeather';

const HOUR_COUNT = 24;

interface Props {
  outlook: Outlook;
  toZonedTime: ToZonedTime;
}

/** Memoized, because the scene also renders at each change in the state of a request. */
export const HoursCard = memo(function HoursCard({
  outlook,
  toZonedTime,
}: Props) {
  return (
    <Card style={styles.card}>
      <HourStrip
        hours={outlook.hours.slice(0, HOUR_COUNT)}
        toZonedTime={toZonedTime}
        startsNow={!outlook.isPresentForecast}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: 12 },
});
