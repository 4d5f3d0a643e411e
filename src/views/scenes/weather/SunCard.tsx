import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '~/hooks/useTheme';
import type { Position } from '~/lib/geo/types';
import { getDaylight, type Daylight } from '~/lib/weather/daylight';
import type { ToZonedTime } from '~/lib/weather/zone';
import { formatDuration } from '~/util/duration';
import { formatTime, MINUTE_MS } from '~/util/time';
import { MISSING_VALUE } from '~/util/units';
import { Card } from '~/views/components/Card';
import { Reading } from '~/views/components/Reading';
import { Text } from '~/views/components/Text';

import { SunArc } from './SunArc';

function describeDaylight(
  { progress, timeToNextEventMs }: Daylight,
  t: TFunction,
): string {
  const isSunUp = progress !== null;
  if (timeToNextEventMs === null) {
    return isSunUp ? t('The sun stays up') : t('The sun stays down');
  }

  // Whole minutes, so that the duration agrees with the clock times beside it.
  const minutes = Math.max(Math.floor(timeToNextEventMs / MINUTE_MS), 1);
  const duration = formatDuration(minutes * 60, t);
  return isSunUp
    ? t('{{duration}} of daylight left', { duration })
    : t('Sunrise in {{duration}}', { duration });
}

interface Props {
  position: Position;
  nowMs: number;
  toZonedTime: ToZonedTime;
}

/** Computed on the device, so it needs no forecast. */
export const SunCard = ({ position, nowMs, toZonedTime }: Props) => {
  const { t } = useTranslation();
  const { hasLargeText } = useTheme();
  const daylight = getDaylight(position, toZonedTime(nowMs));
  const { sunrise, sunset, dayType, progress } = daylight;

  const formatEvent = (event: Date | null) =>
    event && formatTime(toZonedTime(event.getTime()), 'time');
  // "No sunrise" under a midnight sun would read as darkness, and the reverse.
  const noSunrise = dayType === 'polarDay' ? MISSING_VALUE : t('No sunrise');
  const noSunset = dayType === 'polarNight' ? MISSING_VALUE : t('No sunset');
  const arc = (
    <SunArc progress={progress} isPolarNight={dayType === 'polarNight'} />
  );

  return (
    <Card style={styles.card}>
      {hasLargeText && arc}
      <View style={styles.row}>
        <Reading
          label={t('Sunrise')}
          value={formatEvent(sunrise) ?? noSunrise}
          style={styles.event}
        />
        {!hasLargeText && <View style={styles.arc}>{arc}</View>}
        <Reading
          label={t('Sunset')}
          value={formatEvent(sunset) ?? noSunset}
          style={[styles.event, styles.sunset]}
        />
      </View>
      <Text variant="secondary" color="textMuted" align="center" isTabular>
        {describeDaylight(daylight, t)}
      </Text>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingVertical: 12 },
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: 8 },
  event: { flexShrink: 1, minWidth: 56 },
  sunset: { alignItems: 'flex-end' },
  arc: { flex: 1 },
});
